import { screen } from '@testing-library/react-native';

import { createSampleForm } from '../../dev/sampleData';
import { createSavedCalculation } from '../../test/support/builders';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { listRowNames } from '../../test/support/screenQueries';
import { COPPER_PIPE, renderResult, renderTab } from '../../test/support/screenSetups';
import { countRecords, createStoreWith, delayWrites } from '../../test/support/storeHelpers';
import {
  doublePressButton,
  fillFields,
  getField,
  getOption,
  navigateBack,
  openTab,
  pressButton,
  saveResult,
} from '../../test/support/userActions';

async function renderDetail(overrides: Parameters<typeof createSavedCalculation>[0] = {}) {
  const keyValueStore = createStoreWith(createSavedCalculation({ name: 'Riser A', ...overrides }));
  const app = await renderTab('History', {}, { keyValueStore });
  await pressButton(/^Riser A/);
  return app;
}

async function renameCalculation(name: string): Promise<void> {
  await pressButton('Edit');
  await fillFields({ Name: name });
  await pressButton('Save');
}

async function confirmDelete(): Promise<void> {
  await pressButton('Delete');
  await pressButton('Delete');
}

it('shows the stored values and does not recompute them', async () => {
  await renderDetail({ pressureLossPsi: 12.34, headLossFt: 56.78, notes: 'Third floor' });

  expect(screen.getByLabelText('Pressure loss: 12.34 psi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Head loss: 56.78 ft')).toBeOnTheScreen();
  expect(screen.getByText('Third floor')).toBeOnTheScreen();
});

describe('Edit', () => {
  it('renames the record in Detail, History and storage', async () => {
    const { restart } = await renderDetail();
    await renameCalculation('Riser B');
    expect(screen.getByRole('heading', { name: 'Riser B' })).toBeOnTheScreen();

    await navigateBack();
    expect(listRowNames()).toEqual(['Riser B, 11.07 psi']);

    await restart();
    await openTab('History');
    expect(listRowNames()).toEqual(['Riser B, 11.07 psi']);
  });

  it('keeps the typed text and the stored name after a failed write', async () => {
    const { store } = await renderDetail();
    store.failsWrite = () => true;
    await renameCalculation('Riser B');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Riser B');

    await pressButton('Close');
    expect(screen.getByRole('heading', { name: 'Riser A' })).toBeOnTheScreen();
  });

  it('works at the free limit', async () => {
    await renderTab('History', { recordCount: 10 });
    await pressButton(/^Riser A,/);
    await renameCalculation('Riser B');

    expect(screen.getByRole('heading', { name: 'Riser B' })).toBeOnTheScreen();
  });
});

describe('Load into calculator', () => {
  it('restores the original values, units and pipe type', async () => {
    const draft = createSampleForm([
      {
        ...COPPER_PIPE,
        pipeTypeId: 'copper-type-k',
        flow: { text: '0.63', unit: 'lps' },
        length: { text: '33.3', unit: 'm' },
      },
    ]);
    await renderResult({
      draft: { ...draft, method: 'dw', temperature: { text: '21.5', unit: 'c' } },
    });
    await saveResult({ Name: 'Metric' });
    await navigateBack();
    await pressButton('Clear');
    await openTab('History');
    await pressButton(/^Metric/);
    await pressButton('Load into calculator');

    expect(getField('Flow')).toHaveDisplayValue('0.63');
    expect(getField('Length')).toHaveDisplayValue('33.3');
    expect(getField('Water temperature')).toHaveDisplayValue('21.5');
    for (const name of ['Type K', '3/4', 'Darcy-Weisbach']) expect(getOption(name)).toBeChecked();
    for (const symbol of ['L/s', 'm', '°C']) {
      expect(screen.getByText(symbol, { includeHiddenElements: true })).toBeOnTheScreen();
    }
  });

  it('restores a whole supply run', async () => {
    await renderTab('History', { recordCount: 5 });
    await pressButton(/^Top-floor shower/);
    await pressButton('Load into calculator');
    await pressButton('Calculate');

    expect(screen.getByLabelText('Pressure at the fixture: 15.08 psi')).toBeOnTheScreen();
  });

  it('brings back the replaced form on Undo', async () => {
    await renderApp({ recordCount: 1 });
    await fillFields({ Flow: '77' });
    await openTab('History');
    await pressButton(/^Riser A/);
    await pressButton('Load into calculator');
    await pressButton('Undo');

    expect(getField('Flow')).toHaveDisplayValue('77');
  });
});

describe('Delete', () => {
  it('deletes nothing when the confirmation is cancelled', async () => {
    const { store } = await renderDetail();
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(countRecords(store)).toBe(1);
  });

  it('returns to History, where Undo restores the edited record', async () => {
    await renderDetail();
    await renameCalculation('Riser B');
    await confirmDelete();
    expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(listRowNames()).toEqual(['Riser B, 11.07 psi']);
  });

  it('stays open when the delete fails', async () => {
    const { store } = await renderDetail();
    store.failsWrite = () => true;
    await confirmDelete();

    expect(screen.getByText(/Could not delete/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Riser A' })).toBeOnTheScreen();
  });

  it('offers one Undo when the confirmation is double-tapped', async () => {
    await renderDetail();
    await pressButton('Delete');
    await doublePressButton('Delete');

    expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(1);
  });

  it('does not close another screen when a slow delete finishes', async () => {
    const { store } = await renderDetail();
    delayWrites(store, 1000);
    await confirmDelete();
    await navigateBack();
    await openTab('Settings');
    await pressButton('Prepared by');
    await advanceTime(1000);

    expect(getField('Company')).toBeOnTheScreen();
  });
});
