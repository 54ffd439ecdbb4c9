import type { EquipmentKind } from '../equipment/equipment';
import type { Notice, ReportRow } from './rows';

export const EQUIPMENT_TITLES: Record<EquipmentKind, string> = {
  pump: 'Booster pump',
  valve: 'Pressure reducing valve',
  tank: 'Pressure tank',
};

export interface EquipmentReport {
  kind: EquipmentKind;
  /** The one large answer. */
  answer: ReportRow;
  /** The answer as one line, for lists. */
  summary: string;
  /** What the answer means, shown under it. */
  explanation: string;
  /** Figures to order by, shown with the answer. */
  keyRows: ReportRow[];
  notices: Notice[];
  workingRows: ReportRow[];
}
