import { screen } from '@testing-library/react-native';

import { HOUSE, ONE_PIPE } from '../../../dev/samples/documents';
import { createSampleDocument, type SampleSystem } from '../../../dev/samples/sampleDocument';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import { getFocusedLabel } from '../../../test/support/screenQueries';
import {
  doublePressButton,
  fillFields,
  getField,
  navigateBack,
  pressButton,
  selectOption,
} from '../../../test/support/userActions';

/** 4.2 IPC fixture units, which take the row of 5 units: 9.4 gpm. */
const THREE_BATHTUBS = { 'fixture:bathtub-private': 3 };

function createDraft(outlet: NonNullable<SampleSystem['outlets']>[number], flow?: number) {
  const values = { length: 100, ...(flow && { flow }) };
  return createSampleDocument({ pipes: [{ sizeId: '1', values }], outlets: [outlet] });
}

async function renderOutlet(draft = ONE_PIPE): Promise<void> {
  await renderApp({ draft });
  await pressButton('From fixtures');
}

function expectAutomaticFlow(text: string): void {
  expect(getField('Flow')).toHaveDisplayValue('');
  expect(getField('Flow')).toHaveProp('placeholder', text);
}

it('replaces a typed flow with 16 gpm for 11.4 fixture units, also on Back', async () => {
  await renderOutlet();
  await fillFields({ 'Bathroom group, flush tank': '2' });
  for (const name of ['Kitchen sink', 'Dishwasher', 'Washing machine (8 lb)']) {
    await pressButton(`Add one ${name}`);
  }
  expect(screen.getByText(/11\.4 /)).toBeOnTheScreen();

  await navigateBack();
  expectAutomaticFlow('16');
});

it('gives 108 gpm for 288 fixture units with flushometers', async () => {
  await renderOutlet();
  await fillFields({ 'Fixture units': '288' });
  await selectOption('Flushometer valves');

  expect(screen.getByLabelText('Peak demand: 108.0 GPM')).toBeOnTheScreen();
});

it('refuses more than 5,000 fixture units', async () => {
  await renderOutlet();
  await fillFields({ 'Fixture units': '5000', Bathtub: '1' });

  expect(screen.getByText(/more fixture units than the IPC table covers/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Peak demand: none yet')).toBeOnTheScreen();
});

it('returns from a typed flow to the fixtures that it replaced', async () => {
  await renderOutlet(createDraft({ values: THREE_BATHTUBS }, 9));
  await pressButton('Use these fixtures');

  expectAutomaticFlow('9.4');
});

it('restores the fixtures with one Undo after a double tap on Clear fixtures', async () => {
  await renderOutlet(createDraft({ values: THREE_BATHTUBS }));
  await doublePressButton('Clear fixtures');
  expect(getField('Bathtub')).toHaveDisplayValue('');

  await navigateBack();
  await pressButton('Undo');
  expectAutomaticFlow('9.4');
});

it('makes a reference list editable and lets it set the flow', async () => {
  await renderOutlet(createDraft({ isReference: true, values: THREE_BATHTUBS }, 12));
  expect(screen.queryByRole('button', { name: 'Add one Bathtub' })).toBeNull();

  await pressButton('Use these fixtures');
  expect(getField('Bathtub')).toHaveDisplayValue('3');
  await navigateBack();
  expectAutomaticFlow('9.4');
});

it('opens on Calculate at the value of a fixture that the method does not list', async () => {
  const draft = createDraft({ values: { 'fixture:lavatory-public': 2 } });
  await renderApp({ draft: { ...draft, system: { ...draft.system, demandMethod: 'iapmo' } } });
  await pressButton('Calculate');
  await advanceTime(1000);
  expect(getFocusedLabel()).toBe('Flow of one Lavatory, public');

  await fillFields({ 'Flow of one Lavatory, public': '0.5' });
  expect(screen.getByLabelText('Peak demand: 1.0 GPM')).toBeOnTheScreen();
});

it('lowers the flow of a fixture under IAPMO', async () => {
  await renderOutlet(createDraft({ values: { 'fixture:shower-head-private': 1 } }));
  await selectOption('IAPMO');
  await fillFields({ 'Flow of one Shower head': '1.5' });

  expect(screen.getByLabelText('Peak demand: 1.5 GPM')).toBeOnTheScreen();
});

it('links the hot side to another hot pipe', async () => {
  await renderApp({ draft: HOUSE });
  await pressButton(/^Kitchen, .*from Cold trunk/);
  await pressButton(/^Kitchen sink, dishwasher/);
  await pressButton(/^Hot water from, Kitchen/);
  await selectOption(/^Hot trunk/);

  expect(screen.getByLabelText('Hot water from, Hot trunk')).toBeOnTheScreen();
});
