import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { BarSeparator, FloatingBar } from '../../../components/FloatingBar';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { MAX_TOOLBAR_FONT_SCALE, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { useIsLandscape } from '../../../theme/useIsLandscape';
import { AnswerControls } from '../answering/AnswerControls';
import { AnswerSummaryBar } from '../answering/AnswerSummaryBar';
import { useViewport } from '../viewport/viewportContext';
import { CompactTextOptions } from './CompactTextOptions';
import { SymbolRow } from './SymbolRow';
import { useHasSidePanel } from './useHasSidePanel';
import { useTextEditing } from './useTextEditing';

/** The width of the answer bar and its margins with labels beside their icons, at the default text size. */
const REGULAR_BAR_WIDTH = 590;

function DockedBar({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  const colorStyle = { borderColor: palette.rowSeparator, backgroundColor: palette.surface };
  return <View {...viewProps} style={[styles.dockedBar, colorStyle, style]} />;
}

function TabletBars(): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TOOLBAR_FONT_SCALE);
  const isCompact = useViewport().layout.size.width < REGULAR_BAR_WIDTH * fontScale;
  const hasTextBox = useTextEditing((state) => state.textBox !== null);
  const clearSelection = useTextEditing((state) => state.clearSelection);
  return (
    <>
      <View pointerEvents="box-none" style={styles.floatingArea}>
        <FloatingBar role="toolbar" aria-label="Answers" style={isCompact && styles.compactFloatingBar}>
          <AnswerControls isCompact={isCompact} />
        </FloatingBar>
      </View>
      {hasTextBox && (
        <DockedBar style={styles.row}>
          <SymbolRow columnCount={isCompact ? 7 : undefined} />
          <BarSeparator />
          <ActionButton label="Done" variant="plain" shape="pill" onPress={clearSelection} />
        </DockedBar>
      )}
    </>
  );
}

/** A phone in landscape has the two rows side by side. */
function PhoneBars(): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <View pointerEvents="box-none" style={isLandscape && styles.sideBySide}>
      <DockedBar style={isLandscape && styles.leadingBar}>
        <CompactTextOptions />
      </DockedBar>
      <DockedBar role="toolbar" aria-label="Answers" style={[styles.row, isLandscape && styles.fill]}>
        <AnswerControls isCompact />
      </DockedBar>
    </View>
  );
}

/** The bars of Text mode, which the Editor keeps above the keyboard. */
export function TextModeBars(): ReactElement {
  const hasSidePanel = useHasSidePanel();
  const hasSelection = useTextEditing((state) => state.position !== null);
  const clearSelection = useTextEditing((state) => state.clearSelection);
  useBackHandler(hasSelection, clearSelection);
  if (!hasSelection) {
    return (
      <View pointerEvents="box-none" style={styles.floatingArea}>
        <AnswerSummaryBar />
      </View>
    );
  }
  return (
    <View testID="text-mode-bars" pointerEvents="box-none">
      {hasSidePanel ? <TabletBars /> : <PhoneBars />}
    </View>
  );
}

const styles = StyleSheet.create({
  floatingArea: { paddingHorizontal: SPACING.sm, paddingBottom: 12 },
  compactFloatingBar: { gap: SPACING.sm, paddingVertical: 3 },
  dockedBar: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  leadingBar: { flex: 1, borderRightWidth: StyleSheet.hairlineWidth },
  fill: { flex: 1 },
});
