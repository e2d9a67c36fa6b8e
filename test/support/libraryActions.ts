import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** Presses the last button named `name`, which is the one in the topmost layer. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  await userEvent.press(buttons[buttons.length - 1]);
}

export async function selectMenuAction(menuLabel: string, actionTitle: string) {
  await pressButton(menuLabel);
  await userEvent.press(screen.getByRole('menuitem', { name: actionTitle }));
}

export async function createFolder(name: string) {
  await selectMenuAction('Add', 'New folder');
  fireEvent.changeText(screen.getByLabelText('Folder name'), name);
  await pressButton('Create');
}

/** Drags a row or card left and holds it there. Jest cannot measure its action, so a release would close it. */
export async function dragRowLeft(name: RegExp) {
  let ancestor = getButton(name);
  while (ancestor.props.gesture?.handlerName !== 'PanGestureHandler') {
    ancestor = ancestor.parent!;
  }
  const { handlerTag } = ancestor.props.gesture;
  await act(async () => {
    DeviceEventEmitter.emit('onGestureHandlerEvent', { handlerTag, state: State.ACTIVE, translationX: -120 });
  });
}
