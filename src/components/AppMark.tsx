import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import appIcon from '../../assets/icon.png';

/** The corner radius of a home screen icon, as a fraction of its width. */
const CORNER_RADIUS_RATIO = 0.225;

export function AppMark({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={appIcon}
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO }}
    />
  );
}
