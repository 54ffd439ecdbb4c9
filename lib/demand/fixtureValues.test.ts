import {
  getFixtureUnits,
  isFixtureListed,
  listAdjustableFixtures,
  listUnlistedFixtureIds,
} from './fixtureValues';

it.each([
  ['hose-bibb', 'ipc', true],
  ['hose-bibb', 'iapmo', true],
  ['bathroom-group-flush-tank-private', 'upc', true],
  ['bar-sink-private', 'ipc', false],
  ['water-closet-flushometer-valve-public', 'upc', false],
  ['lavatory-public', 'iapmo', false],
] as const)('lists %s under %s: %s', (fixtureId, method, isExpected) => {
  expect(isFixtureListed(fixtureId, method)).toBe(isExpected);
});

it('asks once for the water closet of a bathroom group', () => {
  const fixtureIds = [
    'bathroom-group-flushometer-valve-private',
    'water-closet-flushometer-valve-private',
  ];
  expect(listUnlistedFixtureIds(fixtureIds, 'upc')).toEqual([
    'water-closet-flushometer-valve-private',
  ]);
});

it('offers the flow of each part of a bathroom group', () => {
  expect(listAdjustableFixtures(['bathroom-group-flush-tank-private', 'lavatory-public'])).toEqual([
    { fixtureId: 'bathtub-private', maxFlowGpm: 5.5 },
    { fixtureId: 'lavatory-private', maxFlowGpm: 1.5 },
    { fixtureId: 'water-closet-flush-tank-private', maxFlowGpm: 3 },
  ]);
});

describe('getFixtureUnits', () => {
  it.each([
    ['bar-sink-private', { cold: 1.5, hot: 1.5, total: 2 }],
    ['dental-unit-public', { cold: 2, hot: 0, total: 2 }],
    ['dishwasher-public', { cold: 0, hot: 2, total: 2 }],
  ])('splits the typed total of %s between its sides', (fixtureId, expectedUnits) => {
    expect(
      getFixtureUnits(fixtureId, { method: 'ipc', fixtureValues: { [fixtureId]: 2 } }),
    ).toEqual(expectedUnits);
  });

  it('ignores a typed value for a listed fixture', () => {
    const options = { method: 'upc', fixtureValues: { 'bathtub-private': 1 } } as const;
    expect(getFixtureUnits('bathtub-private', options)?.total).toBe(4);
  });
});
