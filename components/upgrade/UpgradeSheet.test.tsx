import { act, screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../dev/scenarios';
import { advanceTime, renderApp } from '../../test/support/renderApp';
import { getSettingsScheme, queryUpgradeSheet } from '../../test/support/screenQueries';
import { renderResult, renderTab } from '../../test/support/screenSetups';
import { countRecords } from '../../test/support/storeHelpers';
import {
  buyPro,
  changeAppState,
  doublePressButton,
  getButton,
  openTab,
  pressButton,
  saveResult,
  selectOption,
} from '../../test/support/userActions';

const UNAVAILABLE = 'Store unavailable — try again when online';
const UNLOCKED = 'Pro is unlocked';
const CONFIRMATION = 'Pro is unlocked. Thank you.';
const TWO_MINUTES_MS = 120_000;

async function renderUpgradeSheet(scenario?: Parameters<typeof renderApp>[0]) {
  const app = await renderTab('Settings', scenario);
  await pressButton('Upgrade to Pro');
  return app;
}

function queryUpgradeButton() {
  return screen.queryByRole('button', { name: 'Upgrade to Pro' });
}

it('lists the four features and the price from the store', async () => {
  await renderUpgradeSheet();

  for (const feature of ['Unlimited history', 'PDF export', 'Dark theme', 'No ads']) {
    expect(screen.getByText(feature)).toBeOnTheScreen();
  }
  expect(getButton(/\$4\.99/)).toBeEnabled();
});

describe('outcomes', () => {
  it('changes nothing when the purchase is canceled', async () => {
    await renderUpgradeSheet(SCENARIOS['cancelled-purchase']);
    await buyPro();

    expect(getButton(/^Buy /)).toBeEnabled();
    expect(screen.queryByText(/failed|pending|unavailable|unlocked/i)).toBeNull();
  });

  it('shows a pending purchase, and unlocks on its approval', async () => {
    const { services } = await renderUpgradeSheet(SCENARIOS['pending-purchase']);
    await buyPro();
    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();

    await act(async () => services.billing.approvePurchase());
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });

  it('shows the message of the store for a failed purchase', async () => {
    await renderUpgradeSheet(SCENARIOS['failed-purchase']);
    await buyPro();

    expect(screen.getByText('Your card was declined.')).toBeOnTheScreen();
  });

  it('treats a price query as unavailable after 15 s', async () => {
    await renderUpgradeSheet(SCENARIOS['slow-price']);
    await advanceTime(14_900);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();

    await advanceTime(100);
    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
  });

  it('waits for a purchase that takes two minutes', async () => {
    await renderUpgradeSheet({ billing: { buyDelayMs: TWO_MINUTES_MS } });
    await buyPro();
    await advanceTime(TWO_MINUTES_MS - 1);
    expect(screen.queryByText(UNAVAILABLE)).toBeNull();

    await advanceTime(1);
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();
  });

  it('confirms a purchase that succeeds after the sheet was closed', async () => {
    await renderUpgradeSheet({ billing: { buyDelayMs: 1000 } });
    await buyPro();
    await pressButton('Cancel');
    await advanceTime(1000);

    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  it('starts one purchase on a double tap', async () => {
    const { services } = await renderUpgradeSheet();
    const buy = jest.spyOn(services.billing, 'buy');
    await doublePressButton(/^Buy /);

    expect(buy).toHaveBeenCalledTimes(1);
  });

  it.each([
    [SCENARIOS.restorable, UNLOCKED],
    [{}, 'No previous purchase found'],
  ])('restores from the store %j', async (scenario, expectedText) => {
    await renderUpgradeSheet(scenario);
    await pressButton('Restore purchase');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the action that opened the sheet', () => {
  it('exports the PDF once after the purchase', async () => {
    const { exportedPdfs } = await renderResult();
    await pressButton('Export PDF');
    await buyPro();

    expect(exportedPdfs).toHaveLength(1);
    expect(queryUpgradeSheet()).toBeNull();
  });

  it('applies the dark theme after the purchase', async () => {
    await renderTab('Settings');
    await selectOption('Dark');
    await buyPro();

    expect(getSettingsScheme()).toBe('dark');
  });

  it('is discarded when the sheet is canceled', async () => {
    const { services, exportedPdfs } = await renderResult();
    await pressButton('Export PDF');
    await pressButton('Cancel');
    await act(async () => services.billing.approvePurchase());

    expect(exportedPdfs).toEqual([]);
  });
});

describe('a save blocked by the free limit', () => {
  it.each([
    ['purchase', {}, /^Buy /],
    ['restore', SCENARIOS.restorable, 'Restore purchase'],
  ])(
    'shows the confirmation of a %s after the save completes',
    async (_action, scenario, buttonName) => {
      const { store } = await renderResult({ ...scenario, recordCount: 10 });
      await saveResult();
      await pressButton(buttonName);

      expect(countRecords(store)).toBe(11);
      expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
    },
  );
});

describe('entitlement', () => {
  it('is not confirmed again at launch', async () => {
    await renderApp({ isPro: true });

    expect(screen.queryByText(CONFIRMATION)).toBeNull();
  });

  it('survives an offline restart', async () => {
    const { restart } = await renderUpgradeSheet();
    await buyPro();
    await restart(SCENARIOS.offline);
    await changeAppState('active');
    await openTab('Settings');

    expect(queryUpgradeButton()).toBeNull();
  });

  it('unlocks despite a failed write, which is retried on backgrounding', async () => {
    const { store, restart } = await renderUpgradeSheet({ storageFault: 'write' });
    await buyPro();
    expect(screen.getByText(UNLOCKED)).toBeOnTheScreen();

    store.failsWrite = () => false;
    await changeAppState('background');
    await restart(SCENARIOS.offline);
    await openTab('Settings');
    expect(queryUpgradeButton()).toBeNull();
  });

  it('is queried again on return to the foreground', async () => {
    const { services } = await renderTab('Settings');
    await services.billing.buy();
    await changeAppState('active');

    expect(queryUpgradeButton()).toBeNull();
  });

  it('returns the theme to light after a refund', async () => {
    const { services } = await renderTab('Settings', SCENARIOS.dark);
    expect(getSettingsScheme()).toBe('dark');

    await act(async () => services.billing.refundPurchase());
    expect(getSettingsScheme()).toBe('light');
  });

  it('keeps the records and blocks new saves after a refund', async () => {
    const { services, store } = await renderResult({ isPro: true, recordCount: 12 });
    await act(async () => services.billing.refundPurchase());
    await saveResult();

    expect(queryUpgradeSheet()).toBeOnTheScreen();
    expect(countRecords(store)).toBe(12);
  });
});
