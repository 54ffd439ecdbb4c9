import * as v from 'valibot';

import type { StoredValue } from '../storage/storedValue';
import type { DecimalSeparator } from '../units/numberLocale';
import { createDocument } from './createDocument';
import { documentSchema, type SystemDocument } from './document';
import { findStructureProblem } from './findStructureProblem';
import { migrateDraftFromV1 } from './migrations/draftV1';

export const DRAFT_KEY = 'truebore/draft';

/** The calculation being edited. */
export interface Draft {
  document: SystemDocument;
  /** The record that it was loaded from or saved as. */
  recordId: string | null;
}

const draftSchema = v.object({
  document: v.pipe(
    documentSchema,
    v.check((document) => findStructureProblem(document) === null),
  ),
  recordId: v.nullable(v.string()),
});

/** A draft of format 1 does not record its decimal separator, so it takes the phone's. */
export function getStoredDraft(decimalSeparator: DecimalSeparator): StoredValue<Draft> {
  return {
    key: DRAFT_KEY,
    format: {
      version: 2,
      schema: draftSchema,
      migrations: {
        1: (oldValue) => ({
          document: migrateDraftFromV1(oldValue, decimalSeparator),
          recordId: null,
        }),
      },
    },
    createDefault: () => ({
      document: createDocument({ unitSystem: 'us', decimalSeparator, demandMethod: 'ipc' }),
      recordId: null,
    }),
  };
}
