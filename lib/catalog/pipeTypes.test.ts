import { readCsvColumns, sortRows } from '../../test/support/csv';
import { PIPE_TYPES } from './pipeTypes';

it('matches every inch pipe size', () => {
  const rows = PIPE_TYPES.filter(({ unitSystem }) => unitSystem === 'us').flatMap((type) =>
    type.sizes.map((size) => [
      type.materialId,
      type.id,
      size.id,
      size.nominalSizeIn,
      size.diameterIn,
    ]),
  );
  const columnNames = [
    'material_id',
    'pipe_type_id',
    'nominal_size_label',
    'nominal_size_in',
    'inside_diameter_in',
  ];
  expect(sortRows(rows)).toEqual(sortRows(readCsvColumns('pipe_sizes.csv', columnNames)));
});

it('matches every metric pipe size, with multilayer as a PEX type', () => {
  const rows = PIPE_TYPES.filter(({ unitSystem }) => unitSystem === 'si').flatMap((type) =>
    type.sizes.map(({ label, diameterIn }) => [
      type.materialId,
      type.id,
      type.label,
      type.standard,
      label,
      Number((diameterIn * 25.4).toFixed(6)),
    ]),
  );
  const columnNames = [
    'material_id',
    'pipe_type_id',
    'pipe_type_label',
    'standard',
    'nominal_size_label',
    'inside_diameter_mm',
  ];
  const expectedRows = readCsvColumns('metric_pipe_sizes.csv', columnNames).map(
    ([materialId, id, label, standard, size, diameterMm]) => [
      materialId === 'multilayer' ? 'pex' : materialId,
      id,
      label,
      standard,
      typeof size === 'number' ? `${size} mm` : size,
      diameterMm,
    ],
  );
  expect(rows).toEqual(expectedRows);
});
