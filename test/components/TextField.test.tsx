import { render, screen } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';

import { TextField } from '../../src/components/TextField';

beforeEach(() => jest.useFakeTimers());

test('autoFocus applies on mount on iOS, and after a delay on Android', () => {
  render(<TextField label="Name" autoFocus />);

  jest.runOnlyPendingTimers();

  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', Platform.OS === 'ios');
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
