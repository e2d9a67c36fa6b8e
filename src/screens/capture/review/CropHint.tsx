import Maximize from 'lucide-react-native/icons/maximize';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { FULL_FRAME_CORNERS, isFullFrame } from '../../../domain/capture/cropCorners';
import type { CropCorners, DraftPage } from '../../../domain/capture/types';
import { MAX_TOOLBAR_FONT_SCALE } from '../../../theme/metrics';

interface CropHintProps {
  page: DraftPage;
  onCornersChange: (corners: CropCorners) => void;
}

/** Says how to crop, beside a button that switches between the whole photo and the detected page. */
export function CropHint({
  page: { adjustments, detectedCorners },
  onCornersChange,
}: CropHintProps): ReactElement {
  const isWholePhoto = isFullFrame(adjustments.corners);
  const action =
    isWholePhoto && detectedCorners
      ? { label: 'Page only', icon: ScanText, onPress: () => onCornersChange(detectedCorners) }
      : {
          label: 'Whole photo',
          icon: Maximize,
          isDisabled: isWholePhoto,
          onPress: () => onCornersChange(FULL_FRAME_CORNERS),
        };
  return (
    <>
      <AppText
        variant="caption"
        color="secondaryLabel"
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.hint}
      >
        {detectedCorners === undefined
          ? 'Looking for the page…'
          : 'Drag a corner, or tap where it should go.'}
      </AppText>
      <ActionButton {...action} variant="neutral" shape="pill" />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});
