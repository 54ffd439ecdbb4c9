import { EQUIPMENT_KINDS } from '../../equipment/equipment';
import { hasOverride } from '../../hydraulics/methodComparison';
import type { SegmentResult } from '../../hydraulics/types';
import { describePipeNumbers } from '../descriptions';
import { getBoostPsi } from '../pumpBoost';
import type { ReportSubject } from '../reportSections';

/** What the figure leaves out, given what was entered. */
export function listExclusions(subject: ReportSubject): string[] {
  const { segments, deviceLosses, supplyPressurePsi, requiredPressurePsi, equipment } = subject;
  const isPumpCounted = getBoostPsi(subject) > 0;
  const uncountedKinds = EQUIPMENT_KINDS.filter(
    (kind) => equipment[kind] && !(kind === 'pump' && isPumpCounted),
  );
  /** `text` if any pipe matches, with their numbers unless all do. */
  const describeForSegments = (
    text: string,
    isAffected: (segment: SegmentResult) => boolean,
  ): string | false => {
    const indexes = segments.flatMap((segment, index) => (isAffected(segment) ? index : []));
    if (indexes.length === segments.length) return text;
    return indexes.length > 0 && `${text} (${describePipeNumbers(indexes).toLowerCase()})`;
  };

  return [
    uncountedKinds.length > 0 &&
      (isPumpCounted
        ? 'The effect of any valve or tank sized in this report'
        : 'The effect of the equipment sized in this report'),
    describeForSegments('Fittings and valves', (segment) => segment.equivalentLengthFt === 0),
    segments.every((segment) => segment.elevationRiseFt === 0) && 'Rise or drop along the run',
    deviceLosses.length === 0
      ? 'Meter, backflow preventer and other devices'
      : 'Any change in the entered device losses with flow',
    (supplyPressurePsi === null || requiredPressurePsi === null) &&
      'A check of the supply against what the fixture needs',
    describeForSegments('The opening pressure of a spring check valve', (segment) =>
      Boolean(segment.fittingCounts['lift-check-valve']),
    ),
    describeForSegments(
      'Any difference between trade size and actual bore',
      (segment) => segment.nominalSizeIn !== null && segment.pipeTypeId === null,
    ),
    segments.some((segment) => hasOverride(segment) || segment.nominalSizeIn === null)
      ? 'Scale and corrosion beyond the entered values'
      : 'Scale and corrosion: bores are for new pipe',
    subject.method === 'hw' && 'The effect of water temperature on friction',
    'Water hammer and other surges',
  ].filter((exclusion) => exclusion !== false);
}
