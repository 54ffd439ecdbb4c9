import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createSavedCalculation } from '../../test/support/builders';
import { createCalculationRepository } from '../storage/calculationRepository';
import type { SavedCalculation } from '../storage/calculationSchema';
import type { KeyValueStore } from '../storage/keyValueStore';
import { HistoryStore } from './historyStore';

const [FIRST, SECOND, THIRD] = ['A', 'B', 'C'].map((name) => createSavedCalculation({ name }));

function createHistory(store: KeyValueStore): HistoryStore {
  return new HistoryStore(createCalculationRepository(store));
}

function listTitles(history: HistoryStore): string[] {
  return history.getSnapshot().entries.map((entry) => entry.title);
}

async function listTitlesAfterRestart(items: Map<string, string>): Promise<string[]> {
  const history = createHistory(createMemoryStore(items));
  await history.load();
  return listTitles(history);
}

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

describe('save, save, edit, delete, undo, save', () => {
  // Each step is a record id and the record to write, or null to delete it.
  const steps: [string, SavedCalculation | null][] = [
    [FIRST.id, FIRST],
    [SECOND.id, SECOND],
    [FIRST.id, { ...FIRST, name: 'A edited' }],
    [SECOND.id, null],
    [SECOND.id, SECOND],
    [THIRD.id, THIRD],
  ];
  const titlesByStepCount = [
    [],
    ['A'],
    ['B', 'A'],
    ['B', 'A edited'],
    ['A edited'],
    ['B', 'A edited'],
    ['C', 'B', 'A edited'],
  ];
  const stepIndexes = [...steps.keys()];

  function runStep(history: HistoryStore, [id, calculation]: (typeof steps)[number]) {
    return calculation ? history.save(calculation, 10) : history.remove(id);
  }

  async function runStepsBefore(stepIndex: number) {
    const store = createMemoryStore();
    const history = createHistory(store);
    for (const step of steps.slice(0, stepIndex)) await runStep(history, step);
    return { store, history };
  }

  it.each(stepIndexes)('reports a failure of write %d and changes nothing', async (index) => {
    const { store, history } = await runStepsBefore(index);
    store.failsWrite = () => true;
    expect(await runStep(history, steps[index])).toBe('failed');
    expect(listTitles(history)).toEqual(titlesByStepCount[index]);
    expect(await listTitlesAfterRestart(store.items)).toEqual(titlesByStepCount[index]);
  });

  it.each(stepIndexes)('duplicates nothing on a retry of write %d', async (index) => {
    const { store, history } = await runStepsBefore(index);
    store.failsWrite = () => true;
    await runStep(history, steps[index]);
    store.failsWrite = () => false;
    for (const step of steps.slice(index)) await runStep(history, step);
    expect(listTitles(history)).toEqual(['C', 'B', 'A edited']);
    expect(await listTitlesAfterRestart(store.items)).toEqual(['C', 'B', 'A edited']);
  });

  describe.each([
    ['before', 0],
    ['after', 1],
  ])('with the process stopped %s the data reaches the disk', (_title, writtenCount) => {
    it.each(stepIndexes)('leaves write %d unacknowledged and the rest intact', async (index) => {
      const { store, history } = await runStepsBefore(index);
      const { setItem, removeItem } = store;
      const stopAt = (write: () => Promise<void>) =>
        new Promise<void>(() => {
          if (writtenCount > 0) void write();
        });
      store.setItem = (key, value) => stopAt(() => setItem(key, value));
      store.removeItem = (key) => stopAt(() => removeItem(key));

      const onOutcome = jest.fn();
      void runStep(history, steps[index]).then(onOutcome);
      await flushPromises();

      expect(onOutcome).not.toHaveBeenCalled();
      expect(listTitles(history)).toEqual(titlesByStepCount[index]);
      expect(await listTitlesAfterRestart(store.items)).toEqual(
        titlesByStepCount[index + writtenCount],
      );
    });
  });
});

describe('loading', () => {
  async function createUnloadedHistory(calculations: SavedCalculation[]) {
    const store = createMemoryStore();
    for (const calculation of calculations) await createHistory(store).save(calculation, null);
    return { store, history: createHistory(store) };
  }

  it('fails on a rejected read and succeeds on retry', async () => {
    const { store, history } = await createUnloadedHistory([FIRST]);
    store.items.set('truebore/calculation/bad', '{');
    store.failsRead = () => true;
    await history.load();
    expect(history.getSnapshot().status).toBe('failed');

    store.failsRead = () => false;
    await history.load();
    expect(history.getSnapshot()).toMatchObject({
      status: 'ready',
      entries: [{ title: 'A' }],
      unreadableCount: 1,
    });
  });

  it('publishes the newest records before the rest', async () => {
    const calculations = Array.from({ length: 80 }, () => createSavedCalculation());
    const { history } = await createUnloadedHistory(calculations);
    const entryCounts: number[] = [];
    history.subscribe(() => entryCounts.push(history.getSnapshot().entries.length));
    await history.load();
    expect(entryCounts).toEqual([0, 25, 80]);
  });

  it('enforces the limit before anything has loaded', async () => {
    const { history } = await createUnloadedHistory([FIRST, SECOND]);
    expect(await history.save(THIRD, 2)).toBe('limit-reached');
  });

  it('keeps an edit and a delete made while a batch was being read', async () => {
    const { store, history } = await createUnloadedHistory([FIRST, SECOND]);
    const { multiGet } = store;
    store.multiGet = async (keys) => {
      const staleItems = await multiGet(keys);
      await history.save({ ...FIRST, name: 'A edited' }, null);
      await history.remove(SECOND.id);
      return staleItems;
    };
    await history.load();
    expect(listTitles(history)).toEqual(['A edited']);
  });
});

it('returns the same snapshot until something changes', async () => {
  const history = createHistory(createMemoryStore());
  const snapshot = history.getSnapshot();
  expect(history.getSnapshot()).toBe(snapshot);
  await history.save(FIRST, null);
  expect(history.getSnapshot()).not.toBe(snapshot);
});
