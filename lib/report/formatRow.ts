import {
  createMeasure,
  formatMeasure,
  type Amount,
  type DisplayFormat,
  type Measure,
} from '../units/amount';
import { createPhraseMeasure, formatPhrase } from '../units/phrase';
import type { ReportRow } from './model';

export interface FormattedRow extends Measure {
  label: string;
}

function extendToRange(end: Measure, rangeStart: Amount, format: DisplayFormat): Measure {
  const start = createMeasure(rangeStart, format);
  if (start.value === end.value) return end;
  return {
    value: `${start.value}–${end.value}`,
    unit: end.unit,
    secondary: end.secondary && `${start.secondary} to ${end.secondary}`,
  };
}

export function formatRow(row: ReportRow, format: DisplayFormat): FormattedRow {
  const measure = createPhraseMeasure(row.value, format);
  return {
    label: formatPhrase(row.label, format),
    ...(row.rangeStart ? extendToRange(measure, row.rangeStart, format) : measure),
  };
}

/** The row's value without its label: "11.07 psi", or in SI "76.33 kPa (11.07 psi)". */
export function formatRowText(row: ReportRow, format: DisplayFormat): string {
  return formatMeasure(formatRow(row, format));
}
