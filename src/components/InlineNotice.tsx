import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, RADIUS } from '../theme/metrics';
import { usePalette } from '../theme/paletteContext';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { AppText } from './AppText';

interface InlineNoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title: string;
  message: string;
}

/** A tinted card that reports the result of an action beside the control that started it. */
export function InlineNotice({
  tone,
  icon: Icon = CircleAlert,
  title,
  message,
}: InlineNoticeProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: palette[background] }]}>
      <Icon size={ICON_SIZE.bar} color={palette[foreground]} />
      <View style={styles.texts}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderRadius: RADIUS.card },
  texts: { flex: 1, gap: 2 },
});
