import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { MessagePanel } from '../../components/MessagePanel';
import { ScreenHeader } from '../../components/ScreenHeader';
import { needsPageSelection } from '../../domain/pdfImport/pageSelection';
import { useAddPages } from '../../hooks/useAddPages';
import { useStores } from '../../hooks/useDependencies';
import type { ScreenProps } from '../../navigation/routes';
import { usePalette } from '../../theme/paletteContext';
import { PdfPagePicker } from './pdf/PdfPagePicker';
import { PdfProgressPanel } from './pdf/PdfProgressPanel';
import { showSavedPages } from './showSavedPages';
import { useFailureAnnouncement } from './useFailureAnnouncement';

export function PdfImportScreen({ navigation, route }: ScreenProps<'PdfImport'>): ReactElement {
  const { destination, file } = route.params;
  const palette = usePalette();
  const { step, pageCount, openFile, retryImport, cancelImport, closeFile } = useStore(
    useStores().pdfImportStore,
  );
  const { importPdf } = useAddPages(destination);
  useFailureAnnouncement('failure' in step ? step.failure : null);

  useEffect(() => {
    void openFile(file, destination);
    return () => void closeFile();
  }, [closeFile, destination, file, openFile]);

  useEffect(() => {
    if (step.name === 'saved') {
      showSavedPages(navigation, destination, step.savedPageIds);
    }
  }, [destination, navigation, step]);

  return (
    <View style={[styles.screen, { backgroundColor: palette.screenBackground }]}>
      <ScreenHeader
        title={step.name === 'selecting' ? 'Choose pages' : 'Import PDF'}
        leading={<IconButton icon={X} label="Close" onPress={navigation.goBack} />}
      />
      {step.name === 'opening' && <PdfProgressPanel fileName={file.fileName} onCancel={navigation.goBack} />}
      {step.name === 'selecting' && <PdfPagePicker fileName={file.fileName} failure={step.failure} />}
      {step.name === 'importing' && (
        <PdfProgressPanel
          fileName={file.fileName}
          progress={step}
          onCancel={needsPageSelection(pageCount) ? cancelImport : navigation.goBack}
        />
      )}
      {step.name === 'failed' && (
        <MessagePanel icon={FileX} tone="warning" {...step.failure}>
          {step.canRetry && (
            <ActionButton label="Try again" icon={RotateCw} shape="large" onPress={retryImport} />
          )}
          <ActionButton
            label="Choose another PDF"
            icon={FileText}
            shape="large"
            variant={step.canRetry ? 'neutral' : 'filled'}
            onPress={importPdf}
          />
        </MessagePanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
