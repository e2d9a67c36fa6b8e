import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarSeparator, FloatingBar } from '../../../components/FloatingBar';
import { SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { InkSwatches, InkToolButtons, ShapesToggle, ToolButton } from './DrawControls';
import { ThicknessControl } from './ThicknessControl';

/** The options of a wide window. They float under the header, clear of the drawing hand. */
export function DrawOptionsBar(): ReactElement {
  return (
    <View style={styles.barFrame}>
      <FloatingBar>
        <InkToolButtons />
        <ToolButton tool="pan" />
        <BarSeparator />
        <InkSwatches />
        <BarSeparator />
        <ThicknessControl style={styles.barThickness} />
        <BarSeparator />
        <ShapesToggle />
      </FloatingBar>
    </View>
  );
}

/** The options of a narrow window, above the toolbar. The swatches take their own row on the narrowest phones. */
export function DrawOptionsPanel(): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.panel, { backgroundColor: palette.surface, borderColor: palette.rowSeparator }]}>
      <View style={[styles.row, styles.wrappingRow]}>
        <InkToolButtons />
        <InkSwatches />
      </View>
      <View style={styles.row}>
        <ToolButton tool="pan" />
        <ShapesToggle />
        <ThicknessControl style={styles.panelThickness} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  barFrame: { paddingTop: SPACING.md, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  barThickness: { width: 290, flexShrink: 1 },
  panel: { borderTopWidth: StyleSheet.hairlineWidth, gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-around', paddingHorizontal: 0 },
  panelThickness: { flex: 1, marginLeft: SPACING.xs },
});
