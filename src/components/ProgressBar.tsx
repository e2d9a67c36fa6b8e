import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';

interface ProgressBarProps {
  /** Read by a screen reader. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: palette.surfaceSelected }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: palette.tint }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, alignSelf: 'stretch', borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', minWidth: 6, borderRadius: RADIUS.pill },
});
