import { v7 as createUuid } from 'uuid';

import { MATERIALS } from '../../lib/catalog/materials';
import { findPipeSize, findPipeType } from '../../lib/catalog/pipeSizes';
import { calculateSupplyRun } from '../../lib/hydraulics/supplyRun';
import type { CalculationInput, CalculationResult, SegmentInput } from '../../lib/hydraulics/types';
import type { SavedCalculation } from '../../lib/storage/calculationSchema';
import { convertFromBase } from '../../lib/units/units';

/**
 * 10 gpm through 100 ft of 3/4 in Type L copper. The bore, C, roughness and joint type follow
 * `materialId`, `pipeTypeId` and `nominalSizeIn`. A `diameterIn` alone is a typed diameter.
 */
export function createSegment(overrides: Partial<SegmentInput> = {}): SegmentInput {
  const {
    materialId = findPipeType(overrides.pipeTypeId ?? null)?.materialId ?? 'copper',
    pipeTypeId = MATERIALS[materialId].defaultPipeTypeId,
    nominalSizeIn = overrides.diameterIn === undefined ? 0.75 : null,
    diameterIn = findPipeSize(pipeTypeId, nominalSizeIn)?.diameterIn,
    flowGpm = overrides.fixtureDemand?.demandGpm ?? 10,
    flowUnit = 'gpm',
  } = overrides;
  if (diameterIn === undefined) {
    throw new RangeError(`pipeTypeId ${pipeTypeId} has no nominalSizeIn ${nominalSizeIn}`);
  }
  const material = MATERIALS[materialId];

  return {
    flowValue: convertFromBase(flowGpm, flowUnit),
    flowUnit,
    flowGpm,
    fixtureDemand: null,
    materialId,
    pipeTypeId,
    nominalSizeIn,
    diameterIn,
    diameterUnit: 'in',
    lengthFt: 100,
    lengthUnit: 'ft',
    cValue: material.c,
    roughnessMm: material.roughnessMm,
    jointTypeId: material.jointTypeIds[0] ?? null,
    fittingCounts: {},
    extraLengthFt: 0,
    extraLengthUnit: 'ft',
    elevationRiseFt: 0,
    elevationUnit: 'ft',
    ...overrides,
  };
}

/** One default pipe under Hazen-Williams at 60 °F, with no supply pressure. */
export function createInput(overrides: Partial<CalculationInput> = {}): CalculationInput {
  return {
    segments: [createSegment()],
    method: 'hw',
    tempF: 60,
    tempUnit: 'f',
    supplyPressurePsi: null,
    supplyPressureUnit: 'psi',
    requiredPressurePsi: null,
    requiredPressureUnit: 'psi',
    requiredFixtureId: null,
    deviceLosses: [],
    ...overrides,
  };
}

/** The result for a run of one pipe. */
export function createResult(
  segmentOverrides: Partial<SegmentInput> = {},
  inputOverrides: Partial<CalculationInput> = {},
): CalculationResult {
  return calculateSupplyRun(
    createInput({ segments: [createSegment(segmentOverrides)], ...inputOverrides }),
  );
}

/** An unnamed record with a new id, created now unless `overrides.createdAt` is given. */
export function createSavedCalculation(
  overrides: Partial<SavedCalculation> = {},
  inputOverrides: Partial<CalculationInput> = {},
): SavedCalculation {
  const { createdAt = new Date().toISOString() } = overrides;
  return {
    ...calculateSupplyRun(createInput(inputOverrides)),
    id: createUuid(),
    name: null,
    notes: null,
    createdAt,
    updatedAt: createdAt,
    equipment: { entries: {} },
    ...overrides,
  };
}

/**
 * 45 psi through a 6 psi meter, 60 ft of 1 in Type K at 12 gpm, then 45 ft of 3/4 in PEX at 8 gpm
 * that rises 22 ft. It leaves 20.31 psi where 20 psi is needed.
 */
export function createHouseInput(pexOverrides: Partial<SegmentInput> = {}): CalculationInput {
  return createInput({
    supplyPressurePsi: 45,
    requiredPressurePsi: 20,
    deviceLosses: [{ name: 'Meter', pressureLossPsi: 6, unit: 'psi' }],
    segments: [
      createSegment({ pipeTypeId: 'copper-type-k', nominalSizeIn: 1, flowGpm: 12, lengthFt: 60 }),
      createSegment({
        materialId: 'pex',
        flowGpm: 8,
        lengthFt: 45,
        elevationRiseFt: 22,
        ...pexOverrides,
      }),
    ],
  });
}
