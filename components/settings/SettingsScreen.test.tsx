import { screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime } from '../../test/support/renderApp';
import { getSettingsScheme } from '../../test/support/screenQueries';
import { renderTab } from '../../test/support/screenSetups';
import { delayWrites } from '../../test/support/storeHelpers';
import {
  buyPro,
  getButton,
  getOption,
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

    expect(getButton(/76\.3\d* kPa/)).toBeOnTheScreen();
  });

  it('starts the empty fields in metric units', async () => {
    await renderTab('Settings');
    await selectOption(SI_OPTION);
    await openTab('Calculator');

    expect(screen.getByText('L/min', { includeHiddenElements: true })).toBeOnTheScreen();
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

  it('stays light for a free user, with an explanatory caption', async () => {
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

describe('Privacy policy', () => {
  it.each([
    ['omits ads without an adapter', { adSlot: null }, 0],
    ['describes ads with an adapter', {}, 1],
  ])('%s', async (_description, overrides, expectedCount) => {
    await renderTab('Settings', {}, overrides);
    await pressButton('Privacy policy');

    expect(screen.getByRole('heading', { name: 'Purchases' })).toBeOnTheScreen();
    expect(screen.queryAllByRole('heading', { name: 'Ads' })).toHaveLength(expectedCount);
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
  ])('shows a message when %s', async (_, scenario, expectedMessage) => {
    await renderTab('Settings', scenario);
    await pressButton('Restore purchase');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('removes "No previous purchase found" once Pro is bought', async () => {
    await renderTab('Settings');
    await pressButton('Restore purchase');
    await pressButton('Upgrade to Pro');
    await buyPro();
    await pressButton('Done');

    expect(screen.queryByText('No previous purchase found')).toBeNull();
  });
});
