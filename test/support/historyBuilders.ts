import { v7 as createUuid } from 'uuid';

import { createPickedFile } from '../../dev/fakes/fakeFiles';
import { createMemoryStore, type MemoryStore } from '../../dev/fakes/memoryStore';
import { ONE_PIPE } from '../../dev/samples/documents';
import { calculateSample } from '../../dev/samples/sampleDocument';
import { createRecord, type SavedCalculation } from '../../lib/calculation/record';
import { createBackup } from '../../lib/history/createBackup';
import { encodeCalculation, encodeProject } from '../../lib/history/historyItem';
import { listHistoryKeys } from '../../lib/history/historyKeys';
import { HistoryStore } from '../../lib/history/historyStore';
import { planRestore, type RestorePlan } from '../../lib/history/planRestore';
import type { Project } from '../../lib/history/project';
import { readFixtureText } from './csv';

const NO_DETAILS = { name: null, notes: null, projectId: null };
const ONE_PIPE_CALCULATION = calculateSample(ONE_PIPE);

/** 10 gpm through 100 ft of 3/4 in Type L copper. Ids increase with each call. */
export function createTestRecord(overrides: Partial<SavedCalculation> = {}): SavedCalculation {
  const record = createRecord(ONE_PIPE_CALCULATION, NO_DETAILS, new Date());
  return { ...record, id: createUuid(), ...overrides };
}

export function createTestProject(overrides: Partial<Project> = {}): Project {
  const createdAt = '2027-01-04T09:00:00.000Z';
  const details = { name: 'Alder Street', address: '', client: '' };
  return { id: createUuid(), ...details, createdAt, updatedAt: createdAt, ...overrides };
}

export function createHistoryKeyValueStore(...values: (SavedCalculation | Project)[]): MemoryStore {
  const items = values.map((value) =>
    'document' in value ? encodeCalculation(value) : encodeProject(value),
  );
  return createMemoryStore(items.map(({ key, text }) => [key, text]));
}

/** A store with the keys and values of a JSON file in test/fixtures. */
export function createFixtureStore(fileName: string): MemoryStore {
  const entries = Object.entries(JSON.parse(readFixtureText(fileName)));
  return createMemoryStore(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

export async function loadHistory(store: MemoryStore): Promise<HistoryStore> {
  const history = new HistoryStore(store);
  await history.load();
  return history;
}

export function listEntryNames(history: HistoryStore): (string | null)[] {
  return history.getSnapshot().entries.map(({ name }) => name);
}

/** Makes only the write with index `writeIndex`, counted from now, fail. */
export function failWriteAt(store: MemoryStore, writeIndex: number): void {
  let writeCount = 0;
  store.failsWrite = () => writeCount++ === writeIndex;
}

export async function createBackupText(store: MemoryStore): Promise<string> {
  const header = { scope: 'all', createdAt: '2027-01-10T12:00:00.000Z', preparedBy: null } as const;
  const outcome = await createBackup(store, await listHistoryKeys(store), header, () => {});
  if (outcome.status !== 'created') throw new Error(`createBackup returned ${outcome.status}`);
  return outcome.text;
}

export function planTextRestore(store: MemoryStore, text: string) {
  return planRestore(store, createPickedFile(text), () => {});
}

/** Plans and applies a restore. */
export async function restoreText(
  store: MemoryStore,
  text: string,
): Promise<{ plan: RestorePlan; writtenCount: number }> {
  const outcome = await planTextRestore(store, text);
  if ('problem' in outcome) throw new Error(`planRestore returned ${outcome.problem}`);
  const { plan } = outcome;
  return { plan, writtenCount: await new HistoryStore(store).writeItems(plan.items) };
}
