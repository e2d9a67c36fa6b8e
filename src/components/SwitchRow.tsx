import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { SPACING } from '../theme/metrics';
import { FIXED_WHITE } from '../theme/palette';
import { usePalette } from '../theme/paletteContext';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          // Switch does not convert `aria-label` for its native view.
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onValueChange}
          disabled={isDisabled}
          hitSlop={SPACING.md}
          trackColor={{ false: palette.controlOutline, true: palette.tint }}
          thumbColor={FIXED_WHITE}
        />
      }
    />
  );
}
