import { parse } from 'csv-parse/sync';

import { HOUSE } from '../../dev/samples/documents';
import { createSampleDocument, type SamplePipe } from '../../dev/samples/sampleDocument';
import { createSubject, SI_COMMA_FORMAT, US_FORMAT } from '../../test/support/exportSubjects';
import { buildScheduleCsv } from './scheduleCsv';

function readRows(text: string, delimiter = ','): Record<string, string>[] {
  return parse(text, { bom: true, columns: true, delimiter });
}

function buildPipeCsv(pipe: SamplePipe, format = US_FORMAT): string {
  const document = createSampleDocument({
    pipes: [{ sizeId: '3/4', ...pipe, values: { flow: 10, length: 100, ...pipe.values } }],
  });
  return buildScheduleCsv(createSubject(document), format).text;
}

it('gives each pipe of the example house a row', () => {
  const rows = readRows(buildScheduleCsv(createSubject(HOUSE), US_FORMAT).text);
  expect(rows).toHaveLength(19);
  expect(rows[0]).toMatchObject({
    Pipe: 'Service',
    'Load (wsfu)': '21.4',
    'Flow (GPM)': '21.5',
    'Velocity (ft/s)': '8.87',
    'Flowing (psi)': '33.62',
  });
});

it('names the file after the calculation', () => {
  expect(buildScheduleCsv(createSubject(HOUSE, { name: 'Lot 4/5' }), US_FORMAT)).toMatchObject({
    fileName: 'Truebore Lot 4-5 2026-11-05.csv',
    mimeType: 'text/csv',
  });
});

it('starts with a byte order mark, so that Excel reads accents', () => {
  expect(buildPipeCsv({ name: 'Baño' })).toMatch(/^\ufeffPipe,.*\r\nBaño,/);
});

it('uses semicolons and ungrouped decimal commas in a comma locale', () => {
  const [row] = readRows(buildPipeCsv({ values: { length: 10_010 } }, SI_COMMA_FORMAT), ';');
  expect(row).toMatchObject({ 'Length (m)': '3051,05', 'Velocity (m/s)': '2,02' });
});

it.each(['=1+1', '+A1', '-A1', '@SUM(A1)', '-1+1', '1-2', '3/4', '=1\n+1'])(
  'keeps the name %j as text',
  (name) => {
    expect(readRows(buildPipeCsv({ name }))[0]?.Pipe).toBe(`'${name}`);
  },
);

it('keeps a name with quotes and separators in one cell', () => {
  const name = 'Riser "A", east; 2';
  expect(readRows(buildPipeCsv({ name }))[0]?.Pipe).toBe(name);
});

it.each([
  [US_FORMAT, ',', 'Rise (ft)', '-10'],
  [SI_COMMA_FORMAT, ';', 'Rise (m)', '-3,05'],
])(
  'writes a drop as a plain negative number in case %#',
  (format, delimiter, header, expectedCell) => {
    const text = buildPipeCsv({ isDrop: true, values: { rise: 10 } }, format);
    expect(readRows(text, delimiter)[0]?.[header]).toBe(expectedCell);
  },
);

it('writes a loss that is too small to display as a number', () => {
  // 11.07 psi × (0.785 / 3.905)^4.8655.
  expect(Number(readRows(buildPipeCsv({ sizeId: '4' }))[0]?.['Loss (psi)'])).toBeCloseTo(
    0.00451,
    5,
  );
});

it('carries the status of the system', () => {
  expect(readRows(buildPipeCsv({}))[0]?.['System status']).toMatch(/^Within limit/);
});
