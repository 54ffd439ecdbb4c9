import { generateSystem } from '../../../test/support/arbitraries';
import { checkSystems } from '../../../test/support/checkSystems';
import { createRunSource, createSource, formatText } from '../../../test/support/reportQueries';
import { createHeater, createLoss } from '../../../test/support/systemBuilders';
import { getConnectionId } from '../connections';
import { buildProfileChart } from './profileChart';

describe('a run with a meter and a heater', () => {
  const devices = [createLoss(), createHeater({ position: 'end', lossPsi: 2 })];
  const chart = buildProfileChart(
    createRunSource([{}, { riseFt: 10 }], { lowestPsi: 50, requiredPsi: 20, devices }),
  );
  const createPoint = (x: number, y: number): object => ({ x, y: expect.closeTo(y, 2) });

  it('steps down at each device, and turns hot at the heater', () => {
    expect(chart?.series).toMatchObject([
      { color: 'cold', points: [createPoint(0, 50), createPoint(0, 44), createPoint(100, 32.93)] },
      {
        color: 'hot',
        points: [createPoint(100, 32.93), createPoint(100, 30.93), createPoint(200, 15.53)],
      },
    ]);
  });

  it('labels the devices', () => {
    expect(chart?.markers.flatMap(({ label }) => label ?? [])).toEqual(['Meter', 'Water heater']);
  });

  it('shades the pressures below the required one', () => {
    expect([chart?.bands[0]?.to, formatText(chart?.bands[0]?.label)]).toEqual([20, 'Needs 20 psi']);
  });

  it('marks a short outlet', () => {
    expect(chart?.markers.at(-1)?.color).toBe('danger');
  });

  it('has a text equivalent', () => {
    expect(formatText(chart?.description)).toBe(
      'The pressure goes from 50.00 psi to 15.53 psi over the 200 ft to the fixture, which needs 20 psi. It is 44.00 psi after the meter, 30.93 psi after the water heater.',
    );
  });
});

it('is null without a supply pressure', () => {
  expect(buildProfileChart(createRunSource())).toBeNull();
});

it('ends at the pressure of the connection, with any mix of devices', () => {
  const counts = checkSystems(generateSystem({ maxPipeCount: 6, maxDeviceCount: 4 }), (result) =>
    result.connections.flatMap((connection) => {
      const chart = buildProfileChart(createSource(result), getConnectionId(connection));
      if (!chart) return [];
      expect(chart.series.at(-1)?.points.at(-1)?.y).toBeCloseTo(connection.flowingPsi ?? NaN, 6);
      return 'checked';
    }),
  );
  expect(counts.checked).toBeGreaterThan(150);
});
