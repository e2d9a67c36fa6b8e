import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { Spinner } from '../../../components/Spinner';
import { fitSize } from '../../../domain/capture/imageSizes';
import type { Size } from '../../../domain/geometry/types';
import type { PdfImportStep } from '../../../stores/pdfImportStore';
import { RADIUS, SHADOW, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { ImportProgress } from '../ImportProgress';

const PAGE_BOUNDS: Size = { width: 170, height: 220 };

interface PdfProgressPanelProps {
  fileName: string;
  /** Absent while the file is being opened. */
  progress?: Extract<PdfImportStep, { name: 'importing' }>;
  onCancel: () => void;
}

export function PdfProgressPanel({ fileName, progress, onCancel }: PdfProgressPanelProps): ReactElement {
  const palette = usePalette();
  const { completedCount = 0, totalCount = 1, latestImage } = progress ?? {};
  // Once every page is rendered they are being saved, which cannot be stopped.
  const isSaving = completedCount === totalCount;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.centered, styles.content]}>
      <View style={[styles.centered, PAGE_BOUNDS]}>
        <View
          style={[
            styles.centered,
            styles.page,
            fitSize(latestImage ?? PAGE_BOUNDS, PAGE_BOUNDS),
            { backgroundColor: palette.surface },
          ]}
        >
          {latestImage ? (
            <Image
              source={{ uri: latestImage.uri }}
              accessibilityLabel=""
              cachePolicy="none"
              style={styles.image}
            />
          ) : (
            <Spinner size="large" />
          )}
        </View>
      </View>
      <AppText variant="caption" color="secondaryLabel" numberOfLines={2} style={styles.fileName}>
        {fileName}
      </AppText>
      <ImportProgress
        activity={progress ? 'Importing page' : 'Opening PDF'}
        completedCount={completedCount}
        totalCount={totalCount}
      />
      <ActionButton
        label="Cancel"
        variant="neutral"
        isDisabled={isSaving}
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  page: { borderRadius: RADIUS.badge, boxShadow: SHADOW.page },
  image: { width: '100%', height: '100%', borderRadius: RADIUS.badge },
  fileName: { maxWidth: 280, textAlign: 'center' },
  cancelButton: { minWidth: 140, marginTop: SPACING.sm },
});
