import {
  createCurve,
  createExampleHouse,
  createHeater,
  createLoss,
  createPipe,
  createPump,
  createSystem,
  createTank,
  getDevice,
  getPipe,
  solveSystem,
} from '../../../test/support/systemBuilders';
import type { CurvePoint, PipeInput, SystemInput } from '../input';

const WELL_CURVE = createCurve([0, 380], [10, 275], [14, 174]);
const DROP_PIPE = {
  materialId: 'pvc',
  sizeId: '1',
  flowGpm: null,
  lengthFt: 300,
  riseFt: 115,
} as const;
const TANK = createTank({ position: 'end', cutInPsi: 40, cutOutPsi: 60 });

describe('a well that feeds the example house', () => {
  function createWellHouse(pipe: Partial<PipeInput>, curve: CurvePoint[] | null): SystemInput {
    const house = createExampleHouse();
    const pipes = house.pipes.map((item) => ({
      ...item,
      parentId: item.parentId ?? 'pipe',
      sizeId: null,
      diameterIn: null,
    }));
    return {
      ...house,
      source: { kind: 'open', lowestPsi: null, highestPsi: null },
      pipes: [createPipe({ ...DROP_PIPE, ...pipe }), ...pipes],
      devices: [
        createPump({ curve }),
        TANK,
        createHeater({ pipeId: 'water-heater', position: 'end' }),
        createLoss({ position: 'end', lossKind: 'filter', lossPsi: 1 }),
      ],
    };
  }

  it("carries the pump's flow to the tank and peak demand after it", () => {
    const result = solveSystem(createWellHouse({}, WELL_CURVE));
    expect(getPipe(result).flowGpm).toBeCloseTo(11.94, 2);
    expect(getDevice(result, 'loss').flowGpm).toBe(21.5);
    expect(getPipe(result, 'service').flowGpm).toBe(21.5);
  });

  it('only warns of the minutes that the drawdown lasts', () => {
    expect(solveSystem(createWellHouse({}, WELL_CURVE)).status).toMatchObject({
      level: 'warn',
      causes: ['tank-drawdown'],
      value: expect.closeTo(11.94 / (21.5 - 11.94), 2),
    });
  });

  it('exempts a typed pump flow from continuity', () => {
    expect(solveSystem(createWellHouse({ flowGpm: 10 }, null)).status.causes).toEqual([
      'tank-drawdown',
    ]);
  });

  it('pumps the peak demand where nothing else gives a flow', () => {
    expect(getPipe(solveSystem(createWellHouse({}, null))).flowGpm).toBe(21.5);
  });
});

it.each([
  [1, 3 + 9],
  [2, 3 + 2 * 9],
])('adds the excess flow of %d branch pumps to the pipes upstream', (repeatCount, expectedGpm) => {
  const result = solveSystem(
    createSystem({
      pipes: [
        createPipe({ flowGpm: null }),
        createPipe({ id: 'left', parentId: 'pipe', flowGpm: 3 }),
        createPipe({ id: 'right', parentId: 'pipe', flowGpm: 4, repeatCount }),
      ],
      devices: [createPump({ pipeId: 'right' }), createTank({ pipeId: 'right', pumpFlowGpm: 9 })],
    }),
  );
  expect(result.pipes.map(({ flowGpm }) => flowGpm)).toEqual([expectedGpm, 3, 4]);
});
