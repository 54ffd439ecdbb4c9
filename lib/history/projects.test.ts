import {
  createHistoryKeyValueStore,
  createTestProject,
  createTestRecord,
  failWriteAt,
  listEntryNames,
  loadHistory,
} from '../../test/support/historyBuilders';
import { findProjectTitle } from './historyIndex';
import { findProjectErrors } from './project';
import {
  addProject,
  moveCalculations,
  readProjects,
  removeProject,
  updateProject,
} from './projects';

const NOW = new Date('2030-01-01T00:00:00.000Z');
const PROJECT = createTestProject({ name: 'Alder' });
const RECORDS = ['A', 'B', 'C'].map((name) => createTestRecord({ name, projectId: PROJECT.id }));
const IDS = RECORDS.map(({ id }) => id);
const DETAILS = { name: ' Birch ', address: '2 Birch Lane', client: '' };

async function createHistory() {
  const store = createHistoryKeyValueStore(PROJECT, ...RECORDS, createTestRecord({ name: 'D' }));
  const history = await loadHistory(store);
  function listProjectTitles() {
    const snapshot = history.getSnapshot();
    return snapshot.entries.map((entry) => findProjectTitle(snapshot, entry));
  }
  return { store, history, listProjectTitles, initialItems: new Map(store.items) };
}

it('lists projects by their latest change, with their counts', async () => {
  const { history } = await createHistory();
  await addProject(history, 'birch', DETAILS, NOW);
  expect(history.getSnapshot().projects).toMatchObject([
    { project: { name: 'Birch' }, calculationCount: 0 },
    { project: { name: 'Alder' }, calculationCount: 3, updatedAt: RECORDS[2].updatedAt },
  ]);
});

it('reads the projects without reading a calculation', async () => {
  const { store, history } = await createHistory();
  store.failsRead = (key) => key.includes('calculation');
  expect(await readProjects(history)).toEqual([PROJECT]);
});

it.each([
  [{ name: ' ', address: '', client: '' }, ['name']],
  [{ name: '', address: '', client: 'Peña' }, []],
  [{ name: 'x'.repeat(61), address: 'x'.repeat(120), client: '' }, ['name']],
  [{ name: 'x', address: 'x'.repeat(121), client: 'x'.repeat(61) }, ['address', 'client']],
])('finds the invalid fields of case %#', (details, expectedNames) => {
  const errors = Object.entries(findProjectErrors(details)).filter(([, error]) => error);
  expect(errors.map(([name]) => name)).toEqual(expectedNames);
});

describe('rename', () => {
  it('applies to every record with one write', async () => {
    const { store, history, listProjectTitles } = await createHistory();
    const setItem = jest.spyOn(store, 'setItem');
    await updateProject(history, PROJECT.id, DETAILS, NOW);
    expect(listProjectTitles()).toEqual([null, 'Birch', 'Birch', 'Birch']);
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  it('reports a failed write and changes nothing', async () => {
    const { store, history, listProjectTitles, initialItems } = await createHistory();
    failWriteAt(store, 0);
    expect(await updateProject(history, PROJECT.id, DETAILS, NOW)).toBe(false);
    expect(store.items).toEqual(initialItems);
    expect(listProjectTitles()).toEqual([null, 'Alder', 'Alder', 'Alder']);
  });
});

describe('move', () => {
  it('changes only the given records', async () => {
    const { history, listProjectTitles } = await createHistory();
    await moveCalculations(history, [IDS[0]], null, NOW);
    expect(listProjectTitles()).toEqual([null, 'Alder', 'Alder', null]);
  });

  it.each([0, 1, 2])('reports the failure of write %d and keeps every record', async (index) => {
    const { store, history } = await createHistory();
    failWriteAt(store, index);
    expect(await moveCalculations(history, IDS, null, NOW)).toBe(2);
    expect(listEntryNames(await loadHistory(store))).toEqual(['D', 'C', 'B', 'A']);
  });
});

describe('delete', () => {
  it('leaves kept records without a project', async () => {
    const { history, listProjectTitles } = await createHistory();
    await removeProject(history, PROJECT.id, []);
    expect(listProjectTitles()).toEqual([null, null, null, null]);
  });

  it('removes the records of the project only', async () => {
    const { store, history } = await createHistory();
    await removeProject(history, PROJECT.id, IDS);
    expect([listEntryNames(history), store.items.size]).toEqual([['D'], 1]);
  });

  it('is reversed by writing back its result', async () => {
    const { store, history, initialItems } = await createHistory();
    await history.writeItems((await removeProject(history, PROJECT.id, IDS)) ?? []);
    expect(store.items).toEqual(initialItems);
  });

  it.each([
    [0, []],
    [0, IDS],
    [1, IDS],
    [2, IDS],
    [3, IDS],
  ])('reports the failure of write %d and changes nothing (case %#)', async (index, ids) => {
    const { store, history, listProjectTitles, initialItems } = await createHistory();
    failWriteAt(store, index);
    expect(await removeProject(history, PROJECT.id, ids)).toBeNull();
    expect(store.items).toEqual(initialItems);
    expect(listProjectTitles()).toEqual([null, 'Alder', 'Alder', 'Alder']);
  });
});
