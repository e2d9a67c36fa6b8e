import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SHADOW } from '../../../theme/metrics';
import { FIXED_WHITE } from '../../../theme/palette';
import { PageLayer } from './PageLayer';
import { RecognizedWords } from './RecognizedWords';

interface PageImageProps {
  imageUri: string;
  isMissing: boolean;
  onError: () => void;
}

/** The picture of the page, or its recognised text on white paper when the picture is missing. */
export function PageImage({ imageUri, isMissing, onError }: PageImageProps): ReactElement {
  // Decoded at full size to stay sharp under zoom, and uncached so that only one page is in memory.
  return (
    <PageLayer>
      <View testID="page-image" style={styles.paper}>
        {isMissing ? (
          <RecognizedWords />
        ) : (
          <Image
            key={imageUri}
            source={{ uri: imageUri }}
            accessibilityLabel="Worksheet page"
            contentFit="fill"
            allowDownscaling={false}
            cachePolicy="none"
            onError={onError}
            style={styles.image}
          />
        )}
      </View>
    </PageLayer>
  );
}

const styles = StyleSheet.create({
  paper: { flex: 1, backgroundColor: FIXED_WHITE, boxShadow: SHADOW.page },
  image: { flex: 1 },
});
