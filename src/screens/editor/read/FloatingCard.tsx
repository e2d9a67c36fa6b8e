import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FloatingBar } from '../../../components/FloatingBar';
import { RADIUS, SPACING } from '../../../theme/metrics';

interface FloatingCardProps {
  leading: ReactNode;
  title: string;
  message: string;
  /** Controls, shown below the message. */
  children?: ReactNode;
}

/** A message that floats above the page without blocking it. */
export function FloatingCard({ leading, title, message, children }: FloatingCardProps): ReactElement {
  return (
    <FloatingBar style={styles.card}>
      <View style={styles.header}>
        {leading}
        <View accessible style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" color="secondaryLabel">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  card: {
    width: 358,
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 12,
    padding: 12,
    borderRadius: RADIUS.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1, gap: 2, paddingRight: SPACING.xs },
});
