import type { UpcTableOutcome, UpcTableSizes } from '../hydraulics/planCheck/types';
import { findUpcTableSizes } from '../hydraulics/planCheck/upcTable';
import { createAmount } from '../units/amount';
import { phrase, type Phrase } from '../units/phrase';
import {
  describeFixtureUnits,
  describeNominalSize,
  describePipe,
  getSolvedSize,
} from './descriptions';
import type { NoticeTone, ReportRow, ReportSection, ReportSource } from './model';
import { createRow, listPresent } from './rows';
import { getFindingLabel } from './status';
import { getIndexedPipe, indexSystem, type SystemIndex } from './systemIndex';
import { createComparison, createSetting, describeRange, joinPhrases } from './text';
import { getFindingReference } from './notices/noticeText';

export interface UpcTableReport {
  /** Without rows where the table does not apply. */
  section: ReportSection;
  text: Phrase;
  tone: NoticeTone;
}

const TITLE = 'UPC Table 610.4';
/** The table's highest range starts above this pressure. */
const TOP_RANGE_PSI = 60;

function describeExclusion(outcome: Exclude<UpcTableOutcome, UpcTableSizes>): Phrase | null {
  switch (outcome.reason) {
    case 'other-method':
      return null;
    case 'no-single-service':
      return 'it sizes one building supply, and this system has no single one';
    case 'no-fixture-units':
      return 'it reads fixture units, and this system has none';
    case 'flushometers':
      return 'flushometer valves need another table';
    case 'typed-flow':
      return 'it reads fixture units only, and this system has a typed or continuous flow';
    case 'no-supply-pressure':
      return 'it starts from the supply pressure, which is not known here';
    case 'pressure-too-low': {
      const [pressure, limit] = createComparison(outcome, 'pressureSetting');
      return phrase`${pressure} is left after devices and rise, and it starts at ${limit}`;
    }
    case 'too-long': {
      const [length, limit] = createComparison(outcome, 'length');
      return phrase`the farthest outlet is ${length} away, and it ends at ${limit}`;
    }
    case 'too-many-units':
      return phrase`the load is ${describeFixtureUnits(outcome.value ?? 0)}, and its column ends at ${createAmount('count', outcome.limit ?? 0)}`;
  }
}

function listRows(sizes: UpcTableSizes, index: SystemIndex): ReportRow[] {
  const { minPressurePsi, maxPressurePsi, currentMeterSizeIn } = sizes;
  const range =
    maxPressurePsi === null
      ? phrase`Over ${createSetting(TOP_RANGE_PSI)}`
      : describeRange(createSetting(minPressurePsi), createSetting(maxPressurePsi));
  const service = getIndexedPipe(index, sizes.servicePipeId);
  return listPresent([
    { label: 'Meter, by the table', value: describeNominalSize(sizes.meterSizeIn) },
    currentMeterSizeIn !== null && {
      label: 'Meter, in this system',
      value: describeNominalSize(currentMeterSizeIn),
    },
    { label: 'Building supply, by the table', value: describeNominalSize(sizes.supplySizeIn) },
    { label: 'Building supply, in this system', value: describePipe(getSolvedSize(service)) },
    createRow('Fixture units', 'fixtureUnits', sizes.fixtureUnits),
    createRow('Pressure after devices and rise', 'pressureSetting', sizes.pressurePsi),
    { label: 'Pressure range', value: range },
    createRow('Length to the farthest outlet', 'length', sizes.lengthFt),
    createRow('Length column', 'length', sizes.columnLengthFt),
  ]);
}

function describeConflicts({ conflicts }: UpcTableSizes, index: SystemIndex): Phrase {
  const items = conflicts
    .filter(
      ({ cause }, position) => conflicts.findIndex((other) => other.cause === cause) === position,
    )
    .map((finding) => phrase`${getFindingLabel(finding)} (${getFindingReference(finding, index)})`);
  return phrase`The table allows these sizes, but the calculation flags them: ${joinPhrases(items, '; ')}.`;
}

/** Null unless the demand method is the UPC's. */
export function buildUpcTableReport({ result }: ReportSource): UpcTableReport | null {
  const outcome = findUpcTableSizes(result);
  if (outcome.kind === 'not-applicable') {
    const reason = describeExclusion(outcome);
    if (reason === null) return null;
    return {
      section: { title: TITLE, rows: [] },
      text: phrase`The table does not apply: ${reason}.`,
      tone: 'note',
    };
  }
  const index = indexSystem(result);
  const section = { title: TITLE, rows: listRows(outcome, index) };
  return outcome.conflicts.length > 0
    ? { section, text: describeConflicts(outcome, index), tone: 'warning' }
    : {
        section,
        text: 'The table is a separate way to size the meter and supply. It does not change the status.',
        tone: 'note',
      };
}
