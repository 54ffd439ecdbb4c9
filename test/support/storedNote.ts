import * as v from 'valibot';

import type { StoredValue } from '../../lib/storage/storedValue';

/** A minimal stored value, for tests of the generic storage code. */
export const NOTE: StoredValue<{ text: string }> = {
  key: 'note',
  format: { version: 1, schema: v.object({ text: v.string() }), migrations: {} },
  createDefault: () => ({ text: '' }),
};

export function encodeNote(text: string): string {
  return `{"schemaVersion":1,"text":"${text}"}`;
}
