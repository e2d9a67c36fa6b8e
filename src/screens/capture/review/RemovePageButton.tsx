import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Dialog } from '../../../components/Dialog';
import { IconButton } from '../../../components/IconButton';
import { ModalLayer } from '../../../components/ModalLayer';

interface RemovePageButtonProps {
  isDisabled: boolean;
  onRemove: () => void;
}

/** Asks first, because a removed photo cannot be brought back and a double tap would remove two. */
export function RemovePageButton({ isDisabled, onRemove }: RemovePageButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function handleClose(): void {
    setIsConfirming(false);
  }

  function handleConfirm(): void {
    handleClose();
    onRemove();
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label="Remove page"
        variant="neutral"
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ModalLayer onClose={handleClose}>
          <Dialog
            title="Remove this page?"
            message="Your other pages stay."
            confirmLabel="Remove"
            cancelLabel="Keep"
            isDestructive
            onConfirm={handleConfirm}
            onCancel={handleClose}
          />
        </ModalLayer>
      )}
    </>
  );
}
