import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../theme/metrics';

interface ImportProgressProps {
  /** Such as "Saving page". */
  activity: string;
  completedCount: number;
  totalCount: number;
}

/** Shows "Saving page 2 of 3" above a progress bar, or "Saving page…" for a single page. */
export function ImportProgress({ activity, completedCount, totalCount }: ImportProgressProps): ReactElement {
  const currentNumber = Math.min(completedCount + 1, totalCount);
  const label = totalCount > 1 ? `${activity} ${currentNumber} of ${totalCount}` : `${activity}…`;
  return (
    <View style={styles.progress}>
      <AppText variant="rowTitle" aria-live="polite" style={styles.label}>
        {label}
      </AppText>
      {totalCount > 1 && <ProgressBar label={label} fraction={completedCount / totalCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: SPACING.sm },
  label: { textAlign: 'center' },
});
