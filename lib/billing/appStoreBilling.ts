import type {
  AppStoreFailure,
  AppStoreModule,
  AppStoreTransaction,
} from '../modules/store-billing/appStoreModule';
import {
  createProduct,
  createPurchased,
  PRO_PRODUCT_ID,
  type Billing,
  type BuyOutcome,
  type EntitlementStatus,
  type Product,
  type RestoreOutcome,
} from './billing';
import { createEntitlementEmitter } from './entitlementEmitter';
import { applyQueryTimeout } from './queryTimeout';

const UNCONFIRMED_MESSAGE = 'The App Store could not confirm this purchase. Try Restore purchase.';

/** StoreKit 2 adapter. Native errors and timeouts reject; `guardBilling` maps them to outcomes. */
export function createAppStoreBilling(nativeModule: AppStoreModule): Billing {
  const emitter = createEntitlementEmitter();

  function publishEntitlement(transactions: AppStoreTransaction[]): void {
    emitter.emitStatus(resolveEntitlement(transactions));
  }

  async function queryProTransactions(): Promise<AppStoreTransaction[]> {
    return (await nativeModule.queryTransactions(PRO_PRODUCT_ID)).filter(isProTransaction);
  }

  async function getProduct(): Promise<Product> {
    return createProduct(await nativeModule.queryPrice(PRO_PRODUCT_ID));
  }

  async function buy(): Promise<BuyOutcome> {
    await applyQueryTimeout(getProduct());
    const result = await nativeModule.purchaseProduct(PRO_PRODUCT_ID);
    switch (result.code) {
      case 'success':
        return isActive(result.transaction)
          ? createPurchased(result.transaction.id)
          : { status: 'failed', message: UNCONFIRMED_MESSAGE };
      case 'pending':
        return { status: 'pending' };
      default:
        return mapPurchaseFailure(result);
    }
  }

  async function restore(): Promise<RestoreOutcome> {
    const { code } = await nativeModule.syncTransactions();
    // The device's transaction cache can hold the purchase even when the sync fails.
    const transactions = await applyQueryTimeout(queryProTransactions(), publishEntitlement);
    const entitlement = resolveEntitlement(transactions);
    if (entitlement.status === 'purchased') return entitlement;
    if (code === 'userCancelled') {
      // An offline sync can also report userCancelled; this query rejects in that case.
      await applyQueryTimeout(getProduct());
      return { status: 'cancelled' };
    }
    const isConclusive = code === 'success' && !transactions.some(isUnverified);
    return { status: isConclusive ? 'none' : 'unavailable' };
  }

  nativeModule.addListener('onTransactionUpdated', ({ transaction }) => {
    if (!isProTransaction(transaction)) return;
    if (isActive(transaction)) {
      publishEntitlement([transaction]);
      return;
    }
    // Another transaction may still grant Pro. If the query fails, the next one detects the refund.
    queryProTransactions().then(
      (transactions) => publishEntitlement([...transactions, transaction]),
      () => {},
    );
  });

  return {
    getProduct,
    buy,
    restore,
    getEntitlement: async () => resolveEntitlement(await queryProTransactions()),
    addEntitlementListener: emitter.addListener,
  };
}

function resolveEntitlement(transactions: AppStoreTransaction[]): EntitlementStatus {
  const activeTransaction = transactions.find(isActive);
  if (activeTransaction) return createPurchased(activeTransaction.id);
  if (transactions.length === 0 || transactions.some(isUnverified)) return { status: 'unknown' };
  return { status: 'revoked', transactionIds: transactions.map(({ id }) => id) };
}

function isProTransaction(transaction: AppStoreTransaction): boolean {
  return transaction.productId === PRO_PRODUCT_ID;
}

function isActive(transaction: AppStoreTransaction): boolean {
  return transaction.isVerified && !transaction.isRevoked;
}

function isUnverified(transaction: AppStoreTransaction): boolean {
  return !transaction.isVerified;
}

function mapPurchaseFailure(failure: AppStoreFailure): BuyOutcome {
  switch (failure.code) {
    case 'userCancelled':
      return { status: 'cancelled' };
    case 'networkError':
    case 'notAvailableInStorefront':
    case 'productUnavailable':
      return { status: 'unavailable' };
    case 'otherError':
      return { status: 'failed', message: failure.message };
  }
}
