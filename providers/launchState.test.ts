import { createMemoryStore } from '../dev/fakes/memoryStore';
import { ONE_PIPE } from '../dev/samples/documents';
import { AD_CONSENT } from '../lib/ads/adConsent';
import { isDocumentEmpty } from '../lib/calculation/createDocument';
import { DRAFT_KEY } from '../lib/calculation/draft';
import { SETTINGS } from '../lib/settings/settings';
import { loadValue } from '../lib/storage/storedValue';
import { createFixtureStore } from '../test/support/historyBuilders';
import { loadLaunchState } from './launchState';

jest.mock('../lib/units/locale', () => ({
  getDeviceUnitSystem: () => 'si',
  getNumberLocale: () => ({ decimalSeparator: '.', groupSeparator: ',' }),
}));

function encodeDraft(document: object, schemaVersion = 2): string {
  return JSON.stringify({ schemaVersion, document, recordId: null });
}

it('starts a fresh install in the measurement system of the device', async () => {
  expect(await loadLaunchState(createMemoryStore())).toMatchObject({
    settings: { value: { unitSystem: 'si', theme: 'light' } },
    entitlement: { value: { purchased: false } },
    draft: { status: 'absent' },
    hasReadFailure: false,
  });
});

it('keeps the first launch’s units once a draft exists', async () => {
  const store = createMemoryStore();
  await loadLaunchState(store);
  store.items.set(DRAFT_KEY, encodeDraft(ONE_PIPE));
  expect((await loadLaunchState(store)).settings.value.unitSystem).toBe('si');
});

it('keeps US units for a release 1.0 user without stored settings', async () => {
  const store = createFixtureStore('storage-v1.json');
  store.items.delete(SETTINGS.key);
  expect((await loadLaunchState(store)).settings.value.unitSystem).toBe('us');
});

it('restores partly typed text', async () => {
  const fields = { flow: { text: '1-1/', unit: 'lps' } };
  const document = { ...ONE_PIPE, pipes: [{ ...ONE_PIPE.pipes[0], fields }] };
  const store = createMemoryStore([[DRAFT_KEY, encodeDraft(document)]]);
  expect((await loadLaunchState(store)).draft.value.document).toEqual(document);
});

it.each([
  ['truncated text', encodeDraft(ONE_PIPE).slice(0, 80)],
  ['an array', '[]'],
  ['no fields', encodeDraft({})],
  ['a newer version', encodeDraft(ONE_PIPE, 3)],
  ['no pipes', encodeDraft({ ...ONE_PIPE, pipes: [] })],
  ...[{ pipeTypeId: 'pex-sdr-9' }, { materialId: 'lead' }, { fields: { flow: { text: 6 } } }].map(
    (changes) => [
      JSON.stringify(changes),
      encodeDraft({ ...ONE_PIPE, pipes: [{ ...ONE_PIPE.pipes[0], ...changes }] }),
    ],
  ),
])('returns an empty document and reports a failure for a draft with %s', async (_title, text) => {
  const { draft, hasReadFailure } = await loadLaunchState(createMemoryStore([[DRAFT_KEY, text]]));
  expect([isDocumentEmpty(draft.value.document), hasReadFailure]).toEqual([true, true]);
});

it('reports a failed read and loads the other values', async () => {
  const store = createFixtureStore('storage-v1.json');
  store.failsRead = (key) => key === DRAFT_KEY;
  expect(await loadLaunchState(store)).toMatchObject({
    settings: { value: { theme: 'dark' } },
    hasReadFailure: true,
  });
});

it('never lists the keys, so its cost is independent of the record count', async () => {
  const store = createFixtureStore('storage-v1.json');
  const getAllKeys = jest.spyOn(store, 'getAllKeys');
  await loadLaunchState(store);
  expect(getAllKeys).not.toHaveBeenCalled();
});

describe.each([
  ['storage-v1.json', 'ipc', 2],
  ['storage-v2.json', 'upc', 2],
])('%s', (fileName, demandMethod, pipeCount) => {
  it('loads the settings, entitlement and draft', async () => {
    const { settings, entitlement, draft } = await loadLaunchState(createFixtureStore(fileName));
    expect(settings.value).toMatchObject({
      unitSystem: 'si',
      theme: 'dark',
      preparedBy: { licenseNumber: 'MP-1042' },
      demandMethod,
    });
    expect(entitlement.value).toMatchObject({ purchased: true, transactionId: 'transaction-1' });
    expect(draft.value.document.pipes).toHaveLength(pipeCount);
  });

  it('loads the ad consent', async () => {
    const { value } = await loadValue(createFixtureStore(fileName), AD_CONSENT);
    expect(value).toEqual({ consent: 'declined' });
  });

  it('is not written to by a launch', async () => {
    const store = createFixtureStore(fileName);
    await loadLaunchState(store);
    expect(store.items).toEqual(createFixtureStore(fileName).items);
  });
});
