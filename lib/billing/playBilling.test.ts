import { AppState, type AppStateStatus } from 'react-native';

import type { PlayPurchase } from '../modules/store-billing/playModule';
import { createPurchased } from './billing';
import { guardBilling } from './guardBilling';
import { createPlayBilling } from './playBilling';

// Response codes and purchase states are literals, so that an incorrect constant fails a test.
const PAID: PlayPurchase = {
  productIds: ['truebore_pro'],
  purchaseToken: 'token-1',
  purchaseState: 1,
  isAcknowledged: false,
  originalJson: '{}',
  signature: 'valid',
};
const PENDING = { ...PAID, purchaseState: 2 };
const UNVERIFIED = { ...PAID, signature: 'invalid' };
const PURCHASED = createPurchased('token-1');

function createTestBilling(ownedPurchases: PlayPurchase[] = []) {
  const nativeModule = {
    startConnection: jest.fn().mockResolvedValue(0),
    queryPrice: jest.fn().mockResolvedValue('$4.99'),
    launchBillingFlow: jest.fn().mockResolvedValue(0),
    queryPurchases: jest.fn().mockResolvedValue({ responseCode: 0, purchases: ownedPurchases }),
    acknowledgePurchase: jest.fn().mockResolvedValue(0),
    hasValidatedNetwork: jest.fn().mockResolvedValue(true),
    verifySignature: (_key: string, _data: string, signature: string) => signature === 'valid',
    addListener: jest.fn(),
  };
  const billing = guardBilling(createPlayBilling(nativeModule, 'license-key'));
  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  function emitUpdate(responseCode: number, purchases: PlayPurchase[] = []) {
    nativeModule.addListener.mock.calls[0][1]({ responseCode, purchases });
  }
  async function completeBuy(responseCode: number, purchases: PlayPurchase[] = [], delayMs = 0) {
    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(delayMs);
    emitUpdate(responseCode, purchases);
    return outcome;
  }
  return { nativeModule, billing, listener, emitUpdate, completeBuy };
}

function resolveAfter(delayMs: number, value: unknown) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

/** Emits each of `appStates` in turn, one second apart, then advances the timers by two minutes. */
async function emitAppStates(...appStates: AppStateStatus[]) {
  for (const appState of appStates) {
    await jest.advanceTimersByTimeAsync(1_000);
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
  }
  await jest.advanceTimersByTimeAsync(120_000);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
});
afterEach(() => jest.useRealTimers());

describe('buy', () => {
  it.each([
    ['a paid purchase', PURCHASED, PAID],
    ['a pending purchase', { status: 'pending' }, PENDING],
    ['an invalid signature', { status: 'failed' }, UNVERIFIED],
  ])('maps %s to %j', async (_description, expected, purchase) => {
    expect(await createTestBilling().completeBuy(0, [purchase])).toMatchObject(expected);
  });

  it.each([
    [1, { status: 'cancelled' }],
    [-2, { status: 'unavailable' }],
    [-1, { status: 'unavailable' }],
    [2, { status: 'unavailable' }],
    [4, { status: 'unavailable' }],
    [12, { status: 'unavailable' }],
    [3, { status: 'failed', message: expect.stringContaining('payment method') }],
    [5, { status: 'failed', message: expect.stringContaining('Try again') }],
    [6, { status: 'failed', message: expect.stringContaining('Try again') }],
  ])('maps response code %i', async (responseCode, expected) => {
    expect(await createTestBilling().completeBuy(responseCode)).toEqual(expected);
  });

  it.each([
    ['purchased', [PAID]],
    ['pending', [PENDING]],
    ['failed', []],
  ])('resolves already-owned to %s by querying purchases', async (status, purchases) => {
    expect(await createTestBilling(purchases).completeBuy(7)).toMatchObject({ status });
  });

  it('acknowledges the purchase without waiting for the response', async () => {
    const { nativeModule, completeBuy } = createTestBilling();
    nativeModule.acknowledgePurchase.mockReturnValue(new Promise(() => {}));
    expect(await completeBuy(0, [PAID])).toEqual(PURCHASED);
    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith('token-1');
  });

  it('applies no timeout to the payment sheet', async () => {
    expect(await createTestBilling().completeBuy(0, [PAID], 120_000)).toEqual(PURCHASED);
  });

  it('settles without an update when the launch fails', async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.launchBillingFlow.mockResolvedValue(-1);
    expect(await billing.buy()).toEqual({ status: 'unavailable' });
  });

  it('accepts an update that precedes the launch result', async () => {
    const { nativeModule, billing, emitUpdate } = createTestBilling();
    nativeModule.launchBillingFlow.mockImplementation(async () => {
      emitUpdate(0, [PAID]);
      return 0;
    });
    expect(await billing.buy()).toEqual(PURCHASED);
  });

  it('is unavailable on a device without Google Play', async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.startConnection.mockResolvedValue(3);
    expect(await billing.buy()).toEqual({ status: 'unavailable' });
  });

  it.each([
    ['startConnection', 0],
    ['queryPrice', '$4.99'],
  ] as const)('opens no payment sheet once %s has timed out', async (method, result) => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule[method].mockReturnValue(resolveAfter(16_000, result));
    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(16_000);
    expect(await outcome).toEqual({ status: 'unavailable' });
    expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
  });

  it('opens one payment sheet for concurrent calls', async () => {
    const { nativeModule, billing, completeBuy } = createTestBilling();
    await Promise.all([billing.buy(), completeBuy(0, [PAID])]);
    expect(nativeModule.launchBillingFlow).toHaveBeenCalledTimes(1);
  });

  it('succeeds after a canceled attempt', async () => {
    const { completeBuy } = createTestBilling();
    await completeBuy(1);
    expect(await completeBuy(0, [PAID])).toEqual(PURCHASED);
  });
});

describe('a payment sheet that closes without an update', () => {
  it.each([
    ['purchased', [PAID]],
    ['pending', [PENDING]],
    ['cancelled', []],
  ])('resolves to %s by querying purchases', async (status, purchases) => {
    const outcome = createTestBilling(purchases).billing.buy();
    await emitAppStates('background', 'active');
    expect(await outcome).toMatchObject({ status });
  });

  it('does not block the next purchase', async () => {
    const { nativeModule, billing, completeBuy } = createTestBilling();
    void billing.buy();
    await emitAppStates('background', 'active');
    await completeBuy(0, [PAID]);
    expect(nativeModule.launchBillingFlow).toHaveBeenCalledTimes(2);
  });

  it('passes a late update to listeners', async () => {
    const { billing, listener, emitUpdate } = createTestBilling();
    void billing.buy();
    await emitAppStates('background', 'active');
    emitUpdate(0, [PAID]);
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });

  it('is not assumed when the app returns to the background', async () => {
    const { billing, emitUpdate } = createTestBilling();
    const outcome = billing.buy();
    await emitAppStates('background', 'active', 'background');
    emitUpdate(0, [PAID]);
    expect(await outcome).toEqual(PURCHASED);
  });
});

describe.each([
  ['a paid purchase', [PAID], 'purchased', 'purchased'],
  ['no purchase', [], 'none', 'absent'],
  ['another product', [{ ...PAID, productIds: ['other_product'] }], 'none', 'absent'],
  ['a pending purchase', [PENDING], 'pending', 'unknown'],
  ['an invalid signature', [UNVERIFIED], 'unavailable', 'unknown'],
])('with %s', (_description, purchases, restoreStatus, entitlementStatus) => {
  it(`restore reports ${restoreStatus}`, async () => {
    expect((await createTestBilling(purchases).billing.restore()).status).toBe(restoreStatus);
  });

  it(`getEntitlement reports ${entitlementStatus}`, async () => {
    expect((await createTestBilling(purchases).billing.getEntitlement()).status).toBe(
      entitlementStatus,
    );
  });
});

describe.each([
  ['restore', 'unavailable'],
  ['getEntitlement', 'unknown'],
] as const)('%s', (method, status) => {
  it.each([
    ['startConnection', 2],
    ['queryPurchases', { responseCode: 6, purchases: [] }],
    ['queryPrice', null],
    ['hasValidatedNetwork', false],
  ] as const)(`reports ${status} when %s fails`, async (nativeMethod, result) => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule[nativeMethod].mockResolvedValue(result);
    expect(await billing[method]()).toEqual({ status });
  });

  it('finds a cached purchase while offline', async () => {
    const { nativeModule, billing } = createTestBilling([PAID]);
    nativeModule.hasValidatedNetwork.mockResolvedValue(false);
    nativeModule.queryPrice.mockResolvedValue(null);
    expect(await billing[method]()).toEqual(PURCHASED);
  });

  it('passes a purchase found after a connection timeout to listeners', async () => {
    const { nativeModule, billing, listener } = createTestBilling([PAID]);
    nativeModule.startConnection.mockReturnValue(resolveAfter(16_000, 0));
    const outcome = billing[method]();
    await jest.advanceTimersByTimeAsync(16_000);
    expect(await outcome).toEqual({ status });
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });
});

describe('purchase updates', () => {
  it('report a pending purchase once it is paid', async () => {
    const { listener, emitUpdate, completeBuy } = createTestBilling();
    await completeBuy(0, [PENDING]);
    emitUpdate(0, [PAID]);
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });

  it('reach listeners after a launch that threw', async () => {
    const { nativeModule, billing, listener, emitUpdate } = createTestBilling();
    nativeModule.launchBillingFlow.mockRejectedValue(new Error('Missing activity'));
    await billing.buy();
    emitUpdate(0, [PAID]);
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });

  it('never report an absence', () => {
    const { listener, emitUpdate } = createTestBilling();
    emitUpdate(0, []);
    expect(listener).not.toHaveBeenCalled();
  });
});
