import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { getCalculationKey } from '../../lib/storage/calculationRepository';
import { createSavedCalculation } from '../../test/support/builders';
import { advanceTime } from '../../test/support/renderApp';
import { listRowNames } from '../../test/support/screenQueries';
import { renderFilledForm, renderResult, renderTab } from '../../test/support/screenSetups';
import { countRecords, createStoreWith } from '../../test/support/storeHelpers';
import {
  deleteRow,
  fillFields,
  getButton,
  navigateBack,
  openTab,
  pressButton,
  pressElement,
  pressUndo,
  saveResult,
  swipeRow,
} from '../../test/support/userActions';

const RISER = /^Riser A,/;
const KITCHEN = /^Kitchen branch,/;

function renderNamedRecords(...names: (string | null)[]) {
  const calculations = names.map((name) => createSavedCalculation({ name }));
  return renderTab('History', {}, { keyValueStore: createStoreWith(...calculations) });
}

it('opens the Calculator from the empty state', async () => {
  await renderTab('History');
  await pressButton('Open the Calculator');

  expect(getButton('Calculate')).toBeOnTheScreen();
});

it('lists records newest first, with date headings, warnings and the count', async () => {
  await renderTab('History', { recordCount: 3 });

  expect(listRowNames()).toEqual([
    'Riser A, 11.07 psi',
    expect.stringMatching(/^Kitchen branch, .*velocity too high$/),
    expect.stringMatching(/^Well to barn, .*psi$/),
  ]);
  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  expect(screen.getByText('3 of 10 saved')).toBeOnTheScreen();
});

it('shows a save made after the list loaded', async () => {
  await renderFilledForm();
  await openTab('History');
  await openTab('Calculator');
  await pressButton('Calculate');
  await saveResult({ Name: 'New job' });
  await navigateBack();
  await openTab('History');

  expect(listRowNames()).toEqual(['New job, 11.07 psi']);
});

it('round-trips a name with emoji, quotes, markup and right-to-left text', async () => {
  const name = '🚿 "Bob’s" <b>riser</b> אמבטיה';
  const { restart } = await renderResult();
  await saveResult({ Name: name });
  await restart();
  await openTab('History');

  expect(screen.getByText(name)).toBeOnTheScreen();
});

describe('search', () => {
  it.each([
    ['  CAFE ', /^Café riser,/],
    ['copper', /^3\/4″ Type L copper/],
  ])('finds one row for %j', async (query, expectedName) => {
    await renderNamedRecords('Café riser', 'Barn', null);
    await fillFields({ 'Search by name': query });

    expect(listRowNames()).toEqual([expect.stringMatching(expectedName)]);
  });

  it('says when nothing matches, until it is cleared', async () => {
    await renderNamedRecords('Barn');
    await fillFields({ 'Search by name': '(.*' });
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressButton('Clear search');
    expect(listRowNames()).toHaveLength(1);
  });
});

describe('delete', () => {
  it('reveals a delete button on a short swipe', async () => {
    await renderTab('History', { recordCount: 1 });
    await swipeRow(RISER, 80);
    expect(listRowNames()).toHaveLength(1);

    await pressElement(screen.getByLabelText('Delete', { includeHiddenElements: true }));
    expect(listRowNames()).toEqual([]);
  });

  it('withdraws Undo after 5 s', async () => {
    await renderTab('History', { recordCount: 1 });
    await deleteRow(RISER);
    await advanceTime(5000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('undoes several quick deletes', async () => {
    const { store } = await renderTab('History', { recordCount: 4 });
    const rowNames = listRowNames();
    for (const name of [/^Riser A/, KITCHEN, /^Well to barn/]) await deleteRow(name);
    expect(countRecords(store)).toBe(1);

    for (const button of screen.getAllByRole('button', { name: 'Undo' }))
      await pressElement(button);
    expect(listRowNames()).toEqual(rowNames);
    expect(countRecords(store)).toBe(4);
  });

  it('opens and deletes a row that Undo restored', async () => {
    await renderTab('History', { recordCount: 2 });
    await deleteRow(KITCHEN);
    await pressButton('Undo');
    await pressButton(KITCHEN);
    expect(getButton('Load into calculator')).toBeOnTheScreen();

    await navigateBack();
    await deleteRow(KITCHEN);
    expect(listRowNames()).toHaveLength(1);
  });

  it('undoes from another screen, even at the free limit', async () => {
    const { store } = await renderFilledForm({ recordCount: 10 });
    await openTab('History');
    await deleteRow(RISER);
    await openTab('Calculator');
    await pressButton('Calculate');
    await saveResult();
    await pressButton('Undo');

    expect(countRecords(store)).toBe(11);
  });

  it('keeps the row when the delete fails', async () => {
    await renderTab('History', { recordCount: 1, storageFault: 'write' });
    await deleteRow(RISER);

    expect(screen.getByText(/Could not delete/)).toBeOnTheScreen();
    expect(listRowNames()).toHaveLength(1);
  });

  it('offers Undo again when it fails', async () => {
    const { store } = await renderTab('History', { recordCount: 1 });
    await deleteRow(RISER);
    store.failsWrite = () => true;
    await pressButton('Undo');
    expect(listRowNames()).toEqual([]);

    store.failsWrite = () => false;
    await pressUndo(/Could not bring back/);
    expect(listRowNames()).toHaveLength(1);
  });
});

describe('storage faults', () => {
  it('loads the other records and leaves an unreadable one untouched', async () => {
    const keyValueStore = createStoreWith(createSavedCalculation({ name: 'Barn' }));
    const unreadableKey = getCalculationKey('newer');
    keyValueStore.items.set(unreadableKey, '{"schemaVersion":2}');
    await renderTab('History', {}, { keyValueStore });

    expect(listRowNames()).toEqual(['Barn, 11.07 psi']);
    expect(screen.getByText('1 calculation could not be read')).toBeOnTheScreen();
    expect(keyValueStore.items.get(unreadableKey)).toBe('{"schemaVersion":2}');
  });

  it('shows an error for a failed read, and loads on Retry', async () => {
    const { store } = await renderTab('History', SCENARIOS['failing-reads']);
    expect(screen.getByText('Could not load your history')).toBeOnTheScreen();

    store.failsRead = () => false;
    await pressButton('Retry');
    expect(listRowNames()).toHaveLength(5);
  });
});
