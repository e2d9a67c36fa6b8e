import { fireEvent, render, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { Platform, View } from 'react-native';

import { NativePullDownMenu } from '../../src/services/device/NativePullDownMenu';

function renderMenu(onSelect = jest.fn()) {
  const actions = [{ title: 'Delete', icon: Trash, systemImageName: 'trash', isDestructive: true, onSelect }];
  render(
    <NativePullDownMenu label="More" actions={actions}>
      <View />
    </NativePullDownMenu>,
  );
  return screen.getByRole('button', { name: 'More' });
}

test('runs the action that the native menu reports', () => {
  const onSelect = jest.fn();

  fireEvent(renderMenu(onSelect), 'pressAction', { nativeEvent: { event: 'Delete' } });

  expect(onSelect).toHaveBeenCalledTimes(1);
});

test('passes the SF Symbol to iOS only', () => {
  expect(renderMenu().props.actions[0].image).toBe(Platform.OS === 'ios' ? 'trash' : undefined);
});
