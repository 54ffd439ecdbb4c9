import type { ValveInput } from '../../hydraulics/input';
import { MAX_REDUCTION_RATIO, MAX_STATIC_PRESSURE_PSI } from '../../hydraulics/limits';
import type { ValveResult } from '../../hydraulics/result';
import { createAmount, type Amount } from '../../units/amount';
import { exceedsLimit } from '../../units/compare';
import { phrase } from '../../units/phrase';
import { CODE_SECTIONS } from '../citations';
import type { Notice, ReportRow } from '../model';
import { createOptionalRow, createRow, listPresent } from '../rows';
import type { SystemIndex } from '../systemIndex';
import { createPressure, createSetting, describeRange, joinSentences } from '../text';
import { createNote, listMissingInputNotes, type DeviceDetails } from './deviceReport';

const LABEL = 'Pressure reducing valve or regulator';
const MAX_STATIC = createSetting(MAX_STATIC_PRESSURE_PSI);

function createExpansionNote({ input }: SystemIndex): Notice {
  const rule = input.demandMethod !== 'ipc' && 'UPC 608.2 requires an expansion tank downstream.';
  const reason = 'The valve closes the system, so heated water needs room to expand.';
  return createNote('expansion-tank', 'Fit an expansion tank', joinSentences([reason, rule]));
}

/** For a valve that is within the makers' ratio at its setting, but not across its whole range. */
function listStageNotes({ reductionRatios, inletStaticPsi }: ValveResult): Notice[] {
  if (!reductionRatios || inletStaticPsi === null) return [];
  const { atSetting, atMinSetting } = reductionRatios;
  if (exceedsLimit(atSetting, MAX_REDUCTION_RATIO)) return [];
  if (!exceedsLimit(atMinSetting ?? 0, MAX_REDUCTION_RATIO)) return [];
  const setting: Amount = {
    ...createSetting(inletStaticPsi / MAX_REDUCTION_RATIO),
    rounding: 'up',
  };
  return [
    createNote(
      'valve-stages',
      phrase`Use two stages below ${setting}`,
      `Makers’ guidance is at most ${MAX_REDUCTION_RATIO}:1 across one valve. One valve will do at that setting or higher.`,
    ),
  ];
}

function createRatioRow(label: string, ratio: number | null | undefined): ReportRow | null {
  return ratio ? { label, value: phrase`${createAmount('ratio', ratio)}:1` } : null;
}

function listCalculationRows(
  input: ValveInput,
  valve: ValveResult,
  index: SystemIndex,
): ReportRow[] {
  const section = CODE_SECTIONS[index.input.demandMethod].staticPressure;
  return listPresent([
    createOptionalRow('Static pressure at its inlet', 'pressure', valve.inletStaticPsi),
    createOptionalRow('Highest static without it', 'pressure', valve.unreducedStaticPsi),
    createRow(`Limit, ${section}`, 'pressure', MAX_STATIC_PRESSURE_PSI),
    createOptionalRow('Lowest setting', 'pressureSetting', valve.minSettingPsi),
    createRow('Highest setting', 'pressureSetting', valve.maxSettingPsi),
    createRow('Setting used', 'pressureSetting', valve.settingPsi),
    createOptionalRow('Flowing pressure at its inlet', 'pressure', valve.inletFlowingPsi),
    createRow('Fall-off', 'pressure', input.falloffPsi),
    createOptionalRow('Flowing pressure after it', 'pressure', valve.outletFlowingPsi),
    createRatioRow('Reduction ratio, lowest setting', valve.reductionRatios?.atMinSetting),
    createRatioRow('Reduction ratio, highest setting', valve.reductionRatios?.atMaxSetting),
  ]);
}

type ValveAnswer = Pick<DeviceDetails, 'primaryRow' | 'summary' | 'explanation'>;

function describeUnrequiredValve(input: ValveInput, staticPsi: number): ValveAnswer {
  const cost =
    input.falloffPsi > 0 &&
    phrase`In the line, it still costs ${createSetting(input.falloffPsi)} of fall-off.`;
  return {
    primaryRow: { label: LABEL, value: 'No valve needed' },
    summary: staticPsi > 0 ? phrase`Not needed at ${createSetting(staticPsi)}` : 'Not needed',
    explanation: joinSentences([
      staticPsi > 0
        ? phrase`Static pressure after it peaks at ${createPressure(staticPsi)}, within the ${MAX_STATIC} limit.`
        : 'No pressure reaches it without a pump.',
      cost,
    ]),
  };
}

function describeSettingRange({ minSettingPsi, maxSettingPsi }: ValveResult): ValveAnswer {
  const max: Amount = { ...createSetting(maxSettingPsi), rounding: 'down' };

  if (minSettingPsi === null) {
    return {
      primaryRow: { label: 'Set the valve to at most', value: max },
      summary: phrase`Required: set to at most ${max}`,
      explanation: phrase`A valve is required. This setting keeps static pressure within ${MAX_STATIC}.`,
    };
  }
  const min: Amount = { ...createSetting(minSettingPsi), rounding: 'up' };
  return {
    primaryRow: { label: 'Set the valve to', value: max, rangeStart: min },
    summary: phrase`Required: set to ${describeRange(min, max, '–')}`,
    explanation: phrase`A valve is required. This range supplies the fixtures and stays within ${MAX_STATIC}.`,
  };
}

function describeAnswer(input: ValveInput, valve: ValveResult, hasFailure: boolean): ValveAnswer {
  if (valve.isRequired === false && valve.unreducedStaticPsi !== null)
    return describeUnrequiredValve(input, valve.unreducedStaticPsi);
  if (!valve.isRequired) {
    return {
      primaryRow: { label: LABEL, value: 'Not checked' },
      summary: 'Not checked: a pressure is missing',
      explanation: phrase`Whether a valve is required is not checked. It is if static pressure can exceed ${MAX_STATIC}.`,
    };
  }
  if (!hasFailure) return describeSettingRange(valve);
  return {
    primaryRow: { label: LABEL, value: 'No setting works' },
    summary: 'Required, but no setting works',
    explanation: phrase`No setting both supplies the fixtures and stays within ${MAX_STATIC}.`,
  };
}

function listRangeNotices({ settingPsi }: ValveInput, valve: ValveResult): Notice[] {
  if (settingPsi === null) return [];
  const isTooLow = exceedsLimit(valve.minSettingPsi ?? 0, settingPsi);
  if (!isTooLow && !(valve.isRequired && exceedsLimit(settingPsi, valve.maxSettingPsi))) return [];
  return [
    {
      id: 'valve-setting',
      tone: 'warning',
      title: phrase`Your setting of ${createSetting(settingPsi)} is too ${isTooLow ? 'low' : 'high'}`,
      body: 'Change it, or leave it empty to use the highest that works.',
      action: null,
    },
  ];
}

export function describeValve(
  input: ValveInput,
  valve: ValveResult,
  index: SystemIndex,
  hasFailure: boolean,
): DeviceDetails {
  const isInUse = valve.isRequired !== false;
  return {
    ...describeAnswer(input, valve, hasFailure),
    passLabel: null,
    keyRows: isInUse
      ? listPresent([
          createRow('Setting used', 'pressureSetting', valve.settingPsi),
          valve.isRequired &&
            createOptionalRow('Static without it', 'pressure', valve.unreducedStaticPsi),
        ])
      : [],
    notices: [
      ...(hasFailure ? [] : [...listRangeNotices(input, valve), ...listStageNotes(valve)]),
      ...(valve.isRequired === null
        ? listMissingInputNotes(index, ['no-supply', 'no-highest-supply', 'no-shutoff-head'])
        : []),
      ...(isInUse ? [createExpansionNote(index)] : []),
    ],
    calculationRows: listCalculationRows(input, valve, index),
  };
}
