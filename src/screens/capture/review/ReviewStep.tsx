import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { InlineNotice } from '../../../components/InlineNotice';
import { getRotatedPhotoSize } from '../../../domain/capture/draftPages';
import type { CropCorners } from '../../../domain/capture/types';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '../../../theme/metrics';
import { useIsLandscape } from '../../../theme/useIsLandscape';
import { CaptureLayout } from '../CaptureLayout';
import { FittedFrame } from '../FittedFrame';
import { ImportProgress } from '../ImportProgress';
import { AdjustedPagePreview } from './AdjustedPagePreview';
import { CropEditor } from './CropEditor';
import { CropHint } from './CropHint';
import { DraftPageStrip } from './DraftPageStrip';
import { RemovePageButton } from './RemovePageButton';
import { ReviewControls } from './ReviewControls';
import { CROP_MARGIN } from './useCropGesture';

interface ReviewStepProps {
  onUse: () => void;
  onClose: () => void;
}

export function ReviewStep({ onUse, onClose }: ReviewStepProps): ReactElement {
  const isLandscape = useIsLandscape();
  const { pages, selectedIndex, progress, failure, selectPage, adjustPage, removePage, dismissFailure } =
    useStore(useStores().captureStore);
  const page = pages[selectedIndex];
  // With no outline to check, the review opens on the finished page.
  const [isCropping, setIsCropping] = useState(pages.some(({ detectedCorners }) => detectedCorners !== null));
  const hasSeveralPages = pages.length > 1;

  function handleCornersChange(corners: CropCorners): void {
    adjustPage({ corners });
  }

  function renderStatus(): ReactElement {
    if (progress) {
      return <ImportProgress activity="Saving page" {...progress} />;
    }
    if (failure) {
      return (
        <>
          <View style={styles.fill}>
            <InlineNotice tone="warning" {...failure} />
          </View>
          <ActionButton label="OK" variant="neutral" shape="pill" onPress={dismissFailure} />
        </>
      );
    }
    if (isCropping) {
      return <CropHint page={page} onCornersChange={handleCornersChange} />;
    }
    return (
      <AppText variant="caption" color="secondaryLabel" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {page.adjustments.isIlluminationNormalized
          ? 'Clean up is on: shadows are removed.'
          : 'Clean up is off: original colours.'}
      </AppText>
    );
  }

  return (
    <CaptureLayout
      title={hasSeveralPages ? `Check page ${selectedIndex + 1} of ${pages.length}` : 'Check the page'}
      onClose={onClose}
      headerAction={
        hasSeveralPages && <RemovePageButton isDisabled={progress !== null} onRemove={removePage} />
      }
      controls={<ReviewControls isCropping={isCropping} onCroppingChange={setIsCropping} onUse={onUse} />}
    >
      <View style={[styles.fill, isLandscape && styles.row, progress && styles.inert]}>
        {hasSeveralPages && (
          <DraftPageStrip
            pages={pages}
            selectedIndex={selectedIndex}
            isVertical={isLandscape}
            onSelect={selectPage}
          />
        )}
        <View key={page.id} style={styles.fill}>
          {isCropping ? (
            <FittedFrame
              contentSize={getRotatedPhotoSize(page)}
              margin={CROP_MARGIN}
              renderContent={(size) => (
                <CropEditor page={page} photoSize={size} onCornersChange={handleCornersChange} />
              )}
            />
          ) : (
            <AdjustedPagePreview page={page} />
          )}
          <View style={styles.status}>{renderStatus()}</View>
        </View>
      </View>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', paddingBottom: 12 },
  inert: { pointerEvents: 'none' },
  status: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
