import type { BuyOutcome, RestoreOutcome } from '../../lib/billing/billing';
import type { NoticeTone } from '../ui/NoticeCard';

export interface StoreMessage {
  tone: NoticeTone;
  title: string;
  body?: string;
}

export const STORE_UNAVAILABLE: StoreMessage = {
  tone: 'warning',
  title: 'Store unavailable — try again when online',
};

/** Null for a purchase, which `UpgradeOverlay` confirms, and for a cancellation. */
export function describeStoreOutcome(outcome: BuyOutcome | RestoreOutcome): StoreMessage | null {
  switch (outcome.status) {
    case 'purchased':
    case 'cancelled':
      return null;
    case 'pending':
      return {
        tone: 'note',
        title: 'Purchase pending',
        body: 'Pro unlocks as soon as the store approves it.',
      };
    case 'failed':
      return { tone: 'danger', title: 'Purchase failed', body: outcome.message };
    case 'none':
      return {
        tone: 'note',
        title: 'No previous purchase found',
        body: 'Check that this phone uses the store account that bought Pro.',
      };
    case 'unavailable':
      return STORE_UNAVAILABLE;
  }
}
