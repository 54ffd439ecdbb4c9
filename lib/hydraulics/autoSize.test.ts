import { createOutlet, getPipe, solveRun } from '../../test/support/systemBuilders';

const AUTO = { sizeId: null };

// At 8 ft/s, Type L carries 5.81 gpm in 1/2 in and 12.07 gpm in 3/4 in.
it.each([
  ['1/2 in at the least', [{ ...AUTO, flowGpm: 0.5 }], {}, '1/2'],
  ['the smallest size within 8 ft/s', [{ ...AUTO, flowGpm: 12 }], {}, '3/4'],
  ['the next size above 8 ft/s', [{ ...AUTO, flowGpm: 12.1 }], {}, '1'],
  ['a size within the hot limit', [AUTO], { tempF: 130 }, '1'],
  ['a size within the design limit', [AUTO], { coldVelocityLimitFps: 6 }, '1'],
  ['3/4 in for a service', [{ ...AUTO, flowGpm: 1, isService: true }], {}, '3/4'],
  [
    "a fixture's minimum",
    [AUTO],
    { outlets: [createOutlet({ fixtureCounts: { 'water-closet-flushometer-valve-public': 1 } })] },
    '1',
  ],
  ['no less than the pipe that it feeds', [AUTO, AUTO, { sizeId: '2' }], {}, '2'],
  [
    'the largest size where none is within the limit',
    [{ ...AUTO, materialId: 'cpvc' as const, flowGpm: 5000 }],
    {},
    '2',
  ],
])('selects %s', (_title, pipes, options, expectedSizeId) => {
  expect(getPipe(solveRun(pipes, options)).sizeId).toBe(expectedSizeId);
});
