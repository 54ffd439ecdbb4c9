import type { TankInput } from '../../hydraulics/input';
import type { TankResult } from '../../hydraulics/result';
import { createAmount } from '../../units/amount';
import { phrase } from '../../units/phrase';
import type { ReportRow } from '../model';
import { createMinVolume } from '../notices/equipmentNotices';
import { createOptionalRow, createRow, listPresent } from '../rows';
import { createSetting } from '../text';
import { createNote, type DeviceDetails } from './deviceReport';

const EXISTING_PUMP_NOTE = createNote(
  'existing-pump',
  'Assumes a pump that reaches cut-out',
  'This system has no pump, so the tank stands for one. Add the pump to check it.',
);

export function describeTank(input: TankInput, tank: TankResult): DeviceDetails {
  const minVolume = createMinVolume(tank);
  const minVolumeRow: ReportRow = { label: 'Smallest tank', value: minVolume };
  const requiredDrawdown = createRow('Drawdown needed', 'volume', tank.requiredDrawdownGal);
  const precharge = createRow('Precharge', 'pressureSetting', tank.prechargePsi);
  const switchRow: ReportRow = {
    label: 'Switch',
    value: createSetting(tank.cutOutPsi),
    rangeStart: createSetting(tank.cutInPsi),
  };
  const notices = tank.pumpId === null ? [EXISTING_PUMP_NOTE] : [];
  const calculationRows = listPresent([
    createRow('Pump flow', 'flow', tank.pumpFlowGpm),
    tank.peakDemandGpm !== tank.pumpFlowGpm &&
      createOptionalRow('Peak demand', 'flow', tank.peakDemandGpm),
    createRow('Run time', 'minutes', input.runTimeMin),
    requiredDrawdown,
    createRow('Cut-in', 'pressureSetting', tank.cutInPsi),
    createRow('Cut-out', 'pressureSetting', tank.cutOutPsi),
    precharge,
    createRow('Usable share of the tank', 'percent', tank.drawdownFraction * 100),
    minVolumeRow,
  ]);

  if (input.volumeGal === null && tank.pumpFlowGpm === 0) {
    return {
      primaryRow: { label: minVolumeRow.label, value: 'No flow' },
      summary: 'No water reaches it',
      explanation: 'A tank is sized for the pump’s flow, and no water reaches this one.',
      passLabel: null,
      keyRows: [switchRow, precharge],
      notices,
      calculationRows: [],
    };
  }

  if (input.volumeGal === null || tank.existingDrawdownGal === null) {
    return {
      primaryRow: minVolumeRow,
      summary: phrase`At least ${minVolume}`,
      explanation: 'Choose a tank with at least this total volume.',
      passLabel: null,
      keyRows: [requiredDrawdown, switchRow, precharge],
      notices,
      calculationRows,
    };
  }

  const volume = createAmount('volume', input.volumeGal);
  const drawdownRow = createRow('Drawdown', 'volume', tank.existingDrawdownGal);
  const runTimeMin = tank.pumpFlowGpm > 0 ? tank.existingDrawdownGal / tank.pumpFlowGpm : null;
  return {
    primaryRow: drawdownRow,
    summary: phrase`${volume} tank delivers ${drawdownRow.value}`,
    explanation: 'The water this tank delivers before the pump starts again.',
    passLabel: 'Large enough',
    keyRows: listPresent([
      createOptionalRow('Pump runs for', 'minutes', runTimeMin),
      switchRow,
      precharge,
    ]),
    notices,
    calculationRows: [...calculationRows, { label: 'Tank volume', value: volume }, drawdownRow],
  };
}
