import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SHADOW, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';

/** A rounded row of controls that floats above the page. */
export function FloatingBar({ style, ...viewProps }: ViewProps): ReactElement {
  const palette = usePalette();
  return <View {...viewProps} style={[styles.bar, { backgroundColor: palette.surface }, style]} />;
}

export function BarSeparator(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.separator, { backgroundColor: palette.rowSeparator }]} />;
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: 30,
    boxShadow: SHADOW.floating,
  },
  separator: { width: 1, height: 28, marginHorizontal: SPACING.xs },
});
