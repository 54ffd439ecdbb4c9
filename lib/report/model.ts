import type { AutomaticRemedy } from '../calculation/edits/sizingEdits';
import type { SystemDocument } from '../calculation/document';
import type { SystemResult } from '../hydraulics/result';
import type { Amount } from '../units/amount';
import type { Phrase } from '../units/phrase';

/** A solved document. `result` may come from a saved record, so it is never assumed to be current. */
export interface ReportSource {
  document: SystemDocument;
  result: SystemResult;
}

export type StatusTone = 'success' | 'warning' | 'danger' | 'neutral';

export interface StatusReport {
  tone: StatusTone;
  /** "Met", "Within limit", "2.40 psi short", "Too fast". */
  label: Phrase;
  /** Shown beside `label`: "Static pressure not checked". */
  caveat: string | null;
}

/** A labeled value. `formatRow` turns it into text. */
export interface ReportRow {
  label: Phrase;
  /** An Amount for a figure, any other Phrase for text. */
  value: Phrase;
  /** With an Amount in `value`, the lower end of a range: "10.2–11.9 GPM". */
  rangeStart?: Amount;
}

export interface ReportSection {
  title: Phrase;
  rows: ReportRow[];
}

export interface TableColumn {
  id: string;
  label: Phrase;
  isNumeric: boolean;
}

export interface TableRow {
  id: string;
  /** One for each column; null is empty. The Amounts of a numeric column share one kind. */
  cells: (Phrase | null)[];
  /** Set where the row warns or fails. A cell always says why in words. */
  tone: StatusTone | null;
}

/** `formatTable` turns it into text, with each numeric column's unit in its header. */
export interface ReportTable {
  title: Phrase;
  columns: TableColumn[];
  rows: TableRow[];
  footnotes: Phrase[];
}

export type EquipmentKind = 'pump' | 'valve' | 'tank';

/** What a button does: it opens the screen that holds an input, or makes one edit. */
export type ActionTarget =
  | { kind: 'size-system' }
  | { kind: 'compare-methods' }
  | { kind: 'use-darcy-weisbach' }
  | { kind: 'use-size'; pipeId: string; pipeTypeId: string; sizeId: string }
  | { kind: 'apply-remedy'; remedy: AutomaticRemedy }
  | { kind: 'add-equipment'; equipmentKind: EquipmentKind }
  | { kind: 'edit-supply' }
  | { kind: 'edit-pipe'; pipeId: string }
  | { kind: 'edit-fittings'; pipeId: string }
  | { kind: 'edit-outlet'; pipeId: string; outletId: string | null }
  | { kind: 'edit-device'; deviceId: string };

export type ReportAction = ActionTarget & { label: Phrase };

export type NoticeTone = 'danger' | 'warning' | 'note';

export interface Notice {
  /** Unique within a list. The specified red banner has `HIGH_VELOCITY_NOTICE_ID`. */
  id: string;
  tone: NoticeTone;
  title: Phrase;
  body: Phrase;
  action: ReportAction | null;
}

export const HIGH_VELOCITY_NOTICE_ID = 'high-velocity';

export interface CheckReport {
  id: string;
  /** "Static pressure". */
  title: string;
  /** "Passes", "Warns", "Fails" or "Not checked". */
  outcome: string;
  tone: StatusTone;
  /** The rule that was applied, with its citation if it has one. */
  rule: Phrase;
}

export interface UncheckedReport {
  id: string;
  /** "Static pressure not checked". */
  title: string;
  /** The input that is missing. */
  body: Phrase;
  action: ReportAction;
}

/** The summary card. */
export interface PrimaryReport {
  row: ReportRow;
  /** "Master bath, hot · needs 20 psi", or "10 GPM · 100 ft of 3/4″ Type L copper". */
  caption: Phrase;
  /** Up to three smaller figures. */
  keyRows: ReportRow[];
}

export interface VelocityReport {
  pipeId: string;
  /** Null in a system of one pipe. */
  pipeName: string | null;
  velocity: Amount;
  limit: Amount;
  tone: StatusTone;
}

/** One side of an outlet, or the end of a pipe that has no outlet. */
export interface ConnectionReport {
  /** The argument of `buildBudget` and `buildProfileChart`. */
  id: string;
  pipeId: string;
  outletId: string | null;
  name: string;
  /** "hot" on a hot pipe, "cold" on the cold side of an outlet that has both, otherwise null. */
  sideLabel: string | null;
  isHot: boolean;
  /** The number of identical outlets that this one stands for. */
  count: number;
  flowing: Amount | null;
  required: Amount | null;
  staticPressure: Amount | null;
  /** "8.90 psi to spare", "2.40 psi short" or "Not checked". */
  marginText: Phrase;
  /** Of the margin alone. */
  tone: StatusTone;
}

export interface PipeReport {
  id: string;
  name: string;
  isHot: boolean;
  /** "3/4″ Type L copper". */
  description: Phrase;
  /** "21.4 fixture units · 21.5 GPM · 60 ft · 4.95 ft/s". */
  detail: Phrase;
  loss: Amount;
  endPressure: Amount | null;
  /** The worst finding on the pipe, in the status's words. */
  flag: { tone: StatusTone; label: Phrase } | null;
}

export type BudgetChangeKind =
  'friction' | 'fittings' | 'rise' | 'device' | 'pump' | 'valve' | 'tank';

export interface BudgetChange extends ReportRow {
  kind: BudgetChangeKind;
  /** Negative for a loss. */
  changePsi: number;
}

/** `supplyRow` plus every change equals `totalRow`. */
export interface Budget {
  /** "Pressure budget", or "Pressure budget to Master bath, hot". */
  title: Phrase;
  supplyRow: ReportRow | null;
  changes: BudgetChange[];
  /** The pressure at the connection or, without a supply pressure, the total drop. */
  totalRow: ReportRow;
  /** What is needed, and the margin. */
  closingRows: ReportRow[];
  /** The pressure at the connection, for a bar. Null without a supply pressure. */
  remainingPsi: number | null;
}

export type DeviceReportKind = EquipmentKind | 'meter' | 'heater' | 'loss';

export interface EquipmentReport {
  deviceId: string;
  kind: DeviceReportKind;
  /** "Well pump", "Circulator", or the user's name for it. */
  title: string;
  /** The one large figure. */
  primaryRow: ReportRow;
  /** Of this device alone: "Reaches cut-out", "Short-cycles". Never green while the system is not. */
  badge: { tone: StatusTone; label: Phrase } | null;
  /** `primaryRow` as one line, for lists. */
  summary: Phrase;
  explanation: Phrase;
  /** Figures to order by. */
  keyRows: ReportRow[];
  /** Advice that does not affect the status, and the system's notices about this device. */
  notices: Notice[];
  calculationRows: ReportRow[];
}

/** A figure that takes another solve, with a sentence that says what it means. */
export interface AdviceReport {
  row: ReportRow;
  text: Phrase;
}

/** The sections that every renderer needs. The larger ones are separate functions of a ReportSource. */
export interface Report {
  /** For a calculation without a name. */
  defaultTitle: Phrase;
  status: StatusReport;
  primary: PrimaryReport;
  /** The pipe that is nearest to its limit, or furthest above it. */
  velocity: VelocityReport;
  /** Most serious first. */
  notices: Notice[];
  unchecked: UncheckedReport[];
  checks: CheckReport[];
  /** Lowest margin first, so the first is the critical one. Empty in a loop. */
  connections: ConnectionReport[];
  /** "4 of 5 are met". Null where no margin is known. */
  connectionSummary: Phrase | null;
  /** The outputs of the whole calculation. For one pipe: loss, velocity, loss rates, C or Re and f. */
  resultRows: ReportRow[];
  /** One for each device, in flow order. */
  equipment: EquipmentReport[];
  /** The sources that this calculation used, one sentence each. */
  citations: string[];
}
