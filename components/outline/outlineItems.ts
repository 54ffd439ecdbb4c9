import {
  AUTO_SIZE_ID,
  type DeviceDocument,
  type PipeDocument,
  type SystemDocument,
} from '../../lib/calculation/document';
import type { Evaluation, PipeFlow } from '../../lib/calculation/evaluateDocument';
import { hasOutletLoad } from '../../lib/calculation/fieldValues';
import { listHotPipeIds, listPipesInOrder, sortByPosition } from '../../lib/calculation/tree';
import { formatMaterialName } from '../../lib/catalog/pipeNames';
import { describeSize } from '../../lib/report/descriptions';
import { getDeviceName, getPipeName } from '../../lib/report/names';
import { createAmount, type Amount } from '../../lib/units/amount';
import { formatCount } from '../../lib/units/formatNumber';
import { groupBy } from '../../lib/units/groupBy';
import { phrase, type Phrase } from '../../lib/units/phrase';
import { describePipeErrors, getPipeStatus, type PipeStatus } from '../calculator/pipeStatus';
import { describeRise, joinParts, readAmount, readSizedPipe } from '../calculator/summaries';

/** The outline's data for one pipe, independent of folding. */
export interface OutlinePipe {
  pipe: PipeDocument;
  /** The position in depth-first order. */
  index: number;
  name: string;
  isHot: boolean;
  /** True for a hot pipe and for one that ends in a heater. */
  isEndHot: boolean;
  hasOutlet: boolean;
  /** In flow order. */
  devices: DeviceDocument[];
  flow: PipeFlow | undefined;
  /** The flowing pressure at the pipe's end or, where that is unknown, its velocity. Null on an error. */
  figure: Amount | null;
  status: PipeStatus | null;
}

function createFigure(
  flowingPsi: number | null | undefined,
  flow: PipeFlow | undefined,
): Amount | null {
  if (typeof flowingPsi === 'number') return createAmount('pressureBrief', flowingPsi);
  return typeof flow?.velocityFps === 'number' ? createAmount('velocity', flow.velocityFps) : null;
}

/** In depth-first order, built in linear time. */
export function listOutlinePipes({
  document,
  errors,
  result,
  pipeFlows,
}: Evaluation): OutlinePipe[] {
  const hotIds = listHotPipeIds(document);
  const groupByPipe = <Item extends { pipeId: string | null }>(
    items: readonly Item[],
  ): Map<string | null, Item[]> => groupBy(items, (item) => item.pipeId);
  const devicesById = groupByPipe(sortByPosition(document.devices));
  const errorsById = groupByPipe(errors);
  const findingsById = groupByPipe(result?.checks.flatMap(({ findings }) => findings) ?? []);
  const connectionsById = groupByPipe(result?.connections ?? []);
  const outletPipeIds = new Set(
    document.outlets
      .filter((outlet) => !outlet.isReference && hasOutletLoad(outlet))
      .flatMap(({ pipeId, hotPipeId }) => [pipeId, hotPipeId]),
  );

  return listPipesInOrder(document).map((pipe, index) => {
    const { id } = pipe;
    const devices = devicesById.get(id) ?? [];
    const flow = pipeFlows[index];
    return {
      pipe,
      index,
      name: getPipeName(pipe.name, index),
      isHot: hotIds.has(id),
      isEndHot: hotIds.has(id) || devices.some(({ kind }) => kind === 'heater'),
      hasOutlet: outletPipeIds.has(id),
      devices,
      flow,
      figure: errorsById.has(id) ? null : createFigure(result?.pipes[index]?.flowingPsi, flow),
      status: result
        ? getPipeStatus(findingsById.get(id) ?? [], connectionsById.get(id) ?? [])
        : describePipeErrors(errorsById.get(id) ?? []),
    };
  });
}

/** "3/4″ PEX · 24 ft · up 10 ft · 8 GPM · Meter". */
export function describeOutlinePipe(
  document: SystemDocument,
  { pipe, name, flow, devices }: OutlinePipe,
): Phrase {
  const size = readSizedPipe(document, pipe, flow);
  const material = formatMaterialName(pipe.materialId);
  const hasSize = size.diameterIn !== null;
  const deviceNames = devices.map((device) => getDeviceName(device, document.system.sourceKind));
  return (
    joinParts([
      hasSize ? phrase`${describeSize(size)} ${material}` : material,
      !hasSize && pipe.sizeId === AUTO_SIZE_ID && 'Auto size',
      readAmount(document, pipe, 'length', 'length'),
      describeRise(document, pipe),
      flow && createAmount('demand', flow.flowGpm),
      ...deviceNames.filter((deviceName) => deviceName !== name),
    ]) ?? ''
  );
}

/** Counts `hiddenPipes`, and those of them that have an error, a failure or a warning. */
export function describeFoldedPipes(hiddenPipes: readonly OutlinePipe[]): PipeStatus {
  const countTone = (tone: PipeStatus['tone']): number =>
    hiddenPipes.filter(({ status }) => status?.tone === tone).length;
  const problemCount = countTone('danger') + countTone('warning');
  const folded = `${formatCount(hiddenPipes.length, 'pipe')} folded`;
  if (problemCount === 0) return { tone: 'neutral', label: folded };
  return {
    tone: countTone('danger') > 0 ? 'danger' : 'warning',
    label: `${folded}, ${problemCount} to look at`,
  };
}
