import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { rotateSize } from '../../../domain/capture/imageSizes';
import type { DraftPage } from '../../../domain/capture/types';
import type { Size } from '../../../domain/geometry/types';
import { FIXED_WHITE } from '../../../theme/palette';

interface RotatedPhotoProps {
  page: DraftPage;
  /** After rotation. */
  size: Size;
}

export function RotatedPhoto({ page, size }: RotatedPhotoProps): ReactElement {
  const { quarterTurnCount } = page.adjustments;
  return (
    <View aria-hidden style={[styles.frame, size]}>
      <Image
        source={{ uri: page.previewPhoto.uri }}
        accessibilityLabel=""
        cachePolicy="none"
        style={[
          rotateSize(size, quarterTurnCount),
          { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // White shows through a transparent image, as it will on the saved page.
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED_WHITE,
    pointerEvents: 'none',
  },
});
