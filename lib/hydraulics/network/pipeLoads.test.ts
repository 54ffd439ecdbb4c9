import { createExampleHouse, createPipe, solveSystem } from '../../../test/support/systemBuilders';
import type { SystemInput } from '../input';

describe.each(['ipc', 'upc', 'iapmo'] as const)('identical branches under %s', (demandMethod) => {
  /** One example house for each suffix, fed by a riser. */
  function createBuilding(suffixes: string[], repeatCount: number): SystemInput {
    const house = createExampleHouse(demandMethod);
    const riser = createPipe({ id: 'riser', flowGpm: null, sizeId: null });
    return {
      ...house,
      pipes: [
        riser,
        ...suffixes.flatMap((suffix) =>
          house.pipes.map((pipe) => ({
            ...pipe,
            id: pipe.id + suffix,
            ...(pipe.parentId
              ? { parentId: pipe.parentId + suffix }
              : { parentId: 'riser', repeatCount, isDwelling: true }),
          })),
        ),
      ],
      devices: suffixes.flatMap((suffix) =>
        house.devices.map((device) => ({
          ...device,
          id: device.id + suffix,
          pipeId: device.pipeId + suffix,
        })),
      ),
      outlets: suffixes.flatMap((suffix) =>
        house.outlets.map((outlet) => ({
          ...outlet,
          id: outlet.id + suffix,
          pipeId: outlet.pipeId + suffix,
          hotPipeId: outlet.hotPipeId && outlet.hotPipeId + suffix,
        })),
      ),
    };
  }

  it.each([2, 7, 24])('give the same result as %d duplicates', (count) => {
    const repeated = solveSystem(createBuilding(['0'], count));
    const duplicated = solveSystem(
      createBuilding(
        Array.from({ length: count }, (_, index) => `${index}`),
        1,
      ),
    );
    expect(repeated.pipes).toEqual(duplicated.pipes.slice(0, 20));
    expect(repeated.status).toEqual(duplicated.status);
  });
});
