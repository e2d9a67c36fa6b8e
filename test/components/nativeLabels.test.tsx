import { render, screen } from '@testing-library/react-native';

import { Spinner } from '../../src/components/Spinner';
import { SwitchRow } from '../../src/components/SwitchRow';

// Queries also match `aria-label`, which the native views of these controls ignore.
test.each([
  ['Include drawings', <SwitchRow key="switch" title="Include drawings" value onValueChange={jest.fn()} />],
  ['Opening', <Spinner key="spinner" label="Opening" />],
])('the control named "%s" has a native accessibilityLabel', (label, control) => {
  render(control);

  expect(screen.getByLabelText(label)).toHaveProp('accessibilityLabel', label);
});
