import { PSI_PER_FOOT_OF_HEAD } from '../catalog/water';
import { sumBy } from '../units/sumBy';
import { findExceededAllowanceIndex, listFrictionAllowancesPsi } from './pressure';
import { listSizeOptions, type SizeOption } from './sizeOptions';
import type { CalculationResult, SegmentResult } from './types';
import { getVelocityStatus, isOverVelocityLimit } from './velocityLimit';

/** A trade size or, with a null `nominalSizeIn`, the pipe's own typed bore. */
type Candidate = Omit<SizeOption, 'nominalSizeIn'> & Pick<SegmentResult, 'nominalSizeIn'>;

export type RunSizing =
  /** One size per pipe, and the pressure that they leave at the fixture. */
  | { status: 'proposed'; sizes: Candidate[]; residualPressurePsi: number | null }
  /** The present sizes meet every limit, and no smaller set was found. */
  | { status: 'unchanged' }
  /** The largest size of this pipe's type is still too fast. */
  | { status: 'velocity-unmet'; segmentIndex: number }
  /** The rise and the devices use the pressure before any friction does. */
  | { status: 'no-friction-allowance' }
  /** The largest sizes still lose too much. */
  | { status: 'pressure-unmet' };

/** A pipe during the search. `selected` is one of `options`. */
interface SizeChoice {
  lengthFt: number;
  options: Candidate[];
  selected: Candidate;
}

/** The trade sizes and a typed bore, smallest first. */
function listCandidates(segment: SegmentResult, result: CalculationResult): Candidate[] {
  const { nominalSizeIn, diameterIn, velocityFps, velocityLimitFps, pressureLossPsi } = segment;
  const tradeSizes = listSizeOptions(segment, result);
  if (nominalSizeIn !== null) return tradeSizes;
  const velocityStatus = getVelocityStatus(velocityFps, velocityLimitFps);
  const typedBore = { nominalSizeIn, diameterIn, velocityFps, velocityStatus, pressureLossPsi };
  return [typedBore, ...tradeSizes].sort((a, b) => a.diameterIn - b.diameterIn);
}

/** Candidates within the velocity limit, each losing less than the one before. */
function listUsefulOptions(segment: SegmentResult, result: CalculationResult): Candidate[] {
  // Without both pressures nothing bounds the loss of a smaller size, so none is proposed.
  const canShrink = result.supplyPressurePsi !== null && result.requiredPressurePsi !== null;
  const minDiameterIn = canShrink ? 0 : segment.diameterIn;
  const options: Candidate[] = [];
  for (const option of listCandidates(segment, result)) {
    const isAllowed = option.velocityStatus === 'ok' && option.diameterIn >= minDiameterIn;
    const previousLossPsi = options.at(-1)?.pressureLossPsi ?? Infinity;
    if (isAllowed && option.pressureLossPsi < previousLossPsi) options.push(option);
  }
  return options;
}

function getAdjacentOption({ options, selected }: SizeChoice, step: 1 | -1): Candidate | undefined {
  return options[options.indexOf(selected) + step];
}

function findFailingIndex(choices: SizeChoice[], allowancesPsi: number[]): number {
  return findExceededAllowanceIndex(
    choices.map(({ selected }) => selected.pressureLossPsi),
    allowancesPsi,
  );
}

/** Enlarges the pipe that saves the most pressure per added material. False if none can grow. */
function enlargeBestPipe(choices: SizeChoice[]): boolean {
  let best: { choice: SizeChoice; larger: Candidate; gain: number } | undefined;
  for (const choice of choices) {
    const larger = getAdjacentOption(choice, 1);
    if (!larger) continue;
    const savedPsi = choice.selected.pressureLossPsi - larger.pressureLossPsi;
    const gain = savedPsi / (choice.lengthFt * (larger.diameterIn - choice.selected.diameterIn));
    if (!best || gain > best.gain) best = { choice, larger, gain };
  }
  if (best) best.choice.selected = best.larger;
  return best !== undefined;
}

/** A late enlargement can make an earlier one unnecessary, so each pipe is tried smaller again. */
function shrinkOversizedPipes(choices: SizeChoice[], allowancesPsi: number[]): void {
  for (const choice of choices) {
    for (
      let smaller = getAdjacentOption(choice, -1);
      smaller;
      smaller = getAdjacentOption(choice, -1)
    ) {
      const previous = choice.selected;
      choice.selected = smaller;
      if (findFailingIndex(choices, allowancesPsi) !== -1) {
        choice.selected = previous;
        break;
      }
    }
  }
}

export function meetsAllLimits({ segments, pressureStatus }: CalculationResult): boolean {
  return (
    (pressureStatus === null || pressureStatus === 'met') && !segments.some(isOverVelocityLimit)
  );
}

/** Material is measured as length × bore. */
function savesMaterial(choices: SizeChoice[], { segments }: CalculationResult): boolean {
  return (
    sumBy(choices, (choice) => choice.lengthFt * choice.selected.diameterIn) <
    sumBy(segments, (segment) => segment.lengthFt * segment.diameterIn)
  );
}

/**
 * Proposes small sizes that meet the velocity limits and the needed pressure. It starts from the
 * smallest sizes within the velocity limits and enlarges greedily, so no pipe can be one size
 * smaller, though the set is not proven to be the cheapest. Without both a supply pressure and a
 * needed pressure, it only enlarges.
 */
export function proposeRunSizes(result: CalculationResult): RunSizing {
  const allowancesPsi = listFrictionAllowancesPsi(result);
  if (allowancesPsi.some((allowancePsi) => allowancePsi <= 0))
    return { status: 'no-friction-allowance' };

  const choices: SizeChoice[] = [];

  for (const [segmentIndex, segment] of result.segments.entries()) {
    const options = listUsefulOptions(segment, result);
    const [selected] = options;
    if (!selected) return { status: 'velocity-unmet', segmentIndex };
    choices.push({ lengthFt: segment.lengthFt, options, selected });
  }

  let failingIndex = findFailingIndex(choices, allowancesPsi);
  while (failingIndex !== -1) {
    // Only the pipes upstream of a junction can raise its pressure.
    if (!enlargeBestPipe(choices.slice(0, failingIndex + 1))) return { status: 'pressure-unmet' };
    failingIndex = findFailingIndex(choices, allowancesPsi);
  }
  shrinkOversizedPipes(choices, allowancesPsi);

  if (meetsAllLimits(result) && !savesMaterial(choices, result)) return { status: 'unchanged' };

  const sizes = choices.map((choice) => choice.selected);
  const dropPsi =
    result.deviceLossPsi +
    result.elevationRiseFt * PSI_PER_FOOT_OF_HEAD +
    sumBy(sizes, (size) => size.pressureLossPsi);
  const residualPressurePsi =
    result.supplyPressurePsi === null ? null : result.supplyPressurePsi - dropPsi;
  return { status: 'proposed', sizes, residualPressurePsi };
}
