import fc from 'fast-check';

import { findComponents } from '../../../src/imaging/fields/ink/findComponents';
import { CORE_INK, type InkMask } from '../../../src/imaging/fields/ink/inkMask';
import { findInkRuns, invertRuns } from '../../../src/imaging/fields/ink/pixelRuns';

function parseMask(rows: string[]): InkMask {
  const data = Uint8Array.from(rows.join(''), (character) => (character === '#' ? CORE_INK : 0));
  return { data, width: rows[0].length, height: rows.length };
}

describe('findComponents', () => {
  test('joins branches that meet in a later row', () => {
    const runs = findInkRuns(parseMask(['#.#.#', '#.#.#', '#####']));

    expect(findComponents(runs, 4)).toMatchObject([{ x: 0, y: 0, w: 5, h: 3, pixelCount: 11 }]);
  });

  test.each([
    [8, 1],
    [4, 3],
  ] as const)(
    'with connectivity %d finds %d components in diagonal pixels',
    (connectivity, expectedCount) => {
      const runs = findInkRuns(parseMask(['#.#', '.#.']));

      expect(findComponents(runs, connectivity)).toHaveLength(expectedCount);
    },
  );

  test('finds the inside of a ring in the inverted runs', () => {
    const mask = parseMask(['####', '#..#', '####']);

    expect(findComponents(invertRuns(mask, findInkRuns(mask)), 4)).toMatchObject([
      { x: 1, y: 1, w: 2, h: 1 },
    ]);
  });

  test('puts every ink pixel in exactly one component', () => {
    fc.assert(
      fc.property(fc.array(fc.stringMatching(/^[#.]{7}$/), { minLength: 1 }), (rows) => {
        const mask = parseMask(rows);
        const restoredData = new Uint8Array(mask.data.length);

        for (const { y, startX, endX } of findComponents(findInkRuns(mask), 8).flatMap(({ runs }) => runs)) {
          for (let x = startX; x < endX; x++) restoredData[y * mask.width + x] += CORE_INK;
        }

        expect(restoredData).toEqual(mask.data);
      }),
    );
  });
});
