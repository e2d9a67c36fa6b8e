import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconCircle, type IconCircleVariant } from './IconCircle';
import { PressableOpacity } from './PressableOpacity';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by a screen reader. */
  label: string;
  onPress: () => void;
  variant?: IconCircleVariant;
  /** With `isChecked`: `radio` for one of several tools, `switch` for a toggle. */
  role?: 'button' | 'radio' | 'switch';
  isChecked?: boolean;
  isDisabled?: boolean;
}

/** A 44 pt round toolbar button. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  role = 'button',
  isChecked,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <PressableOpacity
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <IconCircle icon={icon} variant={isChecked ? 'filled' : variant} />
    </PressableOpacity>
  );
}
