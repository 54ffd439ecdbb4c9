import { formatInUnit } from '../units/formatNumber';
import { createMeasure, formatMeasure, type Measure, type QuantityKind } from '../units/measure';
import { UNITS, type Unit, type UnitSystem } from '../units/units';

/** A labelled value. The screen, the clipboard and the PDF all render these. */
export interface ReportRow extends Measure {
  label: string;
}

export interface ReportSection {
  title: string;
  rows: ReportRow[];
}

export type Tone = 'danger' | 'warning' | 'note';

export interface Notice {
  tone: Tone;
  title: string;
  body: string;
}

export function createRow(
  label: string,
  kind: QuantityKind,
  usValue: number,
  unitSystem: UnitSystem,
): ReportRow {
  return { label, ...createMeasure(kind, usValue, unitSystem) };
}

export function createTextRow(label: string, value: string): ReportRow {
  return { label, value, unit: '', si: null };
}

/** An input as it was entered. One entered in another unit also shows the US value that was used. */
export function createEnteredRow(
  label: string,
  kind: QuantityKind,
  baseValue: number,
  unit: Unit,
  unitSystem: UnitSystem,
): ReportRow {
  const measure = createMeasure(kind, baseValue, unitSystem);
  const value = formatInUnit(baseValue, unit);
  if (UNITS[unit].symbol === measure.unit) return { label, value, unit: '', si: measure.si };
  return createTextRow(label, `${value} (${formatMeasure({ ...measure, si: null })})`);
}
