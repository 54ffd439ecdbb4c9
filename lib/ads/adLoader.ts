import type { KeyValueStore } from '../storage/keyValueStore';
import { createValueWriter, loadValue } from '../storage/storedValue';
import { AD_CONSENT } from './adConsent';
import type { AdConsent, AdSlot } from './adSlot';

/** Resolves to null when there is no ad. */
export type LoadAd<Banner> = () => Promise<Banner | null>;

/** Requests consent before the first load only, and stores it for later launches. */
export function createAdLoader<Banner>(
  adSlot: AdSlot<Banner>,
  store: KeyValueStore,
): LoadAd<Banner> {
  let consentPromise: Promise<AdConsent> | undefined;

  async function obtainConsent(): Promise<AdConsent> {
    const { status, value } = await loadValue(store, AD_CONSENT);
    if (status === 'failed') throw new Error(`Could not read key ${AD_CONSENT.key}`);
    if (value.consent) return value.consent;
    const consent = await adSlot.requestConsent();
    // If this write fails, `consentPromise` still holds the consent until the app is closed.
    const writeConsent = createValueWriter(store, AD_CONSENT, status);
    await writeConsent({ consent }).catch(() => undefined);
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
