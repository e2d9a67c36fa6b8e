import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { forwardRef, type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { ActionButton } from '../../../components/ActionButton';
import { BarSeparator, FloatingBar } from '../../../components/FloatingBar';
import { IconButton } from '../../../components/IconButton';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { useStores } from '../../../hooks/useDependencies';
import { SpeechOptions } from './SpeechOptions';
import { SpeechRateButton } from './SpeechRateButton';
import { useParagraphPosition } from './useParagraphPosition';

/** A narrower window has no room for the word on the Play button. */
const MIN_LABELED_WINDOW_WIDTH = 375;

/** An outlined square looks like a checkbox. */
const FilledSquare: LucideIcon = forwardRef(function FilledSquare({ color }, _ref) {
  return <Square size={16} color={color} fill={color} />;
});

export function PlaybackBar({ onOpenLargeText }: { onOpenLargeText?: () => void }): ReactElement {
  const { speechStore } = useStores();
  const { speakSelection, stopSpeech } = speechStore.getState();
  const isSpeaking = useStore(speechStore, (state) => state.isSpeaking);
  const selection = useStore(speechStore, (state) => state.selection);
  const { paragraphs, currentIndex } = useParagraphPosition();
  const hasRoomForLabel = useWindowDimensions().width >= MIN_LABELED_WINDOW_WIDTH;
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  useBackHandler(areOptionsOpen, () => setAreOptionsOpen(false));

  function speakParagraph(index: number): void {
    speakSelection({ paragraphId: paragraphs[index].id });
  }

  const mainAction = isSpeaking
    ? { label: 'Stop', icon: FilledSquare, onPress: stopSpeech }
    : { label: 'Play', icon: Play, onPress: () => speakParagraph(currentIndex) };

  return (
    <>
      {areOptionsOpen && <SpeechOptions />}
      <FloatingBar role="toolbar" aria-label="Read aloud" style={styles.bar}>
        <IconButton
          icon={SkipBack}
          label="Previous paragraph"
          isDisabled={currentIndex === 0}
          onPress={() => speakParagraph(currentIndex - 1)}
        />
        {hasRoomForLabel ? (
          <ActionButton {...mainAction} shape="pill" style={styles.mainButton} />
        ) : (
          <IconButton {...mainAction} variant="filled" />
        )}
        <IconButton
          icon={SkipForward}
          label="Next paragraph"
          isDisabled={currentIndex === paragraphs.length - 1}
          onPress={() => speakParagraph(currentIndex + 1)}
        />
        <IconButton
          icon={RotateCcw}
          label="Replay"
          isDisabled={!selection}
          onPress={() => selection && speakSelection(selection)}
        />
        <BarSeparator />
        <SpeechRateButton isExpanded={areOptionsOpen} onPress={() => setAreOptionsOpen(!areOptionsOpen)} />
        {onOpenLargeText && <IconButton icon={ALargeSmall} label="Large text" onPress={onOpenLargeText} />}
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 0 },
  // Fits both labels, so that the neighbouring buttons do not move when playback ends.
  mainButton: { minWidth: 96, marginHorizontal: 2 },
});
