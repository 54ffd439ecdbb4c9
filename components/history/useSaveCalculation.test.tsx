import { screen } from '@testing-library/react-native';

import { loadHistory } from '../../test/support/historyBuilders';
import { advanceTime, type RenderedApp } from '../../test/support/renderApp';
import { queryUpgradeSheet } from '../../test/support/screenQueries';
import { renderFilledForm, renderResult } from '../../test/support/screenSetups';
import { countRecords, delayWrites } from '../../test/support/storeHelpers';
import {
  buyPro,
  deleteRow,
  doublePressButton,
  fillFields,
  getButton,
  getField,
  navigateBack,
  openTab,
  pressButton,
  saveResult,
} from '../../test/support/userActions';

const DETAILS = { Name: 'Riser A', Notes: 'Third floor' };

function expectTypedDetails(): void {
  expect(getField('Name')).toHaveDisplayValue(DETAILS.Name);
  expect(getField('Notes')).toHaveDisplayValue(DETAILS.Notes);
}

async function listStoredRecords({ store }: RenderedApp) {
  const { entries } = (await loadHistory(store)).getSnapshot();
  return entries.map(({ name, notes, summary }) => [name, notes, summary.lengthFt]);
}

it('saves once, without the upgrade sheet, when the tenth save is double-tapped', async () => {
  const { store } = await renderResult({ recordCount: 9 });
  await pressButton('Save');
  await doublePressButton('Save');

  expect(countRecords(store)).toBe(10);
  expect(queryUpgradeSheet()).toBeNull();
  expect(getButton('Saved')).toBeDisabled();
});

it('keeps the text after a failed write, and saves on retry', async () => {
  const { store } = await renderResult({ storageFault: 'write' });
  await saveResult(DETAILS);
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expectTypedDetails();

  store.failsWrite = () => false;
  await pressButton('Save');
  expect(countRecords(store)).toBe(1);
});

it('keeps the text when the sheet is closed and reopened', async () => {
  await renderResult();
  await pressButton('Save');
  await fillFields(DETAILS);
  await pressButton('Close');
  await pressButton('Save');

  expectTypedDetails();
});

it.each([
  ['Name', 60],
  ['Notes', 500],
])('refuses %s longer than %i characters', async (label, maxLength) => {
  const { store } = await renderResult();
  await saveResult({ [label]: 'x'.repeat(maxLength + 1) });
  expect(screen.getByText(`at most ${maxLength} characters`, { exact: false })).toBeOnTheScreen();
  expect(countRecords(store)).toBe(0);

  await fillFields({ [label]: 'x'.repeat(maxLength) });
  await pressButton('Save');
  expect(countRecords(store)).toBe(1);
});

it('reports success only after the write resolves', async () => {
  const { store } = await renderResult();
  delayWrites(store, 1000);
  await saveResult();
  expect(screen.queryByText(/^Saved/, { includeHiddenElements: true })).toBeNull();

  await advanceTime(1000);
  expect(getButton('Saved')).toBeOnTheScreen();
});

it('reports a write that fails after the sheet was closed', async () => {
  const { store } = await renderResult({ storageFault: 'write' });
  delayWrites(store, 1000);
  await saveResult(DETAILS);
  await pressButton('Close');
  await advanceTime(1000);

  expect(screen.getByText(/Could not save/)).toBeOnTheScreen();
});

it('saves while history is still loading', async () => {
  const { store } = await renderFilledForm({
    recordCount: 30,
    isPro: true,
    storageFault: 'slow-read',
  });
  await openTab('History');
  expect(screen.getByLabelText('Loading saved calculations')).toBeOnTheScreen();

  await openTab('Calculator');
  await pressButton('Calculate');
  await saveResult();
  expect(countRecords(store)).toBe(31);
});

describe('a saved calculation that was then changed', () => {
  async function openSheetAfterChange() {
    const app = await renderResult();
    await saveResult(DETAILS);
    await navigateBack();
    await fillFields({ Length: '50' });
    await advanceTime(1000);
    await app.restart();
    await pressButton('Calculate');
    await pressButton('Save');
    return app;
  }

  it('keeps its name and notes on Update', async () => {
    const app = await openSheetAfterChange();
    await pressButton('Update');

    expect(await listStoredRecords(app)).toEqual([['Riser A', 'Third floor', 50]]);
  });

  it('leaves the first record unchanged on Save as new', async () => {
    const app = await openSheetAfterChange();
    await fillFields({ Name: 'Riser B' });
    await doublePressButton('Save as new');

    expect(await listStoredRecords(app)).toEqual([
      ['Riser B', 'Third floor', 50],
      ['Riser A', 'Third floor', 100],
    ]);
  });
});

describe('at the free limit', () => {
  it('completes the save once Pro is bought', async () => {
    const app = await renderResult({ recordCount: 10 });
    await saveResult({ Name: 'Eleventh' });
    await buyPro();

    expect(getButton('Saved')).toBeOnTheScreen();
    expect(await listStoredRecords(app)).toContainEqual(['Eleventh', null, 100]);
  });

  it('keeps the text while the user leaves to delete a record', async () => {
    const { store } = await renderResult({ recordCount: 10 });
    await saveResult(DETAILS);
    expect(screen.getByText(/Deleting one in History frees a save/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expectTypedDetails();

    await pressButton('Close');
    await navigateBack();
    await openTab('History');
    await deleteRow(/^Kitchen branch,/);
    await openTab('Calculator');
    await pressButton('Calculate');
    await pressButton('Save');
    expectTypedDetails();

    await pressButton('Save');
    expect(countRecords(store)).toBe(10);
  });
});
