import { createAmount } from '../units/amount';
import { exceedsLimit } from '../units/compare';
import { phrase, type Phrase } from '../units/phrase';
import { DEMAND_CITATIONS } from './citations';
import { DEMAND_BOUND_TEXTS, describePipe, getSolvedSize } from './descriptions';
import type { ReportSource, ReportTable, StatusTone } from './model';
import { getSourceName, METHOD_NAMES } from './names';
import { createFlag, listPipeProblems } from './pipeReports';
import { createTable, defineNumberColumn, defineTextColumn, listPresent } from './rows';
import { getFindingLabel } from './status';
import { findIndexedPipe, indexSystem, type IndexedPipe, type SystemIndex } from './systemIndex';
import { capitalizeText, joinPhrases } from './text';

interface ScheduleItem extends IndexedPipe {
  id: string;
  tone: StatusTone | null;
  notes: Phrase[];
}

/** What the demand of a pipe's fixtures does not explain about its flow. */
export function listFlowNotes({ result }: IndexedPipe): Phrase[] {
  const { flowSource, flowGpm, demand, continuousFlowGpm } = result;
  if (flowSource === 'pump') return ['The pump’s flow'];
  if (flowSource === 'solved') return ['Flow found from the pressure'];
  if (!demand) return [];
  if (flowSource === 'typed') return ['Typed flow'];
  return listPresent([
    continuousFlowGpm > 0 && phrase`Plus ${createAmount('flow', continuousFlowGpm)} continuous`,
    exceedsLimit(flowGpm, demand.flowGpm + continuousFlowGpm) &&
      'Raised to the flow of a pipe that it feeds',
  ]);
}

function createItem(index: SystemIndex, pipe: IndexedPipe): ScheduleItem {
  const { input, result } = pipe;
  const demand = result.flowSource === 'demand' ? result.demand : null;
  const problems = listPipeProblems(index, input.id);
  const notes = listPresent([
    ...problems.map(getFindingLabel),
    demand?.bound ? capitalizeText(DEMAND_BOUND_TEXTS[demand.bound]) : null,
    demand?.hasFlushometers ? 'Flushometer column' : null,
    ...listFlowNotes(pipe),
    result.method !== index.input.method && `By ${METHOD_NAMES[result.method]}`,
    input.cValue !== null && phrase`C ${createAmount('number', input.cValue)}`,
    input.roughnessMm !== null && phrase`Roughness ${createAmount('roughness', input.roughnessMm)}`,
    ...pipe.devices.map((device) => device.name),
  ]);
  return { ...pipe, id: input.id, tone: createFlag(problems[0])?.tone ?? null, notes };
}

/** The IPC row that gave the flow. Null where a bound, a typed flow or a pump replaced it. */
function getTableRowUnits({ result }: IndexedPipe): number | null {
  const { demand, flowSource } = result;
  return demand && flowSource === 'demand' && !demand.bound ? demand.tableRowUnits : null;
}

function listFootnotes({ input, result, isStaticPressureKnown }: SystemIndex): Phrase[] {
  const hasPressures = result.pipes.some((pipe) => pipe.flowingPsi !== null);
  return listPresent([
    result.pipes.some((pipe) => pipe.demand) && DEMAND_CITATIONS[input.demandMethod],
    `Loss is the friction of the pipe and its fittings, by ${METHOD_NAMES[input.method]}.`,
    hasPressures && 'Flowing pressure is at the pipe’s end, at the lowest supply and peak demand.',
    hasPressures &&
      isStaticPressureKnown &&
      'Static pressure is at the highest supply and no flow.',
  ]);
}

/** One row for each pipe, in depth-first order. */
export function buildPipeSchedule({ result }: ReportSource): ReportTable {
  const index = indexSystem(result);
  const sourceName = getSourceName(index.input.source.kind);
  return createTable<ScheduleItem>(
    'Pipe schedule',
    [
      defineTextColumn('pipe', 'Pipe', (pipe) => pipe.fullName),
      defineTextColumn(
        'feed',
        'Fed by',
        ({ input }) => findIndexedPipe(index, input.parentId)?.fullName ?? sourceName,
      ),
      defineNumberColumn('copies', 'Copies', 'count', ({ input }) =>
        input.repeatCount > 1 ? input.repeatCount : null,
      ),
      defineTextColumn('size', 'Size', (pipe) => describePipe(getSolvedSize(pipe))),
      defineNumberColumn('diameter', 'Bore', 'diameter', (pipe) => pipe.result.diameterIn),
      defineNumberColumn('length', 'Length', 'length', (pipe) => pipe.input.lengthFt),
      defineNumberColumn(
        'fittings',
        'Fittings',
        'equivalentLength',
        (pipe) => pipe.result.equivalentLengthFt || null,
      ),
      defineNumberColumn('rise', 'Rise', 'length', (pipe) => pipe.input.riseFt || null),
      defineNumberColumn(
        'units',
        'Load',
        'fixtureUnits',
        (pipe) => pipe.result.demand?.fixtureUnits ?? null,
      ),
      defineNumberColumn('row', 'Table row', 'fixtureUnits', getTableRowUnits),
      defineNumberColumn('flow', 'Flow', 'flow', (pipe) => pipe.result.flowGpm),
      defineNumberColumn('velocity', 'Velocity', 'velocity', (pipe) => pipe.result.velocityFps),
      defineNumberColumn('loss', 'Loss', 'pressure', (pipe) => pipe.result.frictionPsi),
      defineNumberColumn('flowing', 'Flowing', 'pressure', (pipe) => pipe.result.flowingPsi),
      defineNumberColumn('static', 'Static', 'pressure', (pipe) =>
        index.isStaticPressureKnown ? pipe.result.staticPsi : null,
      ),
      defineTextColumn('notes', 'Notes', ({ notes }) =>
        notes.length > 0 ? joinPhrases(notes, '. ') : null,
      ),
    ],
    [...index.pipes.values()].map((pipe) => createItem(index, pipe)),
    listFootnotes(index),
  );
}
