import type { KeyValueStore } from '../storage/keyValueStore';
import { AD_CONSENT, readValue, writeValue } from '../storage/storedValues';
import type { AdConsent, AdSlot } from './adSlot';

/** Resolves to null when there is no ad. */
export type LoadAd<Banner> = () => Promise<Banner | null>;

/** Asks for consent before the first load only, and remembers the answer across launches. */
export function createAdLoader<Banner>(
  adSlot: AdSlot<Banner>,
  store: KeyValueStore,
): LoadAd<Banner> {
  let consentPromise: Promise<AdConsent> | undefined;

  async function obtainConsent(): Promise<AdConsent> {
    const stored = await readValue(store, AD_CONSENT);
    if (stored.consent) return stored.consent;
    const consent = await adSlot.requestConsent();
    // If this write fails, the answer still holds until the app is closed.
    await writeValue(store, AD_CONSENT, { consent }).catch(() => undefined);
    return consent;
  }

  return async () => {
    consentPromise ??= obtainConsent();
    try {
      return await adSlot.load({ isPersonalized: (await consentPromise) === 'granted' });
    } catch {
      return null;
    }
  };
}
