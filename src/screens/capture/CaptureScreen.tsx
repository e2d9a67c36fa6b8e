import { StatusBar } from 'expo-status-bar';
import CameraIcon from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { Dialog } from '../../components/Dialog';
import { MessagePanel } from '../../components/MessagePanel';
import { ModalLayer } from '../../components/ModalLayer';
import { Spinner } from '../../components/Spinner';
import { formatCount } from '../../domain/formatting/formatCount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices, useStores } from '../../hooks/useDependencies';
import { usePagePickers } from '../../hooks/usePagePickers';
import type { ScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { DARK_PALETTE } from '../../theme/palette';
import { PaletteContext } from '../../theme/paletteContext';
import { CameraStep } from './camera/CameraStep';
import { CaptureLayout } from './CaptureLayout';
import { ImportProgress } from './ImportProgress';
import { ReviewStep } from './review/ReviewStep';
import { showSavedPages } from './showSavedPages';
import { useFailureAnnouncement } from './useFailureAnnouncement';
import { useLeaveConfirmation } from './useLeaveConfirmation';

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactElement {
  const { destination, photoUris } = route.params;
  const { imageProcessor } = useServices();
  const { pages, insertionIndex, progress, failure, addPhotos, showCamera, savePages, discardDraft } =
    useStore(useStores().captureStore);
  const { pickPhotos, pickPdf } = usePagePickers();
  const { isConfirming, confirmLeaving, cancelLeaving, allowLeaving } = useLeaveConfirmation();
  const title = 'itemId' in destination ? 'Add a page' : 'New worksheet';
  useFailureAnnouncement(failure);

  useEffect(() => {
    imageProcessor.preloadProcessor();
    void addPhotos(photoUris ?? []);
    return discardDraft;
  }, [addPhotos, discardDraft, imageProcessor, photoUris]);

  const { runAction: handleChoosePhotos } = useAsyncAction(async () => addPhotos(await pickPhotos()));

  const { runAction: handleImportPdf } = useAsyncAction(async () => {
    const file = await pickPdf();
    if (file) {
      navigation.replace('PdfImport', { destination, file });
    }
  });

  async function handleUse(): Promise<void> {
    const savedPageIds = await savePages(destination);
    if (savedPageIds) {
      allowLeaving();
      showSavedPages(navigation, destination, savedPageIds);
    }
  }

  function renderStep(): ReactElement {
    if (progress?.task === 'opening') {
      return (
        <CaptureLayout title={title} onClose={navigation.goBack}>
          <View style={styles.opening}>
            <Spinner size="large" />
            <ImportProgress activity="Opening photo" {...progress} />
          </View>
        </CaptureLayout>
      );
    }
    if (insertionIndex === null) {
      return <ReviewStep onUse={handleUse} onClose={navigation.goBack} />;
    }
    if (failure) {
      return (
        <CaptureLayout title={title} onClose={navigation.goBack}>
          <MessagePanel icon={ImageOff} tone="warning" {...failure}>
            <ActionButton label="Choose photo" icon={Images} shape="large" onPress={handleChoosePhotos} />
            <ActionButton
              label="Take photo"
              icon={CameraIcon}
              shape="large"
              variant="neutral"
              onPress={showCamera}
            />
          </MessagePanel>
        </CaptureLayout>
      );
    }
    return (
      <CameraStep
        title={pages.length > 0 ? `Page ${insertionIndex + 1}` : title}
        onChoosePhotos={handleChoosePhotos}
        onImportPdf={handleImportPdf}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <PaletteContext value={DARK_PALETTE}>
      <StatusBar style="light" />
      {renderStep()}
      {isConfirming && (
        <ModalLayer onClose={cancelLeaving}>
          <Dialog
            title={`Discard ${formatCount(pages.length, 'page')}?`}
            message="Nothing is saved until you tap Use."
            confirmLabel="Discard"
            cancelLabel="Keep"
            isDestructive
            onConfirm={confirmLeaving}
            onCancel={cancelLeaving}
          />
        </ModalLayer>
      )}
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  opening: { flex: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
});
