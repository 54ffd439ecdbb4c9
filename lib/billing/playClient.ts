import {
  PURCHASE_STATE,
  RESPONSE_CODE,
  type PlayModule,
  type PlayPurchase,
} from '../modules/store-billing/playModule';
import {
  createProduct,
  createPurchased,
  PRO_PRODUCT_ID,
  type Product,
  type Purchased,
} from './billing';
import { applyQueryTimeout } from './queryTimeout';

const ACKNOWLEDGMENT_RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

export type PlayOwnership =
  Purchased | { status: 'pending' } | { status: 'unverified' } | { status: 'absent' };

export interface PlayClient {
  queryProduct(): Promise<Product>;
  queryOwnership(): Promise<PlayOwnership>;
  /** Verifies the Pro purchases among `purchases` and starts acknowledging the valid ones. */
  processPurchases(purchases: PlayPurchase[]): PlayOwnership;
}

/**
 * Connection, queries and acknowledgment for Google Play. A failed query rejects.
 * An empty `licenseKey` disables signature verification.
 */
export function createPlayClient(nativeModule: PlayModule, licenseKey: string): PlayClient {
  let connectionAttempt: Promise<number> | null = null;

  /** Concurrent callers share one attempt until it settles or times out. */
  async function ensureConnection(): Promise<void> {
    if (!connectionAttempt) {
      connectionAttempt = nativeModule.startConnection();
      applyQueryTimeout(connectionAttempt).then(clearConnectionAttempt, clearConnectionAttempt);
    }
    assertOk('startConnection', await connectionAttempt);
  }

  function clearConnectionAttempt(): void {
    connectionAttempt = null;
  }

  /** Google refunds a purchase that is unacknowledged after three days. Every query retries too. */
  async function acknowledgePurchase(purchaseToken: string, retryCount = 0): Promise<void> {
    try {
      const request = ensureConnection().then(() =>
        nativeModule.acknowledgePurchase(purchaseToken),
      );
      assertOk('acknowledgePurchase', await applyQueryTimeout(request));
    } catch {
      const delayMs = ACKNOWLEDGMENT_RETRY_DELAYS_MS[retryCount];
      if (delayMs === undefined) return;
      setTimeout(() => void acknowledgePurchase(purchaseToken, retryCount + 1), delayMs);
    }
  }

  function isValidPurchase({ purchaseState, originalJson, signature }: PlayPurchase): boolean {
    if (purchaseState !== PURCHASE_STATE.purchased) return false;
    return licenseKey === '' || nativeModule.verifySignature(licenseKey, originalJson, signature);
  }

  function processPurchases(purchases: PlayPurchase[]): PlayOwnership {
    const proPurchases = purchases.filter(({ productIds }) => productIds.includes(PRO_PRODUCT_ID));
    const validPurchases = proPurchases.filter(isValidPurchase);
    for (const { isAcknowledged, purchaseToken } of validPurchases) {
      if (!isAcknowledged) void acknowledgePurchase(purchaseToken);
    }
    if (validPurchases[0]) return createPurchased(validPurchases[0].purchaseToken);
    if (proPurchases.some(({ purchaseState }) => purchaseState === PURCHASE_STATE.pending)) {
      return { status: 'pending' };
    }
    return { status: proPurchases.length > 0 ? 'unverified' : 'absent' };
  }

  async function queryProduct(): Promise<Product> {
    await ensureConnection();
    return createProduct(await nativeModule.queryPrice(PRO_PRODUCT_ID));
  }

  /** Offline, Google Play can return `ok` with an empty purchase cache and a cached product. */
  async function assertStoreReachable(): Promise<void> {
    if (!(await nativeModule.hasValidatedNetwork())) {
      throw new Error('Play Billing queryPurchases is inconclusive without a validated network');
    }
    await queryProduct();
  }

  async function queryOwnership(): Promise<PlayOwnership> {
    await ensureConnection();
    const { responseCode, purchases } = await nativeModule.queryPurchases();
    assertOk('queryPurchases', responseCode);
    const ownership = processPurchases(purchases);
    if (ownership.status === 'absent') await assertStoreReachable();
    return ownership;
  }

  return { queryProduct, queryOwnership, processPurchases };
}

function assertOk(operationName: string, responseCode: number): void {
  if (responseCode !== RESPONSE_CODE.ok) {
    throw new Error(`Play Billing ${operationName} failed with responseCode ${responseCode}`);
  }
}
