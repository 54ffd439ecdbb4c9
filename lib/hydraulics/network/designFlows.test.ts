import {
  createHeater,
  createOutlet,
  createPipe,
  createSystem,
  getPipe,
  listProblems,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import type { OutletInput, PipeInput, SystemInput } from '../input';

const LAVATORY = 'lavatory-private';
const BATHTUB = 'bathtub-private';

/** The pipe `pipe`, which feeds `left` and `right`. Flows are automatic unless overridden. */
function createTee(
  outlets: Partial<OutletInput>[],
  pipes: Record<string, Partial<PipeInput>> = {},
  overrides: Partial<SystemInput> = {},
): SystemInput {
  return createSystem({
    pipes: ['pipe', 'left', 'right'].map((id) =>
      createPipe({ id, parentId: id === 'pipe' ? null : 'pipe', flowGpm: null, ...pipes[id] }),
    ),
    outlets: outlets.map((outlet, index) => createOutlet({ id: `outlet-${index + 1}`, ...outlet })),
    ...overrides,
  });
}

const BOTH_SIDES = { pipeId: 'left', hotPipeId: 'right' };

function listFixtureUnits(input: SystemInput): (number | null | undefined)[] {
  return solveSystem(input).pipes.map(({ demand }) => demand?.fixtureUnits);
}

// IPC Table E103.3(2): a private bathtub is 1.0 cold, 1.0 hot and 1.4 total.
describe('fixture columns', () => {
  it('uses the total column where both connections are downstream', () => {
    expect(
      listFixtureUnits(createTee([{ ...BOTH_SIDES, fixtureCounts: { [BATHTUB]: 10 } }])),
    ).toEqual([14, 10, 10]);
  });

  it('keeps the cold column where a typed flow replaces the hot side', () => {
    const input = createTee([{ ...BOTH_SIDES, fixtureCounts: { [BATHTUB]: 10 } }], {
      right: { flowGpm: 6 },
    });
    expect(getPipe(solveSystem(input))).toMatchObject({
      demand: { fixtureUnits: 10 },
      flowGpm: 14.6 + 6,
    });
  });

  it('multiplies both sides by their repeats', () => {
    const pipes = { left: { repeatCount: 5 }, right: { repeatCount: 5 } };
    expect(
      listFixtureUnits(createTee([{ ...BOTH_SIDES, fixtureCounts: { [BATHTUB]: 2 } }], pipes)),
    ).toEqual([14, 2, 2]);
  });

  it.each([
    ['total', 14],
    ['cold', 10],
    ['hot', 10],
  ] as const)('reads the %s column on one pipe', (supplyKind, expectedUnits) => {
    const outlets = [createOutlet({ supplyKind, fixtureCounts: { [BATHTUB]: 10 } })];
    expect(getPipe(solveRun([{ flowGpm: null }], { outlets })).demand?.fixtureUnits).toBe(
      expectedUnits,
    );
  });

  it('multiplies typed units by their repeats', () => {
    const outlets = [
      { pipeId: 'left', typedFixtureUnits: 4 },
      { pipeId: 'right', typedFixtureUnits: 1 },
    ];
    expect(listFixtureUnits(createTee(outlets, { left: { repeatCount: 5 } }))).toEqual([21, 4, 1]);
  });

  it('counts typed units in full on each side, and once for both', () => {
    expect(listFixtureUnits(createTee([{ ...BOTH_SIDES, typedFixtureUnits: 20 }]))).toEqual([
      20, 20, 20,
    ]);
  });

  it('keeps typed flushometers off the hot side', () => {
    const { pipes } = solveSystem(
      createTee([{ ...BOTH_SIDES, typedFixtureUnits: 20, hasTypedFlushometers: true }]),
    );
    expect(pipes.map(({ flowGpm }) => flowGpm)).toEqual([35, 35, 19.6]);
  });
});

describe('automatic flows', () => {
  it('adds fixture counts and not gpm', () => {
    const { pipes } = solveSystem(
      createTee([
        { pipeId: 'left', typedFixtureUnits: 10 },
        { pipeId: 'right', typedFixtureUnits: 10 },
      ]),
    );
    expect(pipes.map(({ flowGpm }) => flowGpm)).toEqual([19.6, 14.6, 14.6]);
  });

  it('adds typed and continuous flows with their repeats', () => {
    const input = createTee([{ pipeId: 'right', continuousFlowGpm: 2 }], {
      left: { flowGpm: 3, repeatCount: 4 },
      right: { repeatCount: 2 },
    });
    expect(getPipe(solveSystem(input))).toMatchObject({ flowGpm: 16, flowSource: 'demand' });
  });

  it('draws continuous flow once, through the cold side', () => {
    const { pipes } = solveSystem(
      createTee([{ ...BOTH_SIDES, fixtureCounts: { [LAVATORY]: 1 }, continuousFlowGpm: 5 }]),
    );
    expect(pipes.map(({ flowGpm }) => flowGpm)).toEqual([5.8, 5.8, 0.8]);
  });

  it('draws the continuous flow of an outlet that has only a hot side', () => {
    const outlets = [createOutlet({ supplyKind: 'hot', continuousFlowGpm: 4 })];
    expect(getPipe(solveRun([{ flowGpm: null }], { outlets })).flowGpm).toBe(4);
  });

  it('never carries less than a pipe that it feeds', () => {
    // Marking the dwellings lowers the probabilities upstream.
    const outlets = Array.from({ length: 30 }, (_, index) => ({
      [BATHTUB]: index + 1,
      'washing-machine-8-lb-private': index + 1,
    }));
    for (const fixtureCounts of outlets) {
      const input = createTee(
        [
          { pipeId: 'left', fixtureCounts },
          { pipeId: 'right', fixtureCounts: { [LAVATORY]: 1 } },
        ],
        { left: { isDwelling: true }, right: { isDwelling: true, repeatCount: 2 } },
        { demandMethod: 'iapmo' },
      );
      const [root, left] = solveSystem(input).pipes;
      expect(root.flowGpm).toBeGreaterThanOrEqual(left.flowGpm);
    }
  });

  it("gives an only child without a load its parent's flow", () => {
    expect(getPipe(solveRun([{ flowGpm: 7 }, { flowGpm: null }]), 'pipe-2')).toMatchObject({
      flowGpm: 7,
      flowSource: 'parent',
    });
  });

  // 400 bathtubs in 8 dwellings: p = 0.92 × 0.055 × 8^−0.28 = 0.028268, so the mean is 62.19 gpm and
  // the variance 332.37. The demand is 62.19 + 2.3263 × √332.37. With 16 dwellings it would be 89.8.
  it.each([true, false])(
    'counts a dwelling once with isDwelling %s on its hot branch',
    (isDwelling) => {
      const input = createTee(
        [{ ...BOTH_SIDES, fixtureCounts: { [BATHTUB]: 50 } }],
        { left: { isDwelling: true, repeatCount: 8 }, right: { isDwelling, repeatCount: 8 } },
        { demandMethod: 'iapmo', devices: [createHeater({ pipeId: 'right' })] },
      );
      expect(getPipe(solveSystem(input)).flowGpm).toBeCloseTo(104.6, 1);
    },
  );
});

describe('problems', () => {
  it('rejects unequal cold and hot repeats', () => {
    const input = createTee([{ ...BOTH_SIDES, typedFixtureUnits: 2 }], {
      left: { repeatCount: 2 },
    });
    expect(listProblems(input)).toMatchObject([{ cause: 'unequal-repeats', outletId: 'outlet-1' }]);
  });

  it('names the pipe whose sum is past the table', () => {
    const input = createTee([
      { pipeId: 'left', typedFixtureUnits: 3000 },
      { pipeId: 'right', typedFixtureUnits: 3000 },
    ]);
    expect(listProblems(input)).toMatchObject([{ cause: 'demand-above-table', pipeId: 'pipe' }]);
  });

  it('accepts a typed flow in place of a sum past the table', () => {
    const outlets = [
      { pipeId: 'left', typedFixtureUnits: 3000 },
      { pipeId: 'right', typedFixtureUnits: 3000 },
    ];
    expect(listProblems(createTee(outlets, { pipe: { flowGpm: 700 } }))).toEqual([]);
  });

  it('asks for the units of a flushometer under UPC', () => {
    const fixtureId = 'water-closet-flushometer-valve-public';
    const input = createSystem({
      demandMethod: 'upc',
      outlets: [createOutlet({ fixtureCounts: { [fixtureId]: 1 } })],
    });
    expect(listProblems(input)).toMatchObject([
      { cause: 'unlisted-fixture', outletId: 'outlet', fixtureId },
    ]);
  });

  it('rejects typed fixture units under IAPMO', () => {
    const input = createSystem({
      demandMethod: 'iapmo',
      outlets: [createOutlet({ typedFixtureUnits: 5 })],
    });
    expect(listProblems(input)).toMatchObject([
      { cause: 'typed-units-unsupported', outletId: 'outlet' },
    ]);
  });
});
