import type { AppStoreTransaction } from '../modules/store-billing/appStoreModule';
import { createAppStoreBilling } from './appStoreBilling';
import { createPurchased } from './billing';
import { guardBilling } from './guardBilling';

const ACTIVE = { id: '1001', productId: 'truebore_pro', isVerified: true, isRevoked: false };
const REFUNDED = { ...ACTIVE, isRevoked: true };
const EARLIER_REFUNDED = { ...REFUNDED, id: '900' };
const UNVERIFIED = { ...ACTIVE, isVerified: false };
const OTHER_PRODUCT = { ...ACTIVE, productId: 'other_product' };
const PURCHASED = createPurchased('1001');

function createTestBilling(transactions: AppStoreTransaction[] = []) {
  const nativeModule = {
    queryPrice: jest.fn().mockResolvedValue('4,99 €'),
    purchaseProduct: jest.fn().mockResolvedValue({ code: 'success', transaction: ACTIVE }),
    syncTransactions: jest.fn().mockResolvedValue({ code: 'success' }),
    queryTransactions: jest.fn().mockResolvedValue(transactions),
    addListener: jest.fn(),
  };
  const billing = guardBilling(createAppStoreBilling(nativeModule));
  const listener = jest.fn();
  billing.addEntitlementListener(listener);
  async function emitTransaction(transaction: AppStoreTransaction) {
    nativeModule.addListener.mock.calls[0][1]({ transaction });
    await jest.advanceTimersByTimeAsync(0);
  }
  return { nativeModule, billing, listener, emitTransaction };
}

function resolveAfter(delayMs: number, value: unknown) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('getProduct', () => {
  it("returns the storefront's price", async () => {
    const product = await createTestBilling().billing.getProduct();
    expect(product).toEqual({ productId: 'truebore_pro', priceString: '4,99 €' });
  });

  it('rejects when the store does not list the product', async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.queryPrice.mockResolvedValue(null);
    await expect(billing.getProduct()).rejects.toThrow('unavailable');
  });
});

describe('buy', () => {
  it.each([
    [{ code: 'success', transaction: ACTIVE }, PURCHASED],
    [{ code: 'success', transaction: UNVERIFIED }, { status: 'failed' }],
    [{ code: 'success', transaction: REFUNDED }, { status: 'failed' }],
    [{ code: 'pending' }, { status: 'pending' }],
    [{ code: 'userCancelled' }, { status: 'cancelled' }],
    [{ code: 'networkError' }, { status: 'unavailable' }],
    [{ code: 'notAvailableInStorefront' }, { status: 'unavailable' }],
    [{ code: 'productUnavailable' }, { status: 'unavailable' }],
    [
      { code: 'otherError', message: 'Not allowed' },
      { status: 'failed', message: 'Not allowed' },
    ],
  ])('maps %j to %j', async (result, expected) => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.purchaseProduct.mockResolvedValue(result);
    expect(await billing.buy()).toMatchObject(expected);
  });

  it('applies no timeout to the payment sheet', async () => {
    const { nativeModule, billing } = createTestBilling();
    const result = { code: 'success', transaction: ACTIVE };
    nativeModule.purchaseProduct.mockReturnValue(resolveAfter(120_000, result));
    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await outcome).toEqual(PURCHASED);
  });

  it('opens no payment sheet once the product query has timed out', async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.queryPrice.mockReturnValue(resolveAfter(16_000, '$4.99'));
    const outcome = billing.buy();
    await jest.advanceTimersByTimeAsync(16_000);
    expect(await outcome).toEqual({ status: 'unavailable' });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it.each([
    ['success', [ACTIVE], 'purchased'],
    ['success', [], 'none'],
    ['success', [REFUNDED], 'none'],
    ['success', [UNVERIFIED], 'unavailable'],
    ['userCancelled', [], 'cancelled'],
    ['networkError', [], 'unavailable'],
    ['otherError', [], 'unavailable'],
    ['networkError', [ACTIVE], 'purchased'],
  ])('maps sync result %s with %j to %s', async (code, transactions, status) => {
    const { nativeModule, billing } = createTestBilling(transactions);
    nativeModule.syncTransactions.mockResolvedValue({ code });
    expect(await billing.restore()).toMatchObject({ status });
  });

  it('treats a cancellation while offline as unavailable', async () => {
    const { nativeModule, billing } = createTestBilling();
    nativeModule.syncTransactions.mockResolvedValue({ code: 'userCancelled' });
    nativeModule.queryPrice.mockRejectedValue(new Error('Offline'));
    expect(await billing.restore()).toEqual({ status: 'unavailable' });
  });

  it('applies no timeout to the sign-in sheet', async () => {
    const { nativeModule, billing } = createTestBilling([ACTIVE]);
    nativeModule.syncTransactions.mockReturnValue(resolveAfter(120_000, { code: 'success' }));
    const outcome = billing.restore();
    await jest.advanceTimersByTimeAsync(120_000);
    expect(await outcome).toEqual(PURCHASED);
  });

  it('passes a purchase found after the timeout to listeners', async () => {
    const { nativeModule, billing, listener } = createTestBilling();
    nativeModule.queryTransactions.mockReturnValue(resolveAfter(16_000, [ACTIVE]));
    const outcome = billing.restore();
    await jest.advanceTimersByTimeAsync(16_000);
    expect(await outcome).toEqual({ status: 'unavailable' });
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });
});

describe('getEntitlement', () => {
  it.each([
    ['an active transaction', 'purchased', [ACTIVE]],
    ['a refund', 'revoked', [REFUNDED]],
    ['a refund and a repurchase', 'purchased', [EARLIER_REFUNDED, ACTIVE]],
    ['an empty response', 'unknown', []],
    ['an unverified transaction', 'unknown', [UNVERIFIED]],
    ['an unverified refund', 'unknown', [{ ...REFUNDED, isVerified: false }]],
    ['a refund and an unverified repurchase', 'unknown', [EARLIER_REFUNDED, UNVERIFIED]],
    ['another product', 'unknown', [OTHER_PRODUCT]],
  ])('reports %s as %s', async (_description, status, transactions) => {
    expect(await createTestBilling(transactions).billing.getEntitlement()).toMatchObject({
      status,
    });
  });

  it('identifies the refunded transaction', async () => {
    const { billing } = createTestBilling([EARLIER_REFUNDED]);
    expect(await billing.getEntitlement()).toEqual({ status: 'revoked', transactionIds: ['900'] });
  });

  it('never opens the sign-in sheet', async () => {
    const { nativeModule, billing } = createTestBilling();
    await billing.getEntitlement();
    expect(nativeModule.syncTransactions).not.toHaveBeenCalled();
  });
});

describe('transaction updates', () => {
  it('report an approved purchase', async () => {
    const { listener, emitTransaction } = createTestBilling();
    await emitTransaction(ACTIVE);
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });

  it('report the refund of the granted transaction', async () => {
    const { billing, listener, emitTransaction } = createTestBilling();
    await billing.buy();
    await emitTransaction(REFUNDED);
    expect(listener.mock.calls).toEqual([[{ status: 'revoked', transactionIds: ['1001'] }]]);
  });

  it('keep Pro when another transaction is still active', async () => {
    const { listener, emitTransaction } = createTestBilling([ACTIVE]);
    await emitTransaction(EARLIER_REFUNDED);
    expect(listener.mock.calls).toEqual([[PURCHASED]]);
  });

  it('keep Pro when a refund cannot be checked against the other transactions', async () => {
    const { nativeModule, listener, emitTransaction } = createTestBilling();
    nativeModule.queryTransactions.mockRejectedValue(new Error('Native failure'));
    await emitTransaction(REFUNDED);
    expect(listener).not.toHaveBeenCalled();
  });

  it.each([UNVERIFIED, OTHER_PRODUCT])('ignore %j', async (transaction) => {
    const { listener, emitTransaction } = createTestBilling();
    await emitTransaction(transaction);
    expect(listener).not.toHaveBeenCalled();
  });
});
