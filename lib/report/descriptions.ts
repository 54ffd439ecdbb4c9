import { formatInchSize, formatMaterialName, formatPipeTypeName } from '../catalog/pipeNames';
import type { Method } from '../hydraulics/pipeLoss';
import { getFirstSegment } from '../hydraulics/supplyRun';
import type { CalculationResult, SegmentInput } from '../hydraulics/types';
import { formatCount, formatInUnit } from '../units/formatNumber';
import { sumBy } from '../units/sumBy';

export const METHOD_NAMES: Record<Method, string> = { hw: 'Hazen-Williams', dw: 'Darcy-Weisbach' };

type SizedPipe = Pick<
  SegmentInput,
  'materialId' | 'pipeTypeId' | 'nominalSizeIn' | 'diameterIn' | 'diameterUnit'
>;

/** "3/4″", or "0.75 in" for a typed diameter. */
export function describeSize({ nominalSizeIn, diameterIn, diameterUnit }: SizedPipe): string {
  return nominalSizeIn === null
    ? formatInUnit(diameterIn, diameterUnit)
    : formatInchSize(nominalSizeIn);
}

/** "3/4″ Type L copper", or "0.75 in bore copper" for a typed diameter. */
export function describePipe(segment: SizedPipe): string {
  const kind =
    segment.nominalSizeIn === null
      ? `bore ${formatMaterialName(segment.materialId)}`
      : formatPipeTypeName(segment);
  return `${describeSize(segment)} ${kind}`;
}

export function describeFlow({ flowGpm, flowUnit, fixtureDemand }: SegmentInput): string {
  return formatInUnit(flowGpm, flowUnit, fixtureDemand ? 2 : undefined);
}

function describeTotalLength(result: CalculationResult): string {
  return formatInUnit(
    sumBy(result.segments, (segment) => segment.lengthFt),
    getFirstSegment(result).lengthUnit,
    2,
  );
}

/** "10 GPM · 100 ft of 3/4″ Type L copper", or "12 GPM · 105 ft in 2 pipes". */
export function describeRun(result: CalculationResult): string {
  const firstSegment = getFirstSegment(result);
  const pipeCount = result.segments.length;
  const pipes =
    pipeCount === 1 ? `of ${describePipe(firstSegment)}` : `in ${formatCount(pipeCount, 'pipe')}`;
  return `${describeFlow(firstSegment)} · ${describeTotalLength(result)} ${pipes}`;
}

/** The title of a calculation without a name: material, size and length. */
export function createDefaultTitle(result: CalculationResult): string {
  const otherCount = result.segments.length - 1;
  const others = otherCount > 0 ? ` + ${otherCount} more` : '';
  return `${describePipe(getFirstSegment(result))}${others} · ${describeTotalLength(result)}`;
}

export function getCalculationTitle(
  calculation: CalculationResult & { name: string | null },
): string {
  return calculation.name ?? createDefaultTitle(calculation);
}

/** "Pipe 2", or "Pipes 1, 2 and 4", from zero-based indexes. */
export function describePipeNumbers(indexes: readonly number[]): string {
  const numbers = indexes.map((index) => index + 1);
  const last = numbers.pop();
  return numbers.length === 0 ? `Pipe ${last}` : `Pipes ${numbers.join(', ')} and ${last}`;
}

export function describeRise(riseFt: number, lengthText: string): string {
  return `${riseFt < 0 ? 'Drop' : 'Rise'} of ${lengthText}`;
}
