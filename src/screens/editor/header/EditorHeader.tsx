import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import type { LibraryItem } from '../../../domain/library/types';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';
import type { EditorModalName } from '../EditorModal';
import { PageStepper } from '../pages/PageStepper';
import { PageStrip } from '../pages/PageStrip';
import { EditorMenu } from './EditorMenu';
import { HistoryButtons } from './HistoryButtons';
import { ModeSegments } from './ModeSegments';
import { TitleButton } from './TitleButton';

/** From this window width the page stepper fits in the first row instead of taking a second. */
const INLINE_STEPPER_MIN_WIDTH = 1100;

interface EditorHeaderProps {
  item: LibraryItem;
  pageIndex: number;
  /** Leaves only the status bar's background, which gives the page the room above the keyboard. */
  isCollapsed: boolean;
  onOpenModal: (modalName: EditorModalName) => void;
}

export function EditorHeader({ item, pageIndex, isCollapsed, onOpenModal }: EditorHeaderProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isWideWindow = useIsWideWindow();
  const isStepperInline = useWindowDimensions().width >= INLINE_STEPPER_MIN_WIDTH;
  const [isPageStripOpen, setIsPageStripOpen] = useState(false);
  useBackHandler(isPageStripOpen, () => setIsPageStripOpen(false));
  const pageStripProps = { isPageStripOpen, onTogglePageStrip: () => setIsPageStripOpen(!isPageStripOpen) };
  const pageStepper = (item.pages.length > 1 || isPageStripOpen) && (
    <PageStepper pages={item.pages} pageIndex={pageIndex} {...pageStripProps} />
  );
  const frameStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    borderColor: palette.rowSeparator,
    backgroundColor: palette.surface,
  };
  if (isCollapsed) {
    return <View style={frameStyle} />;
  }
  return (
    <View style={[styles.frame, frameStyle]}>
      <View style={[styles.row, isWideWindow && styles.wideRow]}>
        <View style={styles.leading}>
          <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
          <TitleButton item={item} onPress={() => onOpenModal('rename')} />
        </View>
        {isWideWindow && <ModeSegments />}
        <View style={[styles.trailing, isStepperInline && styles.centeringTrailing]}>
          {isStepperInline && pageStepper}
          <HistoryButtons />
          <EditorMenu {...pageStripProps} onOpenModal={onOpenModal} />
          {isWideWindow && (
            <ActionButton
              label="Export"
              icon={Share}
              shape="pill"
              onPress={() => onOpenModal('export')}
              style={styles.exportButton}
            />
          )}
        </View>
      </View>
      {!isStepperInline && pageStepper}
      {isPageStripOpen && (
        <PageStrip item={item} pageIndex={pageIndex} onDeletePage={() => onOpenModal('deletePage')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  wideRow: { minHeight: 64, gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  leading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  trailing: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  // As wide as the leading part, which centres the segments, but free to grow with large text.
  centeringTrailing: { minWidth: '37.5%' },
  exportButton: { marginHorizontal: SPACING.sm, borderRadius: RADIUS.card },
});
