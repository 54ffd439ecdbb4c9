import { loadAppStoreModule } from '../modules/store-billing/appStoreModule';
import { loadPlayModule } from '../modules/store-billing/playModule';
import { createAppStoreBilling } from './appStoreBilling';
import { createUnavailableError, type Billing } from './billing';
import { createPlayBilling } from './playBilling';

const UNAVAILABLE_BILLING: Billing = {
  getProduct: () => Promise.reject(createUnavailableError()),
  buy: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  getEntitlement: async () => ({ status: 'unknown' }),
  addEntitlementListener: () => () => {},
};

/**
 * Returns the adapter for the native module linked into this build (none in Expo Go).
 * Call once, because the adapter subscribes to native events for the lifetime of the app,
 * and wrap the result with `guardBilling`.
 */
export function createStoreBilling(): Billing {
  const appStoreModule = loadAppStoreModule();
  if (appStoreModule) return createAppStoreBilling(appStoreModule);

  const playModule = loadPlayModule();
  if (playModule) {
    return createPlayBilling(playModule, process.env.EXPO_PUBLIC_PLAY_LICENSE_KEY ?? '');
  }
  return UNAVAILABLE_BILLING;
}
