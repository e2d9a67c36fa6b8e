import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ActionButton } from '../../../components/ActionButton';
import { Dialog } from '../../../components/Dialog';
import { TextField } from '../../../components/TextField';
import { normalizeName } from '../../../domain/library/names';
import { useServices } from '../../../hooks/useDependencies';
import { useSaveAction } from '../../../hooks/useSaveAction';

const BLANK_NAME_MESSAGE = 'Type a name first.';

interface NameDialogProps {
  title: string;
  fieldLabel: string;
  confirmLabel: string;
  initialName: string;
  maxLength: number;
  placeholder?: string;
  /** A name that one tap puts in the field. */
  suggestedName?: string;
  /** The dialog closes when this resolves, and keeps the typed name when it rejects. */
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
  /** Further fields, shown below the name. */
  children?: ReactNode;
}

export function NameDialog({
  title,
  fieldLabel,
  confirmLabel,
  initialName,
  maxLength,
  placeholder,
  suggestedName,
  onSave,
  onClose,
  children,
}: NameDialogProps): ReactElement {
  const { notifier } = useServices();
  const [text, setText] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();

  const { runAction: saveName, isRunning } = useSaveAction(async () => {
    const name = normalizeName(text);
    if (!name) {
      setErrorMessage(BLANK_NAME_MESSAGE);
      notifier.announceText(BLANK_NAME_MESSAGE);
      return;
    }
    await onSave(name);
    onClose();
  });

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(undefined);
  }

  return (
    <Dialog
      title={title}
      confirmLabel={confirmLabel}
      isBusy={isRunning}
      onConfirm={saveName}
      onCancel={onClose}
    >
      <TextField
        label={fieldLabel}
        value={text}
        placeholder={placeholder}
        maxLength={maxLength}
        errorMessage={errorMessage}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => saveName()}
      />
      {suggestedName !== undefined && (
        <ActionButton
          label={`Use “${suggestedName}”`}
          icon={ScanText}
          variant="tinted"
          onPress={() => handleChangeText(suggestedName)}
        />
      )}
      {children}
    </Dialog>
  );
}
