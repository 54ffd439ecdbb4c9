import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { DRAFT_KEY } from '../../lib/calculation/draft';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { getFocusedLabel } from '../../test/support/screenQueries';
import { renderFilledForm } from '../../test/support/screenSetups';
import {
  changeAppState,
  doublePressButton,
  fillFields,
  getButton,
  getField,
  getMaterialPicker,
  getOption,
  pressButton,
  pressElement,
  selectMaterial,
  selectOption,
} from '../../test/support/userActions';

const FLOW_RANGE_ERROR = /more than 0, up to 10,000 GPM/;

describe('sizes', () => {
  it('gives a first result from two numbers, a chip and Calculate', async () => {
    await renderApp();
    await fillFields({ Flow: '10', Length: '100' });
    await selectOption('3/4');
    expect(getField('Internal diameter')).toHaveDisplayValue('0.785');

    await pressButton('Calculate');
    expect(screen.getByLabelText('Pressure loss: 11.07 psi')).toBeOnTheScreen();
  });

  it('empties the diameter and shows an error when the size is not made', async () => {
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

  it('deselects the chip for a typed trade size, and offers its true diameter', async () => {
    await renderFilledForm();
    await fillFields({ 'Internal diameter': '0.75' });
    expect(getOption('3/4')).not.toBeChecked();

    await pressButton('3/4″ Type L is 0.785 in inside. Use 0.785');
    expect(getField('Internal diameter')).toHaveDisplayValue('0.785');
  });

  it('lists 11 materials with C and roughness', async () => {
    await renderApp();
    await pressElement(getMaterialPicker());

    expect(screen.getAllByRole('radio')).toHaveLength(11);
    expect(getOption('Cast iron')).toHaveTextContent(/C 130.*0\.26 mm/);
  });

  it('uses a wheel in a sheet on iOS and a dropdown on Android for units', async () => {
    await renderApp();
    if (Platform.OS === 'ios') await pressButton('Flow unit');

    expect(screen.queryAllByRole('heading', { name: 'Flow unit' })).toHaveLength(
      Platform.OS === 'ios' ? 1 : 0,
    );
    expect(screen.getAllByLabelText('Flow unit').at(-1)?.props.items).toHaveLength(7);
  });
});

describe('footer', () => {
  it('updates the velocity and the status while the flow is typed', async () => {
    await renderFilledForm();
    await fillFields({ Flow: '20' });

    expect(screen.getByLabelText('Velocity: 13.26 ft/s, Too fast')).toBeOnTheScreen();
  });

  it('gives the velocity but no status before there is a length', async () => {
    await renderFilledForm();
    await fillFields({ Length: '' });

    expect(screen.getByLabelText('Velocity: 6.63 ft/s')).toBeOnTheScreen();
  });

  // 30 - 11.07 leaves 18.93 psi.
  it('shows a pressure shortfall although the velocity is within its limit', async () => {
    const draft = createSampleDocument({
      system: { values: { lowestPressure: 30 } },
      pipes: [{ sizeId: '3/4', values: { flow: 10, length: 100 } }],
      outlets: [{ values: { requiredPressure: 20 } }],
    });
    await renderApp({ draft });

    expect(screen.getByLabelText('Velocity: 6.63 ft/s, 1.07 psi short')).toBeOnTheScreen();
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

  it('keeps a length that is not a number, and does not open Result', async () => {
    await renderFilledForm();
    await fillFields({ Length: '12abc' });
    await pressButton('Calculate');

    expect(getField('Length')).toHaveDisplayValue('12abc');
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

describe('Undo', () => {
  it('restores the form with one Undo after a double tap on Clear', async () => {
    await renderFilledForm();
    await doublePressButton('Clear');
    expect(getField('Flow')).toHaveDisplayValue('');

    await pressButton('Undo');
    await pressButton('Undo');
    expect(getField('Flow')).toHaveDisplayValue('10');
    expect(getOption('3/4')).toBeChecked();
  });

  it('restores the C value and pipe type that a change of material discarded', async () => {
    const pipe = { pipeTypeId: 'copper-type-k', values: { cValue: 100, roughness: 0.5 } };
    await renderApp({ draft: createSampleDocument({ pipes: [pipe] }) });
    await selectMaterial('PEX');
    await pressButton('Undo');

    expect(getMaterialPicker()).toHaveTextContent(/^CopperOverridden: C 100.*0\.5\smm/);
    expect(getOption('Type K')).toBeChecked();
  });

  it('goes back several edits from the history, and redoes the first of them', async () => {
    await renderFilledForm();
    await fillFields({ Flow: '12', Length: '80' });
    fireEvent(getButton('Undo'), 'longPress');
    await pressButton('Change Flow, Undo 2 edits');
    expect(getField('Flow')).toHaveDisplayValue('10');

    await pressButton('Redo');
    expect(getField('Flow')).toHaveDisplayValue('12');
    expect(getField('Length')).toHaveDisplayValue('100');
  });
});

describe('draft', () => {
  it('stays cleared after a restart', async () => {
    const { restart } = await renderFilledForm();
    await pressButton('Clear');
    await restart();

    expect(getField('Flow')).toHaveDisplayValue('');
  });

  it.each(['{"schemaVersion":1,"segm', '{"schemaVersion":1,"segments":[]}'])(
    'opens a clean form for the corrupt draft %s',
    async (text) => {
      await renderApp({}, { keyValueStore: createMemoryStore([[DRAFT_KEY, text]]) });

      expect(getField('Flow')).toHaveDisplayValue('');
      expect(getField('Water temperature')).toHaveDisplayValue('60');
    },
  );

  it('reports a failed write and retries it on backgrounding', async () => {
    const { store, restart } = await renderApp({ storageFault: 'write' });
    await fillFields({ Flow: '14' });
    await advanceTime(1000);
    expect(screen.getByText('Could not keep your entries for next time')).toBeOnTheScreen();

    store.failsWrite = () => false;
    await changeAppState('background');
    await restart();
    expect(getField('Flow')).toHaveDisplayValue('14');
  });
});
