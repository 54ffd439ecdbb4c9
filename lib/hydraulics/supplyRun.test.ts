import {
  createHouseInput,
  createInput,
  createResult,
  createSegment,
} from '../../test/support/builders';
import { calculateRelativeError } from '../../test/support/tolerance';
import { calculateDemandGpm } from './demand';
import { calculateFittingLengthFt } from './equivalentLength';
import { calculateSupplyRun } from './supplyRun';

describe('one pipe', () => {
  it.each([
    ['pex', 0.75, 10, 100, 9.07, 20.9],
    ['pex', 0.375, 2.5, 20, 8.34, 7.61],
    ['copper', 0.75, 10, 100, 6.63, 11.07],
  ] as const)(
    'uses the true bore of %s %d in',
    (materialId, nominalSizeIn, flowGpm, lengthFt, expectedFps, expectedPsi) => {
      const result = createResult({ materialId, nominalSizeIn, flowGpm, lengthFt });
      expect(result.segments[0].velocityFps).toBeCloseTo(expectedFps, 2);
      expect(result.pressureLossPsi).toBeCloseTo(expectedPsi, 2);
    },
  );

  it('uses a typed bore and C for old pipe', () => {
    const result = createResult({
      materialId: 'galvanized-steel',
      diameterIn: 0.6,
      cValue: 80,
      flowGpm: 8,
      lengthFt: 60,
    });
    expect(result.pressureLossPsi).toBeCloseTo(45.8, 2);
  });

  it('keeps the loss per 100 ft free of fittings and rise', () => {
    const result = createResult({ lengthFt: 40, extraLengthFt: 60, elevationRiseFt: 10 });
    expect(result.segments[0].headLossPer100Ft).toBeCloseTo(25.56, 2);
  });

  it('attributes loss to fittings by their share of the length', () => {
    const result = createResult({ lengthFt: 40, extraLengthFt: 60 });
    expect(result.fittingLossPsi).toBeCloseTo(0.6 * 11.07, 2);
  });

  it('gains pressure on a drop', () => {
    const result = createResult({ elevationRiseFt: -100 }, { supplyPressurePsi: 30 });
    expect(result.residualPressurePsi).toBeCloseTo(30 + 43.31 - 11.07, 2);
    expect(result.maxStaticPressurePsi).toBeCloseTo(73.31, 2);
  });

  it('has no pressures without a supply pressure', () => {
    expect(createResult({}, { requiredPressurePsi: 20 })).toMatchObject({
      residualPressurePsi: null,
      maxStaticPressurePsi: null,
      pressureStatus: null,
    });
  });
});

describe('fitting length', () => {
  it.each([
    [
      'the table value where it is larger',
      'elbow-90',
      { materialId: 'pex', jointTypeId: 'metal-insert' },
      9.4,
    ],
    ['Crane where the table has no row', 'globe-valve', {}, (340 * 0.785) / 12],
    [
      'Crane where it is larger',
      'globe-valve',
      { materialId: 'galvanized-steel' },
      (340 * 0.824) / 12,
    ],
    ['Crane without a joint type', 'elbow-90', { materialId: 'cast-iron', nominalSizeIn: 4 }, 10],
    [
      'the nearest bore for a typed diameter',
      'elbow-90',
      { materialId: 'pex', jointTypeId: 'metal-insert', diameterIn: 1.05 },
      11,
    ],
  ] as const)('takes %s', (_title, fittingId, pipe, expectedFt) => {
    expect(calculateFittingLengthFt(fittingId, createSegment(pipe))).toBeCloseTo(expectedFt, 9);
  });
});

describe('several pipes', () => {
  it('leaves 20.31 psi in the house example', () => {
    expect(calculateSupplyRun(createHouseInput())).toMatchObject({
      residualPressurePsi: expect.closeTo(20.31, 2),
      pressureStatus: 'met',
    });
  });

  it('leaves 15.08 psi with two plastic insert elbows', () => {
    const input = createHouseInput({ fittingCounts: { 'elbow-90': 2 } });
    expect(calculateSupplyRun(input)).toMatchObject({
      residualPressurePsi: expect.closeTo(15.08, 2),
      pressureStatus: 'short',
    });
  });

  // Louisiana Administrative Code, Title 51, Part XIV, Table 1805.A.
  it('is within 4% of the segmented loss worked example', () => {
    const segments = [
      [288, 54, 12],
      [264, 8, 2.5],
      [132, 13, 8],
      [132, 150, 14.5],
    ].map(([fixtureUnits, lengthFt, extraLengthFt]) =>
      createSegment({
        flowGpm: calculateDemandGpm({ fixtureUnits, hasFlushometers: true }),
        nominalSizeIn: 2.5,
        lengthFt,
        extraLengthFt,
      }),
    );
    const { pressureLossPsi } = calculateSupplyRun(createInput({ segments }));
    expect(calculateRelativeError(pressureLossPsi, 6.24)).toBeLessThan(0.04);
  });

  it('cannot cross a high point even though the fixture has pressure', () => {
    const segments = [100, -100].map((elevationRiseFt) =>
      createSegment({ flowGpm: 1, elevationRiseFt }),
    );
    const result = calculateSupplyRun(
      createInput({ segments, supplyPressurePsi: 40, requiredPressurePsi: 20 }),
    );
    expect(result.residualPressurePsi).toBeGreaterThan(39);
    expect(result.pressureStatus).toBe('unreachable');
  });

  it('cannot pass devices that lose more than the supply, even before a drop', () => {
    const result = createResult(
      { elevationRiseFt: -100 },
      { supplyPressurePsi: 5, deviceLosses: [{ name: 'Meter', pressureLossPsi: 6, unit: 'psi' }] },
    );
    expect(result.pressureStatus).toBe('unreachable');
  });

  it('finds the highest static pressure at a low point between the ends', () => {
    const segments = [-50, 80].map((elevationRiseFt) => createSegment({ elevationRiseFt }));
    const result = calculateSupplyRun(createInput({ segments, supplyPressurePsi: 60 }));
    expect(result.maxStaticPressurePsi).toBeCloseTo(81.655, 6);
  });

  it('is too fast if any pipe is', () => {
    expect(calculateSupplyRun(createHouseInput({ flowGpm: 10 })).highVelocity).toBe(true);
  });
});
