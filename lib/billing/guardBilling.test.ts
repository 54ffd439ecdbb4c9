import { createFakeBilling, type FakeBillingScript } from '../../dev/fakes/fakeBilling';
import { guardBilling } from './guardBilling';

const PURCHASED = expect.objectContaining({ status: 'purchased' });

function createTestBilling(script?: FakeBillingScript) {
  const store = createFakeBilling(script);
  const billing = guardBilling(store);
  const listener = jest.fn();
  const removeListener = billing.addEntitlementListener(listener);
  return { store, billing, listener, removeListener };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('timeout', () => {
  it('returns a product that arrives within 15 s', async () => {
    const product = createTestBilling({ queryDelayMs: 14_999 }).billing.getProduct();
    await jest.advanceTimersByTimeAsync(14_999);
    expect(await product).toEqual({ productId: 'truebore_pro', priceString: '$4.99' });
  });

  it('rejects a product query as unavailable at 15 s', async () => {
    const { billing } = createTestBilling({ queryDelayMs: 20_000 });
    const error = billing.getProduct().catch((reason) => reason);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await error).toMatchObject({ message: 'unavailable' });
  });

  it('reports an entitlement query as unknown at 15 s', async () => {
    const status = createTestBilling({
      isOwned: true,
      queryDelayMs: 20_000,
    }).billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await status).toEqual({ status: 'unknown' });
  });

  it.each(['buy', 'restore'] as const)('applies no timeout to %s', async (method) => {
    const script = { isOwned: true, buyDelayMs: 120_000, restoreDelayMs: 120_000 };
    const outcome = createTestBilling(script).billing[method]();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await outcome).toEqual(PURCHASED);
  });

  it('leaves no timer running after a query', async () => {
    await createTestBilling().billing.getProduct();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('errors', () => {
  it.each([
    ['buy', 'unavailable'],
    ['restore', 'unavailable'],
    ['getEntitlement', 'unknown'],
  ] as const)('maps an error thrown by %s to %s', async (method, status) => {
    const { store, billing } = createTestBilling();
    store[method] = () => {
      throw new Error('Native failure');
    };
    expect(await billing[method]()).toEqual({ status });
  });

  it('maps any product error to unavailable', async () => {
    const { store, billing } = createTestBilling();
    store.getProduct = () => Promise.reject(new Error('Native failure'));
    await expect(billing.getProduct()).rejects.toThrow('unavailable');
  });
});

describe('listeners', () => {
  it('receive a purchase that is found after the timeout', async () => {
    const { billing, listener } = createTestBilling({ isOwned: true, queryDelayMs: 20_000 });
    void billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });

  it('receive no late unknown status', async () => {
    const { billing, listener } = createTestBilling({ queryDelayMs: 20_000 });
    void billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(listener).not.toHaveBeenCalled();
  });

  it('receive no status that was already returned to the caller', async () => {
    const { billing, listener } = createTestBilling({ isOwned: true });
    await billing.getEntitlement();
    await jest.runAllTimersAsync();
    expect(listener).not.toHaveBeenCalled();
  });

  it('receive approvals and refunds from the store', () => {
    const { store, listener } = createTestBilling();
    store.approvePurchase();
    store.refundPurchase();
    expect(listener.mock.calls).toEqual([[PURCHASED], [{ status: 'revoked' }]]);
  });

  it('receive nothing after removal', async () => {
    const { store, billing, listener, removeListener } = createTestBilling({
      queryDelayMs: 20_000,
    });
    void billing.getEntitlement();
    removeListener();
    store.approvePurchase();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(listener).not.toHaveBeenCalled();
  });
});
