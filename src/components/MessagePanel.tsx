import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { AppText } from './AppText';

interface MessagePanelProps {
  icon?: LucideIcon;
  /** Replaces `icon`. */
  illustration?: ReactNode;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent with a centred empty, permission or failure state. */
export function MessagePanel({
  icon: Icon,
  illustration,
  tone = 'info',
  title,
  message,
  children,
}: MessagePanelProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {illustration}
      {Icon && (
        <View style={[styles.iconCircle, { backgroundColor: palette[background] }]}>
          <Icon size={34} strokeWidth={1.75} color={palette[foreground]} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        <AppText color="secondaryLabel" style={styles.centered}>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  iconCircle: {
    width: 76,
    height: 76,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { maxWidth: 340, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: SPACING.sm, marginTop: SPACING.sm },
});
