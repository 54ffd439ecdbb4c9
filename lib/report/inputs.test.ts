import {
  calculateSample,
  createSampleDocument,
  type SampleSystem,
} from '../../dev/samples/sampleDocument';
import { formatLines, formatText } from '../../test/support/reportQueries';
import { buildPipeSection, listInputSections } from './inputs';

const PIPE = { sizeId: '3/4', values: { flow: 10, length: 100 } };

function listLines(system: SampleSystem): string[] {
  const sections = listInputSections(calculateSample(createSampleDocument(system)));
  return sections.flatMap(({ rows }) => formatLines(rows));
}

it.each([
  'Flow: 10 GPM',
  'Pipe type: Type L, ASTM B88',
  'Trade size: 3/4″',
  'Internal diameter: 0.785 in',
  'Length: 100 ft',
  'Method: Hazen-Williams',
  'Water temperature: 60 °F',
])('lists "%s" for one pipe', (expectedLine) => {
  expect(listLines({ pipes: [PIPE] })).toContain(expectedLine);
});

it.each([
  ['Length: 30.48 m (100 ft)', { fields: { length: { text: '30.48', unit: 'm' } } }],
  ['Hazen-Williams C: 80 (overrides 140)', { values: { ...PIPE.values, cValue: 80 } }],
  ['Drop: 12 ft', { isDrop: true, values: { ...PIPE.values, rise: 12 } }],
  ['Trade size: 3/4″, on Auto', { sizeId: 'auto' }],
  ['Trade size: 3/4″, taken as the bore', { materialId: 'cast-iron' }],
] as const)('lists "%s"', (expectedLine, pipe) => {
  expect(listLines({ pipes: [{ ...PIPE, ...pipe }] })).toContain(expectedLine);
});

it('lists the length that the fitting allowance adds', () => {
  const lines = listLines({ pipes: [PIPE], system: { values: { fittingAllowance: 25 } } });
  expect(lines).toContain('Allowance for fittings: 25 ft');
});

it('lists the fixtures behind a flow, and the table row', () => {
  const lines = listLines({
    pipes: [{ sizeId: '1', values: { length: 100 } }],
    outlets: [{ values: { 'fixture:bathroom-group-flush-tank-private': 2 } }],
  });
  expect(lines).toEqual(
    expect.arrayContaining([
      '2 × Bathroom group, flush tank: 7.2 wsfu',
      'Flow: 12.8 GPM',
      'Flow from: 7.2 fixture units, row 8, flush tank column',
    ]),
  );
});

it('titles the section of one pipe of several by its name and size', () => {
  const source = calculateSample(
    createSampleDocument({ pipes: [PIPE, { ...PIPE, materialId: 'pex' }] }),
  );
  expect(formatText(buildPipeSection(source, 'pipe-2').title)).toBe('Pipe 2: 3/4″ PEX');
});
