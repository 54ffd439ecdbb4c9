import type { SizingOutcome } from '../../../lib/hydraulics/sizing/outcome';
import {
  HIGH_VELOCITY_NOTICE_ID,
  type Notice,
  type Report,
  type ReportAction,
} from '../../../lib/report/model';
import type { Phrase } from '../../../lib/units/phrase';
import type { Sizing } from './useSizing';

export interface SizeAdvice {
  /** The label of the summary card's button. Null for no button. */
  summaryLabel: Phrase | null;
  /** `report.notices`, in which at most one has a size action: the proposal's. */
  notices: Notice[];
}

/** The labels of the outcomes whose report has none. */
const SYSTEM_LABELS = {
  pending: 'Size this system',
  proposed: null,
  unchanged: null,
  impossible: 'No sizes pass · see why',
};

function isResizeAction(action: ReportAction): boolean {
  return action.kind === 'apply-remedy' && action.remedy.kind === 'unlock-pipes';
}

/** True where no sizes pass, unless a notice already states the cause. */
export function hasUnstatedCause(outcome: SizingOutcome): boolean {
  if (outcome.kind !== 'impossible') return false;
  const { kind, finding } = outcome.cause;
  const isOnBanner =
    finding?.cause === 'high-velocity' &&
    outcome.remedies.some((remedy) => remedy.kind === 'unlock-pipes');
  const hasNoAdvice = kind === 'variable-flow' && outcome.remedies.length === 0;
  return kind !== 'no-friction-allowance' && !isOnBanner && !hasNoAdvice;
}

/**
 * Assigns the proposal's button to one card. A system has it on the summary card from the first
 * render, until sizing finds nothing to change. One pipe has it on the red banner, or else on the
 * summary card if a check fails or warns.
 */
export function assignSizeAdvice(report: Report, sizing: Sizing, pipeCount: number): SizeAdvice {
  const label = sizing?.outcome.kind === 'proposed' ? sizing.report.buttonLabel : null;
  const isSystem = pipeCount > 1;
  const isOnBanner = !isSystem && report.notices.some(({ id }) => id === HIGH_VELOCITY_NOTICE_ID);

  // Sizing keeps a typed diameter, so the banner offers the remedy that replaces it.
  const bannerAction: ReportAction | undefined =
    label === null ? sizing?.report.actions.find(isResizeAction) : { kind: 'size-system', label };

  const notices = report.notices.map((notice): Notice => {
    if (isOnBanner && bannerAction && notice.id === HIGH_VELOCITY_NOTICE_ID)
      return { ...notice, action: bannerAction };
    return notice.action?.kind === 'size-system' ? { ...notice, action: null } : notice;
  });

  if (isSystem)
    return { notices, summaryLabel: label ?? SYSTEM_LABELS[sizing?.outcome.kind ?? 'pending'] };
  return { notices, summaryLabel: isOnBanner || report.status.tone === 'success' ? null : label };
}
