import { generateSystem } from '../../test/support/arbitraries';
import { checkSystems } from '../../test/support/checkSystems';
import {
  createRunSource,
  createSource,
  formatLines,
  formatText,
} from '../../test/support/reportQueries';
import {
  createExampleHouse,
  createLoss,
  createPump,
  createTank,
  createValve,
  solveSystem,
} from '../../test/support/systemBuilders';
import { sumBy } from '../units/sumBy';
import { buildBudget, listBudgetRows } from './budget';
import { getConnectionId, listConnectionReports } from './connections';
import type { ReportSource } from './model';

function listLines(source: ReportSource, connectionId?: string): string[] {
  const budget = buildBudget(source, connectionId);
  return budget ? formatLines(listBudgetRows(budget)) : [];
}

it('is null with nothing to list but friction', () => {
  expect(buildBudget(createRunSource())).toBeNull();
});

it('accounts for the pressure of a run', () => {
  const source = createRunSource(
    [
      { pipeTypeId: 'copper-type-k', sizeId: '1', flowGpm: 12, lengthFt: 60 },
      { materialId: 'pex', flowGpm: 8, lengthFt: 45, riseFt: 22 },
    ],
    { lowestPsi: 45, requiredPsi: 20, devices: [createLoss()] },
  );
  expect(listLines(source)).toEqual([
    'Supply: 45.00 psi',
    'Pipe friction: −9.16 psi',
    'Rise of 22 ft: −9.53 psi',
    'Meter: −6.00 psi',
    'Pressure at the fixture: 20.31 psi',
    'Needed at the fixture: 20.00 psi',
    'Margin: 0.31 psi to spare',
  ]);
});

it.each([
  ['Drop of 100 ft: +43.31 psi', { riseFt: -100 }, {}],
  ['Total pressure gain: 32.24 psi', { riseFt: -100 }, {}],
  ['Supply pressure needed: 31.07 psi', {}, { requiredPsi: 20 }],
])('has "%s" without a supply pressure', (expectedLine, pipe, options) => {
  expect(listLines(createRunSource([pipe], options))).toContain(expectedLine);
});

it('has a row for a valve, with its setting and fall-off', () => {
  const source = createRunSource([{}], {
    lowestPsi: 130,
    requiredPsi: 20,
    devices: [createValve()],
  });
  expect(listLines(source).slice(0, 4)).toEqual([
    'Supply: 130.00 psi',
    'Pipe friction: −11.07 psi',
    'Pressure reducing valve, set to 80 psi: −60.00 psi',
    'Pressure at the fixture: 58.93 psi',
  ]);
});

it('takes a pump to cut-out and its tank back to cut-in', () => {
  const devices = [createPump(), createTank({ cutInPsi: 40, cutOutPsi: 60 })];
  const source = createRunSource([{}], { lowestPsi: 30, requiredPsi: 65, devices });
  expect(listLines(source).slice(2, 5)).toEqual([
    'Booster pump: +30.00 psi',
    'Pressure tank, at 40 psi cut-in: −20.00 psi',
    'Pressure at the fixture: 28.93 psi',
  ]);
});

it('leaves the required pressure at the fixture with a sized pump', () => {
  const source = createRunSource([{ lengthFt: 150, riseFt: 150 }], {
    lowestPsi: 40,
    requiredPsi: 20,
    devices: [createPump()],
  });
  expect(listLines(source)).toContain('Pressure at the fixture: 20.00 psi');
});

it('starts a well at its pumping water level', () => {
  const source = createRunSource([{ riseFt: 50 }], {
    sourceKind: 'open',
    requiredPsi: 20,
    devices: [createPump()],
  });
  expect(listLines(source)[0]).toBe('Pumping water level: 0.00 psi');
});

it('omits a static pressure that a fixed-speed pump leaves unknown', () => {
  const options = { lowestPsi: 40, highestPsi: 75, requiredPsi: 35, devices: [createPump()] };
  expect(listLines(createRunSource([{ riseFt: 60 }], options)).join()).not.toContain('Static');
});

describe('in the example house', () => {
  const source = createSource(solveSystem(createExampleHouse()));

  it('leads to the critical connection by default', () => {
    expect(listLines(source)).toContain('Pressure at the fixture: 7.78 psi');
  });

  it('leads to the selected connection', () => {
    const selected = listConnectionReports(source.result).find(
      ({ name, isHot }) => /kitchen/i.test(name) && isHot,
    );
    const budget = buildBudget(source, selected?.id);
    expect(formatText(budget?.title)).toMatch(/kitchen.*hot/i);
    expect(budget?.remainingPsi).toBeCloseTo(23.77, 2);
  });
});

it('adds up to the pressure at every connection, with any mix of devices', () => {
  const counts = checkSystems(generateSystem({ maxPipeCount: 6, maxDeviceCount: 4 }), (result) =>
    result.connections.flatMap((connection) => {
      const budget = buildBudget(createSource(result), getConnectionId(connection));
      if (connection.flowingPsi === null) return [];
      const supply = budget?.supplyRow?.value;
      const changes = budget?.changes ?? [];
      expect(supply).toMatchObject({
        value: expect.closeTo(
          connection.flowingPsi - sumBy(changes, (change) => change.changePsi),
          6,
        ),
      });
      expect(budget?.totalRow.value).toMatchObject({ value: connection.flowingPsi });
      return changes.map((change) => change.kind);
    }),
  );
  for (const kind of ['friction', 'fittings', 'rise', 'device', 'pump', 'valve', 'tank'])
    expect(counts[kind]).toBeGreaterThan(10);
});
