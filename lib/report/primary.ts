import { createSummary } from '../calculation/summary';
import {
  findCriticalConnection,
  findCriticalPipe,
  getPrimaryFigure,
  type PrimaryFigure,
} from '../hydraulics/resultQueries';
import { createAmount, type Amount } from '../units/amount';
import { PER_100_LENGTH, phrase, type Phrase } from '../units/phrase';
import { PSI_PER_FOOT_OF_HEAD } from '../units/units';
import { buildConnectionReport, describeConnection } from './connections';
import type { PrimaryReport, ReportRow } from './model';
import { calculateLossPer100FtPsi, createFrictionRow, createHeadLossRow } from './resultRows';
import { createRow } from './rows';
import { describePiping, describeRun } from './summaries';
import { getIndexedPipe, type SystemIndex } from './systemIndex';
import { createPressure, createSetting, joinPhrases } from './text';

export interface FigureReport {
  amount: Amount;
  label: string;
  /** Follows the amount in a History row: "loss", "at the fixture". */
  caption: string;
}

export function describePrimaryFigure({ kind, value }: PrimaryFigure): FigureReport {
  switch (kind) {
    case 'friction-loss':
      return { amount: createPressure(value), label: 'Pressure loss', caption: 'loss' };
    case 'total-drop': {
      const change = value < 0 ? 'gain' : 'drop';
      const amount = createPressure(Math.abs(value));
      return { amount, label: `Total pressure ${change}`, caption: `total ${change}` };
    }
    case 'outlet-pressure': {
      const amount = createPressure(value);
      return { amount, label: 'Pressure at the fixture', caption: 'at the fixture' };
    }
    case 'delivered-flow':
      return { amount: createAmount('flow', value), label: 'Delivered flow', caption: 'delivered' };
    case 'circulator-head':
      return {
        amount: createAmount('pumpHead', value),
        label: 'Circulator head',
        caption: 'of head',
      };
  }
}

export function createPrimaryRow(index: SystemIndex): ReportRow {
  const figure = getPrimaryFigure(index.result);
  const { amount, label } = describePrimaryFigure(figure);
  const isWeakest = figure.kind === 'outlet-pressure' && index.result.connections.length > 1;
  return { label: isWeakest ? 'Weakest fixture' : label, value: amount };
}

function describeCaption(index: SystemIndex, { kind }: PrimaryFigure): Phrase {
  const summary = createSummary(index.result);
  const critical = findCriticalConnection(index.result);
  const requiredPsi = critical?.requiredPsi ?? null;
  if (kind === 'delivered-flow') {
    const goal = requiredPsi
      ? phrase`With ${createSetting(requiredPsi)} at the fixture`
      : 'To an open outlet';
    const isClosed = index.input.source.kind === 'loop';
    const hasTank = index.input.devices.some((device) => device.kind === 'tank');
    return joinPhrases([!isClosed && (hasTank ? 'At cut-in' : goal), describePiping(summary)]);
  }
  const requirement = requiredPsi !== null && phrase`needs ${createSetting(requiredPsi)}`;
  if (!critical || index.result.connections.length === 1)
    return joinPhrases([describeRun(summary), kind === 'outlet-pressure' && requirement]);
  const name = describeConnection(buildConnectionReport(index, critical));
  return joinPhrases([kind === 'outlet-pressure' ? name : `To ${name}`, requirement]);
}

function listKeyRows(index: SystemIndex, { kind }: PrimaryFigure): ReportRow[] {
  if (index.result.connections.length > 1) return [];
  const critical = findCriticalPipe(index.result);
  const headLossRow = createHeadLossRow(critical.pathFrictionPsi);
  if (kind !== 'friction-loss')
    return [createFrictionRow(index, critical.pathFrictionPsi), headLossRow];
  if (!index.isSinglePipe) return [headLossRow];
  const lossPsi = calculateLossPer100FtPsi(getIndexedPipe(index, critical.id));
  return [
    headLossRow,
    createRow(phrase`Per ${PER_100_LENGTH}`, 'pressurePer100Ft', lossPsi),
    createRow(phrase`Head per ${PER_100_LENGTH}`, 'headPer100Ft', lossPsi / PSI_PER_FOOT_OF_HEAD),
  ];
}

export function buildPrimaryReport(index: SystemIndex): PrimaryReport {
  const figure = getPrimaryFigure(index.result);
  return {
    row: createPrimaryRow(index),
    caption: describeCaption(index, figure),
    keyRows: listKeyRows(index, figure),
  };
}
