import { createResult } from '../../test/support/builders';
import { sizeBoosterPump } from '../equipment/boosterPump';
import { sizePressureTank, type TankInput } from '../equipment/pressureTank';
import { sizeReducingValve } from '../equipment/reducingValve';
import { buildSystemCurveChart } from './charts';
import type { EquipmentReport } from './equipmentReport';
import { buildPumpReport } from './pumpReport';
import { buildTankReport } from './tankReport';
import { buildValveReport } from './valveReport';

function listNoticeTitles({ notices }: EquipmentReport): string[] {
  return notices.map((notice) => notice.title);
}

describe('pump', () => {
  const wellResult = createResult(
    { materialId: 'pvc', nominalSizeIn: 1, lengthFt: 460, elevationRiseFt: 460 },
    { supplyPressurePsi: 0 },
  );
  const input = { supplyPressurePsi: 0, requiredPressurePsi: 60, efficiencyPercent: 60 };
  const wellPump = sizeBoosterPump(wellResult, input);

  it('gives the duty point of a well', () => {
    const { summary } = buildPumpReport(wellPump, wellResult, 'us');
    expect(summary).toBe('Needs 10 GPM at 623.8 ft of head');
  });

  it('warns of high pressure and not of negative pressure in a well', () => {
    expect(listNoticeTitles(buildPumpReport(wellPump, wellResult, 'us'))).toEqual([
      'Above 80 psi near the pump',
      'Check the maker’s curve',
    ]);
  });

  it('starts the system curve at the static head', () => {
    const { curve } = buildSystemCurveChart(wellResult, wellPump, 'us');
    expect(curve[0].y).toBeCloseTo(460 + 60 / 0.4331, 3);
  });

  it('says when none is needed', () => {
    const result = createResult();
    const pump = sizeBoosterPump(result, { ...input, supplyPressurePsi: 75 });
    expect(buildPumpReport(pump, result, 'us').summary).toBe('Not needed: 3.93 psi to spare');
  });
});

describe('valve', () => {
  function buildReport(highestSupplyPsi: number, requiredPressurePsi = 20): EquipmentReport {
    const result = createResult();
    const input = { highestSupplyPsi, requiredPressurePsi, falloffPsi: 10 };
    return buildValveReport(sizeReducingValve(result, input), result, 'us');
  }

  it.each([
    [80, 20, 'Not needed at 80 psi'],
    [120, 20, 'Required: set to 41.1–80 psi'],
    [120, 70, 'Required, but no setting works'],
  ])('summarizes %d psi with %d needed', (highestSupplyPsi, requiredPsi, expectedSummary) => {
    expect(buildReport(highestSupplyPsi, requiredPsi).summary).toBe(expectedSummary);
  });

  it.each([
    [120, ['Fit an expansion tank']],
    [150, ['Use two stages below 50 psi', 'Fit an expansion tank']],
    [240, ['Use two stages below 80 psi', 'Fit an expansion tank']],
    [241, ['Use two stages', 'Fit an expansion tank']],
  ])('advises on stages at %d psi', (highestSupplyPsi, expectedTitles) => {
    expect(listNoticeTitles(buildReport(highestSupplyPsi))).toEqual(expectedTitles);
  });
});

describe('tank', () => {
  function buildReport(overrides: Partial<TankInput>): EquipmentReport {
    const pressures = { prechargePsi: 38, cutInPsi: 40, cutOutPsi: 60 };
    const input = { ...pressures, pumpFlowGpm: 10, runTimeMin: 1, existingVolumeGal: null };
    return buildTankReport(sizePressureTank({ ...input, ...overrides }), 'us');
  }

  it.each([
    [{}, 'At least 38.8 gal'],
    [
      { existingVolumeGal: 85, prechargePsi: 28, cutInPsi: 30, cutOutPsi: 50 },
      '85.0 gal tank delivers 25.1 gal',
    ],
  ])('summarizes %j', (overrides, expectedSummary) => {
    expect(buildReport(overrides).summary).toBe(expectedSummary);
  });

  it.each([
    [{ existingVolumeGal: 39 }, []],
    [{ existingVolumeGal: 38 }, ['The pump will short-cycle']],
    [{ cutOutPsi: 80 }, []],
    [{ cutOutPsi: 81 }, ['Cut-out is above 80 psi']],
  ])('warns as needed for %j', (overrides, expectedTitles) => {
    expect(listNoticeTitles(buildReport(overrides))).toEqual(expectedTitles);
  });
});
