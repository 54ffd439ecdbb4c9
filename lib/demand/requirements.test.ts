import { getMinimumSizeIn, getRequiredPressurePsi } from './requirements';

const POWDER_ROOM = ['water-closet-flush-tank-private', 'lavatory-private'];
const FLUSHOMETER_GROUP = ['bathroom-group-flushometer-valve-private'];

it.each([
  [POWDER_ROOM, 'cold', 'ipc', 20],
  [POWDER_ROOM, 'hot', 'ipc', 8],
  [POWDER_ROOM, 'hot', 'upc', 15],
  [POWDER_ROOM, 'hot', 'iapmo', 15],
  [FLUSHOMETER_GROUP, 'total', 'upc', 35],
  [FLUSHOMETER_GROUP, 'hot', 'ipc', 20],
  [['urinal-flush-tank-public'], 'cold', 'ipc', null],
  [[], 'total', 'ipc', null],
  [[], 'total', 'upc', 15],
] as const)(
  'requires for %j, %s, under %s a pressure of %s psi',
  (fixtureIds, side, method, expectedPsi) => {
    expect(getRequiredPressurePsi(fixtureIds, side, method)).toBe(expectedPsi);
  },
);

it.each([
  [POWDER_ROOM, 'cold', 'ipc', 0.375],
  [POWDER_ROOM, 'cold', 'upc', 0.5],
  [POWDER_ROOM, 'cold', 'iapmo', 0.5],
  [FLUSHOMETER_GROUP, 'cold', 'upc', 1],
  [FLUSHOMETER_GROUP, 'hot', 'ipc', 0.5],
  [['bathtub-3-4-in-fill-valve'], 'hot', 'ipc', 0.75],
  [['washing-machine-8-lb-private'], 'cold', 'ipc', null],
] as const)(
  'requires for %j, %s, under %s a size of %s in',
  (fixtureIds, side, method, expectedSizeIn) => {
    expect(getMinimumSizeIn(fixtureIds, side, method)).toBe(expectedSizeIn);
  },
);
