import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconCircle, type IconCircleVariant } from '../components/IconCircle';
import { useDeviceViews } from '../hooks/useDependencies';
import type { MenuAction } from '../services/pullDownMenu';

interface HeaderMenuProps {
  label: string;
  icon: LucideIcon;
  variant?: IconCircleVariant;
  actions: MenuAction[];
}

/** A round header button that opens the system's pull-down menu. */
export function HeaderMenu({ label, icon, variant = 'plain', actions }: HeaderMenuProps): ReactElement {
  const { PullDownMenu } = useDeviceViews();
  return (
    <PullDownMenu label={label} actions={actions}>
      <IconCircle icon={icon} variant={variant} />
    </PullDownMenu>
  );
}
