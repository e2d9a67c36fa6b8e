import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../theme/metrics';

interface LibraryTotalsProps {
  itemCount: number;
  pageCount: number;
  folderCount: number;
}

export function LibraryTotals({ itemCount, pageCount, folderCount }: LibraryTotalsProps): ReactElement {
  const totals = [
    { noun: 'Worksheet', count: itemCount },
    { noun: 'Page', count: pageCount },
    { noun: 'Folder', count: folderCount },
  ];
  return (
    <View style={styles.totals}>
      {totals.map(({ noun, count }) => (
        <View accessible key={noun} style={styles.total}>
          <AppText variant="title">{count}</AppText>
          <AppText variant="caption" color="secondaryLabel">
            {count === 1 ? noun : `${noun}s`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  total: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
