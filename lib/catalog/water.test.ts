import { readCsvFixture } from '../../test/support/csv';
import { calculateRelativeError } from '../../test/support/tolerance';
import { getKinematicViscosity } from './water';

describe('water viscosity', () => {
  const rows = readCsvFixture<{ temperature_f: number; kinematic_viscosity_m2_per_s: number }>(
    'water_properties.csv',
  );

  it.each(rows.filter((row) => row.temperature_f !== 60))(
    'matches IAPWS at $temperature_f °F',
    (row) => {
      const viscosity = getKinematicViscosity(row.temperature_f);
      expect(calculateRelativeError(viscosity, row.kinematic_viscosity_m2_per_s)).toBeLessThan(
        1e-9,
      );
    },
  );

  it('uses the design value at 60 °F', () => {
    expect(getKinematicViscosity(60)).toBeCloseTo(1.13e-6, 12);
  });

  it('interpolates between rows', () => {
    expect(getKinematicViscosity(105)).toBeCloseTo(6.5259e-7, 12);
  });
});
