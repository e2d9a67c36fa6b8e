import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZE, MIN_TOUCH_TARGET, RADIUS } from '../theme/metrics';
import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';

export type IconCircleVariant =
  'plain' | 'neutral' | 'secondary' | 'surface' | 'tinted' | 'filled' | 'destructive';

const VARIANT_COLORS: Record<IconCircleVariant, { background?: ColorToken; foreground: ColorToken }> = {
  plain: { foreground: 'tint' },
  neutral: { foreground: 'primaryLabel' },
  secondary: { foreground: 'secondaryLabel' },
  surface: { background: 'surface', foreground: 'tint' },
  tinted: { background: 'surfaceTinted', foreground: 'tint' },
  filled: { background: 'tint', foreground: 'filledButtonLabel' },
  destructive: { foreground: 'errorLabel' },
};

interface IconCircleProps {
  icon: LucideIcon;
  variant: IconCircleVariant;
}

/** The appearance of a round button, shared by IconButton and the trigger of a native menu. */
export function IconCircle({ icon: Icon, variant }: IconCircleProps): ReactElement {
  const palette = usePalette();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <View style={[styles.circle, background && { backgroundColor: palette[background] }]}>
      <Icon size={ICON_SIZE.bar} color={palette[foreground]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
