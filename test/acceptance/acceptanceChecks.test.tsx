import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { listRowTitles } from '../support/historyQueries';
import { advanceTime, renderApp } from '../support/renderApp';
import { getSettingsScheme, queryUpgradeSheet } from '../support/screenQueries';
import { renderResult, renderTab } from '../support/screenSetups';
import { countRecords } from '../support/storeHelpers';
import {
  buyPro,
  deleteRow,
  fillFields,
  getField,
  getMaterialPicker,
  getOption,
  navigateBack,
  openTab,
  pressButton,
  saveResult,
  selectMaterial,
  selectOption,
  selectUnit,
  swipeRow,
} from '../support/userActions';

const RED_BANNER = 'Velocity is above 8 ft/s';
const FULL_SWIPE_DISTANCE = 600;

/** Copper and Hazen-Williams are the defaults. */
async function enterFirstCheckInputs(): Promise<void> {
  await renderApp();
  await fillFields({ Flow: '10', 'Internal diameter': '0.75', Length: '100' });
}

function listResultLabels(): string[] {
  return screen
    .getAllByLabelText(/^(Pressure loss|Head loss|Velocity)/)
    .map((row) => row.props['aria-label']);
}

function expectOnlyRiserRow(): void {
  expect(listRowTitles()).toEqual(['Riser A']);
  expect(screen.getByRole('button', { name: /^Riser A, .*11\.07 psi/ })).toBeOnTheScreen();
}

it('check 1: calculates with Hazen-Williams', async () => {
  await enterFirstCheckInputs();
  await pressButton('Calculate');

  expect(screen.getByLabelText(/^Velocity: 7\.26 ft\/s/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Head loss: 31.91 ft')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pressure loss: 13.82 psi')).toBeOnTheScreen();
  expect(screen.queryByText(RED_BANNER)).toBeNull();
});

it('check 2: warns of high velocity', async () => {
  await enterFirstCheckInputs();
  await fillFields({ Flow: '12' });
  await pressButton('Calculate');

  expect(screen.getByLabelText(/^Velocity: 8\.71 ft\/s/)).toBeOnTheScreen();
  expect(screen.getByText(RED_BANNER)).toBeOnTheScreen();
});

it('check 3: calculates with Darcy-Weisbach', async () => {
  await enterFirstCheckInputs();
  await selectOption('Darcy-Weisbach');
  await pressButton('Calculate');

  expect(screen.getByLabelText('Reynolds number: 37,300')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friction factor: 0.0225')).toBeOnTheScreen();
  expect(screen.getByLabelText('Head loss: 29.47 ft')).toBeOnTheScreen();
});

it('check 4: gives the same result for 1 L/s and 15.85 gpm', async () => {
  await renderApp();
  await fillFields({ Flow: '15.85', 'Internal diameter': '1', Length: '100' });
  await pressButton('Calculate');
  const gpmLabels = listResultLabels();

  await navigateBack();
  await selectUnit('Flow', 'L/s');
  await fillFields({ Flow: '1' });
  await pressButton('Calculate');

  expect(screen.getByLabelText(/^Flow: 1 L\/s/)).toBeOnTheScreen();
  expect(listResultLabels()).toEqual(gpmLabels);
});

it('check 5: rejects a diameter of 0', async () => {
  await enterFirstCheckInputs();
  await fillFields({ 'Internal diameter': '0' });
  await pressButton('Calculate');

  expect(screen.getByText(/0\.25 to 48 in/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Pressure loss/)).toBeNull();
});

it('check 6: shows a saved result in History and Detail', async () => {
  await renderResult();
  const resultLabels = listResultLabels();
  await saveResult({ Name: 'Riser A' });
  await navigateBack();
  await openTab('History');
  expectOnlyRiserRow();

  await pressButton(/^Riser A/);
  expect(listResultLabels()).toEqual(resultLabels);
});

it('check 7: opens the upgrade sheet in place of an eleventh save', async () => {
  const { store } = await renderResult({ recordCount: 10 });
  await saveResult();

  expect(queryUpgradeSheet()).toBeOnTheScreen();
  expect(countRecords(store)).toBe(10);
});

describe.each([
  ['a swipe', () => swipeRow(/^Riser A/, FULL_SWIPE_DISTANCE)],
  ['the screen reader action', () => deleteRow(/^Riser A/)],
])('check 8: a row deleted by %s', (_, deleteRiser) => {
  it('returns on Undo within 5 s', async () => {
    await renderTab('History', { recordCount: 1 });
    await deleteRiser();
    expect(listRowTitles()).toEqual([]);

    await advanceTime(4900);
    await pressButton('Undo');
    expectOnlyRiserRow();
  });

  it('is gone after a restart without Undo', async () => {
    const { restart } = await renderTab('History', { recordCount: 1 });
    await deleteRiser();
    await restart();
    await openTab('History');

    expect(screen.getByText('No saved calculations yet')).toBeOnTheScreen();
  });
});

it('check 9: opens the upgrade sheet for Export PDF and for the dark theme', async () => {
  const { exportedPdfs } = await renderResult();
  await pressButton('Export PDF');
  expect(queryUpgradeSheet()).toBeOnTheScreen();
  expect(exportedPdfs).toEqual([]);

  await pressButton('Cancel');
  await navigateBack();
  await openTab('Settings');
  await selectOption('Dark');
  expect(queryUpgradeSheet()).toBeOnTheScreen();
});

describe('check 10: buying Pro', () => {
  async function upgradeInSettings() {
    const app = await renderResult({ recordCount: 10 });
    screen.getByText('Test ad');
    await navigateBack();
    await openTab('Settings');
    await pressButton('Upgrade to Pro');
    await buyPro();
    await pressButton('Done');
    return app;
  }

  it('allows the dark theme', async () => {
    await upgradeInSettings();
    await selectOption('Dark');

    expect(getSettingsScheme()).toBe('dark');
  });

  it('removes the ad, shares the PDF and saves an eleventh calculation', async () => {
    const { store, exportedPdfs } = await upgradeInSettings();
    await openTab('Calculator');
    await pressButton('Calculate');
    await pressButton('Export PDF');
    await saveResult();

    expect(screen.queryByText('Test ad')).toBeNull();
    expect(exportedPdfs).toHaveLength(1);
    expect(countRecords(store)).toBe(11);
  });
});

describe('check 11: offline', () => {
  it('calculates and saves', async () => {
    const { store } = await renderResult(SCENARIOS.offline);
    await saveResult();

    expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
    expect(countRecords(store)).toBe(1);
  });

  it('says that the store is unavailable on buying', async () => {
    await renderTab('Settings', SCENARIOS.offline);
    await pressButton('Upgrade to Pro');
    await buyPro();

    expect(screen.getByText('Store unavailable — try again when online')).toBeOnTheScreen();
  });
});

it('check 12: restores a half-filled form after a force-quit', async () => {
  const { restart } = await renderApp();
  await fillFields({ Flow: '12.', 'Internal diameter': '1 1/' });
  await selectMaterial('PEX');
  await selectUnit('Length', 'm');
  await selectOption('Darcy-Weisbach');
  await restart();

  expect(getField('Flow')).toHaveDisplayValue('12.');
  expect(getField('Internal diameter')).toHaveDisplayValue('1 1/');
  expect(getField('Length')).toHaveDisplayValue('');
  expect(screen.getByText('m', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(getMaterialPicker()).toHaveTextContent(/^PEX/);
  expect(getOption('Darcy-Weisbach')).toBeChecked();
});
