import { readCsvFixture } from '../../test/support/csv';
import { MATERIAL_IDS, type MaterialId } from './materials';
import { PIPE_TYPES } from './pipeTypes';
import {
  findPressureRatingPsi,
  getDeratingFactor,
  getMaxRatedTempF,
  isPlastic,
} from './pressureRatings';

interface RatingRow {
  pipe_type_id: string;
  nominal_size: string | number | null;
  rating_psi: number;
  at_temp_f: number;
}

const PLASTIC_TYPES = PIPE_TYPES.filter(({ materialId }) => isPlastic(materialId));

describe('findPressureRatingPsi', () => {
  const rows = readCsvFixture<RatingRow>('pipe_pressure_ratings.csv');

  it.each(rows.filter((row) => row.pipe_type_id !== 'hdpe-sidr'))(
    'rates $pipe_type_id $nominal_size at $at_temp_f °F',
    (row) => {
      const type = PLASTIC_TYPES.find(({ id }) => id === row.pipe_type_id);
      if (!type) throw new Error(`pipe type ${row.pipe_type_id} is not in the catalog`);
      const ratingPsi = findPressureRatingPsi(
        type.id,
        row.nominal_size === null ? null : String(row.nominal_size),
      );
      const factor =
        row.at_temp_f > 73 ? getDeratingFactor({ ...type, pipeTypeId: type.id }, row.at_temp_f) : 1;
      expect((ratingPsi ?? NaN) * (factor ?? NaN)).toBe(row.rating_psi);
    },
  );

  it('rates every size of every plastic type except SIDR', () => {
    const unratedTypes = PLASTIC_TYPES.filter(({ id, sizes }) =>
      sizes.some((size) => findPressureRatingPsi(id, size.id) === null),
    );
    expect(unratedTypes.map(({ id }) => id)).toEqual(['hdpe-sidr']);
  });

  it('returns null without a size where the rating depends on it', () => {
    expect(findPressureRatingPsi('pvc-sch-40', null)).toBeNull();
  });
});

describe('getDeratingFactor', () => {
  const rows = readCsvFixture<{ material_id: MaterialId; temp_f: number; factor: number }>(
    'temperature_derating.csv',
  );

  it.each(rows)('matches $material_id at $temp_f °F', (row) => {
    expect(getDeratingFactor({ materialId: row.material_id, pipeTypeId: null }, row.temp_f)).toBe(
      row.factor,
    );
  });

  it.each([
    ['pvc', 40, 1],
    ['pvc', 95, 0.685],
    ['copper', 200, 1],
  ] as const)('gives %s at %d °F a factor of %d', (materialId, tempF, expectedFactor) => {
    expect(getDeratingFactor({ materialId, pipeTypeId: null }, tempF)).toBeCloseTo(
      expectedFactor,
      12,
    );
  });

  it.each([
    ['pvc', 'pvc-sch-40', 140],
    ['pex', 'multilayer-common', 158],
  ] as const)('leaves %s of type %s unrated above %d °F', (materialId, pipeTypeId, maxTempF) => {
    expect(getMaxRatedTempF({ materialId, pipeTypeId })).toBe(maxTempF);
    expect(getDeratingFactor({ materialId, pipeTypeId }, maxTempF + 0.1)).toBeNull();
  });
});

it('counts four materials as plastic', () => {
  expect(MATERIAL_IDS.filter(isPlastic)).toEqual(['pvc', 'cpvc', 'pex', 'hdpe']);
});
