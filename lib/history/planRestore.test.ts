import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { readFixtureText } from '../../test/support/csv';
import {
  createBackupText,
  createFixtureStore,
  createHistoryKeyValueStore,
  createTestProject,
  createTestRecord,
  failWriteAt,
  listEntryNames,
  loadHistory,
  planTextRestore,
  restoreText,
} from '../../test/support/historyBuilders';
import { getCalculationKey, isHistoryKey } from './historyKeys';
import { planRestore } from './planRestore';

const PROJECT = createTestProject();
const [FIRST, SECOND] = ['A', 'B'].map((name) => createTestRecord({ name, projectId: PROJECT.id }));
const UNREADABLE_KEY = getCalculationKey('bad');

function createSourceStore() {
  const store = createHistoryKeyValueStore(PROJECT, FIRST, SECOND);
  store.items.set(UNREADABLE_KEY, '{"schemaVersion":9}');
  return store;
}

const createSourceText = () => createBackupText(createSourceStore());

async function editSourceFile(edit: (file: any) => void): Promise<string> {
  const file = JSON.parse(await createSourceText());
  edit(file);
  return JSON.stringify(file);
}

describe('into an empty store', () => {
  it.each([10, 260])('gives identical texts for %d records', async (recordCount) => {
    const records = Array.from({ length: recordCount }, () => createTestRecord());
    const source = createHistoryKeyValueStore(PROJECT, ...records);
    const target = createMemoryStore();
    await restoreText(target, await createBackupText(source));
    expect(target.items.size).toBe(recordCount + 1);
    expect([...source.items].filter(([key, text]) => target.items.get(key) !== text)).toEqual([]);
  });

  it('accepts records of format 1', async () => {
    const source = createFixtureStore('storage-v1.json');
    const target = createMemoryStore();
    const { plan } = await restoreText(target, await createBackupText(source));
    expect(plan.items.map(({ kind }) => kind)).toEqual(Array(4).fill('calculation'));
    expect(target.items).toEqual(new Map([...source.items].filter(([key]) => isHistoryKey(key))));
  });

  it('restores the frozen backup file', async () => {
    const target = createMemoryStore();
    const { plan } = await restoreText(target, readFixtureText('backup-v1.json'));
    expect(plan.preparedBy?.licenseNumber).toBe('MP-1042');
    expect((await loadHistory(target)).getSnapshot()).toMatchObject({
      entries: ['Whole house', 'Upstairs bath', 'Pump check', 'Drop pipe'].map((name) => ({
        name,
      })),
      projects: [{ project: { client: 'M. Peña' }, calculationCount: 2 }, { calculationCount: 2 }],
      unreadable: [{ cause: 'damaged' }],
    });
  });

  it.each([
    ['a byte order mark', (text: string) => `\ufeff${text}`],
    ['CRLF line ends', (text: string) => text.replace(/\n/g, '\r\n')],
    ['CR line ends', (text: string) => text.replace(/\n/g, '\r')],
    ['tab indentation', (text: string) => JSON.stringify(JSON.parse(text), null, '\t')],
  ])('gives the same texts for a file with %s', async (_title, convert) => {
    const target = createMemoryStore();
    await restoreText(target, convert(await createSourceText()));
    expect(target.items).toEqual(createSourceStore().items);
  });
});

describe('merge', () => {
  it('adds nothing that is stored already', async () => {
    const { plan } = await restoreText(createSourceStore(), await createSourceText());
    expect(plan).toMatchObject({ items: [], existingCount: 4 });
  });

  it('ignores key order and updatedAt', async () => {
    const reordered = Object.fromEntries(Object.entries(FIRST).reverse()) as typeof FIRST;
    const target = createHistoryKeyValueStore(
      { ...reordered, updatedAt: PROJECT.updatedAt },
      { ...PROJECT, updatedAt: FIRST.updatedAt },
    );
    const text = await createBackupText(createHistoryKeyValueStore(FIRST, PROJECT));
    expect((await restoreText(target, text)).plan.items).toEqual([]);
  });

  it('keeps both versions of a record that differs', async () => {
    const target = createHistoryKeyValueStore({ ...FIRST, notes: 'Edited' });
    await restoreText(target, await createBackupText(createHistoryKeyValueStore(FIRST)));
    const { entries } = (await loadHistory(target)).getSnapshot();
    expect(entries.map(({ name, notes }) => `${name}: ${notes}`).sort()).toEqual([
      'A (from file): null',
      'A: Edited',
    ]);
  });

  it('keeps the name of a copy within the limit', async () => {
    const record = createTestRecord({ name: '🚿'.repeat(60) });
    const target = createHistoryKeyValueStore({ ...record, name: 'A' });
    await restoreText(target, await createBackupText(createHistoryKeyValueStore(record)));
    expect(listEntryNames(await loadHistory(target))).toContain(`${'🚿'.repeat(48)} (from file)`);
  });

  it('keeps both of two differing records with one id in the file', async () => {
    const target = createMemoryStore();
    const text = await editSourceFile((file) => (file.calculations[0].id = FIRST.id));
    await restoreText(target, text);
    expect(listEntryNames(await loadHistory(target))).toHaveLength(2);
  });

  it('does not write over a key whose read fails', async () => {
    const target = createHistoryKeyValueStore({ ...FIRST, notes: 'Edited' });
    const [[key, text]] = target.items;
    target.failsRead = (readKey) => readKey === key;
    await restoreText(target, await createSourceText());
    expect([target.items.get(key), target.items.size]).toEqual([text, 5]);
  });

  describe('where a project, a record and an unreadable text all differ', () => {
    function createTargetStore() {
      const store = createHistoryKeyValueStore(
        { ...PROJECT, client: 'Peña' },
        { ...FIRST, notes: 'Edited' },
      );
      store.items.set(UNREADABLE_KEY, '{');
      return store;
    }

    it('changes no stored value', async () => {
      const target = createTargetStore();
      await restoreText(target, await createSourceText());
      expect([...target.items].slice(0, 3)).toEqual([...createTargetStore().items]);
      expect(target.items.size).toBe(7);
    });

    it('adds nothing on a second restore', async () => {
      const target = createTargetStore();
      await restoreText(target, await createSourceText());
      expect((await restoreText(target, await createSourceText())).plan.items).toEqual([]);
    });

    it.each([0, 1, 2, 3])(
      'reports the failure of write %d and completes on retry',
      async (index) => {
        const [expected, target] = [createTargetStore(), createTargetStore()];
        await restoreText(expected, await createSourceText());
        failWriteAt(target, index);
        expect((await restoreText(target, await createSourceText())).writtenCount).toBe(3);
        expect((await restoreText(target, await createSourceText())).writtenCount).toBe(1);
        expect(target.items).toEqual(expected.items);
      },
    );
  });
});

describe('refusal', () => {
  it.each<[string, string, (file: any) => void]>([
    ['another file type', 'not-ours', (file) => (file.fileType = 'other')],
    ['a newer file', 'newer', (file) => (file.schemaVersion = 2)],
    ['a newer record', 'newer', (file) => (file.calculations[1].schemaVersion = 3)],
    ['a newer project', 'newer', (file) => (file.projects[0].schemaVersion = 2)],
    ['no list of records', 'damaged', (file) => delete file.calculations],
    ['a record without a result', 'damaged', (file) => delete file.calculations[1].result],
    [
      'a local time',
      'damaged',
      (file) => (file.projects[0].updatedAt = '2027-01-04T09:00:00+05:30'),
    ],
    ['the entitlement key', 'damaged', (file) => (file.unreadable[0].key = 'truebore/entitlement')],
    ['a long project name', 'out-of-range', (file) => (file.projects[0].name = 'x'.repeat(61))],
    [
      'a pipe that feeds itself',
      'broken-tree',
      ({ calculations: [{ document }] }) => (document.pipes[0].parentId = document.pipes[0].id),
    ],
    [
      'a negative length',
      'out-of-range',
      (file) => (file.calculations[1].document.pipes[0].fields.length.text = '-5'),
    ],
  ])('refuses %s as %s and writes nothing', async (_title, problem, edit) => {
    const target = createMemoryStore();
    expect(await planTextRestore(target, await editSourceFile(edit))).toMatchObject({ problem });
    expect(target.items.size).toBe(0);
  });

  it.each([
    ['', 'empty'],
    ['%PDF-1.7', 'not-ours'],
    ['[1, 2]', 'not-ours'],
    ['null', 'not-ours'],
  ])('refuses the text %j as %s', async (text, problem) => {
    expect(await planTextRestore(createMemoryStore(), text)).toEqual({ problem });
  });

  it.each([60, 2000, -2])('refuses a file cut at index %d as truncated', async (endIndex) => {
    const text = (await createSourceText()).slice(0, endIndex);
    expect(await planTextRestore(createMemoryStore(), text)).toEqual({ problem: 'truncated' });
  });

  it.each([
    [200_000_001, 'too-large'],
    [200_000_000, 'read-failed'],
  ])('checks a size of %d bytes before reading', async (sizeBytes, problem) => {
    const file = { sizeBytes, readText: () => Promise.reject(new Error('Simulated failure')) };
    expect(await planRestore(createMemoryStore(), file, () => {})).toEqual({ problem });
  });

  it('names the record at fault', async () => {
    const text = await editSourceFile((file) => (file.calculations[1].notes = 'x'.repeat(501)));
    expect(await planTextRestore(createMemoryStore(), text)).toHaveProperty('name', 'A');
  });

  it('plans nothing when the stored keys cannot be listed', async () => {
    const target = createMemoryStore();
    jest.spyOn(target, 'getAllKeys').mockRejectedValue(new Error('getAllKeys failed'));
    expect(await planTextRestore(target, await createSourceText())).toEqual({
      problem: 'storage-failed',
    });
  });
});
