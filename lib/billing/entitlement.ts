import { PRO_PRODUCT_ID, type EntitlementStatus } from './billing';

/** Minimum interval between the two `absent` statuses that revoke a purchase. */
const ABSENCE_CONFIRMATION_MS = 24 * 60 * 60 * 1000;

/** The locally cached purchase state. Timestamps are ISO 8601. */
export interface Entitlement {
  productId: string;
  purchased: boolean;
  transactionId: string | null;
  /** When the store last confirmed or revoked the purchase. */
  proCheckedAt: string | null;
  /** When the store first reported `absent` since it last confirmed the purchase. */
  absentSince: string | null;
}

export const NO_ENTITLEMENT: Entitlement = {
  productId: PRO_PRODUCT_ID,
  purchased: false,
  transactionId: null,
  proCheckedAt: null,
  absentSince: null,
};

/** Returns the next cached state, or `current` itself when no write is required. */
export function applyEntitlementStatus(
  current: Entitlement,
  status: EntitlementStatus,
  now: Date,
): Entitlement {
  switch (status.status) {
    case 'purchased':
      return {
        productId: status.productId,
        purchased: true,
        transactionId: status.transactionId,
        proCheckedAt: now.toISOString(),
        absentSince: null,
      };
    case 'revoked':
      return current.purchased ? applyRevocation(current, status.transactionIds, now) : current;
    case 'absent':
      return current.purchased ? applyAbsence(current, now) : current;
    case 'unknown':
      return current;
  }
}

/** After a repurchase, a stale response can still contain only the earlier, refunded transaction. */
function applyRevocation(
  current: Entitlement,
  transactionIds: string[] | undefined,
  now: Date,
): Entitlement {
  const { transactionId } = current;
  const isRevoked = !transactionIds || !transactionId || transactionIds.includes(transactionId);
  return isRevoked ? createRevokedEntitlement(now) : current;
}

/** One absence can be a stale Google Play cache, so revocation requires a second, later one. */
function applyAbsence(current: Entitlement, now: Date): Entitlement {
  const elapsedMs = now.getTime() - Date.parse(current.absentSince ?? '');
  // NaN: absentSince is null or unparsable. Negative: the device clock was set back.
  if (Number.isNaN(elapsedMs) || elapsedMs < 0) {
    return { ...current, absentSince: now.toISOString() };
  }
  return elapsedMs >= ABSENCE_CONFIRMATION_MS ? createRevokedEntitlement(now) : current;
}

function createRevokedEntitlement(now: Date): Entitlement {
  return { ...NO_ENTITLEMENT, proCheckedAt: now.toISOString() };
}
