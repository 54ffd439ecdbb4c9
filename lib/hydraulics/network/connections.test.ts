import {
  createOutlet,
  createPipe,
  createSystem,
  solveSystem,
} from '../../../test/support/systemBuilders';

it.each([
  ['a water closet', 0, ['cold']],
  ['a water closet and typed fixture units', 4, ['cold', 'hot']],
])('connects the used sides of %s', (_title, typedFixtureUnits, expectedSides) => {
  const fixtureCounts = { 'water-closet-flush-tank-private': 1 };
  const { connections } = solveSystem(
    createSystem({
      pipes: [createPipe(), createPipe({ id: 'hot' })],
      outlets: [createOutlet({ hotPipeId: 'hot', fixtureCounts, typedFixtureUnits })],
    }),
  );
  expect(connections.filter(({ outletId }) => outletId).map(({ side }) => side)).toEqual(
    expectedSides,
  );
});
