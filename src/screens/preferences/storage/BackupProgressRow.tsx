import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { ProgressBar } from '../../../components/ProgressBar';
import type { BackupProgress } from '../../../stores/backupStore';
import { SPACING } from '../../../theme/metrics';

const PHASE_LABELS: Record<BackupProgress['phase'], string> = {
  archiving: 'Backing up page',
  verifying: 'Checking page',
  comparing: 'Comparing worksheet',
  restoring: 'Restoring page',
};

interface BackupProgressRowProps {
  progress: BackupProgress;
  onCancel: () => void;
}

export function BackupProgressRow({ progress, onCancel }: BackupProgressRowProps): ReactElement {
  const { phase, completedCount, totalCount } = progress;
  const label = `${PHASE_LABELS[phase]} ${Math.min(completedCount + 1, totalCount)} of ${totalCount}`;
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <AppText variant="caption" color="secondaryLabel">
          {label}
        </AppText>
        <ProgressBar label={label} fraction={completedCount / totalCount} />
      </View>
      <ActionButton label="Cancel" variant="neutral" onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 12,
  },
  progress: { flex: 1, gap: SPACING.sm },
});
