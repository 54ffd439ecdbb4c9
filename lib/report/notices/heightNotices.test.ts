import { HOUSE } from '../../../dev/samples/documents';
import { calculateSample } from '../../../dev/samples/sampleDocument';
import { formatText } from '../../../test/support/reportQueries';
import type { SystemDocument } from '../../calculation/document';
import { setFieldText } from '../../calculation/edits/fieldEdits';
import { indexSystem } from '../systemIndex';
import { listHeightNotices } from './heightNotices';

function listBodies(document: SystemDocument): string[] {
  return listHeightNotices(indexSystem(calculateSample(document).result)).map(({ body }) =>
    formatText(body),
  );
}

it('has no note where both sides rise alike', () => {
  expect(listBodies(HOUSE)).toEqual([]);
});

it('notes a hot riser whose 10 ft rise is omitted', () => {
  expect(listBodies(setFieldText(HOUSE, 'hot-riser', 'rise', ''))).toEqual([
    expect.stringContaining('Hall bath, hot is 10 ft below the end of Hall bath'),
  ]);
});
