import { listProposedSizeIds } from '../../../test/support/sizingQueries';
import { createOutlet, solveRun } from '../../../test/support/systemBuilders';

// At 10 gpm, 100 ft of 3/4 in loses 11.07 psi and 100 ft of 1 in loses 3.02.

// With a 50% allowance, 3/4 in loses 16.61 of the 15 psi available.
it('includes the fitting allowance in the loss of each size', () => {
  const result = solveRun([{}], { lowestPsi: 35, requiredPsi: 20, fittingAllowancePercent: 50 });
  expect(listProposedSizeIds(result)).toEqual(['1']);
});

// 1 in then 1/2 loses 13.88 psi and takes 102.5 + 2 × 32.7 = 167.9 ft·in. 3/4 throughout loses
// 12.91 psi and takes 78.5 + 2 × 47.1 = 172.7 ft·in, but would be less with one branch.
it('counts the material of every copy of a branch', () => {
  const pipes = [{}, { flowGpm: 5, lengthFt: 60, repeatCount: 2 }];
  expect(listProposedSizeIds(solveRun(pipes, { lowestPsi: 35, requiredPsi: 20 }))).toEqual([
    '1',
    '1/2',
  ]);
});

it('meets the highest required pressure of the outlets on one pipe', () => {
  const outlets = [30, 10].map((requiredPsi) =>
    createOutlet({ id: `${requiredPsi}`, requiredPsi }),
  );
  expect(listProposedSizeIds(solveRun([{}], { lowestPsi: 40, outlets }))).toEqual(['1']);
});
