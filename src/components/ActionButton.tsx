import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ICON_SIZE, MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';
import { Spinner } from './Spinner';

type ButtonVariant = 'filled' | 'tinted' | 'neutral' | 'plain' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorToken; foreground: ColorToken }> = {
  filled: { background: 'tint', foreground: 'filledButtonLabel' },
  tinted: { background: 'surfaceTinted', foreground: 'tint' },
  neutral: { background: 'surfaceSelected', foreground: 'primaryLabel' },
  plain: { foreground: 'tint' },
  destructive: { background: 'errorLabel', foreground: 'filledButtonLabel' },
};

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is a screen's main action; `pill` goes in a FloatingBar. */
  shape?: 'regular' | 'large' | 'pill';
  icon?: LucideIcon;
  iconPosition?: 'leading' | 'trailing';
  /** Replaces `label` for a screen reader. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'filled',
  shape = 'regular',
  icon: Icon,
  iconPosition = 'leading',
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[shape],
        styles[iconPosition],
        background && { backgroundColor: palette[background] },
        style,
      ]}
    >
      {isBusy && <Spinner color={foreground} />}
      {!isBusy && Icon && <Icon size={ICON_SIZE.row} color={palette[foreground]} />}
      <AppText
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={shape === 'pill' ? MAX_TOOLBAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
  regular: { minHeight: MIN_TOUCH_TARGET, borderRadius: RADIUS.card, paddingHorizontal: SPACING.md },
  large: { minHeight: 52, borderRadius: RADIUS.card, paddingHorizontal: SPACING.lg },
  pill: { minHeight: MIN_TOUCH_TARGET, borderRadius: RADIUS.pill, paddingHorizontal: SPACING.md },
  leading: { flexDirection: 'row' },
  trailing: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1, textAlign: 'center' },
});
