import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createForm, createSegmentValues } from '../../test/support/formBuilders';
import { createEmptyForm } from '../form/emptyForm';
import { encodeValue } from './codec';
import { loadLaunchState } from './launchState';
import { DRAFT, SETTINGS, writeValue } from './storedValues';

it('starts a fresh install with the defaults', async () => {
  expect(await loadLaunchState(createMemoryStore())).toMatchObject({
    settings: { unitSystem: 'us', theme: 'light' },
    entitlement: { purchased: false },
    draft: createEmptyForm(),
    hasReadFailure: false,
  });
});

it('restores half-typed text', async () => {
  const store = createMemoryStore();
  const draft = createForm({
    flow: { text: '1-1/', unit: 'lps' },
    length: { text: '', unit: 'm' },
  });
  await writeValue(store, DRAFT, draft);
  expect((await loadLaunchState(store)).draft).toEqual(draft);
});

it.each([
  ['truncated text', encodeValue(createForm()).slice(0, 80)],
  ['an array', '[]'],
  ['no fields', encodeValue({})],
  ['a newer version', JSON.stringify({ ...createForm(), schemaVersion: 2 })],
  ['no pipes', encodeValue(createForm({}, { segments: [] }))],
  ['a selection past the last pipe', encodeValue(createForm({}, { selectedIndex: 1 }))],
  ['another material’s pipe type', encodeValue(createForm({ pipeTypeId: 'pex-sdr-9' }))],
  [
    'an unknown material',
    encodeValue({ ...createForm(), segments: [{ ...createSegmentValues(), materialId: 'lead' }] }),
  ],
  ['a number for text', encodeValue({ ...createForm(), temperature: { text: 60, unit: 'f' } })],
])('opens a clean form for a draft with %s', async (_title, text) => {
  const { draft } = await loadLaunchState(createMemoryStore([[DRAFT.key, text]]));
  expect(draft).toEqual(createEmptyForm());
});

it('reports a failed read and loads the other values', async () => {
  const store = createMemoryStore();
  await writeValue(store, SETTINGS, { ...SETTINGS.createDefault(), unitSystem: 'si' });
  store.failsRead = (key) => key === DRAFT.key;
  expect(await loadLaunchState(store)).toMatchObject({
    settings: { unitSystem: 'si' },
    hasReadFailure: true,
  });
});

it('rejects a settings write that fails', async () => {
  const store = createMemoryStore();
  store.failsWrite = () => true;
  await expect(writeValue(store, SETTINGS, SETTINGS.createDefault())).rejects.toThrow();
});
