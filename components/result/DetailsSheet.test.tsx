import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime } from '../../test/support/renderApp';
import { queryUpgradeSheet } from '../../test/support/screenQueries';
import { renderFilledForm, renderResult } from '../../test/support/screenSetups';
import { countRecords, delayWrites } from '../../test/support/storeHelpers';
import {
  buyPro,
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

it('shows that the result is saved', async () => {
  await renderResult();
  await saveResult();

  expect(getButton('Saved')).toBeDisabled();
});

it('saves once on a double tap', async () => {
  const { store } = await renderResult();
  await pressButton('Save');
  await doublePressButton('Save');

  expect(countRecords(store)).toBe(1);
});

it('does not ask for Pro when the tenth save is double-tapped', async () => {
  const { store } = await renderResult({ recordCount: 9 });
  await pressButton('Save');
  await doublePressButton('Save');

  expect(countRecords(store)).toBe(10);
  expect(queryUpgradeSheet()).toBeNull();
});

it('keeps the text after a failed write, and saves on the next try', async () => {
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

it('saves a changed result as a new record', async () => {
  const { store } = await renderResult();
  await saveResult();
  await pressButton(/^1″, /);
  await saveResult();

  expect(countRecords(store)).toBe(2);
});

it('completes a save at the free limit once Pro is bought', async () => {
  await renderResult({ recordCount: 10 });
  await saveResult({ Name: 'Eleventh' });
  await buyPro();
  expect(getButton('Saved')).toBeOnTheScreen();

  await navigateBack();
  await openTab('History');
  expect(getButton(/^Eleventh, .*11\.07 psi/)).toBeOnTheScreen();
});

it('keeps the text when the upgrade sheet is cancelled', async () => {
  await renderResult({ recordCount: 10 });
  await saveResult(DETAILS);
  await pressButton('Cancel');

  expectTypedDetails();
});

it('holds the free limit while history has not loaded', async () => {
  const { store } = await renderResult({ recordCount: 10, storageFault: 'slow-read' });
  await saveResult();

  expect(queryUpgradeSheet()).toBeOnTheScreen();
  expect(countRecords(store)).toBe(10);
});

it('calculates and writes one key while 10,000 records are still loading', async () => {
  const { store } = await renderFilledForm({
    ...SCENARIOS['large-history'],
    storageFault: 'slow-read',
  });
  await openTab('History');
  expect(screen.getByLabelText('Loading saved calculations')).toBeOnTheScreen();

  await openTab('Calculator');
  await pressButton('Calculate');
  const setItem = jest.spyOn(store, 'setItem');
  await saveResult();
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(countRecords(store)).toBe(10_001);
});
