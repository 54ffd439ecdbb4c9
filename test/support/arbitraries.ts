import * as fc from 'fast-check';

import { FITTING_IDS } from '../../lib/catalog/fittings';
import { MATERIAL_IDS, MATERIALS } from '../../lib/catalog/materials';
import { listPipeSizes, listPipeTypes } from '../../lib/catalog/pipeSizes';
import type { CalculationInput, SegmentInput } from '../../lib/hydraulics/types';
import {
  DIAMETER_UNITS,
  FLOW_UNITS,
  LENGTH_UNITS,
  PRESSURE_UNITS,
  TEMPERATURE_UNITS,
} from '../../lib/units/units';
import { createInput, createSegment } from './builders';

/** Every property test uses these, so that a failure can be reproduced. */
export const PROPERTY_OPTIONS = { seed: 1852, numRuns: 300 };

const CATALOG_PIPES = MATERIAL_IDS.flatMap((materialId) => {
  const pipeTypeIds = MATERIALS[materialId].defaultPipeTypeId
    ? listPipeTypes(materialId).map(({ id }) => id)
    : [null];
  return pipeTypeIds.flatMap((pipeTypeId) =>
    listPipeSizes(pipeTypeId).map((size) => ({ materialId, pipeTypeId, ...size })),
  );
});

/** Evenly distributed, with two decimals. `fc.double` would crowd its values near zero. */
export function generateDecimal(min: number, max: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: Math.round(min * 100), max: Math.round(max * 100) })
    .map((hundredths) => hundredths / 100);
}

/** Either end of a range, or a value between them. */
function generateExtreme(min: number, max: number): fc.Arbitrary<number> {
  return fc.oneof(fc.constantFrom(min, max), generateDecimal(Math.max(min, 0.01), max));
}

function generateFittingCounts(count: fc.Arbitrary<number>) {
  return fc.dictionary(fc.constantFrom(...FITTING_IDS), count, {
    maxKeys: 3,
    noNullPrototype: true,
  });
}

/** A catalog pipe of up to 4 in, at 0.1 to 12 ft/s. */
const typicalSegment: fc.Arbitrary<SegmentInput> = fc
  .record({
    pipe: fc.constantFrom(...CATALOG_PIPES.filter((pipe) => pipe.nominalSizeIn <= 4)),
    velocityFps: generateDecimal(0.1, 12),
    lengthFt: generateDecimal(1, 200),
    slope: fc.oneof(fc.constant(0), generateDecimal(-0.3, 0.3)),
    fittingCounts: generateFittingCounts(fc.integer({ min: 1, max: 6 })),
  })
  .map(({ pipe, velocityFps, slope, ...rest }) =>
    createSegment({
      ...pipe,
      ...rest,
      flowGpm: (velocityFps * pipe.diameterIn ** 2) / 0.4085,
      elevationRiseFt: slope * rest.lengthFt,
    }),
  );

/** A run that a plumber might enter, which may or may not meet its limits. */
export const typicalInput: fc.Arbitrary<CalculationInput> = fc
  .record({
    segments: fc.array(typicalSegment, { minLength: 1, maxLength: 6 }),
    method: fc.constantFrom('hw', 'dw'),
    tempF: fc.constantFrom(40, 60, 120, 160),
    supplyPressurePsi: fc.option(generateDecimal(20, 100)),
    requiredPressurePsi: fc.option(generateDecimal(8, 35)),
    deviceLosses: fc.array(
      fc.record({
        name: fc.constant('Meter'),
        pressureLossPsi: generateDecimal(0, 10),
        unit: fc.constant('psi'),
      }),
      { maxLength: 2 },
    ),
  })
  .map(createInput);

const extremeSegment: fc.Arbitrary<SegmentInput> = fc
  .record({
    pipe: fc.constantFrom(...CATALOG_PIPES),
    typedDiameterIn: fc.option(generateExtreme(0.25, 48), { freq: 2 }),
    slope: fc.constantFrom(-1, -0.25, 0, 0.25, 1),
    // Exactly 10,000 gpm cannot be typed in the other flow units.
    flowGpm: generateExtreme(1e-6, 9999.99),
    flowUnit: fc.constantFrom(...FLOW_UNITS),
    diameterUnit: fc.constantFrom(...DIAMETER_UNITS),
    lengthFt: generateExtreme(1, 100_000),
    lengthUnit: fc.constantFrom(...LENGTH_UNITS),
    elevationUnit: fc.constantFrom(...LENGTH_UNITS),
    extraLengthFt: generateExtreme(0, 100_000),
    extraLengthUnit: fc.constantFrom(...LENGTH_UNITS),
    cValue: generateExtreme(40, 160),
    roughnessMm: generateExtreme(0, 10),
    fittingCounts: generateFittingCounts(fc.constantFrom(1, 999)),
  })
  .map(({ pipe, typedDiameterIn, slope, roughnessMm, ...rest }) => {
    const diameterIn = typedDiameterIn ?? pipe.diameterIn;
    return createSegment({
      ...pipe,
      ...rest,
      nominalSizeIn: typedDiameterIn === null ? pipe.nominalSizeIn : null,
      diameterIn,
      roughnessMm: Math.min(roughnessMm, Math.floor(diameterIn * 126) / 10),
      elevationRiseFt: slope * Math.min(rest.lengthFt, 2000),
    });
  });

/** Any run that the form accepts, in any units, weighted towards the ends of each range. */
export const extremeInput: fc.Arbitrary<CalculationInput> = fc
  .record({
    segments: fc.array(extremeSegment, { minLength: 1, maxLength: 3 }),
    method: fc.constantFrom('hw', 'dw'),
    tempF: generateExtreme(33, 200),
    tempUnit: fc.constantFrom(...TEMPERATURE_UNITS),
    supplyPressurePsi: fc.option(generateExtreme(0, 500)),
    supplyPressureUnit: fc.constantFrom(...PRESSURE_UNITS),
    requiredPressurePsi: fc.option(generateExtreme(0, 500)),
    requiredPressureUnit: fc.constantFrom(...PRESSURE_UNITS),
    deviceLosses: fc.array(
      fc.record({
        name: fc.constantFrom('Meter', 'Strainer'),
        pressureLossPsi: generateExtreme(0, 500),
        unit: fc.constantFrom(...PRESSURE_UNITS),
      }),
      { maxLength: 2 },
    ),
  })
  .map(createInput);
