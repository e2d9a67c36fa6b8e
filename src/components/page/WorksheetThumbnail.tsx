import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { downsampleStrokes } from '../../domain/browsing/downsampleStrokes';
import type { WorksheetContent } from '../../domain/content/types';
import { getPageMetrics } from '../../domain/geometry/pageMetrics';
import type { Worksheet } from '../../domain/library/types';
import { ICON_SIZE, RADIUS } from '../../theme/metrics';
import { FIXED_WHITE } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import { AnswerGraphics } from './AnswerGraphics';
import { StrokePaths } from './StrokePaths';

interface WorksheetThumbnailProps {
  worksheet: Worksheet;
  /** Null shows the page without annotations. */
  content: WorksheetContent | null;
  width: number;
  height: number;
  includeDrawings?: boolean;
}

/** The thumbnail file with the answers and drawings over it, centred in a `width` by `height` box. */
export const WorksheetThumbnail = memo(function WorksheetThumbnail({
  worksheet,
  content,
  width,
  height,
  includeDrawings = true,
}: WorksheetThumbnailProps): ReactElement {
  const palette = usePalette();
  const [missingUri, setMissingUri] = useState<string | null>(null);
  const page = getPageMetrics(worksheet);
  const scale = Math.min(width / page.width, height / page.height);
  const fittedSize = { width: page.width * scale, height: page.height * scale };
  return (
    <View aria-hidden testID="worksheet-thumbnail" style={[styles.box, { width, height }]}>
      <View style={[styles.page, fittedSize]}>
        {missingUri === worksheet.thumbnailUri ? (
          <View style={[styles.box, StyleSheet.absoluteFill]}>
            <ImageOff size={ICON_SIZE.bar} color={palette.controlOutline} />
          </View>
        ) : (
          <Image
            source={{ uri: worksheet.thumbnailUri }}
            recyclingKey={worksheet.id}
            // The source is a small local file. A cache would retain decoded images and copies of deleted pages.
            cachePolicy="none"
            contentFit="fill"
            accessibilityLabel=""
            onError={() => setMissingUri(worksheet.thumbnailUri)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {content && (
          <AnswerGraphics
            textBoxes={content.textBoxes}
            answerFields={content.answerFields}
            pixelsPerPoint={page.pixelsPerPoint}
            scale={scale}
          />
        )}
        {includeDrawings && content && content.strokes.length > 0 && (
          <Svg {...fittedSize} viewBox={`0 0 ${page.width} ${page.height}`} style={StyleSheet.absoluteFill}>
            <StrokePaths strokes={downsampleStrokes(content.strokes)} pixelsPerPoint={page.pixelsPerPoint} />
          </Svg>
        )}
        <View style={[styles.outline, { borderColor: palette.surfaceSelected }]} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  page: { borderRadius: RADIUS.badge, overflow: 'hidden', backgroundColor: FIXED_WHITE },
  outline: { flex: 1, borderWidth: 1, borderRadius: RADIUS.badge },
});
