import * as v from 'valibot';

import { DEMAND_METHODS } from '../demand/types';
import { preparerSchema } from '../export/preparer';
import type { StoredValue } from '../storage/storedValue';

const version1Schema = v.object({
  unitSystem: v.picklist(['us', 'si']),
  theme: v.picklist(['light', 'system', 'dark']),
  preparedBy: preparerSchema,
});

const settingsSchema = v.object({
  ...version1Schema.entries,
  /** The method last chosen, which a new calculation starts with. */
  demandMethod: v.picklist(DEMAND_METHODS),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const SETTINGS: StoredValue<Settings> = {
  key: 'truebore/settings',
  format: {
    version: 2,
    schema: settingsSchema,
    migrations: {
      1: (oldValue) => ({ ...v.parse(version1Schema, oldValue), demandMethod: 'ipc' }),
    },
  },
  createDefault: () => ({
    unitSystem: 'us',
    theme: 'light',
    preparedBy: { name: '', company: '', licenseNumber: '' },
    demandMethod: 'ipc',
  }),
};
