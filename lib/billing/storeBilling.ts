import { createUnavailableError, type Billing } from './billing';

const UNAVAILABLE_BILLING: Billing = {
  getProduct: () => Promise.reject(createUnavailableError()),
  buy: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  getEntitlement: async () => ({ status: 'unknown' }),
  addEntitlementListener: () => () => {},
};

export function createStoreBilling(): Billing {
  return UNAVAILABLE_BILLING;
}
