import { createInput, createSegment } from '../../test/support/builders';
import { sizeBoosterPump } from '../equipment/boosterPump';
import { sizePressureTank } from '../equipment/pressureTank';
import { sizeReducingValve } from '../equipment/reducingValve';
import { calculateSupplyRun } from '../hydraulics/supplyRun';
import { buildSizingAdvice } from './advice';
import { buildNotices } from './notices';
import { buildPressureBudget } from './pressureBudget';
import { buildTankReport } from './tankReport';
import { buildValveReport } from './valveReport';

const listTitles = (notices) => notices.map((notice) => notice.title);
const calculateRun = (overrides) => calculateSupplyRun(createInput(overrides));

describe('sizing', () => {
  const typedMain = createSegment({
    materialId: 'cast-iron',
    nominalSizeIn: null,
    diameterIn: 12,
    flowGpm: 1000,
    lengthFt: 2000,
  });

  it('does not shrink a typed bore that is larger than every trade size', () => {
    const advice = buildSizingAdvice(calculateRun({ segments: [typedMain, typedMain] }), 'us');

    expect(advice.nominalSizesIn).toBeNull();
  });

  it('keeps a typed bore while it enlarges another pipe', () => {
    const run = calculateRun({ segments: [typedMain, createSegment({ flowGpm: 14 })] });

    expect(buildSizingAdvice(run, 'us').nominalSizesIn).toEqual([null, 1]);
  });
});

describe('a run with a sized pump', () => {
  const pressures = { supplyPressurePsi: 40, requiredPressurePsi: 20 };
  const run = calculateRun({
    segments: [createSegment({ lengthFt: 150, elevationRiseFt: 150 })],
    ...pressures,
  });
  const pump = sizeBoosterPump(run, { ...pressures, efficiencyPercent: 60 });
  const boostedRun = { ...run, equipment: { pump } };

  it('leaves the needed pressure at the fixture', () => {
    expect(buildPressureBudget(boostedRun, 'us').headline.value).toBe('20.00');
  });

  it('no longer warns that water will not arrive', () => {
    expect(listTitles(buildNotices(run, 'us'))).toEqual(['Water will not get there at this flow']);
    expect(buildNotices(boostedRun, 'us')).toEqual([]);
  });

  it('does not call a valve unnecessary where the pump exceeds 80 psi', () => {
    const valve = sizeReducingValve(run, {
      highestSupplyPsi: 40,
      requiredPressurePsi: 20,
      falloffPsi: 10,
    });

    expect(buildValveReport(valve, run, 'us', pump).summary).toBe('Not needed before the pump');
  });

  it('warns when the tank cuts out above what the pump was sized for', () => {
    const tank = sizePressureTank({
      pumpFlowGpm: 10,
      runTimeMin: 1,
      cutInPsi: 40,
      cutOutPsi: 60,
      prechargePsi: 38,
      existingVolumeGal: null,
    });

    expect(listTitles(buildTankReport(tank, 'us', pump).notices)).toEqual([
      'Check that the pump reaches cut-out',
    ]);
  });
});

it('rounds the smallest tank up', () => {
  // 7 gal ÷ (52.7 / 54.7 − 52.7 / 74.7) = 27.137 gal
  const tank = sizePressureTank({
    pumpFlowGpm: 7,
    runTimeMin: 1,
    cutInPsi: 40,
    cutOutPsi: 60,
    prechargePsi: 38,
    existingVolumeGal: null,
  });

  expect(buildTankReport(tank, 'us').summary).toBe('At least 27.2 gal');
});

it.each([
  ['dw', { cValue: 80 }, 'Your C value is not used'],
  ['hw', { roughnessMm: 1 }, 'Your roughness is not used'],
])('warns that method %s ignores the override %j', (method, override, expectedTitle) => {
  const run = calculateRun({ method, segments: [createSegment(override)] });

  expect(listTitles(buildNotices(run, 'us'))).toContain(expectedTitle);
});

it('says when the shortfall is at a high point and not at the fixture', () => {
  const segments = [100, -100].map((elevationRiseFt) =>
    createSegment({ flowGpm: 1, elevationRiseFt }),
  );
  const run = calculateRun({ segments, supplyPressurePsi: 40, requiredPressurePsi: 20 });

  expect(buildPressureBudget(run, 'us').verdict.text).toMatch(/short at the high point$/);
});
