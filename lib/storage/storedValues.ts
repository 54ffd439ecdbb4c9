import * as v from 'valibot';

import type { AdConsent } from '../ads/adSlot';
import { NO_ENTITLEMENT, type Entitlement } from '../billing/entitlement';
import { createEmptyForm } from '../form/emptyForm';
import { calculatorFormSchema, type CalculatorFormValues } from '../form/formValues';
import { decodeValue, encodeValue } from './codec';
import type { KeyValueStore } from './keyValueStore';

/** A value of which there is one per install. */
export interface StoredValue<Value> {
  key: string;
  schema: v.GenericSchema<Value>;
  createDefault: () => Value;
}

const preparerSchema = v.object({
  name: v.string(),
  company: v.string(),
  licenseNumber: v.string(),
});

const settingsSchema = v.object({
  unitSystem: v.picklist(['us', 'si']),
  theme: v.picklist(['light', 'system', 'dark']),
  preparedBy: preparerSchema,
});

export type Preparer = v.InferOutput<typeof preparerSchema>;
export type Settings = v.InferOutput<typeof settingsSchema>;

export const SETTINGS: StoredValue<Settings> = {
  key: 'truebore/settings',
  schema: settingsSchema,
  createDefault: () => ({
    unitSystem: 'us',
    theme: 'light',
    preparedBy: { name: '', company: '', licenseNumber: '' },
  }),
};

export const ENTITLEMENT: StoredValue<Entitlement> = {
  key: 'truebore/entitlement',
  schema: v.object({
    productId: v.string(),
    purchased: v.boolean(),
    transactionId: v.nullable(v.string()),
    proCheckedAt: v.nullable(v.string()),
    absentSince: v.nullable(v.string()),
  }),
  createDefault: () => NO_ENTITLEMENT,
};

export const DRAFT: StoredValue<CalculatorFormValues> = {
  key: 'truebore/draft',
  schema: calculatorFormSchema,
  createDefault: createEmptyForm,
};

export const AD_CONSENT: StoredValue<{ consent: AdConsent | null }> = {
  key: 'truebore/ad-consent',
  schema: v.object({ consent: v.nullable(v.picklist(['granted', 'declined'])) }),
  createDefault: () => ({ consent: null }),
};

/** The default for an absent or unreadable value. Rejects if the store does. */
export async function readValue<Value>(
  store: KeyValueStore,
  { key, schema, createDefault }: StoredValue<Value>,
): Promise<Value> {
  return decodeValue(schema, await store.getItem(key)) ?? createDefault();
}

export function writeValue<Value extends object>(
  store: KeyValueStore,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  return store.setItem(key, encodeValue(value));
}
