import { solveRun } from '../../test/support/systemBuilders';
import { isSameOutcome } from './summary';

it.each([
  [20, true],
  [null, false],
])(
  'compares a met pressure with a required pressure of %s as equal: %s',
  (requiredPsi, isExpected) => {
    const saved = solveRun([{}], { lowestPsi: 60, requiredPsi: 20 });

    expect(isSameOutcome(saved, solveRun([{}], { lowestPsi: 60, requiredPsi }))).toBe(isExpected);
  },
);
