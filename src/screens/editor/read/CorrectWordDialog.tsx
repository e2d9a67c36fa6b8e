import { type ReactElement, useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import type { TextBlock } from '../../../domain/content/types';
import { useStores } from '../../../hooks/useDependencies';

const MAX_WORD_LENGTH = 80;
const SPLIT_WORD_LABELS = ['End of the line', 'Start of the next line'];

interface CorrectWordDialogProps {
  /** One word, or the two parts of a word that is split at a line end. */
  words: TextBlock[];
  onClose: () => void;
}

export function CorrectWordDialog({ words, onClose }: CorrectWordDialogProps): ReactElement {
  const { recognitionStore } = useStores();
  const [texts, setTexts] = useState(words.map(({ text }) => text));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function handleConfirm(): void {
    setHasSubmitted(true);
    if (texts.every((text) => text.trim() !== '')) {
      const { correctWord } = recognitionStore.getState();
      words.forEach((word, index) => correctWord(word.worksheetId, word.id, texts[index].trim()));
      onClose();
    }
  }

  return (
    <Dialog
      title="Fix a word"
      message="This changes what is read aloud. The page stays the same."
      confirmLabel="Save"
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {words.map((word, index) => (
        <TextField
          key={word.id}
          label={words.length > 1 ? SPLIT_WORD_LABELS[Math.min(index, 1)] : 'Word'}
          value={texts[index]}
          errorMessage={
            hasSubmitted && texts[index].trim() === '' ? 'Type the word as it is printed.' : undefined
          }
          autoFocus={index === 0}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_WORD_LENGTH}
          returnKeyType="done"
          onChangeText={(editedText) =>
            setTexts(texts.map((text, textIndex) => (textIndex === index ? editedText : text)))
          }
          onSubmitEditing={handleConfirm}
        />
      ))}
    </Dialog>
  );
}
