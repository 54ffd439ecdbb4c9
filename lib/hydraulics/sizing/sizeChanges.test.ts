import { getProposal } from '../../../test/support/sizingQueries';
import { solveRun } from '../../../test/support/systemBuilders';

it.each<[string, Parameters<typeof solveRun>]>([
  ['velocity', [[{ sizeId: '1/2' }]]],
  ['minimum-size', [[{ sizeId: '1/2', flowGpm: 1, isService: true }]]],
  ['pressure', [[{}], { lowestPsi: 30, requiredPsi: 20 }]],
  ['feeds-larger-pipe', [[{}, { materialId: 'pex' }]]],
  ['oversized', [[{ sizeId: '2' }], { lowestPsi: 60, requiredPsi: 20 }]],
])('gives the reason %s', (reason, run) => {
  expect(getProposal(solveRun(...run)).changes[0]).toMatchObject({ pipeId: 'pipe', reason });
});

it('leaves a pipe on Auto when it resolves to the proposed size', () => {
  const { sizeIds } = getProposal(solveRun([{ sizeId: null }, { sizeId: '1/2' }]));
  expect(sizeIds).toEqual({ 'pipe-2': '3/4' });
});

// 1 in then 3/4 loses 9.07 + 1.11 psi of the 12 available. On Auto, the first would follow to 3/4.
it('fixes the size of an Auto pipe that would shrink with the pipe that it feeds', () => {
  const pipes = [
    { sizeId: null, lengthFt: 300 },
    { sizeId: '1', lengthFt: 10 },
  ];
  const proposal = getProposal(solveRun(pipes, { lowestPsi: 32, requiredPsi: 20 }));
  expect(proposal.changes).toMatchObject([{ pipeId: 'pipe-2', fromSizeId: '1', sizeId: '3/4' }]);
  expect(proposal.sizeIds).toEqual({ pipe: '1', 'pipe-2': '3/4' });
});
