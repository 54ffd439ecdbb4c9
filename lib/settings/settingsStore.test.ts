import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { loadValue } from '../storage/storedValue';
import { SETTINGS } from './settings';
import { createSettingsStore } from './settingsStore';

const PREPARER = { name: 'Dana Reyes', company: 'Reyes Plumbing', licenseNumber: 'MP-1042' };
const STORED_TEXT = JSON.stringify({
  schemaVersion: 1,
  unitSystem: 'si',
  theme: 'light',
  preparedBy: PREPARER,
});

async function launchStore({ text = STORED_TEXT, failsRead = false } = {}) {
  const store = createMemoryStore([[SETTINGS.key, text]]);
  store.failsRead = () => failsRead;
  const { getState } = createSettingsStore(store, await loadValue(store, SETTINGS));
  store.failsRead = () => false;
  return { store, getState, readSettings: async () => (await loadValue(store, SETTINGS)).value };
}

it('stores overlapping changes to different settings', async () => {
  const { getState, readSettings } = await launchStore();
  const { updateSettings } = getState();
  await Promise.all([updateSettings({ theme: 'dark' }), updateSettings({ demandMethod: 'upc' })]);
  expect(await readSettings()).toEqual({
    unitSystem: 'si',
    theme: 'dark',
    preparedBy: PREPARER,
    demandMethod: 'upc',
  });
});

it('applies no change whose write fails', async () => {
  const { store, getState } = await launchStore();
  store.failsWrite = () => true;
  expect(await getState().updateSettings({ theme: 'dark' })).toBe(false);
  expect(getState().settings.theme).toBe('light');
});

it('preserves settings of a newer version before the first change', async () => {
  const text = '{"schemaVersion":99}';
  const { store, getState } = await launchStore({ text });
  expect(await getState().updateSettings({ theme: 'dark' })).toBe(true);
  expect([...store.items.values()]).toContain(text);
});

describe('after a failed read at launch', () => {
  it('merges a change into the stored settings', async () => {
    const { getState, readSettings } = await launchStore({ failsRead: true });
    await getState().updateSettings({ theme: 'dark' });
    expect(await readSettings()).toMatchObject({ theme: 'dark', preparedBy: PREPARER });
  });

  it('refuses preparers that were typed over the defaults', async () => {
    const { store, getState } = await launchStore({ failsRead: true });
    const outcomes = await Promise.all(
      ['D', 'Da'].map((name) =>
        getState().updateSettings({ preparedBy: { name, company: '', licenseNumber: '' } }),
      ),
    );
    expect(outcomes).toEqual([false, false]);
    expect(store.items.get(SETTINGS.key)).toBe(STORED_TEXT);
  });

  it('refuses every change while reads still fail', async () => {
    const { store, getState } = await launchStore({ failsRead: true });
    store.failsRead = () => true;
    expect(await getState().updateSettings({ theme: 'dark' })).toBe(false);
    expect(store.items.get(SETTINGS.key)).toBe(STORED_TEXT);
  });

  it('adopts the stored settings on reload', async () => {
    const { getState } = await launchStore({ failsRead: true });
    await getState().reloadSettings();
    expect(getState()).toMatchObject({ hasReadFailure: false, settings: { unitSystem: 'si' } });
  });
});
