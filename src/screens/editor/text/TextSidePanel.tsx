import Copy from 'lucide-react-native/icons/copy';
import SquareX from 'lucide-react-native/icons/square-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '../../../components/keyboardHeightContext';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useStores } from '../../../hooks/useDependencies';
import { SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { ReadQuestionsSwitch } from '../answering/ReadQuestionsSwitch';
import { FrameButtons } from './FrameButtons';
import { FontSizeControl, FontSizeSample, FontSizeValue, TextColorControl } from './TextStyleControls';
import { useHasTypedText, useTextEditing } from './useTextEditing';

/** Holds a row of six 44 pt buttons. */
const SIDE_PANEL_WIDTH = 292;

function TextBoxOptions(): ReactElement {
  const { speakTextBox, duplicateTextBox, deleteTextBox } = useStores().textEditingStore.getState();
  const isEmpty = !useHasTypedText();
  return (
    <>
      <ListGroup heading="Position and width">
        <FrameButtons />
      </ListGroup>
      <ListGroup separatorInset={SPACING.xxl}>
        <ListRow
          icon={Volume2}
          title="Read aloud"
          tone="action"
          isDisabled={isEmpty}
          onPress={speakTextBox}
        />
        <ListRow
          icon={Copy}
          title="Duplicate"
          tone="action"
          isDisabled={isEmpty}
          onPress={duplicateTextBox}
        />
      </ListGroup>
      <ListGroup>
        <ListRow icon={Trash2} title="Delete" tone="destructive" onPress={deleteTextBox} />
      </ListGroup>
    </>
  );
}

/** The options of Text mode in a wide window. Without a selection they set the style of the next box. */
export function TextSidePanel(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const hasTextBox = useTextEditing((state) => state.textBox !== null);
  const hasField = useTextEditing((state) => state.group !== null);
  const dismissField = useTextEditing((state) => state.dismissField);
  const panelStyle = {
    paddingBottom: Math.max(keyboardHeight, insets.bottom),
    borderColor: palette.rowSeparator,
    backgroundColor: palette.screenBackground,
  };
  return (
    <View style={[styles.panel, panelStyle]}>
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.groups}>
        <ListGroup heading="Font size">
          <View>
            <View style={styles.sampleRow}>
              <FontSizeSample />
              <FontSizeValue />
            </View>
            <FontSizeControl />
          </View>
        </ListGroup>
        <ListGroup heading="Colour">
          <TextColorControl style={styles.swatches} />
        </ListGroup>
        <ListGroup>
          <ReadQuestionsSwitch />
          {hasField && <ListRow icon={SquareX} title="Not a blank" tone="action" onPress={dismissField} />}
        </ListGroup>
        {hasTextBox && <TextBoxOptions />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: StyleSheet.hairlineWidth },
  groups: { gap: 14, paddingHorizontal: 12, paddingVertical: SPACING.md },
  sampleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  swatches: { padding: 6 },
});
