import { Image } from 'expo-image';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../../components/Spinner';
import { getRotatedPhotoSize } from '../../../domain/capture/draftPages';
import type { DraftPage, ImageFile, PageAdjustments } from '../../../domain/capture/types';
import { useServices } from '../../../hooks/useDependencies';
import { createPhotoRenderer } from '../../../stores/importing/createPhotoRenderer';
import { discardFiles } from '../../../stores/importing/discardFiles';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { FittedFrame } from '../FittedFrame';
import { RotatedPhoto } from './RotatedPhoto';
import { CROP_MARGIN } from './useCropGesture';

interface RenderedPreview {
  adjustments: PageAdjustments;
  /** Null when rendering failed; saving the page then reports the cause. */
  image: ImageFile | null;
}

/** Returns the latest finished rendering, whose file is deleted when it is replaced. */
function useRenderedPreview({ previewPhoto, adjustments }: DraftPage): RenderedPreview | null {
  const services = useServices();
  const [preview, setPreview] = useState<RenderedPreview | null>(null);
  const previewUri = preview?.image?.uri;

  useEffect(() => {
    let isCurrent = true;
    const renderPhoto = createPhotoRenderer(services);
    void renderPhoto(previewPhoto, adjustments)
      .catch(() => null)
      .then((image) => {
        if (isCurrent) {
          setPreview({ adjustments, image });
        } else if (image) {
          void discardFiles(services.fileStorage, [image.uri]);
        }
      });
    return () => {
      isCurrent = false;
    };
  }, [adjustments, previewPhoto, services]);

  useEffect(() => {
    return previewUri ? () => void discardFiles(services.fileStorage, [previewUri]) : undefined;
  }, [previewUri, services]);

  return preview;
}

/** Shows the page as it will be saved. */
export function AdjustedPagePreview({ page }: { page: DraftPage }): ReactElement {
  const palette = usePalette();
  const preview = useRenderedPreview(page);
  const image = preview?.image;
  return (
    <FittedFrame
      contentSize={image ?? getRotatedPhotoSize(page)}
      margin={CROP_MARGIN}
      renderContent={(size) => (
        <>
          {image ? (
            <Image
              accessible
              accessibilityLabel="Page preview"
              source={{ uri: image.uri }}
              cachePolicy="none"
              style={size}
            />
          ) : (
            <RotatedPhoto page={page} size={size} />
          )}
          {preview?.adjustments !== page.adjustments && (
            <View style={[styles.spinner, { backgroundColor: palette.scrim }]}>
              <Spinner label="Updating the preview" color="primaryLabel" />
            </View>
          )}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { position: 'absolute', padding: SPACING.md, borderRadius: RADIUS.pill },
});
