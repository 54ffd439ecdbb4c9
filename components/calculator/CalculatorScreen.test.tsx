import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { DRAFT } from '../../lib/storage/storedValues';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { getFocusedLabel } from '../../test/support/screenQueries';
import { renderFilledForm } from '../../test/support/screenSetups';
import {
  changeAppState,
  fillFields,
  getField,
  getMaterialPicker,
  getOption,
  pressButton,
  pressElement,
  selectMaterial,
  selectOption,
  selectUnit,
} from '../../test/support/userActions';

const FLOW_RANGE_ERROR = /more than 0, up to 10,000 GPM/;
const DRAFT_FAILURE = 'Could not keep your entries for next time';

describe('sizes', () => {
  it('fills in the true bore from a size chip', async () => {
    await renderApp();
    await selectOption('3/4');

    expect(getField('Internal diameter')).toHaveDisplayValue('0.785');
  });

  it('keeps the trade size and refills the bore for another type or material', async () => {
    await renderFilledForm();
    await selectOption('Type K');
    expect(getField('Internal diameter')).toHaveDisplayValue('0.745');

    await selectMaterial('PEX');
    expect(getField('Internal diameter')).toHaveDisplayValue('0.671');
    expect(getOption('3/4')).toBeChecked();
  });

  it('empties the diameter and says so when the size is not made', async () => {
    await renderFilledForm();
    await selectOption('8');
    await selectMaterial('PEX');

    expect(getField('Internal diameter')).toHaveDisplayValue('');
    expect(screen.getByText(/8″ is not made in PEX/)).toBeOnTheScreen();
  });

  it('fills in the nominal size for a material with no table', async () => {
    await renderFilledForm();
    await selectMaterial('Cast iron');

    expect(getField('Internal diameter')).toHaveDisplayValue('0.75');
    expect(screen.getByText(/Check the actual bore/)).toBeOnTheScreen();
  });

  it('deselects the chip when a diameter is typed', async () => {
    await renderFilledForm();
    await fillFields({ 'Internal diameter': '0.7' });

    expect(getOption('3/4')).not.toBeChecked();
  });

  it('offers the true bore for a typed trade size', async () => {
    await renderApp();
    await fillFields({ 'Internal diameter': '3/4' });
    await pressButton('3/4″ Type L is 0.785 in inside. Use 0.785');

    expect(getField('Internal diameter')).toHaveDisplayValue('0.785');
  });

  it('lists 11 materials with C and roughness', async () => {
    await renderApp();
    await pressElement(getMaterialPicker());

    expect(screen.getAllByRole('radio')).toHaveLength(11);
    expect(getOption('Cast iron')).toHaveTextContent(/C 130.*0\.26 mm/);
  });

  it('updates the velocity while the flow is typed', async () => {
    await renderFilledForm();
    await fillFields({ Flow: '20' });

    expect(screen.getByLabelText('Velocity: 13.26 ft/s, Too fast')).toBeOnTheScreen();
  });
});

describe('units', () => {
  it('uses a wheel in a sheet on iOS and a dropdown on Android', async () => {
    await renderApp();
    if (Platform.OS === 'ios') await pressButton('Flow unit');

    expect(screen.queryAllByRole('heading', { name: 'Flow unit' })).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
    expect(screen.getAllByLabelText('Flow unit').at(-1)?.props.items).toHaveLength(4);
  });

  it('calculates a length in the selected unit', async () => {
    await renderFilledForm();
    await selectUnit('Length', 'm');
    await fillFields({ Length: '30.48' });
    await pressButton('Calculate');

    expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
  });

  it('states a limit in the selected unit', async () => {
    await renderApp();
    await selectUnit('Internal diameter', 'mm');
    await fillFields({ 'Internal diameter': '1' });

    expect(screen.getByText(/6\.35 to 1,219\.2 mm/)).toBeOnTheScreen();
  });
});

describe('errors', () => {
  it('marks every empty field and focuses the first', async () => {
    await renderApp();
    await pressButton('Calculate');
    await advanceTime(1000);

    for (const label of ['Flow', 'Internal diameter', 'Length']) {
      expect(getField(label)).toHaveProp('accessibilityHint', expect.stringMatching(/Enter/));
    }
    expect(getFocusedLabel()).toBe('Flow');
  });

  it.each(['12abc', '30 m'])('keeps the length %j and does not open Result', async (text) => {
    await renderFilledForm();
    await fillFields({ Length: text });
    await pressButton('Calculate');

    expect(getField('Length')).toHaveDisplayValue(text);
    expect(screen.getByText(getField('Length').props.accessibilityHint)).toBeOnTheScreen();
  });

  it('shows no error while a number is first being typed', async () => {
    await renderApp();
    fireEvent.changeText(getField('Flow'), '0');
    await advanceTime();

    expect(screen.queryByText(FLOW_RANGE_ERROR)).toBeNull();
  });

  it('clears an error as its field is fixed, and keeps the others', async () => {
    await renderApp();
    await fillFields({ Flow: '0', 'Water temperature': '20' });
    expect(screen.getByText(FLOW_RANGE_ERROR)).toBeOnTheScreen();

    fireEvent.changeText(getField('Flow'), '5');
    await advanceTime();
    expect(screen.queryByText(FLOW_RANGE_ERROR)).toBeNull();
    expect(screen.getByText(/33 to 200 °F/)).toBeOnTheScreen();
  });

  it('clears the diameter error when a size chip is selected', async () => {
    await renderApp();
    await fillFields({ 'Internal diameter': '0' });
    await selectOption('1');

    expect(screen.queryByText(/0\.25 to 48 in/)).toBeNull();
  });
});

describe('Clear', () => {
  it('empties the form, and Undo brings it back', async () => {
    await renderFilledForm();
    await pressButton('Clear');
    expect(getField('Flow')).toHaveDisplayValue('');

    await pressButton('Undo');
    expect(getField('Flow')).toHaveDisplayValue('10');
    expect(getOption('3/4')).toBeChecked();
  });

  it('stays cleared after a restart', async () => {
    const { restart } = await renderFilledForm();
    await pressButton('Clear');
    await restart();

    expect(getField('Flow')).toHaveDisplayValue('');
  });

  it('leaves Result when Undo brings back an incomplete form', async () => {
    await renderApp();
    await fillFields({ Flow: '7' });
    await pressButton('Clear');
    await fillFields({ Flow: '10', 'Internal diameter': '1', Length: '100' });
    await pressButton('Calculate');
    await pressButton('Undo');

    expect(getField('Flow')).toHaveDisplayValue('7');
  });
});

describe('draft', () => {
  it.each(['{"schemaVersion":1,"segm', '{"schemaVersion":1,"segments":[]}'])(
    'opens a clean form for the corrupt draft %s',
    async (text) => {
      await renderApp({}, { keyValueStore: createMemoryStore([[DRAFT.key, text]]) });

      expect(getField('Flow')).toHaveDisplayValue('');
      expect(getField('Water temperature')).toHaveDisplayValue('60');
    },
  );

  it('reports a failed write and retries it on backgrounding', async () => {
    const { store, restart } = await renderApp({ storageFault: 'write' });
    await fillFields({ Flow: '14' });
    expect(screen.getByText(DRAFT_FAILURE)).toBeOnTheScreen();

    store.failsWrite = () => false;
    await changeAppState('background');
    await restart();
    expect(getField('Flow')).toHaveDisplayValue('14');
  });
});
