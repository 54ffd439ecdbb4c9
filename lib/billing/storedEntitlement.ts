import * as v from 'valibot';

import type { StoredValue } from '../storage/storedValue';
import { NO_ENTITLEMENT, type Entitlement } from './entitlement';

export const ENTITLEMENT: StoredValue<Entitlement> = {
  key: 'truebore/entitlement',
  format: {
    version: 1,
    schema: v.object({
      productId: v.string(),
      purchased: v.boolean(),
      transactionId: v.nullable(v.string()),
      proCheckedAt: v.nullable(v.string()),
      absentSince: v.nullable(v.string()),
    }),
    migrations: {},
  },
  createDefault: () => NO_ENTITLEMENT,
};
