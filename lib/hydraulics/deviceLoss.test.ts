import { createHeater, createLoss, getCheck, solveRun } from '../../test/support/systemBuilders';
import { calculateDeviceLossPsi } from './deviceLoss';

const METER = createLoss({ lossPsi: null, meterSizeIn: 0.75 });
const BACKFLOW = createLoss({ lossKind: 'backflow', lossPsi: 8 });

it.each([
  ['a 3/4 in meter', METER, 20, 6.67],
  ["a meter with the maker's figure", { ...METER, lossPsi: 4, ratedFlowGpm: 20 }, 10, 1],
  ['a loss stated at the design flow', createLoss(), 20, 24],
  ['a heater', createHeater({ lossPsi: 2 }), 5, 0.5],
  ['a backflow preventer below its stated flow', BACKFLOW, 5, 8],
  ['a backflow preventer above its stated flow', BACKFLOW, 15, 18],
])('gives the loss of %s', (_title, device, flowGpm, expectedPsi) => {
  expect(calculateDeviceLossPsi(device, flowGpm, 10)).toBeCloseTo(expectedPsi, 2);
});

it.each([
  [30, []],
  [31, [{ cause: 'meter-over-maximum', value: 31, limit: 30 }]],
])('checks a 3/4 in meter at %d gpm', (flowGpm, expectedFindings) => {
  expect(
    getCheck(solveRun([{ flowGpm }], { devices: [METER] }), 'equipment')?.findings,
  ).toMatchObject(expectedFindings);
});
