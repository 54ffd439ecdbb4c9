import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createAdLoader, type LoadAd } from '../lib/ads/adLoader';
import { useEntitlement } from './EntitlementProvider';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';

const [AdContext, useLoadAd] = createRequiredContext<LoadAd<ReactElement>>('AdProvider');

export function AdProvider({ children }: PropsWithChildren): ReactElement {
  const { adSlot, keyValueStore } = useServices();
  const [loadAd] = useState<LoadAd<ReactElement>>(() =>
    adSlot ? createAdLoader(adSlot, keyValueStore) : async () => null,
  );
  return <AdContext value={loadAd}>{children}</AdContext>;
}

/** The banner, or null while there is none. For a Pro user the adapter is never called. */
export function useAdBanner(): ReactElement | null {
  const loadAd = useLoadAd();
  const { isPro } = useEntitlement();
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    if (!isPro) void loadAd().then(setBanner);
  }, [isPro, loadAd]);

  return isPro ? null : banner;
}
