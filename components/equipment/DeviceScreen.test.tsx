import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createSampleForm } from '../../dev/sampleData';
import { SCENARIOS } from '../../dev/scenarios';
import { COPPER_PIPE, renderResult } from '../../test/support/screenSetups';
import { countRecords } from '../../test/support/storeHelpers';
import {
  doublePressButton,
  fillFields,
  getField,
  navigateBack,
  openTab,
  pressButton,
  saveResult,
  selectOption,
} from '../../test/support/userActions';

const PUMP = 'Booster pump';
const VALVE = 'Pressure reducing valve';
const TANK = 'Pressure tank';

async function renderEquipment(name: string, scenario?: Parameters<typeof renderResult>[0]) {
  const app = await renderResult(scenario);
  await pressButton(name);
  return app;
}

/** An answer appears in its card and again in the working. */
function expectRow(label: string | RegExp): void {
  expect(screen.queryAllByLabelText(label)).not.toHaveLength(0);
}

describe('pump', () => {
  it('sizes a well pump with no warning of negative pressure', async () => {
    await renderEquipment(PUMP, SCENARIOS.well);

    expectRow('Total dynamic head: 623.8 ft');
    expectRow('Water horsepower: 1.58 hp');
    expect(screen.queryByText(/Water will not get there/)).toBeNull();
  });

  const TOWER_FORM = createSampleForm(
    [{ ...COPPER_PIPE, sizeIn: 12, lengthFt: 115, riseFt: 115 }],
    { supplyPsi: 40, requiredPsi: 20, devices: { Meter: 8, 'Backflow preventer': 12 } },
  );

  it('boosts by 49.81 psi when friction is negligible', async () => {
    await renderEquipment(PUMP, { draft: TOWER_FORM });

    expectRow('Boost: 49.81 psi');
  });

  it('warns when the boost overpressures the lower floors', async () => {
    await renderEquipment(PUMP, { draft: TOWER_FORM });

    expect(screen.getByText('Above 80 psi on the lower floors')).toBeOnTheScreen();
  });

  it('enters the pressure budget once it is sized', async () => {
    await renderEquipment(PUMP, { draft: TOWER_FORM });
    await pressButton('Done');

    expectRow('Pump: +49.81 psi');
    expectRow('Pressure at the fixture: 20.00 psi');
  });

  it('stays out of the report when it is only looked at', async () => {
    await renderEquipment(PUMP, { draft: TOWER_FORM });
    await navigateBack();

    expect(screen.queryByText(/in the report/)).toBeNull();
  });

  it('asks for a missing pressure', async () => {
    await renderEquipment(PUMP);

    expect(screen.getByText(/Enter the supply pressure/)).toBeOnTheScreen();
  });

  it('says when no pump is needed', async () => {
    await renderEquipment(PUMP);
    await fillFields({ 'Supply pressure': '60', 'Pressure needed': '20' });

    expect(screen.getByText('No pump needed')).toBeOnTheScreen();
  });

  it('rejects zero efficiency', async () => {
    await renderEquipment(PUMP, SCENARIOS.well);
    await fillFields({ 'Pump efficiency': '0' });

    expect(screen.getByText(/to 100 ?%/)).toBeOnTheScreen();
    expect(getField('Pump efficiency')).toHaveDisplayValue('0');
  });
});

describe('valve', () => {
  it('is not needed at 80 psi', async () => {
    await renderEquipment(VALVE);
    await fillFields({ 'Highest supply pressure': '80' });

    expect(screen.getByText('No valve needed')).toBeOnTheScreen();
  });

  it('gives a range up to 80 psi, two stages and the expansion tank reminder', async () => {
    await renderEquipment(VALVE);
    await fillFields({ 'Highest supply pressure': '250', 'Pressure needed': '20' });

    expectRow(/^Set the valve to: [\d.]+–80 psi/);
    expect(screen.getByText('Use two stages')).toBeOnTheScreen();
    expect(screen.getByText('Fit an expansion tank')).toBeOnTheScreen();
  });

  it('says when no setting works', async () => {
    await renderEquipment(VALVE);
    await fillFields({ 'Highest supply pressure': '120', 'Pressure needed': '75' });

    expect(screen.getByText('No setting works')).toBeOnTheScreen();
  });
});

describe('tank', () => {
  it('needs 38.8 gal for 10 gpm on 40/60', async () => {
    await renderEquipment(TANK);

    expectRow('Smallest tank: 38.8 gal');
  });

  it('draws 25.1 gal from an 85 gal tank on 30/50', async () => {
    await renderEquipment(TANK);
    await selectOption('Existing tank');
    await selectOption('30/50');
    await fillFields({ 'Tank volume': '85', Precharge: '28' });

    expectRow('Drawdown: 25.1 gal');
  });

  it.each([
    [{ 'Cut-in': '40', 'Cut-out': '40' }, /Cut-out must be above cut-in/],
    [{ 'Cut-in': '40', 'Cut-out': '60', Precharge: '41' }, /Precharge cannot be above cut-in/],
  ])('rejects %j and keeps the text', async (fields, expectedError) => {
    await renderEquipment(TANK);
    await selectOption('Custom');
    await fillFields(fields);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getField('Cut-out')).toHaveDisplayValue(fields['Cut-out']);
  });
});

describe('in the report', () => {
  it('appears in Detail, Copy and the PDF of the saved record', async () => {
    const { restart, exportedPdfs } = await renderEquipment(TANK, { isPro: true });
    await pressButton('Done');
    await saveResult({ Name: 'Well' });
    await restart();
    await openTab('History');
    await pressButton(/^Well/);
    await pressButton('Copy');
    await pressButton('Export PDF');

    expectRow('Smallest tank: 38.8 gal');
    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining('38.8 gal'));
    expect(exportedPdfs[0].html).toContain('38.8');
  });

  it('updates the same record when sized after a save', async () => {
    const { store } = await renderResult();
    await saveResult();
    await pressButton(TANK);
    await pressButton('Done');
    await saveResult();

    expect(countRecords(store)).toBe(1);
  });

  it('can be left out', async () => {
    await renderEquipment(TANK);
    await pressButton('Leave out of report');
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith(expect.not.stringContaining('38.8'));
  });
});

it('returns to Result when Done is double-tapped', async () => {
  await renderEquipment(TANK);
  await doublePressButton('Done');

  expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
});
