import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { WorksheetThumbnail } from '../../../components/page/WorksheetThumbnail';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { Worksheet } from '../../../domain/library/types';
import { useStores } from '../../../hooks/useDependencies';
import { useWorksheetContent } from '../../../hooks/useWorksheetContent';
import { MAX_TOOLBAR_FONT_SCALE, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';

export const THUMBNAIL_SIZE = { width: 62, height: 80 };

/** The space around a thumbnail that holds its selection ring. */
export const THUMBNAIL_INSET = 5;
const RING_WIDTH = 2;

interface PageThumbnailProps {
  worksheet: Worksheet;
  pageNumber: number;
  isCurrent: boolean;
}

export function PageThumbnail({ worksheet, pageNumber, isCurrent }: PageThumbnailProps): ReactElement {
  const palette = usePalette();
  const { editorStore } = useStores();
  const content = useWorksheetContent(worksheet);
  return (
    <PressableOpacity
      role="radio"
      aria-label={`Page ${pageNumber}`}
      aria-checked={isCurrent}
      onPress={() => void editorStore.getState().selectPage(worksheet.id)}
      style={styles.button}
    >
      <View style={[styles.ring, isCurrent && { borderColor: palette.tint }]}>
        <WorksheetThumbnail worksheet={worksheet} content={content} {...THUMBNAIL_SIZE} />
      </View>
      <AppText
        variant="captionStrong"
        color={isCurrent ? 'tint' : 'secondaryLabel'}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      >
        {pageNumber}
      </AppText>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: SPACING.xs },
  ring: {
    padding: THUMBNAIL_INSET - RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: RADIUS.badge,
    pointerEvents: 'none',
  },
});
