import { calculateSample } from '../../dev/samples/sampleDocument';
import type { SystemDocument } from '../../lib/calculation/document';
import type { ExportSubject } from '../../lib/export/subject';
import { createDisplayFormat } from '../../lib/units/amount';
import { createNumberLocale, US_NUMBER_LOCALE } from '../../lib/units/numberLocale';

export const US_FORMAT = createDisplayFormat('us', US_NUMBER_LOCALE);
export const SI_FORMAT = createDisplayFormat('si', US_NUMBER_LOCALE);
export const SI_COMMA_FORMAT = createDisplayFormat('si', createNumberLocale(','));

/** `document` solved, without a name, and dated November 5, 2026. */
export function createSubject(
  document: SystemDocument,
  overrides: Partial<ExportSubject> = {},
): ExportSubject {
  const createdAt = new Date(2026, 10, 5, 12).toISOString();
  return { ...calculateSample(document), name: null, notes: null, createdAt, ...overrides };
}
