import { getProposal, getSizingFailure } from '../../../test/support/sizingQueries';
import { createPump, createTank, getPipe, solveRun } from '../../../test/support/systemBuilders';

const CURVE = [
  { flowGpm: 0, headFt: 380 },
  { flowGpm: 10, headFt: 275 },
  { flowGpm: 14, headFt: 174 },
];

describe('pipe ratings', () => {
  // Schedule 40 is rated 280 psi at 2 in and 300 psi at 2-1/2 in. 670 ft of water is 290 psi.
  it('skips a size that is rated below its pressure', () => {
    const pipe = {
      materialId: 'pvc',
      sizeId: '2',
      flowGpm: 60,
      lengthFt: 700,
      riseFt: 670,
    } as const;
    const { changes } = getProposal(
      solveRun([pipe], { sourceKind: 'open', devices: [createPump({ boostPsi: 299 })] }),
    );
    expect(changes).toMatchObject([{ sizeId: '2-1/2', reason: 'rating' }]);
  });

  // 250 ft and 50 psi take 158.28 of the 160 psi. Friction is 3.15 psi in 1 in and 0.87 in 1-1/4.
  it('enlarges a pipe so that the boost stays within its rating', () => {
    const pipe = { pipeTypeId: 'pvc-sdr-26', sizeId: '1', lengthFt: 250, riseFt: 250 };
    const current = solveRun([pipe], {
      sourceKind: 'open',
      requiredPsi: 50,
      devices: [createPump()],
    });
    expect(getProposal(current).changes).toMatchObject([{ sizeId: '1-1/4', reason: 'rating' }]);
  });

  it('offers a stronger pipe type when the lift alone exceeds the rating', () => {
    const pipe = { pipeTypeId: 'pvc-sdr-26', sizeId: '1', lengthFt: 330, riseFt: 330 };
    const current = solveRun([pipe], {
      sourceKind: 'open',
      requiredPsi: 50,
      devices: [createPump()],
    });
    expect(getSizingFailure(current)).toMatchObject({
      cause: { kind: 'rating', pipeId: 'pipe' },
      remedies: [{ kind: 'change-pipe-type', pipeTypeId: 'pvc-sch-40', isSufficient: true }],
    });
  });
});

describe('a flow that follows the sizes', () => {
  const wellOptions = {
    sourceKind: 'open' as const,
    requiredPsi: 20,
    devices: [
      createPump({ curve: CURVE }),
      createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 }),
    ],
  };

  // 1/2 in carries about 11 gpm at 11.6 ft/s, and 3/4 in about 12 gpm at 7.2 ft/s.
  it('is within the velocity limit at the operating point of the proposed size', () => {
    const pipe = { materialId: 'pvc', sizeId: '1/2', flowGpm: null, riseFt: 100 } as const;
    const { result } = getProposal(solveRun([pipe], wellOptions));
    expect(getPipe(result).sizeId).toBe('3/4');
  });

  it('has no passing size where a larger pipe only flows faster', () => {
    const current = solveRun([{ sizeId: '1/2', flowGpm: null, lengthFt: 25 }], {
      lowestPsi: 50,
      flowGoal: 'open-outlet',
    });
    expect(getSizingFailure(current)).toMatchObject({
      cause: { kind: 'variable-flow' },
      remedies: [],
    });
  });
});
