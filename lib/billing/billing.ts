/** Identifier of the non-consumable product in App Store Connect and Play Console. */
export const PRO_PRODUCT_ID = 'truebore_pro';

export interface Product {
  productId: string;
  /** Price as formatted by the store, in the currency of the user's storefront. */
  priceString: string;
}

export type Purchased = { status: 'purchased'; productId: string; transactionId: string };

export type BuyOutcome =
  | Purchased
  | { status: 'cancelled' }
  | { status: 'pending' }
  | { status: 'failed'; message: string }
  | { status: 'unavailable' };

export type RestoreOutcome =
  | Purchased
  | { status: 'none' }
  | { status: 'cancelled' }
  | { status: 'pending' }
  | { status: 'unavailable' };

/**
 * - `revoked`: the App Store reported a verified refund or revocation of `transactionIds`, or of
 *   any transaction if they are omitted.
 * - `absent`: a successful Google Play query on a validated network did not contain the purchase.
 * - `unknown`: error, timeout, offline, unverified purchase or empty App Store response.
 */
export type EntitlementStatus =
  | Purchased
  | { status: 'revoked'; transactionIds?: string[] }
  | { status: 'absent' }
  | { status: 'unknown' };

export type EntitlementListener = (status: EntitlementStatus) => void;

export interface Billing {
  /** Rejects with `Error('unavailable')` when the store or the product cannot be reached. */
  getProduct(): Promise<Product>;
  buy(): Promise<BuyOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Never prompts the user, so it is safe to call at launch and on return to the foreground. */
  getEntitlement(): Promise<EntitlementStatus>;
  /** Reports approvals and refunds that occur outside a call. Returns the unsubscribe function. */
  addEntitlementListener(listener: EntitlementListener): () => void;
}

export function createUnavailableError(cause?: unknown): Error {
  return new Error('unavailable', { cause });
}

export function createPurchased(transactionId: string): Purchased {
  return { status: 'purchased', productId: PRO_PRODUCT_ID, transactionId };
}

/** Throws `Error('unavailable')` when `priceString` is null: the store returned no product. */
export function createProduct(priceString: string | null): Product {
  if (!priceString) throw createUnavailableError();
  return { productId: PRO_PRODUCT_ID, priceString };
}
