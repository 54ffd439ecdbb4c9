import * as fc from 'fast-check';

import { generateDecimal, PROPERTY_OPTIONS } from '../../test/support/arbitraries';
import { readCsvFixture } from '../../test/support/csv';
import { calculateRelativeError } from '../../test/support/tolerance';
import { calculateFrictionFactor, calculatePipeLoss, type PipeLossInput } from './pipeLoss';

const COPPER_PIPE: PipeLossInput = {
  flowGpm: 10,
  diameterIn: 0.75,
  lengthFt: 100,
  cValue: 140,
  roughnessMm: 0.0015,
  method: 'hw',
  tempF: 60,
};

/** Fixed-point iteration of the Colebrook equation. */
function solveColebrook(reynolds: number, relativeRoughness: number): number {
  let inverseRoot = 7;
  for (let step = 0; step < 50; step += 1) {
    inverseRoot = -2 * Math.log10(relativeRoughness / 3.7 + (2.51 * inverseRoot) / reynolds);
  }
  return inverseRoot ** -2;
}

describe('10 gpm in 100 ft of 0.75 in copper', () => {
  it('loses 13.82 psi by Hazen-Williams', () => {
    expect(calculatePipeLoss(COPPER_PIPE)).toEqual({
      velocityFps: expect.closeTo(7.26, 2),
      headLossFt: expect.closeTo(31.91, 2),
      pressureLossPsi: expect.closeTo(13.82, 2),
      reynolds: null,
      frictionFactor: null,
      highVelocity: false,
    });
  });

  it('loses 29.47 ft by Darcy-Weisbach', () => {
    expect(calculatePipeLoss({ ...COPPER_PIPE, method: 'dw' })).toMatchObject({
      reynolds: expect.closeTo(37_300, -2),
      frictionFactor: expect.closeTo(0.0225, 4),
      headLossFt: expect.closeTo(29.47, 2),
    });
  });

  it('is too fast at 12 gpm', () => {
    expect(calculatePipeLoss({ ...COPPER_PIPE, flowGpm: 12 })).toMatchObject({
      velocityFps: expect.closeTo(8.71, 2),
      highVelocity: true,
    });
  });

  it('ignores temperature under Hazen-Williams', () => {
    expect(calculatePipeLoss({ ...COPPER_PIPE, tempF: 180 }).headLossFt).toBeCloseTo(31.91, 2);
  });
});

describe('reference cases', () => {
  const cases = readCsvFixture<Record<string, number>>('reference_cases.csv');

  it('has all 60', () => {
    expect(cases).toHaveLength(60);
  });

  it.each(cases)('matches $case_id', (row) => {
    const input = {
      flowGpm: row.flow_gpm,
      diameterIn: row.inside_diameter_in,
      lengthFt: row.length_ft,
      cValue: row.hazen_williams_c,
      roughnessMm: row.roughness_mm,
      tempF: row.temperature_f,
    };
    const hw = calculatePipeLoss({ ...input, method: 'hw' });
    const dw = calculatePipeLoss({ ...input, method: 'dw' });
    const comparisons = [
      ['velocity_fps', hw.velocityFps, 0.0001],
      ['hazen_williams_head_loss_ft', hw.headLossFt, 0.0001],
      ['epanet_hazen_williams_head_loss_ft', hw.headLossFt, 0.02],
      ['reynolds_number', dw.reynolds, 0.01],
      ['applied_friction_factor', dw.frictionFactor, 0.01],
      ['darcy_weisbach_head_loss_ft', dw.headLossFt, 0.01],
    ] as const;

    const mismatches = comparisons.filter(
      ([column, actual, tolerance]) =>
        row[column] !== null && !(calculateRelativeError(actual, row[column]) < tolerance),
    );
    expect(mismatches).toEqual([]);
  });
});

describe('published tables', () => {
  const rows = readCsvFixture<Record<string, number> & { loss_unit: string }>(
    'published_tables.csv',
  );

  it.each(rows)('is within 4% for $flow_gpm gpm in $nominal_size_label $pipe_type_id', (row) => {
    const { headLossFt, pressureLossPsi } = calculatePipeLoss({
      ...COPPER_PIPE,
      flowGpm: row.flow_gpm,
      diameterIn: row.inside_diameter_in,
      cValue: row.hazen_williams_c,
    });
    const loss = row.loss_unit === 'psi' ? pressureLossPsi : headLossFt;
    expect(calculateRelativeError(loss, row.loss_per_100_ft)).toBeLessThan(0.04);
  });
});

describe('velocity limit', () => {
  it.each([0.35, 0.671, 0.785, 1.049, 3.068])('allows exactly 8 ft/s in %d in', (diameterIn) => {
    const flowGpm = (8 * diameterIn ** 2) / 0.4085;
    expect(calculatePipeLoss({ ...COPPER_PIPE, diameterIn, flowGpm }).highVelocity).toBe(false);
  });

  it('flags 8.0001 ft/s', () => {
    const input = { ...COPPER_PIPE, diameterIn: 1, flowGpm: 8.0001 / 0.4085 };
    expect(calculatePipeLoss(input).highVelocity).toBe(true);
  });
});

describe('friction factor', () => {
  it.each([
    [1999.999, 0.032],
    [2000, 0.0511],
    [4000, 0.0406],
  ])('at Re %d in smooth pipe is %d', (reynolds, expectedFactor) => {
    expect(calculateFrictionFactor(reynolds, 0)).toBeCloseTo(expectedFactor, 4);
  });

  it('is within 3.5% of Colebrook in turbulent flow', () => {
    fc.assert(
      fc.property(generateDecimal(3.61, 8), generateDecimal(-7, -1.5), (logRe, logRoughness) => {
        const factor = calculateFrictionFactor(10 ** logRe, 10 ** logRoughness);
        const expectedFactor = solveColebrook(10 ** logRe, 10 ** logRoughness);
        expect(calculateRelativeError(factor, expectedFactor)).toBeLessThan(0.035);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe.each(['hw', 'dw'] as const)('loss by %s', (method) => {
  // Flow and diameter are logarithmic, so that laminar and transitional cases are common.
  const pipe = fc.record({
    flowGpm: generateDecimal(-2, 4).map((exponent) => 10 ** exponent),
    diameterIn: generateDecimal(-0.6, 1.68).map((exponent) => 10 ** exponent),
    lengthFt: generateDecimal(1, 100_000),
    cValue: generateDecimal(40, 160),
    roughnessMm: generateDecimal(0, 3),
    tempF: generateDecimal(33, 200),
  });

  it.each([
    ['rises', 'flowGpm', 1],
    ['rises', 'lengthFt', 1],
    ['falls', 'diameterIn', -1],
  ] as const)('%s with %s', (_direction, field, expectedSign) => {
    fc.assert(
      fc.property(pipe, generateDecimal(1.01, 2), (input, factor) => {
        const before = calculatePipeLoss({ ...input, method });
        const after = calculatePipeLoss({ ...input, method, [field]: input[field] * factor });
        expect(Math.sign(after.headLossFt - before.headLossFt)).toBe(expectedSign);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
