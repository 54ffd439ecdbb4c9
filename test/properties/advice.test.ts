import type { CheckId } from '../../lib/hydraulics/findings';
import { findMaxFlow } from '../../lib/hydraulics/flowRange';
import type { DeviceInput, SystemInput } from '../../lib/hydraulics/input';
import { findLongestPipe } from '../../lib/hydraulics/longestPipe';
import { adviseMeterSize } from '../../lib/hydraulics/planCheck/meterAdvice';
import type { DeviceResult, SystemResult } from '../../lib/hydraulics/result';
import { generateSystem } from '../support/arbitraries';
import { checkResults, sampleResults } from '../support/checkSystems';
import { listExpectedLevels } from '../support/expectedChecks';
import { solveSystem } from '../support/systemBuilders';

const PRESSURE_IDS: CheckId[] = ['outlet-pressure', 'junction-pressure'];

const anyResults = sampleResults(generateSystem({ maxPipeCount: 5, maxDeviceCount: 3 }));

/** Whether the independent walk fails none of `checkIds` for `input`. */
function isWalkPassing(input: SystemInput, checkIds: CheckId[]): boolean {
  const levels = listExpectedLevels(solveSystem(input));
  return !levels.some(([id, level]) => checkIds.includes(id) && level === 'fail');
}

function patchDevice(input: SystemInput, deviceId: string, fields: object): SystemInput {
  const patch = (device: DeviceInput) =>
    device.id === deviceId ? { ...device, ...fields } : device;
  return { ...input, devices: input.devices.map(patch) };
}

/** `result.input` with its sizes, boosts, settings, switches and stated flows all typed. */
function holdResolvedValues({ input, pipes, devices }: SystemResult): SystemInput {
  const holdDevice = (device: DeviceInput, solved: DeviceResult) => {
    if (solved.kind === 'pump') return { boostPsi: solved.boostPsi };
    if (solved.kind === 'valve') return { settingPsi: solved.settingPsi };
    if (solved.kind === 'tank') return { cutInPsi: solved.cutInPsi, cutOutPsi: solved.cutOutPsi };
    const isUnstated = 'lossPsi' in device && device.lossPsi !== null && !device.ratedFlowGpm;
    return isUnstated ? { ratedFlowGpm: solved.flowGpm } : {};
  };
  return {
    ...input,
    pipes: input.pipes.map((pipe, index) => {
      const { sizeId, diameterIn } = pipes[index];
      return { ...pipe, sizeId, diameterIn };
    }),
    devices: input.devices.map((device, i) => ({ ...device, ...holdDevice(device, devices[i]) })),
  };
}

function countCases(results: SystemResult[], check: (result: SystemResult) => boolean): number {
  return checkResults(results, (result) => (check(result) ? 'checked' : [])).checked;
}

it('gives a required supply that meets the pressure, and no lower one does', () => {
  const count = countCases(anyResults, ({ input, requiredSupplyPsi }) => {
    if (requiredSupplyPsi === null || requiredSupplyPsi < 1) return false;
    const isPassingAt = (lowestPsi: number): boolean =>
      isWalkPassing(
        { ...input, source: { kind: 'main', lowestPsi, highestPsi: null } },
        PRESSURE_IDS,
      );
    expect([isPassingAt(requiredSupplyPsi), isPassingAt(requiredSupplyPsi - 0.01)]).toEqual([
      true,
      false,
    ]);
    return true;
  });
  expect(count).toBeGreaterThan(50);
});

it('gives a maximum flow that is within the velocity and pressure limits', () => {
  const count = countCases(anyResults, (result) => {
    const flowGpm = findMaxFlow(result)?.flowGpm;
    if (!flowGpm) return false;
    const held = holdResolvedValues(result);
    const outlets = held.outlets.map((outlet) => ({
      ...outlet,
      continuousFlowGpm: (outlet.continuousFlowGpm * flowGpm * 0.999999) / result.pipes[0].flowGpm,
    }));
    expect(isWalkPassing({ ...held, outlets }, ['velocity', ...PRESSURE_IDS])).toBe(true);
    return true;
  });
  expect(count).toBeGreaterThan(100);
});

it('gives a longest pipe that meets the pressure', () => {
  const results = sampleResults(generateSystem({ maxPipeCount: 1, maxDeviceCount: 2 }), 120);
  const count = countCases(results, (result) => {
    const lengthFt = findLongestPipe(result);
    if (!lengthFt) return false;
    const held = holdResolvedValues(result);
    expect(isWalkPassing({ ...held, pipes: [{ ...held.pipes[0], lengthFt }] }, PRESSURE_IDS)).toBe(
      true,
    );
    return true;
  });
  expect(count).toBeGreaterThan(40);
});

describe('with one device', () => {
  const systems = generateSystem({ maxPipeCount: 4, minDeviceCount: 1, maxDeviceCount: 1 });
  const results = sampleResults(systems, 1000);

  function selectResults(kind: DeviceInput['kind']): SystemResult[] {
    return results.filter(({ devices }) => devices[0].kind === kind);
  }

  it('resolves the least boost that meets the pressure', () => {
    const count = countCases(selectResults('pump'), ({ input, devices: [pump] }) => {
      const [device] = input.devices;
      const isUnset = device.kind === 'pump' && device.boostPsi === null && !device.curve;
      const boostPsi = pump.kind === 'pump' && isUnset ? pump.boostPsi : null;
      if (!boostPsi || input.source.kind !== 'main' || !isWalkPassing(input, PRESSURE_IDS))
        return false;
      const weaker = patchDevice(input, pump.id, { boostPsi: boostPsi - 0.01 });
      expect(isWalkPassing(weaker, PRESSURE_IDS)).toBe(false);
      return true;
    });
    expect(count).toBeGreaterThan(5);
  });

  it("passes at both ends of a valve's range", () => {
    const count = countCases(selectResults('valve'), ({ input, status, devices: [valve] }) => {
      if (valve.kind !== 'valve' || !valve.minSettingPsi || status.level === 'fail') return false;
      for (const settingPsi of [valve.minSettingPsi, valve.maxSettingPsi]) {
        const edited = patchDevice(input, valve.id, { settingPsi });
        expect(isWalkPassing(edited, ['static-pressure', ...PRESSURE_IDS])).toBe(true);
      }
      return true;
    });
    expect(count).toBeGreaterThan(15);
  });

  it('gives a smallest tank that does not short-cycle', () => {
    const count = countCases(selectResults('tank'), ({ input, devices: [tank] }) => {
      if (tank.kind !== 'tank') return false;
      const edited = patchDevice(input, tank.id, { volumeGal: tank.minVolumeGal });
      expect(solveSystem(edited).status.causes).not.toContain('tank-short-cycle');
      return true;
    });
    expect(count).toBeGreaterThan(100);
  });

  it('advises a meter that meets the pressure when it says so', () => {
    const count = countCases(selectResults('loss'), (result) => {
      const advice = adviseMeterSize(result, 'd0');
      if (!advice?.isPressureMet) return false;
      const { meterSizeIn } = advice.advised ?? {};
      const edited = patchDevice(result.input, 'd0', { meterSizeIn, lossPsi: null });
      expect(isWalkPassing(edited, PRESSURE_IDS)).toBe(true);
      return true;
    });
    expect(count).toBeGreaterThan(25);
  });
});
