import * as fc from 'fast-check';

import { extremeInput, PROPERTY_OPTIONS, typicalInput } from '../../test/support/arbitraries';
import {
  createHouseInput,
  createInput,
  createResult,
  createSegment,
} from '../../test/support/builders';
import { listPipeSizes, type PipeSize } from '../catalog/pipeSizes';
import { meetsAllLimits, proposeRunSizes } from './runSizing';
import { findAdvisedSize, listNearbySizeOptions } from './sizeOptions';
import { calculateSupplyRun } from './supplyRun';
import type { CalculationInput, CalculationResult } from './types';

function recalculateWithSizes(input: CalculationInput, sizes: PipeSize[]): CalculationResult {
  const segments = sizes.map(({ nominalSizeIn, diameterIn }, index) => ({
    ...input.segments[index],
    nominalSizeIn,
    diameterIn,
  }));
  return calculateSupplyRun({ ...input, segments });
}

describe('size advice', () => {
  it.each([
    ['3/4 in PEX at 10 gpm', { materialId: 'pex' }, 60, 1],
    ['a typed bore', { materialId: 'pex', diameterIn: 0.5 }, 60, 1],
    ['cold copper', {}, 60, 0.75],
    ['copper at 130 °F', {}, 130, 1],
    ['copper at 160 °F', {}, 160, 1.25],
    ['more flow than any PEX carries', { materialId: 'pex', flowGpm: 100 }, 60, undefined],
  ] as const)('for %s', (_title, segment, tempF, expectedSizeIn) => {
    const result = createResult(segment, { tempF });
    expect(findAdvisedSize(result.segments[0], result)?.nominalSizeIn).toBe(expectedSizeIn);
  });

  it.each([
    [10, [0.5, 0.75, 1, 1.25]],
    [60, [0.5, 0.75, 1, 1.25, 1.5, 2]],
  ])('lists nearby sizes, with the advised one, at %d gpm', (flowGpm, expectedSizesIn) => {
    const result = createResult({ flowGpm });
    const options = listNearbySizeOptions(result.segments[0], result);
    expect(options.map((option) => option.nominalSizeIn)).toEqual(expectedSizesIn);
  });
});

describe('run sizing', () => {
  it('fixes the house example with two elbows by one larger PEX size', () => {
    const input = createHouseInput({ fittingCounts: { 'elbow-90': 2 } });
    expect(proposeRunSizes(calculateSupplyRun(input))).toMatchObject({
      status: 'proposed',
      sizes: [{ nominalSizeIn: 1 }, { nominalSizeIn: 1 }],
    });
  });

  it.each([
    ['unchanged', {}, { supplyPressurePsi: 40, requiredPressurePsi: 20 }],
    ['unchanged', { flowGpm: 5000, diameterIn: 24 }, {}],
    ['velocity-unmet', { materialId: 'pex', flowGpm: 100 }, {}],
    [
      'no-friction-allowance',
      { elevationRiseFt: 50 },
      { supplyPressurePsi: 40, requiredPressurePsi: 20 },
    ],
    [
      'pressure-unmet',
      { materialId: 'pex', lengthFt: 50_000 },
      { supplyPressurePsi: 21, requiredPressurePsi: 20 },
    ],
  ] as const)('reports %s for %j', (expectedStatus, segment, input) => {
    expect(proposeRunSizes(createResult(segment, input)).status).toBe(expectedStatus);
  });

  it.each([{}, { supplyPressurePsi: 60 }, { requiredPressurePsi: 20 }])(
    'makes no pipe smaller with only %j',
    (pressures) => {
      const segments = [createSegment({ nominalSizeIn: 2 }), createSegment({ materialId: 'pex' })];
      expect(
        proposeRunSizes(calculateSupplyRun(createInput({ segments, ...pressures }))),
      ).toMatchObject({
        sizes: [{ nominalSizeIn: 2 }, { nominalSizeIn: 1 }],
      });
    },
  );

  it('makes an oversized pipe smaller when both pressures are known', () => {
    const result = createResult(
      { nominalSizeIn: 2 },
      { supplyPressurePsi: 60, requiredPressurePsi: 20 },
    );
    expect(proposeRunSizes(result)).toMatchObject({ sizes: [{ nominalSizeIn: 0.75 }] });
  });

  it('enlarges the pipe before a high point', () => {
    const segments = [80, -80].map((elevationRiseFt) => createSegment({ elevationRiseFt }));
    const result = calculateSupplyRun(createInput({ segments, supplyPressurePsi: 40 }));
    expect(proposeRunSizes(result)).toMatchObject({
      sizes: [{ nominalSizeIn: 1 }, { nominalSizeIn: 0.75 }],
    });
  });

  it.each([
    ['typical', typicalInput],
    ['extreme', extremeInput],
  ])('proposes sizes for %s runs that meet the limits once recalculated', (_title, arbitrary) => {
    let proposalCount = 0;
    fc.assert(
      fc.property(arbitrary, (input) => {
        const sizing = proposeRunSizes(calculateSupplyRun(input));
        if (sizing.status !== 'proposed') return;
        proposalCount += 1;
        const result = recalculateWithSizes(input, sizing.sizes);
        expect(meetsAllLimits(result)).toBe(true);
        expect(sizing.residualPressurePsi ?? 0).toBeCloseTo(result.residualPressurePsi ?? 0, 6);
      }),
      PROPERTY_OPTIONS,
    );
    expect(proposalCount).toBeGreaterThan(5);
  });

  it('proposes no pipe that could be one size smaller', () => {
    fc.assert(
      fc.property(typicalInput, (input) => {
        const sizing = proposeRunSizes(calculateSupplyRun(input));
        if (
          sizing.status !== 'proposed' ||
          input.supplyPressurePsi === null ||
          input.requiredPressurePsi === null
        )
          return;
        sizing.sizes.forEach((size, index) => {
          const smaller = listPipeSizes(input.segments[index].pipeTypeId).findLast(
            ({ nominalSizeIn }) => nominalSizeIn < size.nominalSizeIn,
          );
          if (!smaller) return;
          const sizes = sizing.sizes.map((other) => (other === size ? smaller : other));
          expect(meetsAllLimits(recalculateWithSizes(input, sizes))).toBe(false);
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives up only where the largest sizes fail too', () => {
    fc.assert(
      fc.property(typicalInput, (input) => {
        const { status } = proposeRunSizes(calculateSupplyRun(input));
        if (status === 'proposed' || status === 'unchanged') return;
        const sizes = input.segments.flatMap(({ pipeTypeId }) =>
          listPipeSizes(pipeTypeId).slice(-1),
        );
        expect(meetsAllLimits(recalculateWithSizes(input, sizes))).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
