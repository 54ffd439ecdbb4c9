import type { PumpSizing } from '../equipment/boosterPump';
import { MAX_REDUCTION_RATIO, type ValveSizing } from '../equipment/reducingValve';
import { calculateNeededSupplyPsi, MAX_STATIC_PRESSURE_PSI } from '../hydraulics/pressure';
import type { CalculationResult } from '../hydraulics/types';
import { exceedsLimit, roundUp } from '../units/compare';
import { formatFixed } from '../units/formatNumber';
import { createMeasure, formatMeasure, formatQuantity } from '../units/measure';
import type { UnitSystem } from '../units/units';
import type { EquipmentReport } from './equipmentReport';
import { createRow, createTextRow, type Notice, type ReportRow } from './rows';

type ReductionRatios = NonNullable<ValveSizing['reductionRatios']>;

const ANSWER_LABEL = 'Pressure reducing valve or regulator';

const EXPANSION_TANK_NOTICE: Notice = {
  tone: 'note',
  title: 'Fit an expansion tank',
  body: 'The valve closes the system, so heated water needs room to expand. UPC 608.2 requires an expansion tank downstream.',
};

function formatRatio(ratio: number): string {
  return `${formatFixed(ratio, 2)}:1`;
}

function listNotRequiredNotices(
  valve: ValveSizing,
  result: CalculationResult,
  hasPumpOverpressure: boolean,
): Notice[] {
  const notices: Notice[] = [];
  if (hasPumpOverpressure) {
    notices.push({
      tone: 'warning',
      title: 'The pump changes this',
      body: `After the pump, the lower floors are above ${MAX_STATIC_PRESSURE_PSI} psi and need a valve. See the booster pump.`,
    });
  }
  if (valve.highestSupplyPsi === result.supplyPressurePsi) {
    notices.push({
      tone: 'note',
      title: 'Assumes a steady supply',
      body: 'The run’s lowest supply pressure is also taken as its highest. Mains are often higher at night.',
    });
  }
  return notices;
}

function listStageNotices(
  valve: ValveSizing,
  ratios: ReductionRatios,
  unitSystem: UnitSystem,
): Notice[] {
  const guidance = `Makers’ guidance is at most ${MAX_REDUCTION_RATIO}:1 across one valve.`;
  if (exceedsLimit(ratios.atMaxSetting, MAX_REDUCTION_RATIO)) {
    return [
      { tone: 'warning', title: 'Use two stages', body: `${guidance} Fit two valves in series.` },
    ];
  }
  if (!exceedsLimit(ratios.atMinSetting, MAX_REDUCTION_RATIO)) return [];
  const setting = formatQuantity(
    'pressureSetting',
    roundUp(valve.highestSupplyPsi / MAX_REDUCTION_RATIO, 1),
    unitSystem,
  );
  return [
    {
      tone: 'warning',
      title: `Use two stages below ${setting}`,
      body: `${guidance} One valve will do at that setting or higher.`,
    },
  ];
}

function listSettingRows(
  valve: ValveSizing,
  result: CalculationResult,
  unitSystem: UnitSystem,
): ReportRow[] {
  const { requiredPressurePsi } = valve;
  const runLossPsi = calculateNeededSupplyPsi(result, requiredPressurePsi) - requiredPressurePsi;
  return [
    createRow('Needed at the fixture', 'pressure', requiredPressurePsi, unitSystem),
    createRow('Friction, rise and devices', 'pressure', runLossPsi, unitSystem),
    createRow('Fall-off', 'pressure', valve.falloffPsi, unitSystem),
    createRow('Lowest setting', 'pressureSetting', valve.minSettingPsi, unitSystem),
    createRow('Highest setting', 'pressureSetting', valve.maxSettingPsi, unitSystem),
  ];
}

function createRangeRow(
  { minSettingPsi, maxSettingPsi }: ValveSizing,
  unitSystem: UnitSystem,
): ReportRow {
  const min = createMeasure('pressureSetting', minSettingPsi, unitSystem);
  const max = createMeasure('pressureSetting', maxSettingPsi, unitSystem);
  return {
    label: 'Set the valve to',
    value: `${min.value}–${max.value}`,
    unit: max.unit,
    si: max.si && `${min.si} to ${max.si}`,
  };
}

function explainNoSetting(valve: ValveSizing, unitSystem: UnitSystem): string {
  const need = `A valve is required, but the fixture needs a setting of ${formatQuantity('pressureSetting', valve.minSettingPsi, unitSystem)}`;
  return valve.status === 'low-supply'
    ? `${need}, more than the supply gives at its lowest. Use larger pipe or a booster pump.`
    : `${need}, which puts the lowest point above ${MAX_STATIC_PRESSURE_PSI} psi. Use larger pipe, or give the lower part of the run its own valve.`;
}

/** The valve is at the source, before `pump` if the report has one. */
export function buildValveReport(
  valve: ValveSizing,
  result: CalculationResult,
  unitSystem: UnitSystem,
  pump?: PumpSizing,
): EquipmentReport {
  const { status, reductionRatios } = valve;
  const maxStatic = createRow(
    'Highest static pressure',
    'pressure',
    valve.maxStaticPressurePsi,
    unitSystem,
  );
  const staticRows = [
    createRow('Highest supply pressure', 'pressure', valve.highestSupplyPsi, unitSystem),
    maxStatic,
    createRow('Limit, IPC 604.8', 'pressure', MAX_STATIC_PRESSURE_PSI, unitSystem),
  ];

  if (status === 'not-required') {
    const hasPumpOverpressure = pump !== undefined && pump.overpressureBelowFt !== null;
    const location = hasPumpOverpressure
      ? 'before the pump'
      : `at ${formatQuantity('pressureSetting', valve.maxStaticPressurePsi, unitSystem)}`;
    return {
      kind: 'valve',
      answer: createTextRow(
        ANSWER_LABEL,
        hasPumpOverpressure ? 'None before the pump' : 'No valve needed',
      ),
      summary: `Not needed ${location}`,
      explanation: `Static pressure peaks at ${formatMeasure(maxStatic)}, within the ${MAX_STATIC_PRESSURE_PSI} psi limit.`,
      keyRows: [],
      notices: listNotRequiredNotices(valve, result, hasPumpOverpressure),
      workingRows: staticRows,
    };
  }

  const workingRows = [...staticRows, ...listSettingRows(valve, result, unitSystem)];
  if (!reductionRatios) {
    return {
      kind: 'valve',
      answer: createTextRow(ANSWER_LABEL, 'No setting works'),
      summary: 'Required, but no setting works',
      explanation: explainNoSetting(valve, unitSystem),
      keyRows: [],
      notices: [EXPANSION_TANK_NOTICE],
      workingRows,
    };
  }

  const range = createRangeRow(valve, unitSystem);
  return {
    kind: 'valve',
    answer: range,
    summary: `Required: set to ${formatMeasure(range)}`,
    explanation: `A valve is required. This range supplies the fixture and stays within ${MAX_STATIC_PRESSURE_PSI} psi.`,
    keyRows: [maxStatic],
    notices: [...listStageNotices(valve, reductionRatios, unitSystem), EXPANSION_TANK_NOTICE],
    workingRows: [
      ...workingRows,
      createTextRow('Reduction ratio, lowest setting', formatRatio(reductionRatios.atMinSetting)),
      createTextRow('Reduction ratio, highest setting', formatRatio(reductionRatios.atMaxSetting)),
    ],
  };
}
