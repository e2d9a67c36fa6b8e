import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { WorksheetThumbnail } from '../../components/page/WorksheetThumbnail';
import { PressableOpacity } from '../../components/PressableOpacity';
import { computeAnswerProgress } from '../../domain/answers/computeAnswerProgress';
import { buildPdfFileName } from '../../domain/export/buildPdfFileName';
import { formatCount } from '../../domain/formatting/formatCount';
import type { Size } from '../../domain/geometry/types';
import type { Worksheet } from '../../domain/library/types';
import { useStores } from '../../hooks/useDependencies';
import { useWorksheetContent } from '../../hooks/useWorksheetContent';
import type { ContentState } from '../../stores/contentStore';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/metrics';
import { useIsShortWindow } from '../../theme/useIsShortWindow';
import { useIsWideWindow } from '../../theme/useIsWideWindow';

const SHORT_PREVIEW_SIZE = { width: 56, height: 72 };
const NARROW_PREVIEW_SIZE = { width: 92, height: 119 };
const WIDE_PREVIEW_SIZE = { width: 150, height: 194 };

interface ExportSummaryProps {
  title: string;
  pages: Worksheet[];
  includeDrawings: boolean;
  onShowEmptyField?: () => void;
}

function countEmptyFields(pages: Worksheet[], openContents: ContentState['openContents']): number {
  let emptyCount = 0;
  for (const page of pages) {
    const content = openContents[page.id];
    const progress = content ? computeAnswerProgress(content) : page.answerProgress;
    emptyCount += progress ? progress.totalCount - progress.answeredCount : 0;
  }
  return emptyCount;
}

function usePreviewSize(): Size {
  const regularSize = useIsWideWindow() ? WIDE_PREVIEW_SIZE : NARROW_PREVIEW_SIZE;
  return useIsShortWindow() ? SHORT_PREVIEW_SIZE : regularSize;
}

/** The first page as it will print, beside the file name and what is still unanswered. */
export function ExportSummary({
  title,
  pages,
  includeDrawings,
  onShowEmptyField,
}: ExportSummaryProps): ReactElement {
  const content = useWorksheetContent(pages[0]);
  const previewSize = usePreviewSize();
  const emptyCount = useStore(useStores().contentStore, (state) =>
    countEmptyFields(pages, state.openContents),
  );
  const emptyCountText = `${formatCount(emptyCount, 'blank')} ${emptyCount === 1 ? 'is' : 'are'} still empty`;
  return (
    <View style={styles.summary}>
      <View testID="export-preview">
        <WorksheetThumbnail
          worksheet={pages[0]}
          content={content}
          includeDrawings={includeDrawings}
          {...previewSize}
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="header">{buildPdfFileName(title)}</AppText>
        <AppText color="secondaryLabel">{formatCount(pages.length, 'page')}</AppText>
        {!onShowEmptyField && emptyCount > 0 && <AppText color="secondaryLabel">{emptyCountText}</AppText>}
        {onShowEmptyField && emptyCount > 0 && (
          <PressableOpacity onPress={() => onShowEmptyField()} style={styles.link}>
            <AppText variant="captionStrong" color="tint">
              {`${emptyCountText} · Show`}
            </AppText>
          </PressableOpacity>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', marginVertical: -SPACING.sm },
});
