import { screen } from '@testing-library/react-native';

import { ONE_PIPE, SHORT_RUN } from '../../../dev/samples/documents';
import { createSampleDocument } from '../../../dev/samples/sampleDocument';
import { SYSTEM_ID } from '../../../lib/calculation/document';
import { clearFields, setFieldValue } from '../../../lib/calculation/edits/fieldEdits';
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

it('leaves the house run short with two insert elbows', async () => {
  await renderApp({ draft: clearFields(SHORT_RUN, 'pipe-2', ['fitting:elbow-90']) });
  await pressButton(/^Pipe 2/);
  await pressButton(/^Fittings/);
  await pressButton('Add one 90° elbow');
  await pressButton('Add one 90° elbow');
  await pressButton('Done');
  await pressButton('Done');

  expect(
    screen.getByLabelText('Status: 4.92 psi short, 15.08 psi at the fixture'),
  ).toBeOnTheScreen();
});

it('stays open on a count above 999', async () => {
  await renderFittings();
  await fillFields({ Coupling: '1000' });
  await pressButton('Done');

  expect(screen.getByText(/0 to 999/)).toBeOnTheScreen();
});

it('marks its row after Back from an invalid count, and reopens on Calculate', async () => {
  await renderFittings();
  await fillFields({ Coupling: '1000' });
  await navigateBack();
  expect(getButton(/^Fittings and rise/)).toHaveProp('accessibilityHint', 'Has an error');

  await pressButton('Calculate');
  await advanceTime(1000);
  expect(screen.getByText(/0 to 999/)).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('Coupling');
});

it('fails on static pressure above 80 psi after a drop', async () => {
  await renderFittings(setFieldValue(ONE_PIPE, SYSTEM_ID, 'lowestPressure', 70));
  await selectOption('Drop');
  await fillFields({ Drop: '50' });
  await pressButton('Done');

  expect(screen.getByLabelText(/^Velocity: .*Static pressure too high/)).toBeOnTheScreen();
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
