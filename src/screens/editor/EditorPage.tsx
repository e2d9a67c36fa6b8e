import ImageOff from 'lucide-react-native/icons/image-off';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { InlineNotice } from '../../components/InlineNotice';
import { useCurrentWorksheet } from '../../hooks/useCurrentPage';
import { useStores } from '../../hooks/useDependencies';
import { RADIUS, SHADOW, SPACING } from '../../theme/metrics';
import { useIsWideWindow } from '../../theme/useIsWideWindow';
import { DrawModeLayer } from './draw/DrawModeLayer';
import { DrawOptionsBar, DrawOptionsPanel } from './draw/DrawOptions';
import { StrokeLayers } from './draw/StrokeLayers';
import { ReadModeBars } from './read/ReadModeBars';
import { ReadModeLayer } from './read/ReadModeLayer';
import { hasSaveFailed, SAVE_FAILURE_TEXTS } from './saving/saveFailure';
import { AnswerLayer } from './text/AnswerLayer';
import { TextModeBars } from './text/TextModeBars';
import { TextModeLayer } from './text/TextModeLayer';
import { useTextEditing } from './text/useTextEditing';
import { FitPageButton } from './viewport/FitPageButton';
import { PageImage } from './viewport/PageImage';

function FloatingNotice(props: ComponentProps<typeof InlineNotice>): ReactElement {
  return (
    <View style={styles.notice}>
      <InlineNotice {...props} />
    </View>
  );
}

interface EditorPageProps {
  /** The height at the bottom of the viewport that the keyboard or the home indicator covers. */
  bottomBarOffset: number;
  onTopBarLayout: (event: LayoutChangeEvent) => void;
  onBottomBarLayout: (event: LayoutChangeEvent) => void;
}

/** The layers of the current page in the order of the PDF, then the current mode's layer and bars. */
export function EditorPage({
  bottomBarOffset,
  onTopBarLayout,
  onBottomBarLayout,
}: EditorPageProps): ReactElement {
  const isWideWindow = useIsWideWindow();
  const { contentStore, editorStore } = useStores();
  const mode = useStore(editorStore, (state) => state.mode);
  const saveFailure = useStore(contentStore, ({ saveStatus }) =>
    hasSaveFailed(saveStatus) ? SAVE_FAILURE_TEXTS[saveStatus] : null,
  );
  const hasSelection = useTextEditing((state) => state.position !== null);
  const { imageUri } = useCurrentWorksheet();
  const [failedImageUri, setFailedImageUri] = useState<string | null>(null);
  const isImageMissing = failedImageUri === imageUri;
  return (
    <>
      <PageImage imageUri={imageUri} isMissing={isImageMissing} onError={() => setFailedImageUri(imageUri)} />
      <AnswerLayer />
      <StrokeLayers />
      {mode === 'read' && <ReadModeLayer />}
      {mode === 'text' && <TextModeLayer />}
      {mode === 'draw' && <DrawModeLayer />}

      <View onLayout={onTopBarLayout} style={[styles.bars, styles.topBars]}>
        {mode === 'draw' && isWideWindow && <DrawOptionsBar />}
      </View>
      {/* It could cover the selected answer. */}
      {!hasSelection && <FitPageButton />}
      <View onLayout={onBottomBarLayout} style={[styles.bars, { bottom: bottomBarOffset }]}>
        {isImageMissing && (
          <FloatingNotice
            tone="warning"
            icon={ImageOff}
            title="The picture of this page is missing"
            message="Your answers and drawings are still here."
          />
        )}
        {saveFailure && <FloatingNotice tone="error" {...saveFailure} />}
        {mode === 'read' && <ReadModeBars />}
        {mode === 'text' && <TextModeBars />}
        {mode === 'draw' && !isWideWindow && <DrawOptionsPanel />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bars: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  topBars: { top: 0 },
  notice: {
    width: '94%',
    maxWidth: 440,
    alignSelf: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.floating,
  },
});
