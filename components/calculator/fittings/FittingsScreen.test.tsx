import { fireEvent, screen } from '@testing-library/react-native';

import { ONE_PIPE } from '../../../dev/samples/documents';
import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import { SYSTEM_ID } from '../../../lib/calculation/document';
import { setFieldValue } from '../../../lib/calculation/edits/fieldEdits';
import { advanceTime, renderApp } from '../../../test/support/renderApp';
import { getFocusedLabel } from '../../../test/support/screenQueries';
import {
  fillFields,
  getButton,
  getField,
  navigateBack,
  pressButton,
  selectOption,
} from '../../../test/support/userActions';

async function renderFittings(draft = ONE_PIPE): Promise<void> {
  await renderApp({ draft });
  await pressButton(/^Fittings and rise/);
}

it('refuses an invalid count on Done, and reopens on Calculate after Back', async () => {
  await renderFittings();
  await fillFields({ Coupling: '1000' });
  await pressButton('Done');
  expect(screen.getByText(/0 to 999/)).toBeOnTheScreen();

  await navigateBack();
  expect(getButton(/^Fittings and rise/)).toHaveProp('accessibilityHint', 'Has an error');

  await pressButton('Calculate');
  await advanceTime(1000);
  expect(screen.getByText(/0 to 999/)).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('Coupling');
});

it('reads the height as a drop once Drop is selected', async () => {
  await renderFittings();
  await selectOption('Drop');
  await fillFields({ Drop: '50' });
  await navigateBack();

  expect(screen.getByLabelText('Fittings and rise, Down 50 ft')).toBeOnTheScreen();
});

it('does not open a tab on the second tap of a double tap on Done', async () => {
  await renderFittings();
  const touch = { nativeEvent: { pageX: 300, pageY: 810 } };
  fireEvent.press(getButton('Done'), touch);
  await advanceTime(150);
  fireEvent.press(screen.getByLabelText('Settings'), touch);
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeOnTheScreen();
});

it('calculates with an overridden C and shows it', async () => {
  const values = { flow: 8, diameter: 0.6, length: 60 };
  await renderFittings(
    createSampleDocument({ pipes: [{ materialId: 'galvanized-steel', values }] }),
  );
  await fillFields({ 'C value': '80' });
  await pressButton('Done');
  await pressButton('Calculate');

  expect(screen.getByLabelText('Pressure loss: 45.80 psi')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Hazen-Williams C: 80.*overrid/i)).toBeOnTheScreen();
});

it('resets the overrides and their errors', async () => {
  await renderFittings();
  await fillFields({ 'C value': '20', Roughness: '1' });
  expect(screen.getByText(/40 to 160/)).toBeOnTheScreen();

  await pressButton('Reset to new pipe');
  expect(screen.queryByText(/40 to 160/)).toBeNull();
  expect(getField('Roughness')).toHaveDisplayValue('');
});

// 11.07 psi × 1.5.
it('applies the allowance until the pipe has a count of its own', async () => {
  await renderFittings(setFieldValue(ONE_PIPE, SYSTEM_ID, 'fittingAllowance', 50));
  expect(screen.getByLabelText(/^This pipe: .* 16\.6\d psi loss/)).toBeOnTheScreen();

  await pressButton('Add one Coupling');
  expect(screen.getByLabelText(/^This pipe: .* 11\.\d\d psi loss/)).toBeOnTheScreen();
});
