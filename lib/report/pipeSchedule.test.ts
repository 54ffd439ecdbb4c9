import { readCsvFixture } from '../../test/support/csv';
import {
  createRunSource,
  createSource,
  formatRecords,
  SI_FORMAT,
} from '../../test/support/reportQueries';
import { createExampleHouse, createOutlet, solveSystem } from '../../test/support/systemBuilders';
import { formatTable } from './formatTable';
import { buildPipeSchedule } from './pipeSchedule';

describe('of the example house', () => {
  const schedule = buildPipeSchedule(createSource(solveSystem(createExampleHouse())));

  it('has a row for each pipe, in order', () => {
    const pipeIds = readCsvFixture('example_house_pipes.csv').map((row) => Object.values(row)[0]);
    expect(schedule.rows.map(({ id }) => id)).toEqual(pipeIds);
  });

  it('gives the service its fixture units, the IPC row and the flow', () => {
    expect(formatRecords(schedule)[0]).toMatchObject({ units: '21.4', row: '25', flow: '21.5' });
  });

  it('says in words why a row is marked', () => {
    expect([schedule.rows[0]?.tone, formatRecords(schedule)[0]?.notes]).toEqual([
      'danger',
      expect.stringContaining('Too fast'),
    ]);
  });
});

it('says when a bound replaced the table row', () => {
  const outlets = [createOutlet({ fixtureCounts: { 'lavatory-private': 1 } })];
  const [record] = formatRecords(
    buildPipeSchedule(createRunSource([{ flowGpm: null }], { outlets })),
  );
  expect([record?.flow, record?.row, record?.notes]).toEqual([
    '0.8',
    undefined,
    'Limited to the sum of the fixtures’ flows',
  ]);
});

it('marks a pipe that uses the other method', () => {
  const records = formatRecords(
    buildPipeSchedule(createRunSource([{}, { cValue: 80 }], { method: 'dw' })),
  );
  expect(records.map(({ notes }) => notes)).toEqual(['', 'By Hazen-Williams. C 80']);
});

it('omits static pressures without the highest supply', () => {
  const [record] = formatRecords(buildPipeSchedule(createRunSource([{}], { lowestPsi: 60 })));
  expect([record?.flowing, record?.static]).toEqual(['48.93', undefined]);
});

it('converts the cells and the header together in SI', () => {
  const { columns, rows } = formatTable(buildPipeSchedule(createRunSource()), SI_FORMAT);
  const lossIndex = columns.findIndex(({ id }) => id === 'loss');
  expect([rows[0]?.cells[lossIndex], columns[lossIndex]?.unit]).toEqual(['76.33', 'kPa']);
});
