import { createInput, createResult, createSegment } from '../../test/support/builders';
import { calculateSupplyRun } from '../hydraulics/supplyRun';
import { sizeBoosterPump } from './boosterPump';

const INPUT = { supplyPressurePsi: 40, requiredPressurePsi: 20, efficiencyPercent: 60 };

describe('a 115 ft riser on a 40 psi street main', () => {
  const result = createResult(
    { nominalSizeIn: 2, flowGpm: 50, lengthFt: 200, elevationRiseFt: 115 },
    {
      deviceLosses: [
        { name: 'Meter', pressureLossPsi: 8, unit: 'psi' },
        { name: 'Backflow preventer', pressureLossPsi: 12, unit: 'psi' },
      ],
    },
  );
  const pump = sizeBoosterPump(result, INPUT);

  it('needs 49.81 psi plus friction', () => {
    expect(pump.boostPsi - result.pressureLossPsi).toBeCloseTo(49.81, 2);
  });

  it('gives the height below which the pressure exceeds 80 psi', () => {
    expect(pump.overpressureBelowFt).toBeCloseTo((9.81 + result.pressureLossPsi) / 0.4331, 1);
  });
});

describe('a 460 ft well', () => {
  const result = createResult({
    materialId: 'pvc',
    nominalSizeIn: 1,
    lengthFt: 460,
    elevationRiseFt: 460,
  });
  const input = { ...INPUT, supplyPressurePsi: 0, requiredPressurePsi: 60 };

  it('needs 623.8 ft of head and 1.58 water hp', () => {
    expect(sizeBoosterPump(result, input)).toMatchObject({
      totalDynamicHeadFt: expect.closeTo(623.8, 1),
      waterHp: expect.closeTo(1.58, 2),
      highPointPsi: 0,
    });
  });

  it.each([
    [100, 1.58, 2],
    [60, 2.63, 3],
    [50, 3.15, 5],
  ])('at %d percent needs %d brake hp and a %d hp motor', (efficiencyPercent, brakeHp, motorHp) => {
    expect(sizeBoosterPump(result, { ...input, efficiencyPercent })).toMatchObject({
      brakeHp: expect.closeTo(brakeHp, 2),
      motorHp,
    });
  });
});

it('needs no pump where the supply suffices', () => {
  expect(sizeBoosterPump(createResult(), INPUT)).toMatchObject({
    isNeeded: false,
    boostPsi: 0,
    sparePsi: expect.closeTo(8.93, 2),
    motorHp: null,
    overpressureBelowFt: null,
  });
});

it('boosts enough to cross a high point', () => {
  const segments = [100, -100].map((elevationRiseFt) => createSegment({ elevationRiseFt }));
  const pump = sizeBoosterPump(calculateSupplyRun(createInput({ segments })), INPUT);
  expect(pump.boostPsi).toBeCloseTo(43.31 + 11.07 - 40, 2);
});

it('lists no motor above 500 hp', () => {
  const pump = sizeBoosterPump(createResult({ flowGpm: 1000 }), INPUT);
  expect(pump).toMatchObject({ isNeeded: true, motorHp: null });
});
