import type { PumpInput } from '../../hydraulics/input';
import type { OperatingPoint, PumpResult } from '../../hydraulics/result';
import { createAmount } from '../../units/amount';
import { exceedsLimit } from '../../units/compare';
import { phrase, type Phrase } from '../../units/phrase';
import type { ReportRow } from '../model';
import { getEquipmentTitle } from '../names';
import { createOptionalRow, createRow, listPresent } from '../rows';
import { findIndexedDevice, getIndexedPipe, type SystemIndex } from '../systemIndex';
import { createPressure, describeRange, joinPhrases } from '../text';
import { createNote, listMissingInputNotes, type DeviceDetails } from './deviceReport';
import { createMotorRow, listBoostRows, listPowerRows } from './pumpRows';

const CURVE_NOTE = createNote(
  'pump-curve',
  'Check the maker’s curve',
  'Choose a pump whose curve passes through or just above the duty point. Its pressure with no flow will be higher.',
);

const CONDITION_LABELS: Record<OperatingPoint['condition'], string> = {
  'cut-out': 'At cut-out',
  'cut-in': 'At cut-in',
  outlet: 'Operating point',
  loop: 'Operating point',
  design: 'At the design flow',
};

const EMPTY_DETAILS = { passLabel: null, keyRows: [], notices: [], calculationRows: [] };

export function describeDutyPoint({ flowGpm, headFt }: Omit<OperatingPoint, 'condition'>): Phrase {
  return phrase`${createAmount('flow', flowGpm)} at ${createAmount('pumpHead', headFt)} of head`;
}

function listPressureRows(pump: PumpResult): ReportRow[] {
  return listPresent([
    createOptionalRow('Pressure at its inlet', 'pressure', pump.inletFlowingPsi),
    createOptionalRow('Pressure after it', 'pressure', pump.outletFlowingPsi),
  ]);
}

/** The flow that the system asks of the pump. Null where the pump itself sets it. */
function findRequiredFlowGpm(
  input: PumpInput,
  pump: PumpResult,
  index: SystemIndex,
): number | null {
  const tank = findIndexedDevice(index, pump.tankId)?.result;
  if (tank?.kind === 'tank') return tank.peakDemandGpm;
  const { flowSource, flowGpm } = getIndexedPipe(index, input.pipeId).result;
  return flowSource === 'solved' ? null : flowGpm;
}

function describeCurvePump(input: PumpInput, pump: PumpResult, index: SystemIndex): DeviceDetails {
  const { operatingPoints } = pump;
  const [first, last] = [operatingPoints[0], operatingPoints.at(-1)];
  const curveRows = (input.curve ?? []).map(({ flowGpm, headFt }) =>
    createRow(phrase`Maker’s curve at ${createAmount('flow', flowGpm)}`, 'pumpHead', headFt),
  );
  if (!first || !last) {
    return {
      ...EMPTY_DETAILS,
      primaryRow: { label: 'This pump', value: 'No operating point' },
      summary: 'No operating point on its curve',
      explanation: 'Its curve does not cross what this system needs.',
      calculationRows: curveRows,
    };
  }

  const calculationRows = [
    ...operatingPoints.map((point) => ({
      label: CONDITION_LABELS[point.condition],
      value: phrase`${createAmount('flow', point.flowGpm)} at ${createAmount('pumpHead', point.headFt)}`,
    })),
    ...curveRows,
    ...listPowerRows(input, pump).slice(0, 2),
  ];
  if (first.condition === 'design') {
    return {
      ...EMPTY_DETAILS,
      primaryRow: createRow('This pump gives', 'pumpHead', first.headFt),
      summary: phrase`Gives ${describeDutyPoint(first)}`,
      explanation: phrase`Its curve, read at the design flow of ${createAmount('flow', first.flowGpm)}.`,
      passLabel: 'On its curve',
      keyRows: listPresent([createOptionalRow('Boost', 'pressure', pump.boostPsi)]),
      calculationRows: [...calculationRows, ...listPressureRows(pump)],
    };
  }

  const [minFlow, maxFlow] = [
    createAmount('flow', first.flowGpm),
    createAmount('flow', last.flowGpm),
  ];
  const requiredFlowGpm = findRequiredFlowGpm(input, pump, index);
  const condition =
    first === last
      ? phrase`${CONDITION_LABELS[first.condition]}, ${createAmount('pumpHead', first.headFt)} of head`
      : 'From cut-out to cut-in';
  return {
    ...EMPTY_DETAILS,
    primaryRow: { label: 'This pump delivers', value: maxFlow, rangeStart: minFlow },
    summary: phrase`Delivers ${describeRange(minFlow, maxFlow, '–')}`,
    explanation: joinPhrases([
      condition,
      requiredFlowGpm !== null && phrase`${createAmount('flow', requiredFlowGpm)} is needed`,
    ]),
    passLabel: first.condition === 'cut-out' ? 'Reaches cut-out' : 'On its curve',
    calculationRows,
  };
}

function describeUnrequiredPump(
  pump: PumpResult,
  index: SystemIndex,
  label: string,
): DeviceDetails {
  const marginPsi = Math.max(0, -(pump.requiredBoostPsi ?? 0));
  const margin = phrase`${createPressure(marginPsi)} to spare`;
  const source = index.input.devices.some(({ id, kind }) => kind === 'pump' && id !== pump.id)
    ? 'The rest of the system'
    : { main: 'The supply', open: 'Gravity', loop: 'The loop' }[index.input.source.kind];
  return {
    ...EMPTY_DETAILS,
    primaryRow: { label, value: 'No pump needed' },
    summary: phrase`Not needed: ${margin}`,
    explanation: phrase`${source} delivers ${createAmount('flow', pump.flowGpm)} with ${margin}.`,
    calculationRows: [
      ...listBoostRows(pump, index),
      createRow('Pressure to spare', 'pressure', marginPsi),
    ],
  };
}

function describeSizedPump(
  input: PumpInput,
  pump: PumpResult,
  index: SystemIndex,
  headFt: number,
): DeviceDetails {
  const isLoop = index.input.source.kind === 'loop';
  const isTyped = input.boostPsi !== null;
  const flow = createAmount('flow', pump.flowGpm);
  const headRow = createRow(isLoop ? 'Circulator head' : 'Total dynamic head', 'pumpHead', headFt);
  const boostRow = createOptionalRow(isLoop ? 'As pressure' : 'Boost', 'pressure', pump.boostPsi);
  const boostRows = listBoostRows(pump, index);
  const isAdvisable = input.control === 'fixed-speed' && !isLoop;
  return {
    primaryRow: headRow,
    summary: phrase`${isTyped ? 'Gives' : 'Needs'} ${describeDutyPoint({ flowGpm: pump.flowGpm, headFt })}`,
    explanation: isTyped
      ? phrase`The boost that you entered, at ${flow}.`
      : phrase`Choose a ${isLoop ? 'circulator' : 'pump'} that gives this head at ${flow}.`,
    passLabel: null,
    keyRows: listPresent([boostRow, createMotorRow(pump, 'Motor')]),
    notices: isAdvisable ? [CURVE_NOTE] : [],
    calculationRows: listPresent([
      ...(boostRows.length > 0 ? boostRows : listPressureRows(pump)),
      isTyped && createOptionalRow('Boost needed', 'pressure', pump.requiredBoostPsi),
      boostRow,
      headRow,
      ...listPowerRows(input, pump),
    ]),
  };
}

export function describePump(
  input: PumpInput,
  pump: PumpResult,
  index: SystemIndex,
): DeviceDetails {
  if (input.curve) return describeCurvePump(input, pump, index);
  const label = getEquipmentTitle('pump', index.input.source.kind);
  const isSelfSized = input.boostPsi === null;
  const missingInputNotes =
    isSelfSized && pump.tankId === null
      ? listMissingInputNotes(index, ['no-supply', 'no-required-pressure'])
      : listMissingInputNotes(index, pump.headFt === null ? ['no-supply'] : []);
  const isIncomplete = missingInputNotes.length > 0;
  if (pump.headFt === null || (pump.headFt === 0 && isIncomplete)) {
    return {
      ...EMPTY_DETAILS,
      primaryRow: { label, value: 'Not sized yet' },
      summary: 'Not sized: a pressure is missing',
      explanation: 'A pump is sized from the supply pressure and the pressure needed.',
      notices: missingInputNotes,
    };
  }
  if (isSelfSized && !exceedsLimit(pump.headFt, 0))
    return describeUnrequiredPump(pump, index, label);
  const details = describeSizedPump(input, pump, index, pump.headFt);
  return { ...details, notices: [...missingInputNotes, ...details.notices] };
}
