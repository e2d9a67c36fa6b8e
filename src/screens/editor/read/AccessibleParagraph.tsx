import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { getRectStyle } from '../../../components/page/getRectStyle';
import type { ReadTarget } from '../../../domain/speech/readTargets';
import { useStores } from '../../../hooks/useDependencies';
import { getPlayingParagraphId } from '../../../stores/speechStore';
import { useViewport } from '../viewport/viewportContext';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate', label: 'Read aloud' }];

interface AccessibleParagraphProps {
  target: ReadTarget;
  /** The parent's distance from the top of the page, in layout units. */
  parentTop: number;
}

/** An invisible element over a paragraph, through which a screen reader reads and plays it. */
export function AccessibleParagraph({ target, parentTop }: AccessibleParagraphProps): ReactElement {
  const { speechStore } = useStores();
  const { layoutScale } = useViewport();
  const paragraphId = target.paragraph.id;
  const isPlaying = useStore(speechStore, (state) => getPlayingParagraphId(state) === paragraphId);

  function handleActivate(): void {
    speechStore.getState().speakSelection({ paragraphId });
  }

  return (
    <View
      accessible
      role="button"
      testID="paragraph"
      aria-label={target.label}
      aria-busy={isPlaying}
      accessibilityHint="Reads this paragraph aloud"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleActivate}
      onAccessibilityTap={handleActivate}
      style={[getRectStyle(target.outline, layoutScale), { marginTop: -parentTop }]}
    />
  );
}
