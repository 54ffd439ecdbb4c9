import * as fc from 'fast-check';
import * as v from 'valibot';

import { generateSystem } from '../../../test/support/arbitraries';
import { checkResults, sampleResults } from '../../../test/support/checkSystems';
import { sumBy } from '../../units/sumBy';
import { calculateLossCurve, findMaxFlow } from '../flowRange';
import { FLOW_GOALS, type SystemInput } from '../input';
import { findLongestPipe } from '../longestPipe';
import { compareMethods } from '../methodComparison';
import { calculatePumpChart } from '../pumpChart';
import { systemResultSchema } from '../result';
import { getPrimaryFigure, listPath, listPipeDevices } from '../resultQueries';

const treeInput = generateSystem({ maxPipeCount: 6, maxDeviceCount: 4 });

/** A series whose flow may be typed, left to a pump curve, or solved for; on a supply or in a loop. */
const seriesInput: fc.Arbitrary<SystemInput> = fc
  .record({
    input: generateSystem({ maxPipeCount: 3, maxDeviceCount: 3, isSeries: true }),
    flowGoal: fc.constantFrom(...FLOW_GOALS),
    isLoop: fc.constantFrom(false, false, true),
    flowGpm: fc.constantFrom(null, 6),
  })
  .map(({ input, flowGoal, isLoop, flowGpm }) => ({
    ...input,
    flowGoal,
    source: { ...input.source, kind: isLoop ? 'loop' : input.source.kind },
    pipes: input.pipes.map((pipe) => ({ ...pipe, flowGpm })),
    outlets: input.outlets.map((outlet) => ({ ...outlet, continuousFlowGpm: 0 })),
  }));

describe.each([
  ['trees', treeInput],
  ['series', seriesInput],
])('over seeded %s with any devices', (_title, arbitrary) => {
  const results = sampleResults(arbitrary);

  it('gives a result that matches its schema', () => {
    const counts = checkResults(results, (result) => {
      v.parse(systemResultSchema, result);
      return 'checked';
    });
    expect(counts.checked).toBeGreaterThan(100);
  });

  it('gives only finite figures in the analyses', () => {
    const counts = checkResults(results.slice(0, 110), (result) => {
      const analyses = [
        getPrimaryFigure(result),
        findMaxFlow(result),
        findLongestPipe(result),
        calculateLossCurve(result, 20),
        compareMethods(result)?.relativeDifference,
        result.devices.map(({ id }) => calculatePumpChart(result, id)),
      ];
      JSON.stringify(analyses, (key, value) => {
        if (typeof value === 'number' && !Number.isFinite(value))
          throw new Error(`${key} is ${value}`);
        return value;
      });
      return 'checked';
    });
    expect(counts.checked).toBeGreaterThan(100);
  });

  it("adds up the supply and each change to an outlet's pressure", () => {
    const counts = checkResults(results, (result) => {
      const { kind, lowestPsi } = result.input.source;
      const supplyPsi = kind === 'open' ? 0 : lowestPsi;
      const connections = result.connections.filter(
        ({ flowingPsi }) => flowingPsi !== null && supplyPsi !== null,
      );
      for (const { pipeId, flowingPsi } of connections) {
        const changePsi = sumBy(listPath(result, pipeId), (pipe) => {
          const devices = (['inlet', 'end'] as const).flatMap((position) =>
            listPipeDevices(result, pipe.input.id, position),
          );
          return (
            sumBy(devices, (device) => device.result.changePsi ?? NaN) -
            pipe.result.frictionPsi -
            0.4331 * pipe.input.riseFt
          );
        });
        expect(flowingPsi).toBeCloseTo((supplyPsi ?? NaN) + changePsi, 6);
      }
      return connections.map(() => 'checked');
    });
    expect(counts.checked).toBeGreaterThan(50);
  });
});
