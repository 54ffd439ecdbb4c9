import {
  createCurve,
  createHeater,
  createLoss,
  createPump,
  getDevice,
  getPipe,
  solveRun,
} from '../../../test/support/systemBuilders';
import type { PipeInput, SystemInput } from '../input';
import type { SystemResult } from '../result';

describe('a loop', () => {
  const LOOP_PIPE = { sizeId: '1', flowGpm: 8, lengthFt: 275, riseFt: 30 };
  const solveLoop = (
    devices: SystemInput['devices'],
    pipe: Partial<PipeInput> = {},
  ): SystemResult => solveRun([{ ...LOOP_PIPE, ...pipe }], { sourceKind: 'loop', devices });

  it('requires 12.7 ft whatever its rise, with no pressure checks', () => {
    const result = solveLoop([]);
    expect(result.circulatorHeadFt).toBeCloseTo(12.7, 1);
    expect(result.checks.map(({ id }) => id)).toEqual(['velocity']);
    expect(getPipe(result)).toMatchObject({ flowingPsi: null, staticPsi: null });
  });

  it('adds device losses to the head, and offers no motor below the smallest', () => {
    const result = solveLoop([
      createPump(),
      createLoss({ lossKind: 'filter', lossPsi: 4.331, position: 'end' }),
    ]);
    expect(getDevice(result, 'pump')).toMatchObject({
      headFt: expect.closeTo(22.7, 1),
      motorHp: null,
    });
  });

  // 2.1655 psi is 5 ft of head.
  it("subtracts another pump's boost from the head of an unset one", () => {
    const result = solveLoop([createPump(), createPump({ id: 'second', boostPsi: 2.1655 })]);
    expect(getDevice(result, 'pump').headFt).toBeCloseTo(12.7 - 5, 1);
  });

  it('fails a circulator whose head is too low', () => {
    expect(solveLoop([createPump({ boostPsi: 4.331 })]).status).toMatchObject({
      causes: ['pump-short'],
      value: expect.closeTo(10, 6),
      limit: expect.closeTo(12.7, 1),
    });
  });

  it("runs at its curve's operating point", () => {
    const curve = createCurve([0, 20.7], [16, 4.7]);
    expect(getPipe(solveLoop([createPump({ curve })], { flowGpm: null })).flowGpm).toBeCloseTo(
      8,
      1,
    );
  });

  it('warns where the circulator exceeds the typed flow and the velocity limit', () => {
    const devices = [
      createPump({ curve: createCurve([0, 40], [20, 10]) }),
      createHeater({ position: 'end' }),
    ];
    expect(solveLoop(devices, { flowGpm: 4 }).status.causes).toEqual(['operating-velocity']);
  });
});

it('gives no operating point where a second, unset pump follows a curve that is overrun', () => {
  const devices = [
    createPump({ curve: createCurve([0, 60], [9, 8]) }),
    createPump({ id: 'unset' }),
  ];
  const result = solveRun([{}], { lowestPsi: 25, requiredPsi: 8, devices });
  expect(result.status).toMatchObject({ causes: ['pump-above-curve'], value: 10, limit: 9 });
});
