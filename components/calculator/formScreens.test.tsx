import { screen } from '@testing-library/react-native';

import { createSampleForm } from '../../dev/sampleData';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { getFocusedLabel } from '../../test/support/screenQueries';
import { COPPER_PIPE, renderResult } from '../../test/support/screenSetups';
import {
  doublePressButton,
  fillFields,
  getField,
  navigateBack,
  pressButton,
  pressUndo,
  selectMaterial,
  selectOption,
} from '../../test/support/userActions';

const HOUSE_PIPES = [
  { materialId: 'copper', pipeTypeId: 'copper-type-k', sizeIn: 1, flowGpm: 12, lengthFt: 60 },
  { materialId: 'pex', sizeIn: 0.75, flowGpm: 8, lengthFt: 45, riseFt: 22 },
] as const;

async function renderFormScreen(buttonName: string, draft = createSampleForm([COPPER_PIPE])) {
  await renderApp({ draft });
  await pressButton(buttonName);
}

async function finishAndCalculate(): Promise<void> {
  await pressButton('Done');
  await pressButton('Calculate');
}

describe('Fittings and rise', () => {
  it('leaves the house run short with two insert elbows', async () => {
    const supply = { supplyPsi: 45, requiredPsi: 20, devices: { Meter: 6 } };
    await renderApp({ draft: createSampleForm([...HOUSE_PIPES], supply) });
    await selectOption('Pipe 2');
    await pressButton('Fittings and rise');
    await pressButton('Add one 90° elbow');
    await pressButton('Add one 90° elbow');
    await finishAndCalculate();

    expect(screen.getByLabelText('Pressure at the fixture: 15.08 psi')).toBeOnTheScreen();
    expect(screen.getByText(/short/i)).toBeOnTheScreen();
  });

  it('stays open on a count above 999', async () => {
    await renderFormScreen('Fittings and rise');
    await fillFields({ Coupling: '1000' });
    await pressButton('Done');

    expect(screen.getByText(/0 to 999/)).toBeOnTheScreen();
  });

  it('warns of static pressure above 80 psi after a drop', async () => {
    await renderFormScreen('Fittings and rise', createSampleForm([COPPER_PIPE], { supplyPsi: 70 }));
    await selectOption('Drop');
    await fillFields({ Drop: '50' });
    await finishAndCalculate();

    expect(screen.getByText('Static pressure is above 80 psi')).toBeOnTheScreen();
  });

  it('opens on Calculate when the rise is longer than its pipe', async () => {
    await renderApp({ draft: createSampleForm([...HOUSE_PIPES]) });
    await selectOption('Pipe 2');
    await fillFields({ Length: '20' });
    await selectOption('Pipe 1');
    await pressButton('Calculate');
    await advanceTime(1000);

    expect(screen.getByText(/rise cannot be more than the pipe’s length/)).toBeOnTheScreen();
    expect(getFocusedLabel()).toBe('Rise');
  });

  it('calculates with an overridden C and shows it', async () => {
    await renderApp();
    await selectMaterial('Galvanized steel');
    await fillFields({ Flow: '8', 'Internal diameter': '0.6', Length: '60' });
    await pressButton('Fittings and rise');
    await fillFields({ 'C value': '80' });
    await finishAndCalculate();

    expect(screen.getByLabelText('Pressure loss: 45.80 psi')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Hazen-Williams C: 80.*overrid/i)).toBeOnTheScreen();
  });

  it('resets the overrides and their errors', async () => {
    await renderFormScreen('Fittings and rise');
    await fillFields({ 'C value': '20', Roughness: '1' });
    expect(screen.getByText(/40 to 160/)).toBeOnTheScreen();

    await pressButton('Reset to new pipe');
    expect(screen.queryByText(/40 to 160/)).toBeNull();
    expect(getField('Roughness')).toHaveDisplayValue('');
  });
});

describe('Supply pressure', () => {
  const createDeviceForm = (devices: Record<string, number>) =>
    createSampleForm([COPPER_PIPE], { supplyPsi: 60, devices });

  it('meets the pressure needed on the house run', async () => {
    await renderFormScreen('Supply pressure', createSampleForm([...HOUSE_PIPES]));
    await pressButton('Meter');
    await fillFields({ 'Supply pressure': '45', 'Meter loss': '6', 'Pressure needed': '20' });
    await finishAndCalculate();

    expect(screen.getByLabelText('Pressure at the fixture: 20.31 psi')).toBeOnTheScreen();
    expect(screen.queryByText(/short/i)).toBeNull();
  });

  it('fills in the pressure needed from a fixture', async () => {
    await renderFormScreen('Supply pressure');
    await pressButton('Pick by fixture');
    await selectOption(/^Shower, pressure-balanced/);

    expect(getField('Pressure needed')).toHaveDisplayValue('20');
  });

  it('opens on Calculate when a pressure is out of range', async () => {
    await renderResult({ draft: createSampleForm([COPPER_PIPE], { supplyPsi: 501 }) });

    expect(screen.getByText(/0 to 500 psi/)).toBeOnTheScreen();
  });

  it('stops at 20 devices', async () => {
    const entries = Array.from({ length: 19 }, (_, index) => [`Valve ${index}`, 1]);
    await renderFormScreen('Supply pressure', createDeviceForm(Object.fromEntries(entries)));
    await doublePressButton('Filter');

    expect(screen.getAllByLabelText(/ loss$/)).toHaveLength(20);
    expect(screen.getByText(/at most 20 devices/)).toBeOnTheScreen();
  });

  it('brings back two removed devices when both removals are undone', async () => {
    await renderFormScreen('Supply pressure', createDeviceForm({ Meter: 6, Filter: 3 }));
    await pressButton('Remove Meter');
    await pressButton('Remove Filter');
    await pressUndo('Removed Meter');
    await pressUndo('Removed Filter');

    expect(getField('Meter loss')).toHaveDisplayValue('6');
    expect(getField('Filter loss')).toHaveDisplayValue('3');
  });

  it('keeps an edit made between the removal of a device and its Undo', async () => {
    await renderFormScreen('Supply pressure', createDeviceForm({ Meter: 6 }));
    await pressButton('Remove Meter');
    await fillFields({ 'Pressure needed': '25' });
    await pressButton('Undo');

    expect(getField('Meter loss')).toHaveDisplayValue('6');
    expect(getField('Pressure needed')).toHaveDisplayValue('25');
  });
});

describe('From fixtures', () => {
  it('fills the flow with 16 gpm for a house of 11.4 fixture units', async () => {
    await renderFormScreen('From fixtures');
    await fillFields({ 'Bathroom group, flush tank': '2' });
    for (const name of ['Kitchen sink', 'Dishwasher', 'Washing machine (8 lb)']) {
      await pressButton(`Add one ${name}`);
    }
    expect(screen.getByText(/11\.4 /)).toBeOnTheScreen();

    await pressButton('Use this flow');
    expect(getField('Flow')).toHaveDisplayValue('16');
  });

  it('gives 108 gpm for 288 fixture units with flushometers', async () => {
    await renderFormScreen('From fixtures');
    await fillFields({ 'Fixture units': '288' });
    await selectOption('Flushometer valves');

    expect(screen.getByLabelText('Peak demand: 108.0 GPM')).toBeOnTheScreen();
  });

  it('refuses more than 5,000 fixture units', async () => {
    await renderFormScreen('From fixtures');
    await fillFields({ 'Fixture units': '5000', Bathtub: '1' });

    expect(screen.getByText(/stops at 5,000/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use this flow' })).toBeNull();
  });

  it('keeps the fixture list with the pipe until the flow is typed over', async () => {
    await renderFormScreen('From fixtures');
    await fillFields({ Bathtub: '3' });
    await pressButton('Use this flow');
    await pressButton('Calculate');
    expect(screen.getByLabelText(/Bathtub/)).toBeOnTheScreen();

    await navigateBack();
    await fillFields({ Flow: '9' });
    await pressButton('Calculate');
    expect(screen.queryByLabelText(/Bathtub/)).toBeNull();
  });

  it('returns cleared fixtures to their own pipe on Undo', async () => {
    await renderFormScreen('From fixtures', createSampleForm([...HOUSE_PIPES]));
    await fillFields({ Bathtub: '3' });
    await pressButton('Clear fixtures');
    await navigateBack();
    await selectOption('Pipe 2');
    await pressButton('Undo');
    await selectOption('Pipe 1');
    await pressButton('From fixtures');

    expect(getField('Bathtub')).toHaveDisplayValue('3');
  });
});
