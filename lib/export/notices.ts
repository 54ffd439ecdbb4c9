import type { EquipmentReport, Notice, NoticeTone, Report } from '../report/model';

/** The tone in words, for plain text and for a black and white print. */
export const NOTICE_LABELS: Record<NoticeTone, string> = {
  danger: 'Fails',
  warning: 'Warning',
  note: 'Note',
};

/** The notices of `equipment` that the system's own list does not already hold. */
export function listOwnNotices(equipment: EquipmentReport, report: Report): Notice[] {
  return equipment.notices.filter(({ id }) => !report.notices.some((notice) => notice.id === id));
}
