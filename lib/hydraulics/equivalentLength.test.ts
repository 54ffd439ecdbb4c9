import { createPipe } from '../../test/support/systemBuilders';
import { calculateFittingLengthFt } from './equivalentLength';

it.each([
  [
    'the table value where it is larger',
    'elbow-90',
    { materialId: 'pex', jointTypeId: 'metal-insert' },
    9.4,
  ],
  ['Crane where the table has no row', 'globe-valve', {}, (340 * 0.785) / 12],
  [
    'Crane where it is larger',
    'globe-valve',
    { materialId: 'galvanized-steel' },
    (340 * 0.824) / 12,
  ],
  ['Crane without a joint type', 'elbow-90', { materialId: 'cast-iron', sizeId: '4' }, 10],
  [
    'the nearest size for a typed diameter',
    'elbow-90',
    { materialId: 'pex', jointTypeId: 'metal-insert', diameterIn: 1.05 },
    11,
  ],
] as const)('takes %s', (_title, fittingId, overrides, expectedFt) => {
  const pipe = createPipe(overrides);
  const size = { sizeId: pipe.sizeId, diameterIn: pipe.diameterIn ?? NaN };
  expect(calculateFittingLengthFt(fittingId, pipe, size)).toBeCloseTo(expectedFt, 9);
});
