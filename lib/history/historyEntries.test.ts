import { createSavedCalculation } from '../../test/support/builders';
import { compareNewestFirst, createHistoryEntry, searchEntries } from './historyEntries';

const DEFAULT_TITLE = '3/4″ Type L copper · 100 ft';
const ENTRIES = ['Café riser', 'Joe’s  well (2)', '🚿 صاعد', null].map((name) =>
  createHistoryEntry(createSavedCalculation({ name })),
);

it.each([
  ['RISER', ['Café riser']],
  ['  cafe ', ['Café riser']],
  ['cafe\u0301', ['Café riser']],
  ["joe's well", ['Joe’s  well (2)']],
  ['(2', ['Joe’s  well (2)']],
  ['🚿', ['🚿 صاعد']],
  ['صاعد', ['🚿 صاعد']],
  ['3/4" type l', [DEFAULT_TITLE]],
  ['copper', [DEFAULT_TITLE]],
  ['.*', []],
])('finds %j', (query, expectedTitles) => {
  expect(searchEntries(ENTRIES, query).map((entry) => entry.title)).toEqual(expectedTitles);
});

it('returns every entry for a blank query', () => {
  expect(searchEntries(ENTRIES, '  ')).toBe(ENTRIES);
});

it('sorts by creation time, then by id', () => {
  const entries = [
    { id: 'c', createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-06-01T00:00:00.000Z' },
    { id: 'a', createdAt: '2027-01-02T00:00:00.000Z' },
    { id: 'b', createdAt: '2027-01-02T00:00:00.000Z' },
  ].map((overrides) => createHistoryEntry(createSavedCalculation(overrides)));
  const ids = entries.sort(compareNewestFirst).map((entry) => entry.calculation.id);
  expect(ids).toEqual(['b', 'a', 'c']);
});
