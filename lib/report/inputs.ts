import type { Fields, FieldName } from '../calculation/fields';
import { FITTING_IDS, FITTINGS } from '../catalog/fittings';
import { MATERIALS } from '../catalog/materials';
import { formatJointType } from '../catalog/pipeNames';
import { findPipeType } from '../catalog/pipeSizes';
import type { OutletInput } from '../hydraulics/input';
import { createAmount, type QuantityKind } from '../units/amount';
import { phrase, type Phrase } from '../units/phrase';
import { UNITS } from '../units/units';
import { describeDemand, describePipe, getSizeLabel, getSolvedSize } from './descriptions';
import { listFixtureLines } from './fixtureSchedule';
import type { ReportRow, ReportSection, ReportSource } from './model';
import { DEMAND_METHOD_NAMES, getSourceName, METHOD_NAMES } from './names';
import { listFlowNotes } from './pipeSchedule';
import { listCoefficientRows, listPipeFlowRows } from './resultRows';
import { createOptionalRow, createRow, listPresent } from './rows';
import { getIndexedPipe, indexSystem, type IndexedPipe, type SystemIndex } from './systemIndex';
import { joinPhrases } from './text';

const FLOW_GOAL_TEXTS = {
  'open-outlet': 'To an open outlet',
  'required-pressure': 'At the pressure needed',
};

/** `value` in the unit in which `fields[name]` was typed, except that metric leads in SI. */
function createEnteredRow(
  label: Phrase,
  kind: QuantityKind,
  value: number | null,
  fields: Fields,
  name: FieldName,
): ReportRow | null {
  if (value === null) return null;
  const unit = fields[name]?.unit;
  const entered = createAmount(kind, value, unit);
  const isUsUnit = unit !== undefined && UNITS[unit].system === 'us';
  return { label, value: isUsUnit ? { us: entered, si: createAmount(kind, value) } : entered };
}

/** Marks a value that replaces the material's own. */
function describeOverride(kind: QuantityKind, value: number, materialValue: number): Phrase {
  const amount = createAmount(kind, value);
  if (value === materialValue) return amount;
  return phrase`${amount} (overrides ${createAmount(kind, materialValue)})`;
}

export function listFittingRows({ input, result }: IndexedPipe, fields: Fields): ReportRow[] {
  const { materialId, jointTypeId, fittingCounts, extraLengthFt } = input;
  const countRows = FITTING_IDS.flatMap((id) => {
    const count = fittingCounts[id];
    const lengthFt = result.fittingLengthsFt[id] ?? 0;
    return count
      ? createRow(`${count} × ${FITTINGS[id].label}`, 'equivalentLength', count * lengthFt)
      : [];
  });
  const allowanceFt = countRows.length === 0 ? result.equivalentLengthFt - extraLengthFt : 0;
  return listPresent([
    countRows.length > 0 &&
      jointTypeId && { label: 'Joints', value: formatJointType(materialId, jointTypeId) },
    ...countRows,
    allowanceFt > 0 && createRow('Allowance for fittings', 'equivalentLength', allowanceFt),
    createEnteredRow(
      'Extra equivalent length',
      'length',
      extraLengthFt || null,
      fields,
      'extraLength',
    ),
  ]);
}

function listSizeRows({ input, result }: IndexedPipe, fields: Fields): ReportRow[] {
  const { sizeId, diameterIn } = result;
  if (sizeId === null)
    return listPresent([
      createEnteredRow('Internal diameter, as typed', 'diameter', diameterIn, fields, 'diameter'),
    ]);
  const pipeType = findPipeType(input.pipeTypeId);
  const sizeParts = [
    getSizeLabel(input.pipeTypeId, sizeId),
    input.sizeId === null && 'on Auto',
    !pipeType && 'taken as the bore',
  ];
  return listPresent([
    pipeType ? { label: 'Pipe type', value: `${pipeType.label}, ${pipeType.standard}` } : null,
    { label: 'Trade size', value: joinPhrases(sizeParts, ', ') },
    createRow('Internal diameter', 'diameter', diameterIn),
  ]);
}

function listFlowRows(pipe: IndexedPipe, fields: Fields): ReportRow[] {
  const { flowGpm, flowSource, demand } = pipe.result;
  if (flowSource === 'typed')
    return listPresent([createEnteredRow('Flow', 'flow', flowGpm, fields, 'flow')]);
  // The "Find the flow" row states the basis of a solved flow.
  if (flowSource === 'solved') return [createRow('Flow', 'flow', flowGpm)];
  const basis = listPresent([
    demand !== null && flowSource === 'demand' && describeDemand(demand),
    ...listFlowNotes(pipe),
  ]);
  return listPresent([
    createRow('Flow', 'flow', flowGpm),
    basis.length > 0 && { label: 'Flow from', value: joinPhrases(basis, '. ') },
  ]);
}

function listPipeInputRows(pipe: IndexedPipe, fields: Fields): ReportRow[] {
  const { input, result } = pipe;
  const material = MATERIALS[input.materialId];
  const riseLabel = input.riseFt < 0 ? 'Drop' : 'Rise';
  return listPresent([
    ...listFlowRows(pipe, fields),
    { label: 'Material', value: material.label },
    ...listSizeRows(pipe, fields),
    createEnteredRow('Length', 'length', input.lengthFt, fields, 'length'),
    createEnteredRow(riseLabel, 'length', Math.abs(input.riseFt) || null, fields, 'rise'),
    input.repeatCount > 1 && createRow('Copies', 'count', input.repeatCount),
    { label: 'Hazen-Williams C', value: describeOverride('number', result.cValue, material.c) },
    {
      label: 'Roughness',
      value: describeOverride('roughness', result.roughnessMm, material.roughnessMm),
    },
    createEnteredRow('Rating, as typed', 'pressureSetting', input.ratingPsi, fields, 'rating'),
    ...listFittingRows(pipe, fields),
  ]);
}

function listSystemRows({ input, result }: SystemIndex, fields: Fields): ReportRow[] {
  const { source, flowGoal } = input;
  const isMain = source.kind === 'main';
  return listPresent([
    !isMain && { label: 'Source', value: getSourceName(source.kind) },
    isMain &&
      createEnteredRow(
        'Supply pressure',
        'pressureSetting',
        source.lowestPsi,
        fields,
        'lowestPressure',
      ),
    isMain &&
      createEnteredRow(
        'Highest pressure',
        'pressureSetting',
        source.highestPsi,
        fields,
        'highestPressure',
      ),
    flowGoal !== 'design' && { label: 'Find the flow', value: FLOW_GOAL_TEXTS[flowGoal] },
    { label: 'Method', value: METHOD_NAMES[input.method] },
    createEnteredRow('Water temperature', 'temperature', input.tempF, fields, 'temperature'),
    result.pipes.some((pipe) => pipe.demand) && {
      label: 'Peak demand by',
      value: DEMAND_METHOD_NAMES[input.demandMethod],
    },
    createOptionalRow('Fitting allowance', 'percent', input.fittingAllowancePercent || null),
    createOptionalRow('Cold velocity limit', 'velocityLimit', input.coldVelocityLimitFps),
    createOptionalRow('Hot velocity limit', 'velocityLimit', input.hotVelocityLimitFps),
  ]);
}

function listFixtureRows({ input }: SystemIndex, outlet: OutletInput): ReportRow[] {
  return listFixtureLines(input, outlet).map(({ name, count, units, flowGpm }) => {
    const label = count === null ? name : `${count} × ${name}`;
    if (units !== null) return createRow(label, 'fixtureUnits', units * (count ?? 1));
    if (flowGpm === null) return { label, value: 'Not on this pipe' };
    const flow = createAmount('flow', flowGpm);
    return { label, value: (count ?? 1) > 1 ? phrase`${flow} each` : flow };
  });
}

/** The system's inputs as entered. With one pipe, also that pipe's inputs and its fixtures. */
export function listInputSections({ document, result }: ReportSource): ReportSection[] {
  const index = indexSystem(result);
  const systemRows = listSystemRows(index, document.system.fields);
  const [pipe] = index.pipes.values();
  if (!pipe || !index.isSinglePipe) return [{ title: 'Inputs', rows: systemRows }];

  const pipeRows = listPipeInputRows(pipe, document.pipes[0]?.fields ?? {});
  const fixtureSections = index.input.outlets.map((outlet) => ({
    title: outlet.isReference ? 'Fixtures, listed only' : 'Fixtures',
    rows: listFixtureRows(index, outlet),
  }));
  return [{ title: 'Inputs', rows: [...pipeRows, ...systemRows] }, ...fixtureSections].filter(
    ({ rows }) => rows.length > 0,
  );
}

function createPipeSection(index: SystemIndex, pipe: IndexedPipe, fields: Fields): ReportSection {
  const { result } = pipe;
  const outputRows = listPresent([
    result.method !== index.input.method && { label: 'Method', value: METHOD_NAMES[result.method] },
    result.isHot && createRow('Water temperature', 'temperature', result.tempF),
    ...listPipeFlowRows(pipe),
    ...(result.method === 'dw' ? listCoefficientRows(result) : []),
    createRow('Friction loss', 'pressure', result.frictionPsi),
    createOptionalRow('Pressure at its end', 'pressure', result.flowingPsi),
    index.isStaticPressureKnown &&
      createOptionalRow('Static at its end', 'pressure', result.staticPsi),
    createOptionalRow('Rating at this temperature', 'pressureSetting', result.ratingPsi),
  ]);
  return {
    title: phrase`${pipe.fullName}: ${describePipe(getSolvedSize(pipe))}`,
    rows: [...listPipeInputRows(pipe, fields), ...outputRows],
  };
}

/** Every input and output of one pipe. */
export function buildPipeSection(
  { document, result }: ReportSource,
  pipeId: string,
): ReportSection {
  const index = indexSystem(result);
  const fields = document.pipes.find(({ id }) => id === pipeId)?.fields ?? {};
  return createPipeSection(index, getIndexedPipe(index, pipeId), fields);
}
