import Check from 'lucide-react-native/icons/check';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ModalLayer } from '../../../components/ModalLayer';
import { getParagraphWords } from '../../../domain/recognition/paragraphs';
import { useStores } from '../../../hooks/useDependencies';
import { MAX_TOOLBAR_FONT_SCALE, RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/paletteContext';
import { CorrectWordDialog } from './CorrectWordDialog';
import { LargeTextParagraph } from './LargeTextParagraph';
import { PlaybackBar } from './PlaybackBar';
import { useParagraphPosition } from './useParagraphPosition';

/** Shows the current paragraph alone, in large and widely spaced text. A misread word can be corrected here. */
export function LargeTextView({ onClose }: { onClose: () => void }): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { speechStore } = useStores();
  const { paragraphs, currentIndex } = useParagraphPosition();
  const paragraph = paragraphs[currentIndex];
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [editedWordIds, setEditedWordIds] = useState<string[] | null>(null);

  function handleToggleCorrecting(): void {
    speechStore.getState().stopSpeech();
    setIsCorrecting(!isCorrecting);
  }

  function handlePressWord(wordIds: string[]): void {
    if (isCorrecting) {
      setEditedWordIds(wordIds);
    } else {
      speechStore.getState().speakSelection({ paragraphId: paragraph.id, wordId: wordIds[0] });
    }
  }

  if (editedWordIds) {
    const words = getParagraphWords(paragraph).filter(({ id }) => editedWordIds.includes(id));
    return (
      <ModalLayer onClose={() => setEditedWordIds(null)}>
        <CorrectWordDialog words={words} onClose={() => setEditedWordIds(null)} />
      </ModalLayer>
    );
  }

  return (
    <ModalLayer onClose={onClose}>
      <View style={[styles.panel, { backgroundColor: palette.surface, paddingBottom: insets.bottom }]}>
        <View style={styles.header}>
          <IconButton icon={X} label="Close" variant="secondary" onPress={onClose} />
          <View style={styles.titles}>
            <AppText role="heading" variant="header" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
              Large text
            </AppText>
            <AppText variant="caption" color="secondaryLabel" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
              Paragraph {currentIndex + 1} of {paragraphs.length}
            </AppText>
          </View>
          <ActionButton
            label={isCorrecting ? 'Done' : 'Fix a word'}
            icon={isCorrecting ? Check : SpellCheck}
            variant={isCorrecting ? 'filled' : 'tinted'}
            shape="pill"
            onPress={handleToggleCorrecting}
          />
        </View>
        <LargeTextParagraph
          key={paragraph.id}
          paragraph={paragraph}
          isCorrecting={isCorrecting}
          onPressWord={handlePressWord}
        />
        <View style={styles.footer}>
          {isCorrecting ? (
            <AppText color="secondaryLabel" style={styles.hint}>
              Tap the word that doesn’t match the page.
            </AppText>
          ) : (
            <PlaybackBar />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignSelf: 'stretch',
    marginTop: SPACING.sm,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingTop: 12,
    paddingRight: SPACING.md,
  },
  titles: { flex: 1 },
  footer: { gap: SPACING.sm, padding: SPACING.sm, paddingBottom: SPACING.md },
  hint: { textAlign: 'center', paddingVertical: SPACING.md },
});
