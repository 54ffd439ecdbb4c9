import {
  createExampleHouse,
  createLoss,
  createPump,
  createRun,
  createTank,
  solveRun,
  solveSystem,
  type RunOptions,
} from '../../test/support/systemBuilders';
import type { PipeInput } from './input';
import {
  findCriticalConnection,
  getPrimaryFigure,
  isSeries,
  listPath,
  listPipeDevices,
} from './resultQueries';

const WELL_DEVICES = [
  createPump({
    curve: [
      { flowGpm: 0, headFt: 380 },
      { flowGpm: 10, headFt: 275 },
      { flowGpm: 14, headFt: 174 },
    ],
  }),
  createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 }),
];
const DROP_PIPE = { materialId: 'pvc', sizeId: '1', lengthFt: 300, riseFt: 115 } as const;

it.each<[string, Partial<PipeInput>, RunOptions, number]>([
  ['friction-loss', {}, {}, 11.07],
  ['total-drop', { riseFt: 10 }, { devices: [createLoss({ position: 'end' })] }, 21.4],
  ['outlet-pressure', {}, { lowestPsi: 50 }, 38.93],
  ['outlet-pressure', DROP_PIPE, { sourceKind: 'open', devices: WELL_DEVICES }, 40],
  [
    'delivered-flow',
    { ...DROP_PIPE, flowGpm: null },
    { sourceKind: 'open', devices: WELL_DEVICES },
    11.94,
  ],
  ['delivered-flow', { flowGpm: null }, { lowestPsi: 11.0706, flowGoal: 'open-outlet' }, 10],
  ['circulator-head', {}, { sourceKind: 'loop' }, 25.56],
])('leads with %s for %j', (kind, pipe, options, expectedValue) => {
  expect(getPrimaryFigure(solveRun([pipe], options))).toEqual({
    kind,
    value: expect.closeTo(expectedValue, 2),
  });
});

it('finds the connection that requires the most supply when none is given', () => {
  const source = { kind: 'main', lowestPsi: null, highestPsi: null } as const;
  expect(findCriticalConnection(solveSystem({ ...createExampleHouse(), source }))?.pipeId).toBe(
    'master-bath-cold',
  );
});

it('lists a path from the source', () => {
  expect(
    listPath(solveSystem(createExampleHouse()), 'kitchen-hot').map(({ result }) => result.id),
  ).toEqual(['service', 'main', 'water-heater', 'hot-trunk', 'kitchen-hot']);
});

it('lists the devices at one position of a pipe', () => {
  const result = solveRun([DROP_PIPE], { sourceKind: 'open', devices: WELL_DEVICES });
  expect(listPipeDevices(result, 'pipe', 'end')).toMatchObject([
    { input: { id: 'tank' }, result: { id: 'tank' } },
  ]);
});

it.each([
  ['a run', createRun([{}, {}]), true],
  ['a repeated pipe', createRun([{}, { repeatCount: 2 }]), false],
  ['a house', createExampleHouse(), false],
])('tells whether %s is in series', (_title, input, isExpected) => {
  expect(isSeries(input)).toBe(isExpected);
});
