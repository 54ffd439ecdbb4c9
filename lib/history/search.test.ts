import {
  createHistoryKeyValueStore,
  createTestProject,
  createTestRecord,
  loadHistory,
} from '../../test/support/historyBuilders';
import { createDisplayFormat } from '../units/amount';
import { US_NUMBER_LOCALE } from '../units/numberLocale';
import { createSearch, getEntryTitle } from './search';

const FORMAT = createDisplayFormat('us', US_NUMBER_LOCALE);
const DEFAULT_TITLE = '3/4″ Type L copper · 100 ft';
const PROJECT = createTestProject({ name: 'Alder', address: '14 Main St', client: 'Peña' });
const RECORDS = [
  { name: 'Café riser', notes: 'Third floor', projectId: PROJECT.id },
  { name: 'Joe’s  well (2)' },
  { name: '🚿 صاعد' },
  { name: null },
].map(createTestRecord);

async function searchHistory(query: string) {
  const history = await loadHistory(createHistoryKeyValueStore(PROJECT, ...RECORDS));
  return createSearch(history.getSnapshot(), FORMAT)(query);
}

it.each([
  ['RISER', ['Café riser']],
  ['  cafe ', ['Café riser']],
  ['cafe\u0301', ['Café riser']],
  ['riser cafe', ['Café riser']],
  ['pena floor riser main', ['Café riser']],
  ['riser well', []],
  ["joe's well", ['Joe’s  well (2)']],
  ['(2', ['Joe’s  well (2)']],
  ['🚿', ['🚿 صاعد']],
  ['صاعد', ['🚿 صاعد']],
  ['3/4" type l', [DEFAULT_TITLE]],
  ['copper', [DEFAULT_TITLE]],
  ['.*', []],
])('finds the records for %j', async (query, expectedTitles) => {
  const { entries } = await searchHistory(query);
  expect(entries.map((entry) => getEntryTitle(entry, FORMAT))).toEqual(expectedTitles);
});

it.each([
  ['main alder', 1],
  ['riser', 0],
])('finds the projects for %j', async (query, expectedCount) => {
  expect((await searchHistory(query)).projects).toHaveLength(expectedCount);
});

it('returns every entry for a blank query', async () => {
  expect((await searchHistory('  ')).entries).toHaveLength(4);
});
