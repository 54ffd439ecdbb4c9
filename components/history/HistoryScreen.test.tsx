import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { getCalculationKey } from '../../lib/history/historyKeys';
import { createHistoryKeyValueStore, createTestRecord } from '../../test/support/historyBuilders';
import { listRowTitles } from '../../test/support/historyQueries';
import { advanceTime } from '../../test/support/renderApp';
import { renderFilledForm, renderTab } from '../../test/support/screenSetups';
import { countRecords } from '../../test/support/storeHelpers';
import {
  deleteRow,
  fillFields,
  getButton,
  getField,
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
  const keyValueStore = createHistoryKeyValueStore(
    ...names.map((name) => createTestRecord({ name })),
  );
  return renderTab('History', {}, { keyValueStore });
}

it('opens the Calculator from the empty state', async () => {
  await renderTab('History');
  await pressButton('Open the Calculator');

  expect(getButton('Calculate')).toBeOnTheScreen();
});

it('lists records newest first, with the leading figure, the status and the count', async () => {
  await renderTab('History', { recordCount: 5 });

  expect(listRowTitles().slice(0, 3)).toEqual(['Riser A', 'Kitchen branch', 'Well to barn']);
  expect(getButton(/^Riser A, .*, Within limit, 11\.07 psi loss$/)).toBeOnTheScreen();
  expect(getButton(/^Kitchen branch, .*, Too fast, /)).toBeOnTheScreen();
  expect(
    getButton(/^Top-floor shower, .*, 4\.92 psi short, 15\.08 psi at the fixture$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('5 of 10 saved')).toBeOnTheScreen();
});

it('moves records from Today to Yesterday at midnight', async () => {
  await renderNamedRecords('Barn');
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  await advanceTime(new Date().setHours(24, 0, 1) - Date.now());

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

it('shows a save made after the list loaded', async () => {
  const name = '🚿 "Bob’s" <b>riser</b> אמבטיה';
  await renderFilledForm();
  await openTab('History');
  await openTab('Calculator');
  await pressButton('Calculate');
  await saveResult({ Name: name });
  await navigateBack();
  await openTab('History');

  expect(listRowTitles()).toEqual([name]);
});

it('filters by the query until it is cleared', async () => {
  await renderNamedRecords('Café riser', 'Barn');
  await fillFields({ 'Search history': '  CAFE ' });
  expect(listRowTitles()).toEqual(['Café riser']);

  await fillFields({ 'Search history': '(.*' });
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressButton('Clear search');
  expect(listRowTitles()).toHaveLength(2);
});

describe('delete', () => {
  it('reveals a delete button on a short swipe', async () => {
    await renderTab('History', { recordCount: 1 });
    await swipeRow(RISER, 80);
    expect(listRowTitles()).toHaveLength(1);

    await pressElement(screen.getByLabelText('Delete', { includeHiddenElements: true }));
    expect(listRowTitles()).toEqual([]);
  });

  it('closes a swiped row when another is swiped', async () => {
    await renderTab('History', { recordCount: 2 });
    await swipeRow(RISER, 80);
    await swipeRow(KITCHEN, 80);
    // Only a closed row opens on a tap.
    await pressButton(RISER);

    expect(getButton('Load into calculator')).toBeOnTheScreen();
  });

  it('undoes several consecutive deletes', async () => {
    await renderTab('History', { recordCount: 4 });
    const titles = listRowTitles();
    for (const name of [RISER, KITCHEN, /^Well to barn/]) await deleteRow(name);
    expect(listRowTitles()).toHaveLength(1);

    for (const name of [/Riser A”/, /Kitchen branch”/, /Well to barn”/]) await pressUndo(name);
    expect(listRowTitles()).toEqual(titles);
  });

  it('opens and deletes a row that Undo restored', async () => {
    await renderTab('History', { recordCount: 2 });
    await deleteRow(KITCHEN);
    await pressUndo(/^Deleted/);
    await pressButton(KITCHEN);
    expect(getButton('Load into calculator')).toBeOnTheScreen();

    await navigateBack();
    await deleteRow(KITCHEN);
    expect(listRowTitles()).toHaveLength(1);
  });

  it('undoes from another screen, even at the free limit', async () => {
    const { store } = await renderFilledForm({ recordCount: 10 });
    await openTab('History');
    await deleteRow(RISER);
    await openTab('Calculator');
    await pressButton('Calculate');
    await saveResult();
    await pressUndo(/^Deleted/);

    expect(countRecords(store)).toBe(11);
  });

  it('keeps the row when the delete fails', async () => {
    await renderTab('History', { recordCount: 1, storageFault: 'write' });
    await deleteRow(RISER);

    expect(screen.getByText(/Could not delete/)).toBeOnTheScreen();
    expect(listRowTitles()).toHaveLength(1);
  });

  it('offers Undo again when it fails', async () => {
    const { store } = await renderTab('History', { recordCount: 1 });
    await deleteRow(RISER);
    store.failsWrite = () => true;
    await pressUndo(/^Deleted/);
    expect(listRowTitles()).toEqual([]);

    store.failsWrite = () => false;
    await pressUndo(/Could not bring back/);
    expect(listRowTitles()).toHaveLength(1);
  });
});

describe('storage faults', () => {
  it('deletes an unreadable record only after the warning', async () => {
    const { store } = await renderTab('History', SCENARIOS['unreadable-record']);
    expect(screen.getByText('4 of 10 saved')).toBeOnTheScreen();
    await pressButton('Delete');
    expect(store.items.has(getCalculationKey('unreadable'))).toBe(true);

    await pressButton('Delete for good');
    expect(countRecords(store)).toBe(4);
    expect(screen.queryByText('1 record could not be read')).toBeNull();
  });

  it('shows an error for a failed read, and loads on Retry', async () => {
    const { store } = await renderTab('History', SCENARIOS['failing-reads']);
    expect(screen.getByText('Could not load your history')).toBeOnTheScreen();

    store.failsRead = () => false;
    await pressButton('Retry');
    expect(listRowTitles()).toHaveLength(5);
  });

  it('recovers a draft that could not be read at launch', async () => {
    const { store, restart } = await renderFilledForm();
    store.failsRead = (key) => key === 'truebore/draft';
    await restart();
    store.failsRead = () => false;
    await fillFields({ Flow: '7' });
    await advanceTime(1000);
    await openTab('History');
    await pressButton('Load');

    expect(getField('Length')).toHaveDisplayValue('100');
  });
});
