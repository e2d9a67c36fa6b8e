import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { PressableOpacity } from '../../../components/PressableOpacity';
import type { Worksheet } from '../../../domain/library/types';
import { useServices, useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, MIN_TOUCH_TARGET, RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';

interface PageStepperProps {
  pages: Worksheet[];
  pageIndex: number;
  isPageStripOpen: boolean;
  onTogglePageStrip: () => void;
}

/** Previous and next page around the page number, which opens the thumbnail strip. */
export function PageStepper({
  pages,
  pageIndex,
  isPageStripOpen,
  onTogglePageStrip,
}: PageStepperProps): ReactElement {
  const palette = usePalette();
  const { editorStore } = useStores();
  const { notifier } = useServices();
  const labelColor = isPageStripOpen ? 'filledButtonLabel' : 'tint';

  function formatPosition(index: number): string {
    return `${index + 1} of ${pages.length}`;
  }

  function handleStep(targetIndex: number): void {
    void editorStore.getState().selectPage(pages[targetIndex].id);
    notifier.announceText(`Page ${formatPosition(targetIndex)}`);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => handleStep(pageIndex - 1)}
      />
      <PressableOpacity
        aria-label={`Page ${formatPosition(pageIndex)}`}
        aria-expanded={isPageStripOpen}
        onPress={onTogglePageStrip}
        style={styles.target}
      >
        <View
          style={[styles.pill, { backgroundColor: isPageStripOpen ? palette.tint : palette.surfaceTinted }]}
        >
          <Files size={16} color={palette[labelColor]} />
          <AppText
            variant="captionStrong"
            color={labelColor}
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
            style={styles.label}
          >
            {formatPosition(pageIndex)}
          </AppText>
        </View>
      </PressableOpacity>
      <IconButton
        icon={ChevronRight}
        label="Next page"
        isDisabled={pageIndex === pages.length - 1}
        onPress={() => handleStep(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: RADIUS.pill,
  },
  label: { fontVariant: ['tabular-nums'] },
});
