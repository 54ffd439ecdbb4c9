import { createUnavailableError, type Billing } from './billing';
import { createEntitlementEmitter } from './entitlementEmitter';
import { applyQueryTimeout } from './queryTimeout';

/**
 * Adds the query timeout and error handling to `billing`, so that only `getProduct` can reject.
 * `buy` and `restore` have no timeout because the store's sheet waits for user input.
 */
export function guardBilling(billing: Billing): Billing {
  const lateStatuses = createEntitlementEmitter();

  return {
    async getProduct() {
      try {
        return await applyQueryTimeout(billing.getProduct());
      } catch (error) {
        throw createUnavailableError(error);
      }
    },
    buy: () => resolveWithFallback(() => billing.buy(), { status: 'unavailable' }),
    restore: () => resolveWithFallback(() => billing.restore(), { status: 'unavailable' }),
    getEntitlement: () =>
      resolveWithFallback(
        () => applyQueryTimeout(billing.getEntitlement(), lateStatuses.emitStatus),
        { status: 'unknown' },
      ),
    addEntitlementListener(listener) {
      const removeStoreListener = billing.addEntitlementListener(listener);
      const removeLateListener = lateStatuses.addListener(listener);
      return () => {
        removeStoreListener();
        removeLateListener();
      };
    },
  };
}

async function resolveWithFallback<T>(operation: () => Promise<T>, fallback: T): Promise<T> {
  try {
    return await operation();
  } catch {
    return fallback;
  }
}
