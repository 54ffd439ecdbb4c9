import { createMemoryStore } from '../../dev/fakes/memoryStore';
import {
  createBackupText,
  createHistoryKeyValueStore,
  createTestProject,
  createTestRecord,
  loadHistory,
  restoreText,
} from '../../test/support/historyBuilders';
import { applyRestoreToStatus, countChangesSinceBackup } from './backupStatus';

const createRecordOnDay = (day: number) =>
  createTestRecord({ updatedAt: `2027-01-0${day}T00:00:00.000Z` });
const DAY_5_STATUS = { lastBackupAt: '2027-01-05T00:00:00.000Z', restoredCount: 0 };

it.each([
  [null, 3],
  ['2027-01-03T00:00:00.000Z', 2],
  ['2027-01-05T00:00:00.000Z', 1],
  ['2027-01-06T00:00:00.000Z', 0],
])('with a backup at %s counts %d changes', async (lastBackupAt, expectedCount) => {
  const project = createTestProject({ updatedAt: '2027-01-04T00:00:00.000Z' });
  const store = createHistoryKeyValueStore(createRecordOnDay(2), project, createRecordOnDay(6));
  const snapshot = (await loadHistory(store)).getSnapshot();
  expect(countChangesSinceBackup(snapshot, { lastBackupAt, restoredCount: 0 })).toBe(expectedCount);
});

it.each([
  ['an empty history', () => createMemoryStore(), 0],
  ['a history with a record', () => createHistoryKeyValueStore(createRecordOnDay(1)), 2],
])('counts the changes after a restore into %s', async (_title, createStore, expectedCount) => {
  const store = createStore();
  const source = createHistoryKeyValueStore(createRecordOnDay(2), createRecordOnDay(6));
  const { plan } = await restoreText(store, await createBackupText(source));
  const snapshot = (await loadHistory(store)).getSnapshot();
  const status = applyRestoreToStatus(DAY_5_STATUS, plan);
  expect(countChangesSinceBackup(snapshot, status)).toBe(expectedCount);
});
