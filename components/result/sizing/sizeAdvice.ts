import { HIGH_VELOCITY_NOTICE_ID, type Notice, type Report } from '../../../lib/report/model';
import type { Phrase } from '../../../lib/units/phrase';
import type { Sizing } from './useSizing';

export interface SizeAdvice {
  /** The label of the summary card's button. Null for no button. */
  summaryLabel: Phrase | null;
  /** `report.notices`, in which at most one has a size action: the proposal's. */
  notices: Notice[];
}

/**
 * Assigns the proposal's button to one card. A system has it on the summary card from the first
 * render. One pipe has it on the red banner, or else on the summary card if a check fails or warns.
 */
export function assignSizeAdvice(report: Report, sizing: Sizing, pipeCount: number): SizeAdvice {
  const label = sizing?.outcome.kind === 'proposed' ? sizing.report.buttonLabel : null;
  const isSystem = pipeCount > 1;
  const isOnBanner = !isSystem && report.notices.some(({ id }) => id === HIGH_VELOCITY_NOTICE_ID);

  const notices = report.notices.map((notice): Notice => {
    if (isOnBanner && label !== null && notice.id === HIGH_VELOCITY_NOTICE_ID)
      return { ...notice, action: { kind: 'size-system', label } };
    return notice.action?.kind === 'size-system' ? { ...notice, action: null } : notice;
  });

  if (isSystem) return { notices, summaryLabel: label ?? 'Size this system' };
  return { notices, summaryLabel: isOnBanner || report.status.tone === 'success' ? null : label };
}
