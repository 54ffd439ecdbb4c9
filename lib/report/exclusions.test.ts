import { createRunSource, formatText } from '../../test/support/reportQueries';
import { createLoss } from '../../test/support/systemBuilders';
import { listExclusions } from './exclusions';

function listTexts(...parameters: Parameters<typeof createRunSource>): string[] {
  return listExclusions(createRunSource(...parameters)).map((text) => formatText(text));
}

it('lists everything that a straight pipe leaves out', () => {
  expect(listTexts()).toEqual([
    'Fittings and valves',
    'Rise or drop along the run',
    'Meter, backflow preventer and other devices',
    'A check of the supply against what the fixture needs',
    'Scale and corrosion: bores are for new pipe',
    'The effect of water temperature on friction',
    'Water hammer and other surges',
  ]);
});

it('omits what was entered', () => {
  const pipe = { riseFt: 10, fittingCounts: { 'elbow-90': 2 } };
  expect(
    listTexts([pipe], { method: 'dw', lowestPsi: 60, requiredPsi: 20, devices: [createLoss()] }),
  ).toEqual(['Scale and corrosion: bores are for new pipe', 'Water hammer and other surges']);
});

it('names the pipes without fittings when others have them', () => {
  expect(listTexts([{}, { extraLengthFt: 5 }, {}])).toContain(
    'Fittings and valves (pipe 1 and pipe 3)',
  );
});

it.each([
  ['The opening pressure of a spring check valve', { fittingCounts: { 'lift-check-valve': 1 } }],
  ['Any difference between trade size and actual bore', { materialId: 'cast-iron' }],
  ['Scale and corrosion beyond the entered values', { cValue: 80 }],
] as const)('lists "%s" for %j', (expectedText, pipe) => {
  expect(listTexts([pipe])).toContain(expectedText);
});
