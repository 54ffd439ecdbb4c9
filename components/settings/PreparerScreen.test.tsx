import { screen } from '@testing-library/react-native';

import { createScenarioStore } from '../../dev/scenarioStore';
import { SETTINGS } from '../../lib/settings/settings';
import type { renderApp } from '../../test/support/renderApp';
import { renderFilledForm, renderTab } from '../../test/support/screenSetups';
import {
  fillFields,
  getButton,
  getField,
  navigateBack,
  openTab,
  pressButton,
} from '../../test/support/userActions';

async function enterPreparer(scenario: Parameters<typeof renderApp>[0], name = 'Ada Reyes') {
  const app = await renderFilledForm(scenario);
  await openTab('Settings');
  await pressButton('Prepared by');
  await fillFields({ Name: name, 'License number': 'MP-4471' });
  return app;
}

it('is printed on the PDF after a restart', async () => {
  const { restart, exportedPdfs } = await enterPreparer({ isPro: true });
  await pressButton('Done');
  await restart();
  await pressButton('Calculate');
  await pressButton('Export PDF');

  expect(exportedPdfs[0].html).toMatch(/Ada Reyes[^]*MP-4471/);
});

it('is saved on going back', async () => {
  await enterPreparer({});
  await navigateBack();

  expect(getButton('Prepared by')).toHaveTextContent(/Ada Reyes/);
});

it('stays open with the text after a failed write, until it is discarded', async () => {
  await enterPreparer({ storageFault: 'write' });
  await pressButton('Done');
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(getField('Name')).toHaveDisplayValue('Ada Reyes');

  await pressButton('Discard changes');
  await pressButton('Done');
  expect(getButton('Prepared by')).not.toHaveTextContent(/Ada Reyes/);
});

it('keeps typed text when the app is closed on the screen', async () => {
  const { restart } = await enterPreparer({});
  await restart();
  await openTab('Settings');

  expect(getButton('Prepared by')).toHaveTextContent(/Ada Reyes/);
});

it('refuses a name that is too long, until it is corrected', async () => {
  await enterPreparer({}, 'x'.repeat(61));
  await pressButton('Done');
  expect(screen.getByText(/at most 60 characters/)).toBeOnTheScreen();
  expect(screen.getByText('Could not save')).toBeOnTheScreen();

  await fillFields({ Name: 'Ada Reyes' });
  expect(screen.queryByText('Could not save')).toBeNull();
});

it('shows no form after a failed read, and the stored text once a read succeeds', async () => {
  const preparedBy = { name: 'Ada Reyes', company: '', licenseNumber: '' };
  const keyValueStore = createScenarioStore({ settings: { preparedBy } });
  keyValueStore.failsRead = (key) => key === SETTINGS.key;
  await renderTab('Settings', {}, { keyValueStore });
  await pressButton('Prepared by');
  expect(screen.queryByLabelText('Name')).toBeNull();

  keyValueStore.failsRead = () => false;
  await pressButton('Try again');
  expect(getField('Name')).toHaveDisplayValue('Ada Reyes');
});
