import {
  createLoss,
  createOutlet,
  createPipe,
  createPump,
  createSystem,
  createValve,
  getCheck,
  listCauses,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';

describe('outlet pressure', () => {
  it.each([
    [{ lowestPsi: 31.08, requiredPsi: 20 }, 'pass', []],
    [{ lowestPsi: 31.07, requiredPsi: 20 }, 'fail', ['outlet-short']],
    [{ requiredPsi: 20 }, 'not-checked', ['no-supply']],
    [{ lowestPsi: 50 }, 'not-checked', ['no-required-pressure']],
  ])('with %j is %s', (options, level, causes) => {
    expect(getCheck(solveRun([{}], options), 'outlet-pressure')).toMatchObject({
      level,
      findings: causes.map((cause) => ({ cause })),
    });
  });

  it.each([
    ['ipc', false, 30, 'not-checked'],
    ['ipc', false, 15, 'fail'],
    ['upc', false, 30, 'pass'],
    ['upc', true, 30, 'not-checked'],
  ] as const)(
    'with typed units under %s, flushometers %s and %d psi is %s',
    (demandMethod, hasTypedFlushometers, lowestPsi, expectedLevel) => {
      const outlets = [
        createOutlet({
          fixtureCounts: { 'lavatory-private': 1 },
          typedFixtureUnits: 100,
          hasTypedFlushometers,
        }),
      ];
      expect(
        getCheck(solveRun([{}], { demandMethod, lowestPsi, outlets }), 'outlet-pressure')?.level,
      ).toBe(expectedLevel);
    },
  );

  it('is not met while a leaf pipe has no outlet', () => {
    const result = solveSystem(
      createSystem({
        source: { kind: 'main', lowestPsi: 70, highestPsi: 70 },
        pipes: [createPipe(), createPipe({ id: 'second' })],
        outlets: [createOutlet({ requiredPsi: 20 })],
      }),
    );
    expect(result.status).toMatchObject({
      isPressureMet: false,
      uncheckedIds: ['outlet-pressure'],
    });
  });
});

describe('junction pressure', () => {
  const createHill = (riseFt: number) => [
    { diameterIn: 40, riseFt },
    { diameterIn: 40, riseFt: -100 },
  ];

  it.each([
    [11.07, true],
    [11.08, false],
  ])('is negative with a %d psi supply: %s', (lowestPsi, isExpected) => {
    expect(listCauses(solveRun([{}], { lowestPsi })).includes('negative-pressure')).toBe(
      isExpected,
    );
  });

  it('fails at a high point even though the outlet has pressure', () => {
    const result = solveRun(createHill(100), { lowestPsi: 40, requiredPsi: 20 });
    expect(result.status).toMatchObject({
      level: 'fail',
      causes: ['negative-pressure'],
      value: expect.closeTo(-3.31, 2),
    });
  });

  it('fails at a device that loses more than the supply, even before a drop', () => {
    const result = solveRun([{ riseFt: -100 }], { lowestPsi: 5, devices: [createLoss()] });
    expect(getCheck(result, 'junction-pressure')?.findings).toMatchObject([
      { deviceId: 'loss', value: -1 },
    ]);
  });

  it.each([
    [24.9, 'siphon', 'warn'],
    [25, 'suction-limit', 'fail'],
  ])('over a %d ft hill from an open source is a %s', (riseFt, cause, level) => {
    expect(
      getCheck(solveRun(createHill(riseFt), { sourceKind: 'open' }), 'junction-pressure')?.findings,
    ).toMatchObject([{ cause, level, pipeId: 'pipe', value: expect.closeTo(-0.4331 * riseFt, 3) }]);
  });

  it('is a suction line before a pump', () => {
    const devices = [createPump({ pipeId: 'pipe-2' })];
    expect(
      solveRun([{ lengthFt: 15, riseFt: 15 }, {}], { sourceKind: 'open', requiredPsi: 20, devices })
        .status.causes,
    ).toEqual(['suction']);
  });

  it('fails at an outlet above an open source', () => {
    expect(solveRun([{ lengthFt: 5, riseFt: 5 }], { sourceKind: 'open' }).status.causes).toEqual([
      'negative-pressure',
    ]);
  });
});

describe('static pressure', () => {
  it.each([
    [80, 0, false],
    [80.01, 0, true],
    [75.669, -10, false],
    [75.7, -10, true],
    [81, 50, true],
  ])('at %d psi with a %d ft rise is too high: %s', (highestPsi, riseFt, isExpected) => {
    expect(getCheck(solveRun([{ riseFt }], { highestPsi }), 'static-pressure')?.level).toBe(
      isExpected ? 'fail' : 'pass',
    );
  });

  it.each([
    [78, 'not-checked'],
    [85, 'fail'],
  ])('with only a lowest supply of %d psi is %s', (lowestPsi, expectedLevel) => {
    expect(getCheck(solveRun([{}], { lowestPsi }), 'static-pressure')?.level).toBe(expectedLevel);
  });

  it('is highest at a low point between the ends', () => {
    expect(
      getCheck(solveRun([{ riseFt: -50 }, { riseFt: 80 }], { highestPsi: 60 }), 'static-pressure')
        ?.findings,
    ).toMatchObject([{ pipeId: 'pipe', value: expect.closeTo(81.655, 6) }]);
  });

  it('is exempt at a low point of an open source', () => {
    const pipes = [
      { lengthFt: 300, riseFt: -300 },
      { lengthFt: 200, riseFt: 200 },
    ];
    expect(getCheck(solveRun(pipes, { sourceKind: 'open' }), 'static-pressure')?.level).toBe(
      'pass',
    );
  });

  it('fails at 107.06 psi after a booster', () => {
    const result = solveRun([{ riseFt: 60 }], {
      lowestPsi: 40,
      highestPsi: 75,
      requiredPsi: 35,
      devices: [createPump()],
    });
    expect(result.status).toMatchObject({
      level: 'fail',
      causes: ['high-static-pressure'],
      value: expect.closeTo(107.06, 2),
    });
  });

  it.each([
    ['a fixed speed', {}, ['no-shutoff-head']],
    [
      'a curve that starts above zero flow',
      {
        curve: [
          { flowGpm: 5, headFt: 50 },
          { flowGpm: 15, headFt: 30 },
        ],
      },
      ['no-shutoff-head'],
    ],
    [
      'a curve that starts at zero flow',
      {
        curve: [
          { flowGpm: 0, headFt: 50 },
          { flowGpm: 15, headFt: 30 },
        ],
      },
      [],
    ],
    ['a constant pressure', { control: 'constant-pressure' as const }, []],
  ])('after a pump with %s lacks %j', (_title, pump, causes) => {
    const result = solveRun([{}], {
      lowestPsi: 30,
      highestPsi: 40,
      requiredPsi: 30,
      devices: [createPump(pump)],
    });
    expect(getCheck(result, 'static-pressure')?.findings.map(({ cause }) => cause)).toEqual(causes);
  });

  it('is exempt upstream of a valve, but not on a branch beside it', () => {
    const result = solveSystem(
      createSystem({
        source: { kind: 'main', lowestPsi: 120, highestPsi: 120 },
        pipes: [
          createPipe({ flowGpm: null }),
          createPipe({ id: 'reduced', parentId: 'pipe' }),
          createPipe({ id: 'open', parentId: 'pipe' }),
        ],
        devices: [createValve({ pipeId: 'reduced' })],
      }),
    );
    expect(getCheck(result, 'static-pressure')?.findings).toMatchObject([
      { pipeId: 'open', value: 120 },
    ]);
  });

  it('is checked at an outlet that is upstream of a valve', () => {
    const result = solveRun([{}, {}], {
      highestPsi: 120,
      devices: [createValve({ pipeId: 'pipe-2' })],
      outlets: [createOutlet()],
    });
    expect(getCheck(result, 'static-pressure')?.findings).toMatchObject([
      { outletId: 'outlet', value: 120 },
    ]);
  });
});
