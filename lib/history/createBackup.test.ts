import { createMemoryStore } from '../../dev/fakes/memoryStore';
import {
  createBackupText,
  createFixtureStore,
  createHistoryKeyValueStore,
  createTestProject,
  createTestRecord,
  restoreText,
} from '../../test/support/historyBuilders';
import { createBackup } from './createBackup';
import { getCalculationKey } from './historyKeys';

const HEADER = { scope: 'all', createdAt: '2027-01-10T12:00:00.000Z', preparedBy: null } as const;

it('never includes the purchase', async () => {
  expect(await createBackupText(createFixtureStore('storage-v1.json'))).not.toMatch(
    /transaction-1|entitlement|purchased/,
  );
});

it('includes an unreadable record as it is', async () => {
  const item = { key: getCalculationKey('bad'), text: '{"schemaVersion":1,"id":\n' };
  const text = await createBackupText(createMemoryStore([[item.key, item.text]]));
  expect(JSON.parse(text).unreadable).toEqual([item]);
});

it.each([
  ['record', createTestRecord],
  ['project', createTestProject],
])('stays restorable when a stored %s is out of range', async (_title, createValue) => {
  const source = createHistoryKeyValueStore(createValue({ name: 'x'.repeat(61) }));
  const target = createMemoryStore();
  await restoreText(target, await createBackupText(source));
  expect(target.items).toEqual(source.items);
});

it.each([
  [['a'], { status: 'created', calculationCount: 1, failedCount: 1 }],
  [['a', 'b'], { status: 'failed' }],
])('reports failed reads of %j', async (failingIds, expected) => {
  const store = createHistoryKeyValueStore(...['a', 'b'].map((id) => createTestRecord({ id })));
  store.failsRead = (key) => failingIds.map(getCalculationKey).includes(key);
  expect(await createBackup(store, [...store.items.keys()], HEADER, () => {})).toMatchObject(
    expected,
  );
});

it('creates no file that would be too large to restore', async () => {
  const text = 'x'.repeat(8_000_000);
  const keys = Array.from({ length: 25 }, (_, index) => getCalculationKey(String(index)));
  const store = createMemoryStore(keys.map((key) => [key, text]));
  expect(await createBackup(store, keys, HEADER, () => {})).toEqual({ status: 'too-large' });
});

it('reports progress after each batch', async () => {
  const store = createHistoryKeyValueStore(...Array.from({ length: 50 }, () => createTestRecord()));
  const onProgress = jest.fn();
  await createBackup(store, [...store.items.keys()], HEADER, onProgress);
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
