import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { formatByteCount } from '../../../domain/formatting/formatByteCount';
import type { StorageUsage } from '../../../stores/backupStore';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';

const CATEGORIES = [
  { label: 'Page pictures', field: 'imageByteCount', color: 'tint' },
  { label: 'Text and drawings', field: 'contentByteCount', color: 'successLabel' },
] as const;

const UNKNOWN_SIZE = '–';

/** The total size, above a bar and a legend that divide it by category. */
export function UsageSummary({ usage }: { usage: StorageUsage | null }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.summary}>
      <View accessible style={styles.total}>
        <AppText variant="largeTitle">{usage ? formatByteCount(usage.totalByteCount) : UNKNOWN_SIZE}</AppText>
        <AppText color="secondaryLabel">used on this device</AppText>
      </View>
      <View style={[styles.bar, { backgroundColor: palette.surfaceSelected }]}>
        {usage &&
          CATEGORIES.filter(({ field }) => usage[field] > 0).map(({ field, color }) => (
            <View
              key={field}
              style={[styles.segment, { flex: usage[field], backgroundColor: palette[color] }]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {CATEGORIES.map(({ label, field, color }) => (
          <View accessible key={field} style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: palette[color] }]} />
            <AppText style={styles.legendLabel}>{label}</AppText>
            <AppText color="secondaryLabel">{usage ? formatByteCount(usage[field]) : UNKNOWN_SIZE}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, padding: SPACING.md },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { minWidth: 10 },
  legend: { gap: 6 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  legendLabel: { flex: 1 },
});
