import { fireEvent, screen, within } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { SHORT_RUN } from '../../dev/samples/documents';
import { createSampleDocument } from '../../dev/samples/sampleDocument';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { pressButton } from '../../test/support/userActions';

const UNMEASURED = createSampleDocument({
  system: { values: { lowestPressure: 60 } },
  pipes: [
    { name: 'Service', sizeId: '3/4', values: { flow: 10 } },
    { name: 'Riser', sizeId: '3/4', isRiseRequired: true },
  ],
});

async function openLengths() {
  await renderApp({ draft: UNMEASURED });
  await pressButton(/^Enter lengths/);
}

function getPipeField(pipeName: string, label: string) {
  return within(screen.getByLabelText(pipeName))
    .getAllByLabelText(label)
    .find(({ type }) => String(type) === 'TextInput')!;
}

async function typeAndSubmit(pipeName: string, label: string, text: string) {
  fireEvent.changeText(getPipeField(pipeName, label), text);
  fireEvent(getPipeField(pipeName, label), 'submitEditing');
  await advanceTime(1);
}

function describeFocusedField() {
  const { props } = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1) as TextInput;
  return `${props.accessibilityHint} ${props['aria-label']}`;
}

it('skips an optional rise on Next', async () => {
  await openLengths();

  await typeAndSubmit('Service', 'Length', '60');

  expect(describeFocusedField()).toBe('Riser Length');
});

it('stops at a required rise on Next', async () => {
  await openLengths();

  await typeAndSubmit('Riser', 'Length', '40');

  expect(describeFocusedField()).toBe('Riser Rise');
});

it('leads to the first empty field on Calculate', async () => {
  await openLengths();
  await typeAndSubmit('Service', 'Length', '60');
  await typeAndSubmit('Riser', 'Length', '40');

  await pressButton('Calculate');

  expect(screen.getByText('Enter the rise, or 0 if this pipe is level.')).toBeOnTheScreen();
});

it('opens Result once every length is typed, with a rise changed to a drop', async () => {
  await openLengths();
  await typeAndSubmit('Service', 'Length', '60');
  await typeAndSubmit('Riser', 'Length', '40');
  await pressButton('Drop');
  await typeAndSubmit('Riser', 'Drop', '10');

  await pressButton('Calculate');

  // 60 psi, less 11.07 of friction in 100 ft, plus 4.33 for the drop.
  expect(screen.getAllByText(/53\.26/)[0]).toBeOnTheScreen();
});

it('lists measured pipes too from the outline’s menu', async () => {
  await renderApp({ draft: SHORT_RUN });
  await pressButton('More');

  await pressButton('All lengths');

  expect(getPipeField('Pipe 2', 'Length')).toHaveDisplayValue('45');
});
