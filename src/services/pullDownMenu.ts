import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

export interface MenuAction {
  /** Unique within its menu. */
  title: string;
  icon: LucideIcon;
  /** The SF Symbol that iOS shows instead of `icon`. */
  systemImageName: string;
  isDestructive?: boolean;
  /** Makes the action a toggle. */
  isChecked?: boolean;
  onSelect: () => void;
}

export interface PullDownMenuProps {
  /** Read by a screen reader. */
  label: string;
  actions: MenuAction[];
  /** The view that opens the menu. */
  children: ReactNode;
}
