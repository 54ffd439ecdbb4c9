import type { IapmoUse } from '../catalog/fixtures';
import { sumBy } from '../units/sumBy';

// The method of Buchberger and others, Peak Water Demand Study, IAPMO, 2017.

export interface IapmoFixture {
  count: number;
  /** Probability that one such fixture is running, below 1. */
  probability: number;
  flowGpm: number;
}

/** One total flow of a distribution, in steps, and its probability. */
interface FlowState {
  steps: number;
  probability: number;
}

const DESIGN_PERCENTILE = 0.99;
/** The standard normal deviate of `DESIGN_PERCENTILE`. */
const Z_SCORE = 2.3263479;
const MAX_CONVOLUTION_HUNTER_NUMBER = 1.25;
const MIN_NORMAL_HUNTER_NUMBER = 5;
const MAX_DWELLING_COUNT = 20;

/** Flows are convolved as integers, so that equal sums are merged. */
const STEPS_PER_GPM = 10_000;
/** Less likely combinations are pruned, which can only raise the percentile. */
const NEGLIGIBLE_PROBABILITY = 1e-9;

/** p = coefficient × p₁ × h^exponent for h from 2 to 20 dwellings, and constant above. */
export function calculateUseProbability(use: IapmoUse, dwellingCount: number): number {
  if (dwellingCount < 2) return use.probability;
  const cappedCount = Math.min(dwellingCount, MAX_DWELLING_COUNT);
  return use.multiFamilyCoefficient * use.probability * cappedCount ** use.multiFamilyExponent;
}

/** The binomial probabilities that 0, 1, 2… of the fixtures are running. */
function listRunningProbabilities({ count, probability }: IapmoFixture): number[] {
  const probabilities: number[] = [];
  let term = (1 - probability) ** count;
  for (let runningCount = 0; runningCount <= count; runningCount += 1) {
    if (term < NEGLIGIBLE_PROBABILITY && runningCount > count * probability) break;
    probabilities.push(term);
    term *= ((count - runningCount) / (runningCount + 1)) * (probability / (1 - probability));
  }
  return probabilities;
}

/**
 * Merges into `states` each of `added`, with `shiftSteps` more flow and `weight` times its
 * probability. Both lists and the result ascend by flow.
 */
function mergeShiftedStates(
  states: readonly FlowState[],
  added: readonly FlowState[],
  shiftSteps: number,
  weight: number,
): FlowState[] {
  const merged: FlowState[] = [];
  let index = 0;
  for (const state of added) {
    const probability = state.probability * weight;
    if (probability < NEGLIGIBLE_PROBABILITY) continue;
    const steps = state.steps + shiftSteps;
    let next = states[index];
    for (; next && next.steps < steps; next = states[index]) {
      merged.push(next);
      index += 1;
    }
    if (next?.steps === steps) {
      merged.push({ steps, probability: next.probability + probability });
      index += 1;
    } else {
      merged.push({ steps, probability });
    }
  }
  return merged.concat(states.slice(index));
}

/** The distribution of the total flow, ascending by flow. */
function convolveFlows(fixtures: readonly IapmoFixture[]): FlowState[] {
  let distribution: FlowState[] = [{ steps: 0, probability: 1 }];
  for (const fixture of fixtures) {
    const fixtureSteps = Math.round(fixture.flowGpm * STEPS_PER_GPM);
    distribution = listRunningProbabilities(fixture).reduce<FlowState[]>(
      (states, probability, runningCount) =>
        mergeShiftedStates(states, distribution, runningCount * fixtureSteps, probability),
      [],
    );
  }
  return distribution;
}

/** The smallest flow whose cumulative probability, given that water is flowing, reaches 0.99. */
function findPercentileGpm(fixtures: readonly IapmoFixture[], idleProbability: number): number {
  const targetProbability = idleProbability + DESIGN_PERCENTILE * (1 - idleProbability);
  let cumulativeProbability = 0;
  let percentileSteps = 0;
  for (const { steps, probability } of convolveFlows(fixtures)) {
    percentileSteps = steps;
    cumulativeProbability += probability;
    if (cumulativeProbability >= targetProbability) break;
  }
  return percentileSteps / STEPS_PER_GPM;
}

/** The largest plus the third largest fixture flow. */
function calculateMinimumDemandGpm(fixtures: readonly IapmoFixture[]): number {
  const flowsGpm: number[] = [];
  for (const { count, flowGpm } of fixtures) {
    for (let index = 0; index < Math.min(count, 3); index += 1) flowsGpm.push(flowGpm);
  }
  flowsGpm.sort((a, b) => b - a);
  return (flowsGpm[0] ?? 0) + (flowsGpm[2] ?? 0);
}

/**
 * The 99th percentile of flow in the peak hour. The Hunter number H = Σnp selects the method:
 * convolution below 1.25, the zero-truncated normal approximation below 5, and the normal above.
 */
export function calculateIapmoDemandGpm(fixtures: readonly IapmoFixture[]): number {
  const hunterNumber = sumBy(fixtures, ({ count, probability }) => count * probability);
  const idleProbability = fixtures.reduce(
    (product, { count, probability }) => product * (1 - probability) ** count,
    1,
  );
  if (hunterNumber < MAX_CONVOLUTION_HUNTER_NUMBER) {
    return Math.max(
      findPercentileGpm(fixtures, idleProbability),
      calculateMinimumDemandGpm(fixtures),
    );
  }

  const meanGpm = sumBy(
    fixtures,
    ({ count, probability, flowGpm }) => count * probability * flowGpm,
  );
  const variance = sumBy(
    fixtures,
    ({ count, probability, flowGpm }) => count * probability * (1 - probability) * flowGpm ** 2,
  );
  if (hunterNumber >= MIN_NORMAL_HUNTER_NUMBER) return meanGpm + Z_SCORE * Math.sqrt(variance);

  const busyProbability = 1 - idleProbability;
  const deviationGpm = Math.sqrt(busyProbability * variance - idleProbability * meanGpm ** 2);
  return (meanGpm + (1 + idleProbability) * Z_SCORE * deviationGpm) / busyProbability;
}
