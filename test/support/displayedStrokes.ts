import { screen } from '@testing-library/react-native';
import { Path, type PathProps } from 'react-native-svg';

/** Returns the props of each finished path on the Editor's page, from the bottom to the top. */
export function getDisplayedStrokes(): PathProps[] {
  return screen
    .getByTestId('page-viewport')
    .findAllByType(Path)
    .map((path) => path.props)
    .filter((props) => props.testID === 'stroke-path');
}
