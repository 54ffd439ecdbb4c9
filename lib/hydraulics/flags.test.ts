import { createResult } from '../../test/support/builders';
import type { MaterialId } from '../catalog/materials';
import { findSegmentFlags } from './flags';
import type { CalculationInput, SegmentFlag } from './types';
import { getVelocityStatus } from './velocityLimit';

/** The flags of a 1 in bore. */
function listFlags(
  materialId: MaterialId,
  velocityFps: number,
  conditions: Partial<CalculationInput>,
): SegmentFlag[] {
  const segment = { materialId, diameterIn: 1, flowGpm: velocityFps / 0.4085 };
  return createResult(segment, conditions).segments[0].notesFlags;
}

it.each([
  ['copper', 99.9, 8, false],
  ['copper', 100, 5, false],
  ['copper', 100, 5.01, true],
  ['copper', 140, 5, false],
  ['copper', 140.1, 3, false],
  ['copper', 140.1, 3.01, true],
  ['copper', 60, 9, false],
  ['pex', 160, 7, false],
] as const)(
  'erosion of %s at %d °F and %d ft/s is %s',
  (materialId, tempF, velocityFps, isExpected) => {
    expect(listFlags(materialId, velocityFps, { tempF }).includes('erosion')).toBe(isExpected);
  },
);

it.each([
  ['pvc', 140],
  ['hdpe', 140],
  ['cpvc', 180],
  ['pex', 180],
] as const)('flags %s only above %d °F', (materialId, tempF) => {
  expect(listFlags(materialId, 4, { tempF })).toEqual([]);
  expect(listFlags(materialId, 4, { tempF: tempF + 0.1 })).toEqual(['service-temperature']);
});

it('applies the temperature warnings under Darcy-Weisbach too', () => {
  expect(listFlags('copper', 6, { method: 'dw', tempF: 130 })).toEqual(['erosion']);
  expect(listFlags('pvc', 6, { method: 'dw', tempF: 150 })).toEqual(['service-temperature']);
});

it.each([
  ['hw', 10, []],
  ['hw', 10.01, ['hw-high-velocity']],
  ['dw', 10.01, []],
  // Re 4000 is 0.5838 ft/s in a 1 in bore at 60 °F.
  ['hw', 0.583, ['hw-low-reynolds']],
  ['hw', 0.584, []],
] as const)('under %s at %d ft/s gives %j', (method, velocityFps, expectedFlags) => {
  expect(listFlags('copper', velocityFps, { method })).toEqual(expectedFlags);
});

it.each([
  [1999.99, ['laminar']],
  [2000, ['transitional']],
  [3999.99, ['transitional']],
  [4000, []],
])('under Darcy-Weisbach at Re %d gives %j', (reynolds, expectedFlags) => {
  const result = createResult({}, { method: 'dw' });
  const [segment] = result.segments;
  expect(findSegmentFlags(segment, { ...segment, reynolds }, result)).toEqual(expectedFlags);
});

it.each([
  ['hw', 39.9, true],
  ['hw', 40, false],
  ['hw', 75, false],
  ['hw', 75.1, true],
  ['dw', 120, false],
] as const)('the temperature note under %s at %d °F is %s', (method, tempF, isExpected) => {
  expect(createResult({}, { method, tempF }).notesFlags.includes('hw-temperature')).toBe(
    isExpected,
  );
});

it.each([
  [80, 0, false],
  [80.01, 0, true],
  [75.669, -10, false],
  [75.7, -10, true],
  [81, 50, true],
])(
  'high static pressure at %d psi with a %d ft rise is %s',
  (supplyPressurePsi, elevationRiseFt, isExpected) => {
    const { notesFlags } = createResult({ elevationRiseFt }, { supplyPressurePsi });
    expect(notesFlags.includes('high-static-pressure')).toBe(isExpected);
  },
);

// The default pipe loses 11.07 psi per 100 ft, so 80 psi in 722.6 ft.
it.each([
  [722, false],
  [723, true],
])('excessive loss over %d ft is %s', (lengthFt, isExpected) => {
  expect(createResult({ lengthFt }).notesFlags.includes('excessive-loss')).toBe(isExpected);
});

it.each([
  [11.07, true],
  [11.08, false],
])('negative pressure with a %d psi supply is %s', (supplyPressurePsi, isExpected) => {
  const { notesFlags } = createResult({}, { supplyPressurePsi });
  expect(notesFlags.includes('negative-pressure')).toBe(isExpected);
});

it.each([
  [{}, true],
  [{ fittingCounts: { coupling: 1 } }, false],
  [{ extraLengthFt: 1 }, false],
  [{ elevationRiseFt: -1 }, false],
])('the straight pipe note with %j is %s', (segment, isExpected) => {
  expect(createResult(segment).notesFlags.includes('straight-pipe-only')).toBe(isExpected);
});

it.each([
  [5, 5, 'ok'],
  [6.63, 5, 'erosion'],
  [8, 8, 'ok'],
  [8.01, 5, 'high'],
])('rates %d ft/s against a limit of %d as %s', (velocityFps, limitFps, expectedStatus) => {
  expect(getVelocityStatus(velocityFps, limitFps)).toBe(expectedStatus);
});
