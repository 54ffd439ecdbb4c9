import { getProposal, getSizingFailure } from '../../../test/support/sizingQueries';
import {
  createExampleHouse,
  createHeater,
  createLoss,
  createOutlet,
  createPipe,
  createPump,
  createSystem,
  createValve,
  getPipe,
  solveRun,
  solveSystem,
} from '../../../test/support/systemBuilders';
import type { SystemInput } from '../input';

const HIGH_MAIN = { lowestPsi: 130, highestPsi: 130, requiredPsi: 20 };

/** A riser with a branch on each floor. Floors are 40 ft (17.32 psi) apart, from 40 ft up. */
function createTower(floorCount: number, supplyPsi: number): SystemInput {
  const floors = Array.from({ length: floorCount }, (_, index) => index + 1);
  return createSystem({
    source: { kind: 'main', lowestPsi: supplyPsi, highestPsi: supplyPsi },
    pipes: floors.flatMap((floor) => [
      createPipe({
        id: `riser-${floor}`,
        parentId: floor === 1 ? null : `riser-${floor - 1}`,
        flowGpm: null,
        sizeId: '2',
        lengthFt: 40,
        riseFt: 40,
      }),
      createPipe({ id: `floor-${floor}`, parentId: `riser-${floor}`, flowGpm: 5, lengthFt: 20 }),
    ]),
    outlets: floors.map((floor) =>
      createOutlet({ id: `outlet-${floor}`, pipeId: `floor-${floor}`, requiredPsi: 25 }),
    ),
  });
}

it('proposes one valve at the source, with no change of size', () => {
  const proposal = getProposal(solveRun([{}], HIGH_MAIN));
  expect(proposal).toMatchObject({ changes: [], valves: [{ pipeId: 'pipe', position: 'inlet' }] });
  expect(getPipe(proposal.result).flowingPsi).toBeCloseTo(58.93, 2);
});

it('sizes with the proposed valve in place', () => {
  const pipes = [{ flowGpm: 12, lengthFt: 300, riseFt: 20 }];
  const { result } = getProposal(solveRun(pipes, { ...HIGH_MAIN, requiredPsi: 30 }));
  expect(getPipe(result).sizeId).toBe('1');
  expect(getPipe(result).flowingPsi).toBeCloseTo(48.63, 2);
});

it('puts the valve after the meter and before the heater', () => {
  const devices = [createLoss(), createHeater()];
  const { result } = getProposal(solveRun([{}], { ...HIGH_MAIN, devices }));
  expect(result.input.devices.map(({ kind }) => kind)).toEqual(['loss', 'valve', 'heater']);
});

it('puts the valve after a pump further downstream', () => {
  const devices = [createPump({ pipeId: 'pipe-2', boostPsi: 60 })];
  const options = { lowestPsi: 40, highestPsi: 60, requiredPsi: 20, devices };
  expect(getProposal(solveRun([{}, {}], options)).valves).toMatchObject([{ pipeId: 'pipe-2' }]);
});

it('proposes a valve when only the highest pressure is known', () => {
  expect(getProposal(solveRun([{}], { highestPsi: 95 })).valves).toHaveLength(1);
});

it('proposes a valve when only the source is above 80 psi', () => {
  const current = solveRun([{ riseFt: 50 }], { lowestPsi: 90, highestPsi: 90, requiredPsi: 20 });
  expect(getProposal(current).valves).toMatchObject([{ position: 'inlet' }]);
});

it('serves a whole house with one valve', () => {
  const source = { kind: 'main', lowestPsi: 90, highestPsi: 110 } as const;
  const { valves } = getProposal(solveSystem({ ...createExampleHouse(), source }));
  expect(valves).toMatchObject([{ pipeId: 'service' }]);
});

// Static pressure is 117.7, 100.4, 83.0, 65.7, 48.4 and 31.1 psi by floor. A valve on the riser at
// floor 3 or below leaves floor 6 at most 80 − 10 − 52 psi.
it("puts valves on a tall building's low branches", () => {
  const { valves } = getProposal(solveSystem(createTower(6, 135)));
  expect(valves.map(({ pipeId }) => pipeId)).toEqual(['floor-1', 'floor-2', 'floor-3']);
});

it('adds no valve behind one that is set too high', () => {
  const devices = [createValve({ settingPsi: 95 })];
  expect(getSizingFailure(solveRun([{}, {}], { ...HIGH_MAIN, devices }))).toMatchObject({
    cause: { kind: 'static-pressure' },
    remedies: [{ kind: 'clear-valve-setting', isSufficient: true }],
  });
});

it('offers to remove a valve at the source that no setting suits', () => {
  const input = { ...createTower(6, 135), devices: [createValve({ pipeId: 'riser-1' })] };
  expect(getSizingFailure(solveSystem(input))).toMatchObject({
    cause: { kind: 'static-pressure', finding: { cause: 'valve-no-setting' } },
    remedies: [{ kind: 'remove-valve', isSufficient: true }],
  });
});

it('names the static pressure when an outlet requires more than a valve passes', () => {
  const { cause } = getSizingFailure(solveRun([{}], { ...HIGH_MAIN, requiredPsi: 75 }));
  expect(cause.kind).toBe('static-pressure');
});
