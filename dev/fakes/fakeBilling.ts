import {
  createProduct,
  createPurchased,
  type Billing,
  type EntitlementStatus,
} from '../../lib/billing/billing';
import { createEntitlementEmitter } from '../../lib/billing/entitlementEmitter';

const PURCHASED = createPurchased('fake-transaction-1');

export interface FakeBillingScript {
  isOwned?: boolean;
  isOffline?: boolean;
  buyOutcome?: 'purchased' | 'cancelled' | 'pending' | 'failed';
  /** Delay of `getProduct` and `getEntitlement`. */
  queryDelayMs?: number;
  buyDelayMs?: number;
  restoreDelayMs?: number;
}

export interface FakeBilling extends Billing {
  /** Grants the product and notifies listeners, as the approval of a pending purchase does. */
  approvePurchase(): void;
  /** Revokes the product and notifies listeners. */
  refundPurchase(): void;
}

/** An in-memory store. By default the product is not owned and `buy` succeeds immediately. */
export function createFakeBilling({
  isOwned = false,
  isOffline = false,
  buyOutcome = 'purchased',
  queryDelayMs = 0,
  buyDelayMs = 0,
  restoreDelayMs = 0,
}: FakeBillingScript = {}): FakeBilling {
  const emitter = createEntitlementEmitter();
  let entitlement: EntitlementStatus = isOwned ? PURCHASED : { status: 'unknown' };

  function publishEntitlement(status: EntitlementStatus): void {
    entitlement = status;
    emitter.emitStatus(status);
  }

  return {
    async getProduct() {
      await waitForDelay(queryDelayMs);
      return createProduct(isOffline ? null : '$4.99');
    },
    async buy() {
      await waitForDelay(buyDelayMs);
      if (isOffline) return { status: 'unavailable' };
      if (entitlement.status === 'purchased' || buyOutcome === 'purchased') {
        entitlement = PURCHASED;
        return PURCHASED;
      }
      if (buyOutcome === 'failed') return { status: 'failed', message: 'Your card was declined.' };
      return { status: buyOutcome };
    },
    async restore() {
      await waitForDelay(restoreDelayMs);
      if (isOffline) return { status: 'unavailable' };
      return entitlement.status === 'purchased' ? entitlement : { status: 'none' };
    },
    async getEntitlement() {
      await waitForDelay(queryDelayMs);
      return isOffline ? { status: 'unknown' } : entitlement;
    },
    addEntitlementListener: emitter.addListener,
    approvePurchase: () => publishEntitlement(PURCHASED),
    refundPurchase: () => publishEntitlement({ status: 'revoked' }),
  };
}

/** A `delayMs` of 0 starts no timer, so tests under fake timers need not advance them. */
async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}
