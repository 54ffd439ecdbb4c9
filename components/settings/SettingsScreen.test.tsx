import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { getSettingsScheme } from '../../test/support/screenQueries';
import { renderFilledForm, renderTab } from '../../test/support/screenSetups';
import { delayWrites } from '../../test/support/storeHelpers';
import {
  buyPro,
  fillFields,
  getButton,
  getField,
  getOption,
  navigateBack,
  openTab,
  pressButton,
  selectOption,
} from '../../test/support/userActions';

const SI_OPTION = /^SI/;

describe('display units', () => {
  it('keeps SI after a restart and shows it in History', async () => {
    const { restart } = await renderTab('Settings', { recordCount: 1 });
    await selectOption(SI_OPTION);
    await restart();
    await openTab('History');

    expect(getButton(/^Riser A, .*11\.07 psi \(76\.3\d* kPa\)/)).toBeOnTheScreen();
  });

  it('reports a failed write and keeps the previous setting', async () => {
    await renderTab('Settings', { storageFault: 'write' });
    await selectOption(SI_OPTION);

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(getOption(SI_OPTION)).not.toBeChecked();
  });

  it('keeps both of two changes made during a slow write', async () => {
    const { store } = await renderTab('Settings');
    delayWrites(store, 500);
    await selectOption(SI_OPTION);
    await selectOption('System');
    await advanceTime(1000);

    expect(getOption(SI_OPTION)).toBeChecked();
    expect(getOption('System')).toBeChecked();
  });
});

describe('System theme on a dark phone', () => {
  beforeEach(() => jest.mocked(useColorScheme).mockReturnValue('dark'));
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  it('stays light for a free user, with a caption that says why', async () => {
    await renderTab('Settings');
    await selectOption('System');

    expect(getSettingsScheme()).toBe('light');
    expect(screen.getByText(/System stays light/)).toBeOnTheScreen();
  });

  it('follows the phone for a Pro user', async () => {
    await renderTab('Settings', { isPro: true });
    await selectOption('System');

    expect(getSettingsScheme()).toBe('dark');
    expect(screen.queryByText(/System stays light/)).toBeNull();
  });
});

describe('Prepared by', () => {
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

  it('stays open on a name that is too long', async () => {
    await enterPreparer({}, 'x'.repeat(61));
    await pressButton('Done');

    expect(screen.getByText(/at most 60 characters/)).toBeOnTheScreen();
  });
});

describe('Restore purchase', () => {
  it('unlocks Pro when a purchase is found', async () => {
    await renderTab('Settings', SCENARIOS.restorable);
    expect(getButton('Upgrade to Pro')).toBeOnTheScreen();

    await pressButton('Restore purchase');
    expect(screen.queryByRole('button', { name: 'Upgrade to Pro' })).toBeNull();
  });

  it.each([
    ['there is no purchase', {}, 'No previous purchase found'],
    ['the phone is offline', SCENARIOS.offline, 'Store unavailable — try again when online'],
  ])('says so when %s', async (_, scenario, expectedMessage) => {
    await renderTab('Settings', scenario);
    await pressButton('Restore purchase');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('drops "No previous purchase found" once Pro is bought', async () => {
    await renderTab('Settings');
    await pressButton('Restore purchase');
    await pressButton('Upgrade to Pro');
    await buyPro();
    await pressButton('Done');

    expect(screen.queryByText('No previous purchase found')).toBeNull();
  });
});
