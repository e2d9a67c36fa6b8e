import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = 'primaryLabel',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return <Text {...textProps} style={[TEXT_STYLES[variant], { color: palette[color] }, style]} />;
}
