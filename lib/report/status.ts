import type {
  CheckId,
  CheckLevel,
  Finding,
  FindingCause,
  SystemStatus,
} from '../hydraulics/findings';
import { exceedsLimit } from '../units/compare';
import { phrase, type Phrase } from '../units/phrase';
import type { StatusReport, StatusTone } from './model';
import { createPressure } from './text';

export const CHECK_TITLES: Record<CheckId, string> = {
  velocity: 'Velocity',
  'outlet-pressure': 'Outlet pressure',
  'junction-pressure': 'Junction pressure',
  'static-pressure': 'Static pressure',
  'pipe-rating': 'Pipe rating',
  continuity: 'Continuity',
  'minimum-size': 'Minimum size',
  equipment: 'Equipment',
  friction: 'Friction loss',
  method: 'Method',
};

export const LEVEL_TONES: Record<CheckLevel, StatusTone> = {
  pass: 'success',
  warn: 'warning',
  fail: 'danger',
  'not-checked': 'neutral',
};

/** The label of each cause that warns or fails. */
const CAUSE_LABELS: Partial<Record<FindingCause, string>> = {
  'high-velocity': 'Too fast',
  erosion: 'Erosion risk',
  'design-velocity': 'Over your velocity limit',
  'loop-velocity': 'Too fast for a hot loop',
  'operating-velocity': 'Pump runs it too fast',
  'outlet-short': 'Pressure short',
  'no-delivery': 'No flow',
  'negative-pressure': 'Pressure below zero',
  'suction-limit': 'Lift too high',
  suction: 'Under suction',
  siphon: 'Runs as a siphon',
  'high-static-pressure': 'Static pressure too high',
  'over-rating': 'Over the pipe’s rating',
  'not-for-hot-water': 'Not for hot water',
  'unrated-temperature': 'Too hot for the pipe',
  'service-temperature': 'Hotter than usual rating',
  'flow-below-downstream': 'Flows do not add up',
  'service-too-small': 'Service too small',
  'fixture-supply-too-small': 'Under the minimum size',
  'valve-no-setting': 'No valve setting works',
  'valve-low-supply': 'Too little at the valve',
  'tank-short-cycle': 'Pump short-cycles',
  'tank-drawdown': 'Tank draws down',
  'pump-misses-cut-out': 'Pump misses cut-out',
  'pump-cannot-reach': 'Pump cannot reach',
  'pump-short': 'Circulator too small',
  'pump-above-curve': 'Pump off its curve',
  'pump-below-curve': 'Pump off its curve',
  'pump-past-points': 'Past the pump’s points',
  'meter-over-maximum': 'Meter too small',
  'unheated-hot-side': 'Hot side has no heater',
  'excessive-loss': 'Very high loss',
  'other-method-short': 'Short by the other method',
};

/** The checks that a passing or warning status discloses as not made, in order of precedence. */
const CAVEAT_CHECK_IDS = ['static-pressure', 'pipe-rating', 'junction-pressure'] as const;

/** "8.90 psi to spare" or "2.40 psi short". */
export function describeMargin(marginPsi: number): Phrase {
  const isShort = isMarginNegative(marginPsi);
  return phrase`${createPressure(Math.abs(marginPsi))} ${isShort ? 'short' : 'to spare'}`;
}

export function isMarginNegative(marginPsi: number): boolean {
  return exceedsLimit(0, marginPsi);
}

/** A finding in the words that the status uses when it is the worst one. */
export function getFindingLabel({
  cause,
  value,
  limit,
}: Pick<Finding, 'cause' | 'value' | 'limit'>): Phrase {
  if (value !== null && limit !== null) {
    const shortfall = describeMargin(value - limit);
    if (cause === 'outlet-short') return shortfall;
    if (cause === 'other-method-short') return phrase`${shortfall} by the other method`;
  }
  return CAUSE_LABELS[cause] ?? 'See the notes';
}

function findCaveat({ level, uncheckedIds }: SystemStatus): string | null {
  if (level === 'fail') return null;
  if (uncheckedIds.includes('outlet-pressure')) return 'Pressure not checked';
  const checkId = CAVEAT_CHECK_IDS.find((id) => uncheckedIds.includes(id));
  return checkId ? `${CHECK_TITLES[checkId]} not checked` : null;
}

/** The only source of the status's words and tone. A passing label names only what was checked. */
export function describeStatus(status: SystemStatus): StatusReport {
  const { level, causes, value, limit, isPressureMet } = status;
  const [cause] = causes;
  const passLabel = isPressureMet ? 'Met' : 'Within limit';
  return {
    tone: LEVEL_TONES[level],
    label: cause ? getFindingLabel({ cause, value, limit }) : passLabel,
    caveat: findCaveat(status),
  };
}
