import * as v from 'valibot';

import type { StoredValue } from '../storage/storedValue';
import type { AdConsent } from './adSlot';

export const AD_CONSENT: StoredValue<{ consent: AdConsent | null }> = {
  key: 'truebore/ad-consent',
  format: {
    version: 1,
    schema: v.object({ consent: v.nullable(v.picklist(['granted', 'declined'])) }),
    migrations: {},
  },
  createDefault: () => ({ consent: null }),
};
