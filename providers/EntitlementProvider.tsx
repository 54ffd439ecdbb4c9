import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import type {
  Billing,
  BuyOutcome,
  EntitlementStatus,
  RestoreOutcome,
} from '../lib/billing/billing';
import { applyEntitlementStatus, type Entitlement } from '../lib/billing/entitlement';
import { guardBilling } from '../lib/billing/guardBilling';
import { ENTITLEMENT } from '../lib/billing/storedEntitlement';
import { createLatestValueWriter } from '../lib/storage/latestValueWriter';
import { loadValue, type LoadedValue } from '../lib/storage/storedValue';
import { createRequiredContext } from './requiredContext';
import { useServices } from './ServicesProvider';
import { useAppStateChange } from './useAppStateChange';

interface EntitlementContextValue extends Pick<Billing, 'getProduct' | 'buy' | 'restore'> {
  isPro: boolean;
}

const [EntitlementContext, useEntitlement] =
  createRequiredContext<EntitlementContextValue>('EntitlementProvider');
export { useEntitlement };

/**
 * `isPro` follows the store's definite statuses, and the cache otherwise. It changes before the
 * cache is written, and a failed write is retried whenever the app changes state.
 */
export function EntitlementProvider({
  initialEntitlement,
  children,
}: PropsWithChildren<{ initialEntitlement: LoadedValue<Entitlement> }>): ReactElement {
  const services = useServices();
  const [billing] = useState(() => guardBilling(services.billing));
  const [writer] = useState(() =>
    createLatestValueWriter(services.keyValueStore, ENTITLEMENT, {
      readStatus: initialEntitlement.status,
    }),
  );
  const [isPro, setIsPro] = useState(initialEntitlement.value.purchased);
  const entitlement = useRef(initialEntitlement.value);

  const applyStatus = useCallback(
    (status: EntitlementStatus): void => {
      const nextEntitlement = applyEntitlementStatus(entitlement.current, status, new Date());
      if (nextEntitlement === entitlement.current) return;
      entitlement.current = nextEntitlement;
      setIsPro(nextEntitlement.purchased);
      writer.write(nextEntitlement);
    },
    [writer],
  );

  useEffect(() => {
    const removeListener = billing.addEntitlementListener(applyStatus);
    void billing.getEntitlement().then(applyStatus);
    return removeListener;
  }, [billing, applyStatus]);

  // While offline, only the cache can restore `isPro` after a failed read at launch.
  async function rereadCache(): Promise<void> {
    const { value: cached } = await loadValue(services.keyValueStore, ENTITLEMENT);
    if (!cached.purchased || entitlement.current.proCheckedAt !== null) return;
    entitlement.current = cached;
    setIsPro(true);
  }

  useAppStateChange((appState) => {
    writer.flush();
    if (appState !== 'active') return;
    if (!isPro) void rereadCache();
    void billing.getEntitlement().then(applyStatus);
  });

  const actions = useMemo(() => {
    function applyOutcome<Outcome extends BuyOutcome | RestoreOutcome>(outcome: Outcome): Outcome {
      if (outcome.status === 'purchased') applyStatus(outcome);
      return outcome;
    }
    return {
      getProduct: billing.getProduct,
      buy: () => billing.buy().then(applyOutcome),
      restore: () => billing.restore().then(applyOutcome),
    };
  }, [billing, applyStatus]);

  const value = useMemo(() => ({ ...actions, isPro }), [actions, isPro]);
  return <EntitlementContext value={value}>{children}</EntitlementContext>;
}
