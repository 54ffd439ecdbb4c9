import { createMemoryStore } from '../../dev/fakes/memoryStore';
import {
  createFixtureStore,
  createHistoryKeyValueStore,
  createTestRecord,
  listEntryNames,
  loadHistory,
} from '../../test/support/historyBuilders';
import type { SavedCalculation } from '../calculation/record';
import { encodeCalculation } from './historyItem';
import { getCalculationKey } from './historyKeys';
import { HistoryStore } from './historyStore';

const [FIRST, SECOND, THIRD] = ['A', 'B', 'C'].map((name) => createTestRecord({ name }));

async function saveRecord(history: HistoryStore, record: SavedCalculation): Promise<boolean> {
  return (await history.writeItems([encodeCalculation(record)])) === 1;
}

async function removeRecord(history: HistoryStore, id: string): Promise<boolean> {
  return (await history.removeItems([getCalculationKey(id)])) !== null;
}

beforeEach(() => jest.useFakeTimers());

describe('save, save, edit, delete, undo, save', () => {
  const steps: ((history: HistoryStore) => Promise<boolean>)[] = [
    (history) => saveRecord(history, FIRST),
    (history) => saveRecord(history, SECOND),
    (history) => saveRecord(history, { ...FIRST, name: 'A edited' }),
    (history) => removeRecord(history, SECOND.id),
    (history) => saveRecord(history, SECOND),
    (history) => saveRecord(history, THIRD),
  ];
  const namesByStepCount = [
    [],
    ['A'],
    ['B', 'A'],
    ['B', 'A edited'],
    ['A edited'],
    ['B', 'A edited'],
    ['C', 'B', 'A edited'],
  ];
  const stepIndexes = [...steps.keys()];

  async function runStepsBefore(stepIndex: number) {
    const store = createMemoryStore();
    const history = await loadHistory(store);
    for (const runStep of steps.slice(0, stepIndex)) await runStep(history);
    const listNamesAfterRestart = async () =>
      listEntryNames(await loadHistory(createMemoryStore(store.items)));
    return { store, history, listNamesAfterRestart };
  }

  it.each(stepIndexes)('reports a failure of write %d and changes nothing', async (index) => {
    const { store, history, listNamesAfterRestart } = await runStepsBefore(index);
    store.failsWrite = () => true;
    expect(await steps[index](history)).toBe(false);
    expect(listEntryNames(history)).toEqual(namesByStepCount[index]);
    expect(await listNamesAfterRestart()).toEqual(namesByStepCount[index]);
  });

  it.each(stepIndexes)('duplicates nothing on a retry of write %d', async (index) => {
    const { store, history, listNamesAfterRestart } = await runStepsBefore(index);
    store.failsWrite = () => true;
    await steps[index](history);
    store.failsWrite = () => false;
    for (const runStep of steps.slice(index)) await runStep(history);
    expect(listEntryNames(history)).toEqual(['C', 'B', 'A edited']);
    expect(await listNamesAfterRestart()).toEqual(['C', 'B', 'A edited']);
  });

  describe.each([
    ['before', 0],
    ['after', 1],
  ])('with the process stopped %s the data reaches the disk', (_title, writtenCount) => {
    it.each(stepIndexes)('leaves write %d unacknowledged and the rest intact', async (index) => {
      const { store, history, listNamesAfterRestart } = await runStepsBefore(index);
      const { setItem, removeItem } = store;
      const stallWrite = (write: () => Promise<void>) =>
        new Promise<void>(() => writtenCount > 0 && void write());
      store.setItem = (key, value) => stallWrite(() => setItem(key, value));
      store.removeItem = (key) => stallWrite(() => removeItem(key));

      const onOutcome = jest.fn();
      void steps[index](history).then(onOutcome);
      await jest.advanceTimersByTimeAsync(0);

      expect(onOutcome).not.toHaveBeenCalled();
      expect(listEntryNames(history)).toEqual(namesByStepCount[index]);
      expect(await listNamesAfterRestart()).toEqual(namesByStepCount[index + writtenCount]);
    });
  });
});

describe('a stalled write', () => {
  it('does not delay a save or a delete of another record', async () => {
    const store = createHistoryKeyValueStore(SECOND);
    const history = await loadHistory(store);
    store.stallsWrite = (key) => key.endsWith(FIRST.id);
    void saveRecord(history, FIRST);
    await saveRecord(history, THIRD);
    await removeRecord(history, SECOND.id);
    expect(listEntryNames(history)).toEqual(['C']);
  });

  it('fails after 5 s, and the next write of its key proceeds', async () => {
    const store = createMemoryStore();
    const history = await loadHistory(store);
    store.stallsWrite = jest.fn().mockReturnValueOnce(true);
    const outcomes = Promise.all([saveRecord(history, FIRST), saveRecord(history, FIRST)]);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await outcomes).toEqual([false, true]);
  });
});

it('stops writing once a whole batch has failed', async () => {
  const store = createMemoryStore();
  store.failsWrite = jest.fn(() => true);
  const items = Array.from({ length: 60 }, () => encodeCalculation(createTestRecord()));
  expect(await new HistoryStore(store).writeItems(items)).toBe(0);
  expect(store.failsWrite).toHaveBeenCalledTimes(25);
});

describe('load', () => {
  it('fails when every read is rejected, and succeeds on retry', async () => {
    const store = createHistoryKeyValueStore(FIRST, SECOND);
    store.failsRead = () => true;
    const history = await loadHistory(store);
    expect(history.getSnapshot().status).toBe('failed');

    store.failsRead = () => false;
    await history.load();
    expect(history.getSnapshot()).toMatchObject({ status: 'ready', unreadable: [] });
  });

  it.each(['failsRead', 'stallsRead'] as const)(
    'lists the other records when %s affects one key',
    async (fault) => {
      const store = createHistoryKeyValueStore(FIRST, SECOND, THIRD);
      store[fault] = (key) => key.endsWith(SECOND.id);
      const loading = loadHistory(store);
      await jest.advanceTimersByTimeAsync(10_000);
      expect((await loading).getSnapshot()).toMatchObject({
        status: 'ready',
        entries: [{ name: 'C' }, { name: 'A' }],
        unreadable: [{ key: getCalculationKey(SECOND.id), cause: 'read-failed' }],
      });
    },
  );

  it('publishes the newest records before the rest', async () => {
    const records = Array.from({ length: 80 }, () => createTestRecord());
    const history = new HistoryStore(createHistoryKeyValueStore(...records));
    const publishedIds: string[][] = [];
    history.subscribe(() => publishedIds.push(history.getSnapshot().entries.map(({ id }) => id)));
    await history.load();
    const expectedIds = records.map(({ id }) => id).reverse();
    expect(publishedIds).toEqual([[], expectedIds.slice(0, 25), expectedIds]);
  });

  it('keeps an edit and a delete made while a batch was being read', async () => {
    const store = createHistoryKeyValueStore(FIRST, SECOND);
    const history = new HistoryStore(store);
    const { multiGet } = store;
    store.multiGet = async (keys) => {
      const staleItems = await multiGet(keys);
      await saveRecord(history, { ...FIRST, name: 'A edited' });
      await removeRecord(history, SECOND.id);
      return staleItems;
    };
    await history.load();
    expect(listEntryNames(history)).toEqual(['A edited']);
  });

  it('holds neither documents nor results in memory', async () => {
    const [entry] = (await loadHistory(createHistoryKeyValueStore(FIRST))).getSnapshot().entries;
    expect(['document', 'result'].filter((name) => name in entry)).toEqual([]);
  });

  it('sorts by creation time, then by id', async () => {
    const records = [
      { id: 'c', createdAt: '2027-01-01T00:00:00.000Z', updatedAt: '2027-06-01T00:00:00.000Z' },
      { id: 'a', createdAt: '2027-01-02T00:00:00.000Z' },
      { id: 'b', createdAt: '2027-01-02T00:00:00.000Z' },
    ].map(createTestRecord);
    const history = await loadHistory(createHistoryKeyValueStore(...records));
    expect(history.getSnapshot().entries.map(({ id }) => id)).toEqual(['b', 'a', 'c']);
  });

  it.each([
    ['storage-v1.json', 4, 0],
    ['storage-v2.json', 4, 2],
  ])('reads every record and project of %s', async (fileName, recordCount, projectCount) => {
    const { entries, projects, unreadable } = (
      await loadHistory(createFixtureStore(fileName))
    ).getSnapshot();
    expect([entries.length, projects.length, unreadable]).toEqual([recordCount, projectCount, []]);
  });
});

describe('an unreadable record', () => {
  const key = getCalculationKey('bad');
  const encodeRecord = (changes: object) =>
    JSON.stringify({ schemaVersion: 2, ...createTestRecord({ id: 'bad' }), ...changes });

  it.each([
    ['empty text', '', 'damaged'],
    ['truncated text', encodeRecord({}).slice(0, 200), 'damaged'],
    ['null', 'null', 'damaged'],
    ['a newer version', encodeRecord({ schemaVersion: 3 }), 'newer'],
    ['no version', encodeRecord({ schemaVersion: undefined }), 'damaged'],
    ['no result', encodeRecord({ result: null }), 'damaged'],
    ['an invalid date', encodeRecord({ createdAt: 'yesterday' }), 'damaged'],
    ['the id of another key', encodeRecord({ id: 'other' }), 'damaged'],
  ])('with %s is listed and left unchanged', async (_title, text, cause) => {
    const store = createHistoryKeyValueStore(FIRST);
    store.items.set(key, text);
    expect((await loadHistory(store)).getSnapshot()).toMatchObject({
      entries: [{ name: 'A' }],
      unreadable: [{ key, cause }],
    });
    expect(store.items.get(key)).toBe(text);
  });

  it('reports a discard that fails', async () => {
    const store = createMemoryStore([[key, '{']]);
    store.failsWrite = () => true;
    expect(await new HistoryStore(store).discardItems([key])).toBe(false);
  });

  it('can be discarded even though its read fails', async () => {
    const store = createMemoryStore([[key, '{']]);
    store.failsRead = () => true;
    expect(await new HistoryStore(store).discardItems([key])).toBe(true);
    expect(store.items.size).toBe(0);
  });
});

it('returns the same snapshot until something changes', async () => {
  const history = await loadHistory(createMemoryStore());
  const snapshot = history.getSnapshot();
  expect(history.getSnapshot()).toBe(snapshot);
  await saveRecord(history, FIRST);
  expect(history.getSnapshot()).not.toBe(snapshot);
});
