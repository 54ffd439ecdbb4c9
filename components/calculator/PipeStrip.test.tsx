import { screen } from '@testing-library/react-native';

import { createSampleForm } from '../../dev/sampleData';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { getFocusedLabel } from '../../test/support/screenQueries';
import { COPPER_PIPE } from '../../test/support/screenSetups';
import {
  doublePressButton,
  fillFields,
  getField,
  getMaterialPicker,
  getOption,
  pressButton,
  pressElement,
  selectOption,
} from '../../test/support/userActions';

/** Pipe n is 10n ft long, so the Length field identifies the selected pipe. */
function renderPipes(pipeCount: number) {
  const pipes = Array.from({ length: pipeCount }, (_, index) => ({
    ...COPPER_PIPE,
    lengthFt: 10 * (index + 1),
  }));
  return renderApp({ draft: createSampleForm(pipes) });
}

function listPipeChips() {
  return screen.queryAllByLabelText(/^Pipe \d+$/);
}

async function listLengths(): Promise<string[]> {
  const lengths = [];
  for (const chip of listPipeChips()) {
    await pressElement(chip);
    lengths.push(getField('Length').props.value);
  }
  return lengths;
}

it('starts a new pipe from the previous flow and material', async () => {
  await renderApp({ draft: createSampleForm([{ ...COPPER_PIPE, materialId: 'pex' }]) });
  await pressButton('Add another pipe');

  expect(getOption('Pipe 2')).toBeChecked();
  expect(getField('Flow')).toHaveDisplayValue('10');
  expect(getMaterialPicker()).toHaveTextContent(/^PEX/);
  expect(getField('Length')).toHaveDisplayValue('');
});

it('edits only the selected pipe', async () => {
  await renderPipes(2);
  await selectOption('Pipe 2');
  await fillFields({ Length: '77' });

  expect(await listLengths()).toEqual(['10', '77']);
});

it('moves a pipe and keeps it selected', async () => {
  await renderPipes(3);
  await pressButton('Move toward the fixture');

  expect(getOption('Pipe 2')).toBeChecked();
  expect(await listLengths()).toEqual(['20', '10', '30']);
});

it('removes a pipe, and Undo puts it back at its index', async () => {
  await renderPipes(3);
  await selectOption('Pipe 2');
  await pressButton('Remove this pipe');
  expect(await listLengths()).toEqual(['10', '30']);

  await pressButton('Undo');
  expect(await listLengths()).toEqual(['10', '20', '30']);
});

it('keeps an edit made between a removal and its Undo', async () => {
  await renderPipes(2);
  await pressButton('Remove this pipe');
  await fillFields({ Length: '77' });
  await pressButton('Undo');

  expect(await listLengths()).toEqual(['10', '77']);
});

it('loses no pipe when Remove is double-tapped and undone', async () => {
  await renderPipes(2);
  await doublePressButton('Remove this pipe');
  for (const undoButton of screen.getAllByRole('button', { name: 'Undo' })) {
    await pressElement(undoButton);
  }

  expect(await listLengths()).toEqual(['10', '20']);
});

it('restores a pipe once when Undo is double-tapped', async () => {
  await renderPipes(2);
  await pressButton('Remove this pipe');
  await doublePressButton('Undo');

  expect(listPipeChips()).toHaveLength(2);
});

it('refuses a 51st pipe', async () => {
  await renderPipes(50);
  await pressButton('Add a pipe');

  expect(screen.getByText(/at most 50 pipes/)).toBeOnTheScreen();
  expect(listPipeChips()).toHaveLength(50);
});

it('refuses an Undo that would make 51 pipes', async () => {
  await renderPipes(50);
  await pressButton('Remove this pipe');
  await pressButton('Add a pipe');
  await pressButton('Undo');

  expect(screen.getByText(/at most 50 pipes/)).toBeOnTheScreen();
  expect(listPipeChips()).toHaveLength(50);
});

it('brings an error in a hidden pipe into view', async () => {
  await renderPipes(3);
  await selectOption('Pipe 3');
  await fillFields({ Length: '0' });
  await selectOption('Pipe 1');
  await pressButton('Calculate');
  await advanceTime(1000);

  expect(getOption('Pipe 3')).toBeChecked();
  expect(screen.getByText(/1 to 100,000 ft/)).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('Length');
});

it('stops marking a pipe once its error is fixed', async () => {
  await renderPipes(2);
  await fillFields({ Length: '0' });
  expect(getOption('Pipe 1')).toHaveProp('accessibilityHint', 'Has an error');

  await fillFields({ Length: '5' });
  expect(getOption('Pipe 1')).not.toHaveProp('accessibilityHint');
});

it('keeps the errors of a pipe while another of its fields is edited', async () => {
  await renderPipes(2);
  await fillFields({ Length: '0' });
  await fillFields({ Flow: '4' });

  expect(screen.getByText(/1 to 100,000 ft/)).toBeOnTheScreen();
});

it('restores every pipe and the selection after a restart', async () => {
  const { restart } = await renderPipes(3);
  await pressButton('Move toward the fixture');
  await restart();

  expect(getOption('Pipe 2')).toBeChecked();
  expect(await listLengths()).toEqual(['20', '10', '30']);
});
