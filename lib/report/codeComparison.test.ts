import { HOUSE } from '../../dev/samples/documents';
import { calculateSample, createSampleDocument } from '../../dev/samples/sampleDocument';
import { formatRecords, formatText } from '../../test/support/reportQueries';
import type { SystemDocument } from '../calculation/document';
import { listMethodInputs } from '../calculation/methodInputs';
import { compareDemandMethods } from '../hydraulics/planCheck/demandComparison';
import { buildCodeComparison, type CodeComparisonReport } from './codeComparison';

function compareCodes(document: SystemDocument): CodeComparisonReport {
  const source = calculateSample(document);
  return buildCodeComparison(
    source,
    compareDemandMethods(source.result, listMethodInputs(document)),
  );
}

describe('for the example house', () => {
  const { columns, sizeTable } = compareCodes(HOUSE);

  it('gives the demand under each method', () => {
    expect(columns.map(({ title, primaryRow }) => [title, formatText(primaryRow?.value)])).toEqual([
      ['IPC', '21.5 GPM'],
      ['UPC', '19.0 GPM'],
      ['IAPMO', '14.0 GPM'],
    ]);
  });

  it('gives the size of the service under each method', () => {
    expect(formatRecords(sizeTable)[0]).toEqual({
      pipe: 'Service',
      ipc: '1-1/4″',
      upc: '1″',
      iapmo: '1″',
    });
  });
});

it('names the fixture that a method does not list', () => {
  const document = createSampleDocument({
    pipes: [{ sizeId: '1', values: { length: 50 } }],
    outlets: [{ values: { 'fixture:lavatory-public': 4 } }],
  });
  expect(formatText(compareCodes(document).columns[2]?.problem)).toContain('“Lavatory, public”');
});
