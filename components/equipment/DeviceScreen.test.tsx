import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { SCENARIOS, type Scenario } from '../../dev/scenarios';
import { expectRow } from '../../test/support/screenQueries';
import { renderResult } from '../../test/support/screenSetups';
import {
  doublePressButton,
  fillFields,
  getButton,
  getField,
  navigateBack,
  openTab,
  pressButton,
  saveResult,
  selectOption,
} from '../../test/support/userActions';

const PUMP = /^(Booster|Well) pump/;
const VALVE = /^Pressure reducing valve/;
const TANK = /^Pressure tank/;

async function renderEquipment(name: RegExp, scenario?: Scenario) {
  const app = await renderResult(scenario);
  await pressButton(name);
  return app;
}

function expectText(text: string | RegExp): void {
  expect(screen.queryAllByText(text)).not.toHaveLength(0);
}

describe('pump', () => {
  const TOWER = createSampleDocument({
    system: { values: { lowestPressure: 40 } },
    pipes: [{ sizeId: '12', values: { flow: 10, length: 115, rise: 115 } }],
    devices: [
      { kind: 'loss', lossKind: 'meter', values: { loss: 8 } },
      { kind: 'loss', lossKind: 'backflow', values: { loss: 12 } },
    ],
    outlets: [{ values: { requiredPressure: 20 } }],
  });

  it('enters the pressure budget once it is added', async () => {
    await renderEquipment(PUMP, { draft: TOWER });
    await pressButton('Add pump');

    expectRow(/pump: \+49\.81 psi$/);
    expectRow('Pressure at the fixture: 20.00 psi');
  });

  it('changes nothing while it is only previewed', async () => {
    await renderEquipment(PUMP, { draft: TOWER });
    expectRow('Boost: 49.81 psi');

    await selectOption('Check a pump');
    await navigateBack();
    expect(getButton('Undo')).toBeDisabled();
  });

  it('writes the pressures typed on its screen to the document', async () => {
    await renderEquipment(PUMP);
    await fillFields({ 'Supply pressure': '60', 'Pressure needed': '20' });
    expectText('No pump needed');

    await pressButton('Done');
    expectRow('Pressure at the fixture: 48.93 psi');
  });

  it('keeps its fields and its text while the efficiency is invalid', async () => {
    await renderEquipment(PUMP, SCENARIOS.well);
    await fillFields({ 'Pump efficiency': '0' });
    await pressButton('Done');

    expectText(/to 100 ?%/);
    expect(getField('Pump efficiency')).toHaveDisplayValue('0');
    expect(getButton('Remove pump')).toBeOnTheScreen();
  });

  it('gives the operating range of a curve typed out of order', async () => {
    const draft = createSampleDocument({
      system: { sourceKind: 'open' },
      pipes: [{ materialId: 'pvc', sizeId: '1', values: { flow: 10, length: 300, rise: 115 } }],
      devices: [{ kind: 'tank', position: 'end', switchSetting: '40/60' }],
    });
    await renderEquipment(PUMP, { draft });
    await selectOption('Check a pump');
    await fillFields({ 'Flow 1': '14', 'Head 1': '174', 'Flow 2': '0', 'Head 2': '380' });
    await fillFields({ 'Flow 3': '10', 'Head 3': '275' });

    expectRow(/: 10\.21?–11\.94? GPM$/);
  });

  it('rejects a head that rises with flow', async () => {
    await renderEquipment(PUMP, SCENARIOS['pump-curve']);
    await fillFields({ 'Head 2': '400' });

    expect(screen.getByText('Head must fall as the flow rises.')).toBeOnTheScreen();
  });
});

describe('valve', () => {
  it('gives a range up to 80 psi, two stages and the expansion tank reminder', async () => {
    await renderEquipment(VALVE);
    await fillFields({ 'Highest pressure': '250', 'Pressure needed': '20' });

    expectRow(/^Set the valve to: [\d.]+–80 psi/);
    expectText('Use two stages');
    expectText('Fit an expansion tank');
  });
});

describe('tank', () => {
  it('draws 25.1 gal from an 85 gal tank on 30/50', async () => {
    await renderEquipment(TANK);
    await selectOption('Existing tank');
    await selectOption('30/50');
    await fillFields({ 'Tank volume': '85', Precharge: '28' });

    expectRow('Drawdown: 25.1 gal');
  });

  it('stays in the result after "Existing tank" is selected without a volume', async () => {
    await renderEquipment(TANK);
    await selectOption('40/60');
    await selectOption('Existing tank');
    await navigateBack();

    expect(getButton(/^Pressure tank, .*38\.8 gal/)).toBeOnTheScreen();
  });

  it('rejects a cut-out that equals cut-in, and keeps the text', async () => {
    await renderEquipment(TANK);
    await selectOption('Custom');
    await fillFields({ 'Cut-in': '40', 'Cut-out': '40' });

    expect(screen.getByText(/^Cut-out must be above cut-in/)).toBeOnTheScreen();
    expect(getField('Cut-out')).toHaveDisplayValue('40');
  });

  it('appears in Detail, Copy and the PDF of the saved record', async () => {
    const { restart, exportedPdfs } = await renderEquipment(TANK, { isPro: true });
    await pressButton('Add tank');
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

  it('is added once, and Result stays open, when Add is double-tapped', async () => {
    await renderEquipment(TANK);
    await doublePressButton('Add tank');

    expect(screen.getAllByRole('button', { name: TANK })).toHaveLength(1);
  });
});

it('restores a device with one Undo after Remove is double-tapped', async () => {
  await renderEquipment(/^Meter/, SCENARIOS['short-run']);
  await doublePressButton('Remove meter');
  expectRow('Pressure at the fixture: 21.08 psi');

  await pressButton('Undo');
  expectRow('Pressure at the fixture: 15.08 psi');
});

it('closes when an undo removes its device', async () => {
  await renderEquipment(TANK);
  await pressButton('Add tank');
  await pressButton(TANK);
  await pressButton('Undo');

  expect(getButton('Compare method')).toBeOnTheScreen();
});

it('moves a device to the end of another pipe', async () => {
  await renderEquipment(/^Meter/, SCENARIOS['short-run']);
  await pressButton(/^Pipe 1, The pipe/);
  await selectOption(/^Pipe 2/);
  await selectOption('End of the pipe');

  expect(getButton(/^Pipe 2, The pipe/)).toBeOnTheScreen();
  expect(getField('At a flow of').props.placeholder).toBe('8');
});
