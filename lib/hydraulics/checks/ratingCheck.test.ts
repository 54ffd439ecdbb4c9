import {
  createHeater,
  createPump,
  createValve,
  getCheck,
  solveRun,
} from '../../../test/support/systemBuilders';
import type { FindingCause } from '../findings';

function listRatingCauses(...parameters: Parameters<typeof solveRun>): FindingCause[] | undefined {
  return getCheck(solveRun(...parameters), 'pipe-rating')?.findings.map(({ cause }) => cause);
}

it('fails SDR 26 PVC at the foot of a 330 ft lift', () => {
  const pipe = { pipeTypeId: 'pvc-sdr-26', sizeId: '1', lengthFt: 330, riseFt: 330 };
  const result = solveRun([pipe], { sourceKind: 'open', requiredPsi: 50, devices: [createPump()] });
  expect(result.status).toMatchObject({
    level: 'fail',
    causes: ['over-rating'],
    value: expect.closeTo(197.08, 2),
    limit: 160,
  });
});

// PEX is rated 160 psi at 73 °F and 100 psi at 180 °F.
it.each([
  [160, 60, []],
  [160.1, 60, ['over-rating']],
  [100, 180, []],
  [100.1, 180, ['over-rating']],
  [null, 60, ['no-highest-supply']],
])('rates PEX at %s psi and %d °F: %j', (highestPsi, tempF, expectedCauses) => {
  expect(listRatingCauses([{ materialId: 'pex' }], { lowestPsi: 50, highestPsi, tempF })).toEqual(
    expectedCauses,
  );
});

it('reads the static pressure at the low end of a rise', () => {
  expect(
    listRatingCauses([{ materialId: 'pex', riseFt: 50 }], { lowestPsi: 100, highestPsi: 165 }),
  ).toEqual(['over-rating']);
});

it('derates a typed rating to the temperature', () => {
  const result = solveRun([{ materialId: 'pex', ratingPsi: 320 }], { highestPsi: 201, tempF: 180 });
  expect(getCheck(result, 'pipe-rating')?.findings).toMatchObject([
    { cause: 'over-rating', limit: expect.closeTo(320 * (100 / 160), 6) },
  ]);
});

it('reads the pressure at the low end of a drop', () => {
  expect(
    listRatingCauses([{ materialId: 'pex', lengthFt: 400, riseFt: -370 }], { sourceKind: 'open' }),
  ).toEqual(['over-rating']);
});

it.each([
  ['inlet', []],
  ['end', ['over-rating']],
] as const)('with a valve at the %s gives %j', (position, expectedCauses) => {
  expect(
    listRatingCauses([{ materialId: 'pex' }], {
      highestPsi: 200,
      devices: [createValve({ position })],
    }),
  ).toEqual(expectedCauses);
});

it.each([
  [null, ['no-rating']],
  [100, []],
  [50, ['over-rating']],
])('rates SIDR pipe with a typed rating of %s: %j', (ratingPsi, expectedCauses) => {
  expect(listRatingCauses([{ pipeTypeId: 'hdpe-sidr', ratingPsi }], { highestPsi: 60 })).toEqual(
    expectedCauses,
  );
});

it('applies a typed rating to metal', () => {
  expect(listRatingCauses([{ ratingPsi: 50 }], { highestPsi: 60 })).toEqual(['over-rating']);
});

it('does not apply to metal without a typed rating', () => {
  expect(listRatingCauses([{}], { highestPsi: 60 })).toBeUndefined();
});

it.each([
  ['pvc', ['not-for-hot-water']],
  ['hdpe', ['not-for-hot-water']],
  ['cpvc', []],
] as const)('gives %s after a heater %j', (materialId, expectedCauses) => {
  expect(listRatingCauses([{ materialId }], { highestPsi: 60, devices: [createHeater()] })).toEqual(
    expectedCauses,
  );
});

it.each([
  [85, undefined],
  [120, ['not-for-hot-water']],
])('gives a PVC loop heated to %d °F %j', (tempF, expectedCauses) => {
  expect(
    listRatingCauses([{ materialId: 'pvc' }], {
      sourceKind: 'loop',
      devices: [createHeater({ tempF })],
    }),
  ).toEqual(expectedCauses);
});

it.each([
  ['pvc', 140, 'unrated-temperature'],
  ['hdpe', 140, 'unrated-temperature'],
  ['cpvc', 180, 'service-temperature'],
  ['pex', 180, 'service-temperature'],
] as const)('flags %s only above %d °F, as %s', (materialId, tempF, expectedCause) => {
  expect(listRatingCauses([{ materialId }], { highestPsi: 20, tempF })).toEqual([]);
  expect(listRatingCauses([{ materialId }], { highestPsi: 20, tempF: tempF + 0.1 })).toEqual([
    expectedCause,
  ]);
});
