import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FloatingBar } from '../../../components/FloatingBar';
import { Spinner } from '../../../components/Spinner';
import { ICON_SIZE, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { type Tone, TONE_COLORS } from '../../../theme/tones';

interface FloatingCardProps {
  /** A spinner takes its place when it is omitted. */
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** Controls, shown below the message. */
  children?: ReactNode;
}

/** A message that floats above the page without blocking it. */
export function FloatingCard({
  icon: Icon,
  tone = 'info',
  title,
  message,
  children,
}: FloatingCardProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <FloatingBar style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.icon, { backgroundColor: palette[background] }]}>
          {Icon ? <Icon size={ICON_SIZE.bar} color={palette[foreground]} /> : <Spinner />}
        </View>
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
  icon: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  texts: { flex: 1, gap: 2, paddingRight: SPACING.xs },
});
