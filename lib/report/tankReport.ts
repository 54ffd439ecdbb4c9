import type { PumpSizing } from '../equipment/boosterPump';
import type { TankSizing } from '../equipment/pressureTank';
import { MAX_STATIC_PRESSURE_PSI } from '../hydraulics/pressure';
import { exceedsLimit, roundUp } from '../units/compare';
import { formatFixed, formatInUnit } from '../units/formatNumber';
import { formatMeasure, formatQuantity } from '../units/measure';
import type { UnitSystem } from '../units/units';
import type { EquipmentReport } from './equipmentReport';
import { createRow, createTextRow, type Notice, type ReportRow } from './rows';

/** Rounded up, so that a tank of the displayed volume is large enough. */
function createMinVolumeRow({ minVolumeGal }: TankSizing, unitSystem: UnitSystem): ReportRow {
  return createRow('Smallest tank', 'volume', roundUp(minVolumeGal, 1), unitSystem);
}

function listNotices(tank: TankSizing, unitSystem: UnitSystem, pump?: PumpSizing): Notice[] {
  const notices: Notice[] = [];
  if (pump?.isNeeded && exceedsLimit(tank.cutOutPsi, pump.requiredPressurePsi)) {
    const formatSetting = (psi: number): string =>
      formatQuantity('pressureSetting', psi, unitSystem);
    notices.push({
      tone: 'warning',
      title: 'Check that the pump reaches cut-out',
      body: `The pump is sized for ${formatSetting(pump.requiredPressurePsi)} at the end of the run. If the tank is there, size the pump for ${formatSetting(tank.cutOutPsi)}.`,
    });
  }
  if (exceedsLimit(tank.neededDrawdownGal, tank.existingDrawdownGal ?? Infinity)) {
    notices.push({
      tone: 'warning',
      title: 'The pump will short-cycle',
      body: `It needs a tank of ${formatMeasure(createMinVolumeRow(tank, unitSystem))} to run ${formatInUnit(tank.runTimeMin, 'min')} per cycle.`,
    });
  }
  if (exceedsLimit(tank.cutOutPsi, MAX_STATIC_PRESSURE_PSI)) {
    notices.push({
      tone: 'warning',
      title: `Cut-out is above ${MAX_STATIC_PRESSURE_PSI} psi`,
      body: 'Fixtures at the tank’s level need a pressure reducing valve (IPC 604.8).',
    });
  }
  return notices;
}

export function buildTankReport(
  tank: TankSizing,
  unitSystem: UnitSystem,
  pump?: PumpSizing,
): EquipmentReport {
  const { existingVolumeGal, existingDrawdownGal } = tank;
  const minVolume = createMinVolumeRow(tank, unitSystem);
  const neededDrawdown = createRow('Drawdown needed', 'volume', tank.neededDrawdownGal, unitSystem);
  const precharge = createRow('Precharge', 'pressureSetting', tank.prechargePsi, unitSystem);
  const shared = { kind: 'tank', notices: listNotices(tank, unitSystem, pump) } as const;
  const workingRows = [
    createRow('Pump flow', 'flow', tank.pumpFlowGpm, unitSystem),
    createTextRow('Run time', formatInUnit(tank.runTimeMin, 'min')),
    neededDrawdown,
    createRow('Cut-in', 'pressureSetting', tank.cutInPsi, unitSystem),
    createRow('Cut-out', 'pressureSetting', tank.cutOutPsi, unitSystem),
    precharge,
    createTextRow('Usable share of the tank', `${formatFixed(tank.drawdownFraction * 100, 1)}%`),
    minVolume,
  ];

  if (existingVolumeGal === null || existingDrawdownGal === null) {
    return {
      ...shared,
      answer: minVolume,
      summary: `At least ${formatMeasure(minVolume)}`,
      explanation: 'Choose a tank with at least this total volume.',
      keyRows: [neededDrawdown, precharge],
      workingRows,
    };
  }

  const volume = createRow('Tank volume', 'volume', existingVolumeGal, unitSystem);
  const drawdown = createRow('Drawdown', 'volume', existingDrawdownGal, unitSystem);
  return {
    ...shared,
    answer: drawdown,
    summary: `${formatMeasure(volume)} tank delivers ${formatMeasure(drawdown)}`,
    explanation: 'The water this tank delivers before the pump starts again.',
    keyRows: [
      {
        ...createTextRow('Pump runs for', formatFixed(existingDrawdownGal / tank.pumpFlowGpm, 1)),
        unit: 'min',
      },
      precharge,
    ],
    workingRows: [...workingRows, volume, drawdown],
  };
}
