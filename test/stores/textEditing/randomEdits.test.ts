import fc from 'fast-check';

import type { WorksheetContent } from '../../../src/domain/content/types';
import { isBlankTextBox } from '../../../src/domain/text/textBoxEdits';
import { openTextEditing } from '../../support/openTextEditing';
import { buildField, buildTextBox } from '../../support/textFixtures';

jest.useFakeTimers();

type Session = Awaited<ReturnType<typeof openTextEditing>>;

const OPERATIONS = {
  tapLine: ({ tapField }) => tapField(0),
  tapBox: ({ tapField }) => tapField(1),
  tapCheckbox: ({ tapField }) => tapField(2),
  tapText: ({ tapPoint }) => tapPoint([130, 230]),
  tapEmptyPoint: ({ tapPoint }) => tapPoint([1400, 1950]),
  typeWord: ({ actions }) => actions.insertText('evaporation '),
  clearText: ({ actions }) => actions.setText(''),
  setFontSize: ({ actions }) => actions.setFontSize(40),
  setColor: ({ actions }) => actions.setColor('red'),
  moveOntoLine: ({ actions }) => actions.setFrame({ x: 210, y: 600, w: 300 }),
  duplicateTextBox: ({ actions }) => actions.duplicateTextBox(),
  deleteTextBox: ({ actions }) => actions.deleteTextBox(),
  dismissField: ({ actions }) => actions.dismissField(),
  selectNext: ({ actions }) => actions.selectNextAnswer(),
  selectPrevious: ({ actions }) => actions.selectPreviousAnswer(),
  undoEdit: ({ editor }) => editor.undoEdit(),
  redoEdit: ({ editor }) => editor.redoEdit(),
} satisfies Record<string, (session: Session) => void | Promise<void>>;

const operationNamesArbitrary = fc.array(
  fc.constantFrom(...(Object.keys(OPERATIONS) as (keyof typeof OPERATIONS)[])),
  { maxLength: 40, size: 'max' },
);

function openPage() {
  return openTextEditing({
    textBoxes: [buildTextBox({ text: 'rain' })],
    answerFields: [
      buildField('line', 200, 600, 325, 55),
      buildField('box', 200, 900, 400, 300),
      buildField('checkbox', 200, 1500, 40, 40),
    ],
  });
}

function getAnswers({ textBoxes, answerFields }: WorksheetContent) {
  return { textBoxes, markedFields: answerFields.filter((field) => field.isChecked || field.isDismissed) };
}

test('the selected box and the other boxes are together the stored boxes after any edit', () =>
  fc.assert(
    fc.asyncProperty(operationNamesArbitrary, async (operationNames) => {
      const session = await openPage();

      for (const operationName of operationNames) {
        await OPERATIONS[operationName](session);

        const { textBox, otherTextBoxes } = session.getSelection();
        if (textBox && otherTextBoxes) {
          const displayedTextBoxes = [...otherTextBoxes, textBox].filter((box) => !isBlankTextBox(box));
          expect(new Set(displayedTextBoxes)).toEqual(new Set(session.getContent().textBoxes));
        }
      }
    }),
  ));

test('undoing every step of any sequence restores the initial answers', () =>
  fc.assert(
    fc.asyncProperty(operationNamesArbitrary, async (operationNames) => {
      const session = await openPage();
      const expectedAnswers = getAnswers(session.getContent());
      for (const operationName of operationNames) {
        await OPERATIONS[operationName](session);
      }

      while (session.getUndoStepCount() > 0) {
        session.editor.undoEdit();
      }

      expect(getAnswers(session.getContent())).toEqual(expectedAnswers);
    }),
  ));
