import { MOTOR_SIZES_HP, type PumpSizing } from '../equipment/boosterPump';
import { MAX_STATIC_PRESSURE_PSI } from '../hydraulics/pressure';
import type { CalculationResult } from '../hydraulics/types';
import { exceedsLimit } from '../units/compare';
import { formatTrimmed } from '../units/formatNumber';
import { formatMeasure, formatQuantity } from '../units/measure';
import type { UnitSystem } from '../units/units';
import type { EquipmentReport } from './equipmentReport';
import { listPressureDrops } from './pressureBudget';
import { createRow, createTextRow, type Notice, type ReportRow } from './rows';

const FRACTIONAL_HP_LABELS = new Map([
  [1 / 4, '1/4'],
  [1 / 3, '1/3'],
  [1 / 2, '1/2'],
  [3 / 4, '3/4'],
]);

function createMotorRow({ motorHp }: PumpSizing, unitSystem: UnitSystem): ReportRow {
  if (motorHp === null) return createTextRow('Motor', `Over ${Math.max(...MOTOR_SIZES_HP)} hp`);
  const row = createRow('Motor', 'motorSize', motorHp, unitSystem);
  return { ...row, value: FRACTIONAL_HP_LABELS.get(motorHp) ?? row.value };
}

function listPressureRows(
  pump: PumpSizing,
  result: CalculationResult,
  unitSystem: UnitSystem,
): ReportRow[] {
  const createPressureRow = (label: string, psi: number): ReportRow =>
    createRow(label, 'pressure', psi, unitSystem);
  const hasHighPoint = exceedsLimit(pump.highPointPsi, 0);
  return [
    createPressureRow('Needed at the fixture', pump.requiredPressurePsi),
    ...listPressureDrops(result).map(({ label, dropPsi }) => createPressureRow(label, dropPsi)),
    ...(hasHighPoint
      ? [createPressureRow('Extra to clear the high point', pump.highPointPsi)]
      : []),
    createPressureRow('Less the supply', 0 - pump.supplyPressurePsi),
  ];
}

function listNotices(
  { overpressureBelowFt, maxPressurePsi, supplyPressurePsi }: PumpSizing,
  unitSystem: UnitSystem,
): Notice[] {
  const notices: Notice[] = [];
  if (overpressureBelowFt !== null) {
    const height = formatQuantity('pumpHead', Math.abs(overpressureBelowFt), unitSystem);
    const location =
      overpressureBelowFt < 0 ? `more than ${height} below` : `less than ${height} above`;
    notices.push({
      tone: 'warning',
      title: `Above ${MAX_STATIC_PRESSURE_PSI} psi ${supplyPressurePsi === 0 ? 'near the pump' : 'on the lower floors'}`,
      body: `The boosted pressure reaches ${formatQuantity('pressure', maxPressurePsi, unitSystem)}. Any fixture ${location} the pump needs a pressure reducing valve (IPC 604.8). Check the pipe’s pressure rating too.`,
    });
  }
  notices.push({
    tone: 'note',
    title: 'Check the maker’s curve',
    body: 'Choose a pump whose curve passes through or just above the duty point. Its pressure with no flow will be higher.',
  });
  return notices;
}

export function buildPumpReport(
  pump: PumpSizing,
  result: CalculationResult,
  unitSystem: UnitSystem,
): EquipmentReport {
  const pressureRows = listPressureRows(pump, result, unitSystem);
  const flow = formatQuantity('flow', pump.flowGpm, unitSystem);

  if (!pump.isNeeded) {
    const spare = createRow('Pressure to spare', 'pressure', pump.sparePsi, unitSystem);
    return {
      kind: 'pump',
      answer: createTextRow('Booster or well pump', 'No pump needed'),
      summary: `Not needed: ${formatMeasure(spare)} to spare`,
      explanation: `The supply delivers ${flow} with ${formatMeasure(spare)} to spare.`,
      keyRows: [],
      notices: [],
      workingRows: [...pressureRows, spare],
    };
  }

  const head = createRow('Total dynamic head', 'pumpHead', pump.totalDynamicHeadFt, unitSystem);
  const boost = createRow('Boost', 'pressure', pump.boostPsi, unitSystem);
  const motor = createMotorRow(pump, unitSystem);
  return {
    kind: 'pump',
    answer: head,
    summary: `Needs ${flow} at ${formatMeasure(head)} of head`,
    explanation: `Choose a pump that gives this head at ${flow}.`,
    keyRows: [boost, motor],
    notices: listNotices(pump, unitSystem),
    workingRows: [
      ...pressureRows,
      boost,
      head,
      createRow('Water horsepower', 'power', pump.waterHp, unitSystem),
      createRow(
        `Brake horsepower at ${formatTrimmed(pump.efficiencyPercent)}%`,
        'power',
        pump.brakeHp,
        unitSystem,
      ),
      { ...motor, label: 'Next standard motor' },
    ],
  };
}
