import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRectStyle } from '../../../components/page/getRectStyle';
import { getFieldGroups, isGroupAnswered } from '../../../domain/answers/fieldGroups';
import type { AnswerField } from '../../../domain/content/types';
import { expandRect, getRectCenter } from '../../../domain/geometry/rects';
import { findCheckboxLabel } from '../../../domain/questions/checkboxTexts';
import { useCurrentContent } from '../../../hooks/useCurrentPage';
import { RADIUS } from '../../../theme/metrics';
import { LIGHT_PALETTE } from '../../../theme/palette';
import { useTextEditing, useUnselectedTextBoxes } from '../text/useTextEditing';
import { useViewport } from '../viewport/viewportContext';

/** The tint at 10% opacity, so that the print shows through. */
const FIELD_TINT = `${LIGHT_PALETTE.tint}1A`;
const OPTION_OUTSET_POINTS = 4;

/** Outlines an option of the selected question, and lets a screen reader tick it. */
function SelectedOption({ field }: { field: AnswerField }): ReactElement {
  const { page, layoutScale } = useViewport();
  const label = useCurrentContent((content) => findCheckboxLabel(field, content));
  const selectAtPoint = useTextEditing((state) => state.selectAtPoint);
  const rect = expandRect(field, OPTION_OUTSET_POINTS * page.pixelsPerPoint);
  return (
    <View
      accessible
      role="checkbox"
      aria-label={label || 'Option'}
      aria-checked={field.isChecked ?? false}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => selectAtPoint(getRectCenter(field), 0)}
      style={[styles.field, styles.selectedOption, getRectStyle(rect, layoutScale)]}
    />
  );
}

/** Tints the unanswered fields of the current page. */
export const FieldHighlights = memo(function FieldHighlights(): ReactElement {
  const { layoutScale } = useViewport();
  const groups = useCurrentContent(getFieldGroups);
  const textBoxes = useUnselectedTextBoxes();
  const selectedGroup = useTextEditing((state) => state.group);
  const emptyFields = groups
    .filter((group) => group.id !== selectedGroup?.id && !isGroupAnswered(group, textBoxes))
    .flatMap((group) => group.fields);
  return (
    <>
      {emptyFields.map((field) => (
        <View key={field.id} testID="empty-field" style={[styles.field, getRectStyle(field, layoutScale)]} />
      ))}
      {selectedGroup?.kind === 'checkbox' &&
        selectedGroup.fields.map((field) => <SelectedOption key={field.id} field={field} />)}
    </>
  );
});

const styles = StyleSheet.create({
  field: { borderRadius: RADIUS.badge, backgroundColor: FIELD_TINT },
  selectedOption: { borderWidth: 3, borderRadius: RADIUS.card, borderColor: LIGHT_PALETTE.tint },
});
