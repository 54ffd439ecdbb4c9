import { HOUSE } from '../../../dev/samples/documents';
import { calculateSample } from '../../../dev/samples/sampleDocument';
import { formatText } from '../../../test/support/reportQueries';
import type { SystemDocument } from '../../calculation/document';
import { setFieldText } from '../../calculation/edits/fieldEdits';
import { deleteBranch } from '../../calculation/edits/removePipes';
import { indexSystem } from '../systemIndex';
import { listLoadNotices } from './loadNotices';

function listBodies(document: SystemDocument): string[] {
  return listLoadNotices(indexSystem(calculateSample(document).result)).map(({ body }) =>
    formatText(body),
  );
}

it('has no note for the example house', () => {
  expect(listBodies(HOUSE)).toEqual([]);
});

it('notes a typed flow below the peak demand', () => {
  expect(listBodies(setFieldText(HOUSE, 'service', 'flow', '20'))).toEqual([
    expect.stringContaining('20 GPM that you typed, and its fixtures draw 21.5 GPM'),
  ]);
});

it('has no note for a typed flow above the peak demand', () => {
  expect(listBodies(setFieldText(HOUSE, 'service', 'flow', '25'))).toEqual([]);
});

it('names the water closet of an outlet that lost its cold side', () => {
  expect(listBodies(deleteBranch(HOUSE, 'hall-bath-cold'))).toEqual([
    'The outlet at the end of Hall bath, hot has hot water only, so no load is added for “Water closet, flush tank”.',
  ]);
});
