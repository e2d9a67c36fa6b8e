import { type MenuAction as NativeMenuAction, MenuView } from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { Platform, type ViewProps } from 'react-native';

import type { ColorPalette } from '../../theme/palette';
import { usePalette } from '../../theme/paletteContext';
import type { MenuAction, PullDownMenuProps } from '../pullDownMenu';

function convertAction(action: MenuAction, palette: ColorPalette): NativeMenuAction {
  return {
    id: action.title,
    title: action.title,
    image: Platform.select({ ios: action.systemImageName }),
    imageColor: action.isDestructive ? palette.errorLabel : palette.primaryLabel,
    attributes: { destructive: action.isDestructive ?? false },
    ...(action.isChecked !== undefined && { state: action.isChecked ? 'on' : 'off' }),
  };
}

export function NativePullDownMenu({ label, actions, children }: PullDownMenuProps): ReactElement {
  const palette = usePalette();
  // MenuView passes these props to its native view, although its types do not list them.
  const accessibilityProps = {
    accessible: true,
    accessibilityRole: 'button',
    accessibilityLabel: label,
  } satisfies ViewProps;
  return (
    <MenuView
      {...accessibilityProps}
      isAnchoredToRight
      actions={actions.map((action) => convertAction(action, palette))}
      onPressAction={({ nativeEvent }) =>
        actions.find(({ title }) => title === nativeEvent.event)?.onSelect()
      }
    >
      {children}
    </MenuView>
  );
}
