import { formatText } from '../../test/support/reportQueries';
import { createTank, solveRun } from '../../test/support/systemBuilders';
import { createFinding, FINDING_CAUSES } from '../hydraulics/findings';
import type { SystemResult } from '../hydraulics/result';
import { describeStatus, getFindingLabel } from './status';

function listWords({ status }: SystemResult): (string | null)[] {
  const { tone, label, caveat } = describeStatus(status);
  return [tone, formatText(label), caveat];
}

const PRESSURES = { lowestPsi: 60, highestPsi: 70, requiredPsi: 20 };

it('says "Within limit" when only velocity was checked', () => {
  expect(listWords(solveRun())).toEqual(['success', 'Within limit', 'Pressure not checked']);
});

it('does not say "Met" for a supply without a required pressure', () => {
  const result = solveRun([{}], { ...PRESSURES, requiredPsi: null });
  expect(listWords(result)).toEqual(['success', 'Within limit', 'Pressure not checked']);
});

it('says "Met" alone when every check passes', () => {
  expect(listWords(solveRun([{}], PRESSURES))).toEqual(['success', 'Met', null]);
});

it('discloses beside "Met" that static pressure was not checked', () => {
  const result = solveRun([{}], { lowestPsi: 78, requiredPsi: 20 });
  expect(listWords(result)).toEqual(['success', 'Met', 'Static pressure not checked']);
});

it('gives the shortfall of a short outlet', () => {
  // 30 − 11.07 − 20
  const result = solveRun([{}], { ...PRESSURES, lowestPsi: 30 });
  expect(listWords(result)).toEqual(['danger', '1.07 psi short', null]);
});

it.each([
  ['danger', 'Too fast', [{ flowGpm: 14 }], {}],
  ['warning', 'Erosion risk', [{}], { tempF: 130 }],
  ['danger', 'Static pressure too high', [{}], { highestPsi: 85 }],
  ['danger', 'Pump short-cycles', [{}], { devices: [createTank({ volumeGal: 5 })] }],
])('is %s with "%s" although the outlet pressure is met', (tone, label, pipes, options) => {
  expect(listWords(solveRun(pipes, { ...PRESSURES, ...options })).slice(0, 2)).toEqual([
    tone,
    label,
  ]);
});

it('gives the shortfall by the other method as a warning', () => {
  const pipe = { materialId: 'cast-iron', sizeId: '2', flowGpm: 60, lengthFt: 500 } as const;
  const result = solveRun([pipe], { ...PRESSURES, lowestPsi: 40 });
  expect(listWords(result).slice(0, 2)).toEqual(['warning', '4.23 psi short by the other method']);
});

it('has its own label for every cause that warns or fails', () => {
  const unlabeled = FINDING_CAUSES.map((cause) => createFinding(cause))
    .filter(({ level }) => level === 'warn' || level === 'fail')
    .filter((finding) => getFindingLabel(finding) === 'See the notes');
  expect(unlabeled).toEqual([]);
});
