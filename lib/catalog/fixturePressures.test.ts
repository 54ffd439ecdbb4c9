import { readCsvColumns } from '../../test/support/csv';
import { FIXTURE_PRESSURES } from './fixturePressures';

it('matches the fixture pressures', () => {
  expect(
    FIXTURE_PRESSURES.map(({ label, flowGpm, pressurePsi }) => [label, flowGpm, pressurePsi]),
  ).toEqual(
    readCsvColumns('fixture_pressures.csv', ['fixture', 'flow_rate_gpm', 'flow_pressure_psi']),
  );
});
