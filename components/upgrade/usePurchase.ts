import { useCallback, useEffect, useState } from 'react';

import { useEntitlement } from '../../providers/EntitlementProvider';
import { useExclusiveTask } from '../ui/useExclusiveTask';
import { describeStoreOutcome, STORE_UNAVAILABLE, type StoreMessage } from './storeMessages';

type StoreAction = 'buy' | 'restore';

interface Purchase {
  price: { status: 'loading' | 'unavailable' } | { status: 'ready'; text: string };
  runningAction: StoreAction | null;
  message: StoreMessage | null;
  runAction: (action: StoreAction) => Promise<void>;
}

/** The price, and the buy and restore actions, of the upgrade sheet. */
export function usePurchase(): Purchase {
  const entitlement = useEntitlement();
  const { getProduct } = entitlement;
  const { runTask } = useExclusiveTask();
  const [price, setPrice] = useState<Purchase['price']>({ status: 'loading' });
  const [runningAction, setRunningAction] = useState<StoreAction | null>(null);
  const [message, setMessage] = useState<StoreMessage | null>(null);

  const loadPrice = useCallback(
    () => getProduct().then(({ priceString }) => setPrice({ status: 'ready', text: priceString })),
    [getProduct],
  );

  useEffect(() => {
    loadPrice().catch(() => {
      setPrice({ status: 'unavailable' });
      setMessage(STORE_UNAVAILABLE);
    });
  }, [loadPrice]);

  async function runStoreAction(action: StoreAction): Promise<void> {
    setRunningAction(action);
    setMessage(null);
    // The device may be online again. A second failure is reported by the outcome of `action`.
    if (price.status === 'unavailable') loadPrice().catch(() => undefined);
    setMessage(describeStoreOutcome(await entitlement[action]()));
    setRunningAction(null);
  }

  return {
    price,
    runningAction,
    message,
    runAction: (action) => runTask(() => runStoreAction(action)),
  };
}
