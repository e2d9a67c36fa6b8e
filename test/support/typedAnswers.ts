import { act, fireEvent, screen, within } from '@testing-library/react-native';

export function getAnswerInput() {
  return screen.getByLabelText('Answer');
}

export async function enterAnswer(text: string) {
  await act(async () => fireEvent.changeText(getAnswerInput(), text));
}

/** Returns the lines of the finished boxes on the Editor's page. */
export function getAnswerLines() {
  return within(screen.getByTestId('answer-layer')).queryAllByTestId('answer-line');
}
