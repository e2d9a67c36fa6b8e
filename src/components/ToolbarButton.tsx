import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { ICON_SIZE, MAX_TOOLBAR_FONT_SCALE, RADIUS, SPACING } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import { AppText } from './AppText';
import { PressableOpacity } from './PressableOpacity';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  role?: 'button' | 'tab' | 'switch';
  isActive?: boolean;
  isDisabled?: boolean;
  inactiveColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** An icon above its label, for a bottom toolbar. */
export function ToolbarButton({
  icon: Icon,
  label,
  onPress,
  role = 'button',
  isActive = false,
  isDisabled = false,
  inactiveColor = 'secondaryLabel',
  style,
}: ToolbarButtonProps): ReactElement {
  const palette = usePalette();
  const color = isActive ? 'tint' : inactiveColor;
  return (
    <PressableOpacity
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isActive : undefined}
      aria-checked={role === 'switch' ? isActive : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isActive && { backgroundColor: palette.surfaceTinted }, style]}
    >
      <Icon size={ICON_SIZE.bar} color={palette[color]} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 64,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  label: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
