import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorToken } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';

interface SpinnerProps {
  /** Omit it when adjacent text says what is in progress; a screen reader then skips the spinner. */
  label?: string;
  color?: ColorToken;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'tint', size = 'small' }: SpinnerProps): ReactElement {
  const palette = usePalette();
  // ActivityIndicator does not convert `aria-*` props for its native view.
  return (
    <View aria-hidden={!label}>
      <ActivityIndicator accessible accessibilityLabel={label} color={palette[color]} size={size} />
    </View>
  );
}
