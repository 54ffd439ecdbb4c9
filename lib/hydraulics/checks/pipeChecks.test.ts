import {
  createHeater,
  createOutlet,
  createPipe,
  createSystem,
  getCheck,
  listCauses,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';

/** A 1 in diameter at `velocityFps`. */
const createFlow = (velocityFps: number) => ({ diameterIn: 1, flowGpm: velocityFps / 0.4085 });

describe('velocity', () => {
  it.each([
    [8, 'pass'],
    [8.01, 'fail'],
  ])('of %d ft/s is a %s', (velocityFps, expectedLevel) => {
    expect(solveRun([createFlow(velocityFps)]).status.level).toBe(expectedLevel);
  });

  it.each([
    ['copper', 99.9, 8, false],
    ['copper', 100, 5, false],
    ['copper', 100, 5.01, true],
    ['copper', 140, 5, false],
    ['copper', 140.1, 3, false],
    ['copper', 140.1, 3.01, true],
    ['copper', 60, 9, false],
    ['copper', 120, 9, true],
    ['pex', 160, 7, false],
  ] as const)(
    'erodes %s at %d °F and %d ft/s: %s',
    (materialId, tempF, velocityFps, isExpected) => {
      expect(
        listCauses(solveRun([{ materialId, ...createFlow(velocityFps) }], { tempF })).includes(
          'erosion',
        ),
      ).toBe(isExpected);
    },
  );

  it('fails above 8 ft/s where a lower limit only warns', () => {
    expect(solveRun([createFlow(9)], { tempF: 120 }).status.level).toBe('fail');
  });

  it('applies the hot design limit to a hot supply without a heater', () => {
    const options = { tempF: 120, coldVelocityLimitFps: 7, hotVelocityLimitFps: 4 };
    expect(solveRun([{ materialId: 'pex', ...createFlow(6) }], options).status).toMatchObject({
      causes: ['design-velocity'],
      limit: 4,
    });
  });

  it('erodes under Darcy-Weisbach too', () => {
    expect(solveRun([createFlow(6)], { method: 'dw', tempF: 130 }).status.causes).toEqual([
      'erosion',
    ]);
  });

  it('warns above the design limits, cold and hot', () => {
    const options = {
      coldVelocityLimitFps: 6,
      hotVelocityLimitFps: 4,
      devices: [createHeater({ position: 'end' })],
    };
    expect(
      getCheck(solveRun([createFlow(6.5), createFlow(4.2)], options), 'velocity'),
    ).toMatchObject({
      level: 'warn',
      findings: [
        { cause: 'design-velocity', pipeId: 'pipe', limit: 6 },
        { cause: 'design-velocity', pipeId: 'pipe-2', limit: 4 },
      ],
    });
  });

  it('is not raised by a design limit above the material limit', () => {
    expect(solveRun([createFlow(6)], { tempF: 120, hotVelocityLimitFps: 7 }).status).toMatchObject({
      causes: ['erosion'],
      limit: 5,
    });
  });

  it('warns at 7.24 ft/s in a hot PEX loop', () => {
    const result = solveRun([{ materialId: 'pex', sizeId: '1/2', flowGpm: 4 }], {
      sourceKind: 'loop',
      tempF: 140,
    });
    expect(result.status).toMatchObject({
      level: 'warn',
      causes: ['loop-velocity'],
      value: expect.closeTo(7.24, 2),
      limit: 2,
    });
  });

  it.each([
    [120, 'warn'],
    [80, 'pass'],
  ])('of 4 ft/s in a copper loop at %d °F is a %s', (tempF, expectedLevel) => {
    expect(solveRun([createFlow(4)], { sourceKind: 'loop', tempF }).status.level).toBe(
      expectedLevel,
    );
  });
});

describe('continuity', () => {
  it('fails where 5 gpm feeds 50 gpm', () => {
    expect(
      getCheck(solveRun([{ flowGpm: 5 }, { flowGpm: 50 }]), 'continuity')?.findings,
    ).toMatchObject([{ pipeId: 'pipe', level: 'fail', value: 5, limit: 50 }]);
  });

  it.each([
    [11.9, 'fail'],
    [12, 'pass'],
  ])('of %d gpm that feeds two typed 5 gpm pipes and 2 gpm is a %s', (flowGpm, expectedLevel) => {
    const result = solveSystem(
      createSystem({
        pipes: [
          createPipe({ flowGpm }),
          createPipe({ id: 'branch', parentId: 'pipe', flowGpm: 5, repeatCount: 2 }),
        ],
        outlets: [createOutlet({ continuousFlowGpm: 2 })],
      }),
    );
    expect(getCheck(result, 'continuity')?.level).toBe(expectedLevel);
  });

  it("fails below a fed pipe's automatic flow", () => {
    const outlets = [createOutlet({ pipeId: 'pipe-2', typedFixtureUnits: 10 })];
    expect(
      getCheck(solveRun([{}, { flowGpm: null }], { outlets }), 'continuity')?.findings,
    ).toMatchObject([{ limit: 14.6 }]);
  });

  it('does not apply to one pipe', () => {
    expect(getCheck(solveRun(), 'continuity')).toBeUndefined();
  });
});

describe('minimum size', () => {
  it.each([
    [{ sizeId: '1/2' }, 'fail'],
    [{ sizeId: '3/4' }, 'pass'],
    [{ diameterIn: 0.67 }, 'fail'],
    [{ diameterIn: 0.75 }, 'pass'],
  ])('of a service with %j is a %s', (size, expectedLevel) => {
    expect(getCheck(solveRun([{ ...size, isService: true }]), 'minimum-size')?.level).toBe(
      expectedLevel,
    );
  });

  it('applies to every pipe that serves a flushometer valve', () => {
    const outlets = [
      createOutlet({
        pipeId: 'pipe-2',
        fixtureCounts: { 'water-closet-flushometer-valve-public': 1 },
      }),
    ];
    expect(
      getCheck(solveRun([{}, { sizeId: '1' }], { outlets }), 'minimum-size')?.findings,
    ).toMatchObject([{ cause: 'fixture-supply-too-small', pipeId: 'pipe', value: 0.75, limit: 1 }]);
  });
});

// The default pipe loses 11.07 psi per 100 ft, so 80 psi in 722.6 ft.
it.each([
  [722, false],
  [723, true],
])('the loss over %d ft is excessive: %s', (lengthFt, isExpected) => {
  expect(solveRun([{ lengthFt }]).status.causes.includes('excessive-loss')).toBe(isExpected);
});
