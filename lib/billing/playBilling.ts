import { AppState } from 'react-native';

import {
  RESPONSE_CODE,
  type PlayModule,
  type PlayPurchasesResult,
} from '../modules/store-billing/playModule';
import type { Billing, BuyOutcome, EntitlementStatus, RestoreOutcome } from './billing';
import { createEntitlementEmitter } from './entitlementEmitter';
import { createPlayClient, type PlayOwnership } from './playClient';
import { applyQueryTimeout } from './queryTimeout';

/** Maximum delay of `onPurchasesUpdated` after the payment sheet has closed. */
const PURCHASE_UPDATE_TIMEOUT_MS = 5_000;

// Play Billing supplies only debug messages, which are not meant for users.
const DECLINED_MESSAGE = 'Google Play could not take the payment. Check your payment method.';
const UNCONFIRMED_MESSAGE = 'Google Play could not confirm this purchase. Try Restore purchase.';
const FAILED_MESSAGE = 'Google Play could not complete the purchase. Try again.';

/** Play Billing adapter. Native errors and timeouts reject; `guardBilling` maps them to outcomes. */
export function createPlayBilling(nativeModule: PlayModule, licenseKey: string): Billing {
  const client = createPlayClient(nativeModule, licenseKey);
  const emitter = createEntitlementEmitter();
  let activePurchase: Promise<BuyOutcome> | null = null;
  let resolveBillingFlow: ((result: PlayPurchasesResult) => void) | null = null;

  function publishPurchase(ownership: PlayOwnership): void {
    if (ownership.status === 'purchased') emitter.emitStatus(ownership);
  }

  function queryOwnershipWithTimeout(): Promise<PlayOwnership> {
    return applyQueryTimeout(client.queryOwnership(), publishPurchase);
  }

  /**
   * Resolves to null if the payment sheet closed without an update, which can happen when the user
   * leaves the sheet and reopens the app from the launcher.
   */
  async function runBillingFlow(productId: string): Promise<PlayPurchasesResult | null> {
    let cancelTimeout: (() => void) | undefined;
    // The resolver is registered first because the update can precede the launch result.
    const update = new Promise<PlayPurchasesResult | null>((resolve) => {
      resolveBillingFlow = resolve;
      cancelTimeout = setTimeoutAfterResume(() => resolve(null), PURCHASE_UPDATE_TIMEOUT_MS);
    });
    try {
      const responseCode = await nativeModule.launchBillingFlow(productId);
      return responseCode === RESPONSE_CODE.ok ? await update : { responseCode, purchases: [] };
    } finally {
      cancelTimeout?.();
      resolveBillingFlow = null;
    }
  }

  async function purchaseProduct(): Promise<BuyOutcome> {
    const { productId } = await applyQueryTimeout(client.queryProduct());
    const update = await runBillingFlow(productId);
    if (!update) {
      const ownership = await queryOwnershipWithTimeout();
      return ownership.status === 'absent' ? { status: 'cancelled' } : mapOwnership(ownership);
    }
    const { responseCode, purchases } = update;
    if (responseCode !== RESPONSE_CODE.ok && responseCode !== RESPONSE_CODE.itemAlreadyOwned) {
      return mapPurchaseFailure(responseCode);
    }
    const ownership = client.processPurchases(purchases);
    // itemAlreadyOwned carries no purchase, and the list is nullable even for ok.
    return mapOwnership(
      ownership.status === 'absent' ? await queryOwnershipWithTimeout() : ownership,
    );
  }

  /** Updates do not identify their billing flow, so concurrent calls share one purchase. */
  function buy(): Promise<BuyOutcome> {
    activePurchase ??= purchaseProduct().finally(() => {
      activePurchase = null;
    });
    return activePurchase;
  }

  async function restore(): Promise<RestoreOutcome> {
    const ownership = await queryOwnershipWithTimeout();
    switch (ownership.status) {
      case 'absent':
        return { status: 'none' };
      case 'unverified':
        return { status: 'unavailable' };
      default:
        return ownership;
    }
  }

  async function getEntitlement(): Promise<EntitlementStatus> {
    const ownership = await client.queryOwnership();
    return ownership.status === 'purchased' || ownership.status === 'absent'
      ? ownership
      : { status: 'unknown' };
  }

  nativeModule.addListener('onPurchasesUpdated', (update) => {
    if (resolveBillingFlow) {
      resolveBillingFlow(update);
      resolveBillingFlow = null;
    } else if (update.responseCode === RESPONSE_CODE.ok) {
      publishPurchase(client.processPurchases(update.purchases));
    }
  });

  return {
    getProduct: client.queryProduct,
    buy,
    restore,
    getEntitlement,
    addEntitlementListener: emitter.addListener,
  };
}

/**
 * Calls `onTimeout` once the app has returned to the foreground and stayed there for `timeoutMs`.
 * `AppState` is `background` while the payment sheet is open. Returns the cancel function.
 */
function setTimeoutAfterResume(onTimeout: () => void, timeoutMs: number): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscription = AppState.addEventListener('change', (appState) => {
    clearTimeout(timer);
    if (appState === 'active') timer = setTimeout(onTimeout, timeoutMs);
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function mapOwnership(ownership: PlayOwnership): BuyOutcome {
  return ownership.status === 'purchased' || ownership.status === 'pending'
    ? ownership
    : { status: 'failed', message: UNCONFIRMED_MESSAGE };
}

function mapPurchaseFailure(responseCode: number): BuyOutcome {
  switch (responseCode) {
    case RESPONSE_CODE.userCanceled:
      return { status: 'cancelled' };
    case RESPONSE_CODE.featureNotSupported:
    case RESPONSE_CODE.serviceDisconnected:
    case RESPONSE_CODE.serviceUnavailable:
    case RESPONSE_CODE.itemUnavailable:
    case RESPONSE_CODE.networkError:
      return { status: 'unavailable' };
    case RESPONSE_CODE.billingUnavailable:
      return { status: 'failed', message: DECLINED_MESSAGE };
    default:
      return { status: 'failed', message: FAILED_MESSAGE };
  }
}
