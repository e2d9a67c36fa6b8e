import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'info', icon: Icon }: BadgeProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: palette[background] }]}>
      {Icon && <Icon size={12} strokeWidth={2.5} color={palette[foreground]} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
