import { screen } from '@testing-library/react-native';

import { createSampleDocument } from '../../dev/samples/sampleDocument';
import type { SavedCalculation } from '../../lib/calculation/record';
import { createHistoryKeyValueStore, createTestRecord } from '../../test/support/historyBuilders';
import { listRowTitles } from '../../test/support/historyQueries';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { renderTab } from '../../test/support/screenSetups';
import { countRecords, delayWrites } from '../../test/support/storeHelpers';
import {
  doublePressButton,
  fillFields,
  getButton,
  getField,
  getOption,
  navigateBack,
  openTab,
  pressButton,
  pressUndo,
} from '../../test/support/userActions';

async function renderDetail(overrides: Partial<SavedCalculation> = {}) {
  const keyValueStore = createHistoryKeyValueStore(
    createTestRecord({ name: 'Riser A', ...overrides }),
  );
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

describe('a record whose outcome differs under the current solver', () => {
  async function renderOutdatedDetail() {
    const app = await renderTab('History', { hasOutdatedRecord: true, isPro: true });
    await pressButton(/^Older job, .*Needs recalculating, /);
    return app;
  }

  it('shows and exports the saved figure, with a warning', async () => {
    const { exportedPdfs } = await renderOutdatedDetail();
    expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
    // 11.07 psi × 110 ft / 100 ft
    expect(screen.getByText(/now gives 12\.18\spsi loss/)).toBeOnTheScreen();

    await pressButton('Export PDF');
    expect(exportedPdfs[0].html).toContain('These are the figures as saved');
  });

  it('opens Result on Recalculate and leaves the record unchanged', async () => {
    const { store } = await renderOutdatedDetail();
    store.failsWrite = (key) => key.includes('calculation');
    await pressButton('Recalculate');

    expect(screen.getByLabelText('Pressure loss: 12.18 psi')).toBeOnTheScreen();
    expect(getButton('Save')).toBeEnabled();
  });
});

it('offers a retry when the record cannot be read', async () => {
  const { store } = await renderTab('History', { recordCount: 1 });
  store.failsRead = () => true;
  await pressButton(/^Riser A/);
  store.failsRead = () => false;
  await pressButton('Try again');

  expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Recalculate' })).toBeNull();
});

describe('Edit', () => {
  it('renames the record in Detail, History and storage, at the free limit', async () => {
    const { restart } = await renderTab('History', { recordCount: 10 });
    await pressButton(/^Riser A,/);
    await renameCalculation('Riser B');
    expect(screen.getByRole('heading', { name: 'Riser B' })).toBeOnTheScreen();

    await navigateBack();
    expect(listRowTitles()[0]).toBe('Riser B');

    await restart();
    await openTab('History');
    expect(listRowTitles()[0]).toBe('Riser B');
  });

  it('keeps the typed text after a failed write, and discards it on Close', async () => {
    const { store } = await renderDetail();
    store.failsWrite = () => true;
    await renameCalculation('Riser B');
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getField('Name')).toHaveDisplayValue('Riser B');

    await pressButton('Close');
    await pressButton('Edit');
    expect(getField('Name')).toHaveDisplayValue('Riser A');
  });
});

describe('Load into calculator', () => {
  it('restores the values and the pipe type, under this phone’s decimal separator', async () => {
    const sample = createSampleDocument({
      pipes: [{ pipeTypeId: 'copper-type-k', sizeId: '3/4' }],
    });
    const { document } = createTestRecord();
    const fields = {
      flow: { text: '0,63', unit: 'lps' },
      length: { text: '33,3', unit: 'm' },
    } as const;
    const pipes = [{ ...sample.pipes[0], id: document.pipes[0].id, fields }];
    await renderDetail({ document: { ...document, decimalSeparator: ',', pipes } });
    await pressButton('Load into calculator');

    expect(getField('Flow')).toHaveDisplayValue('0.63');
    expect(getField('Length')).toHaveDisplayValue('33.3');
    for (const name of ['Type K', '3/4']) expect(getOption(name)).toBeChecked();
  });

  it('restores the replaced document on Undo, after a double tap', async () => {
    await renderApp({ recordCount: 1 });
    await fillFields({ Flow: '77' });
    await openTab('History');
    await pressButton(/^Riser A/);
    await doublePressButton('Load into calculator');
    await pressUndo(/^Loaded/);

    expect(getField('Flow')).toHaveDisplayValue('77');
  });
});

describe('Delete', () => {
  it('deletes nothing when the confirmation is canceled', async () => {
    const { store } = await renderDetail();
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(countRecords(store)).toBe(1);
  });

  it('returns to History with one Undo, which restores the edited record', async () => {
    await renderDetail();
    await renameCalculation('Riser B');
    await pressButton('Delete');
    await doublePressButton('Delete');
    expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(listRowTitles()).toEqual(['Riser B']);
  });

  it('stays open when the delete fails', async () => {
    const { store } = await renderDetail();
    store.failsWrite = () => true;
    await confirmDelete();

    expect(screen.getByText(/Could not delete/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Riser A' })).toBeOnTheScreen();
  });

  it('does not close another screen when a slow delete finishes', async () => {
    const { store } = await renderDetail();
    delayWrites(store, 1000);
    await confirmDelete();
    await navigateBack();
    await openTab('Settings');
    await pressButton(/^Prepared by/);
    await advanceTime(1000);

    expect(getField('Company')).toBeOnTheScreen();
  });
});
