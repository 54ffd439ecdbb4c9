import { MATERIALS } from '../../catalog/materials';
import { listPipeSizes } from '../../catalog/pipeSizes';
import type { Finding } from '../../hydraulics/findings';
import { HAZEN_WILLIAMS_RANGE } from '../../hydraulics/limits';
import { MIN_TRANSITIONAL_REYNOLDS } from '../../hydraulics/pipeLoss';
import { createAmount, type Amount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';
import { CODE_SECTIONS } from '../citations';
import { describeNominalSize, describePipe, describeSize, getSolvedSize } from '../descriptions';
import type { ReportAction } from '../model';
import { METHOD_NAMES } from '../names';
import { getIndexedPipe, type IndexedPipe, type SystemIndex } from '../systemIndex';
import { capitalizeText, createComparison, joinSentences } from '../text';
import { createEnlargeAction, createPipeAction, type NoticeWriters } from './noticeText';

const DARCY_WEISBACH_ACTION: ReportAction = {
  kind: 'use-darcy-weisbach',
  label: 'Use Darcy-Weisbach',
};

function createCount(value: number): Amount {
  return createAmount('count', value);
}

/** The smallest size of the pipe's own type that meets `minimumSizeIn`. */
function describeMinimumSize({ input }: IndexedPipe, minimumSizeIn: number): Phrase {
  const size = listPipeSizes(input.pipeTypeId).find(
    ({ nominalSizeIn }) => nominalSizeIn >= minimumSizeIn,
  );
  return size?.label ?? describeNominalSize(minimumSizeIn);
}

/** False in a system of one pipe. */
function describeLocation({ pipeId }: Finding, index: SystemIndex): string | false {
  return !index.isSinglePipe && `This applies to ${getIndexedPipe(index, pipeId).reference}.`;
}

/** Null where the pipe would keep Hazen-Williams, which its own C value selects. */
function findMethodAction({ pipeId }: Finding, index: SystemIndex): ReportAction | null {
  const { cValue, roughnessMm } = getIndexedPipe(index, pipeId).input;
  return cValue !== null && roughnessMm === null ? null : DARCY_WEISBACH_ACTION;
}

export const PIPE_WRITERS = {
  'over-rating': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    const [pressure, rating] = createComparison(finding, 'pressure', 'pressureSetting');
    return {
      title: 'The pipe is over its pressure rating',
      body: phrase`The pressure in ${pipe.reference} reaches ${pressure}. Its ${describePipe(getSolvedSize(pipe))} is rated for ${rating} at ${createAmount('temperature', pipe.result.tempF)}.`,
      action: createPipeAction(pipe, 'Choose a stronger pipe'),
    };
  },

  'not-for-hot-water': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    return {
      title: `${MATERIALS[pipe.input.materialId].label} is not for hot water`,
      body: `${capitalizeText(pipe.reference)} is downstream of a water heater. Use copper, CPVC or PEX.`,
      action: createPipeAction(pipe, 'Change the material'),
    };
  },

  'unrated-temperature': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    const [temperature, limit] = createComparison(finding, 'temperature');
    return {
      title: 'Too hot for the pipe',
      body: phrase`${MATERIALS[pipe.input.materialId].label} has no pressure rating above ${limit}, and the water in ${pipe.reference} is at ${temperature}.`,
      action: createPipeAction(pipe, 'Change the material'),
    };
  },

  'service-temperature': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    const [temperature, limit] = createComparison(finding, 'temperature');
    return {
      title: 'Beyond the material’s usual service rating',
      body: phrase`${MATERIALS[pipe.input.materialId].label} is usually rated to ${limit}, and the water in ${pipe.reference} is at ${temperature}. Check the maker’s rating.`,
      action: null,
    };
  },

  'flow-below-downstream': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    const [flow, downstreamFlow] = createComparison(finding, 'flow');
    return {
      title: 'The flows do not add up',
      body: phrase`${capitalizeText(pipe.reference)} carries ${flow} but feeds ${downstreamFlow}. Raise its flow, or leave it empty to have it added up.`,
      action: createPipeAction(pipe, 'Change the flow'),
    };
  },

  'service-too-small': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    const section = CODE_SECTIONS[index.input.demandMethod].serviceSize;
    return {
      title: 'The service is under the minimum size',
      body: phrase`${capitalizeText(pipe.reference)} is ${describeSize(getSolvedSize(pipe))}. A building’s service is at least ${describeMinimumSize(pipe, finding.limit ?? 0)} (${section}).`,
      action: createEnlargeAction(finding, index),
    };
  },

  'fixture-supply-too-small': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    const section = CODE_SECTIONS[index.input.demandMethod].fixtureSupplySize;
    return {
      title: 'Under a fixture’s minimum size',
      body: phrase`${capitalizeText(pipe.reference)} is ${describeSize(getSolvedSize(pipe))}, and serves a fixture that needs at least ${describeMinimumSize(pipe, finding.limit ?? 0)}${section ? ` (${section})` : ''}.`,
      action: createEnlargeAction(finding, index),
    };
  },

  'hw-temperature': (finding, index) => {
    const [min, max] = [HAZEN_WILLIAMS_RANGE.minTempF, HAZEN_WILLIAMS_RANGE.maxTempF];
    return {
      title: 'Outside the Hazen-Williams temperature range',
      body: phrase`The method is for water from ${createAmount('temperature', min)} to ${createAmount('temperature', max)} and ignores temperature.`,
      action: findMethodAction(finding, index),
    };
  },

  'hw-high-velocity': (finding, index) => ({
    title: 'Too fast for Hazen-Williams',
    body: joinSentences([
      phrase`The method holds up to ${createAmount('velocityLimit', finding.limit ?? 0)}.`,
      describeLocation(finding, index),
    ]),
    action: findMethodAction(finding, index),
  }),

  'hw-low-reynolds': (finding, index) => ({
    title: 'Too slow for Hazen-Williams',
    body: joinSentences([
      phrase`The method needs turbulent flow, at a Reynolds number of ${createCount(finding.limit ?? 0)} or more.`,
      describeLocation(finding, index),
    ]),
    action: findMethodAction(finding, index),
  }),

  laminar: (finding, index) => ({
    title: 'Laminar flow',
    body: joinSentences([
      phrase`The Reynolds number is below ${createCount(finding.limit ?? 0)}, so the friction factor is 64 / Re.`,
      describeLocation(finding, index),
    ]),
    action: null,
  }),

  transitional: (finding, index) => ({
    title: 'Transitional flow',
    body: joinSentences([
      phrase`Between Reynolds numbers of ${createCount(MIN_TRANSITIONAL_REYNOLDS)} and ${createCount(finding.limit ?? 0)} the flow is unsteady, so the loss is an estimate.`,
      describeLocation(finding, index),
    ]),
    action: null,
  }),

  'override-method': (finding, index) => {
    const { result, reference } = getIndexedPipe(index, finding.pipeId);
    const [typed, untyped] =
      result.method === 'hw' ? ['C value', 'roughness'] : ['roughness', 'C value'];
    return {
      title: `Calculated by ${METHOD_NAMES[result.method]}`,
      body: `You set the ${typed} of ${reference} but not its ${untyped}, so it uses the method that reads your value.`,
      action: null,
    };
  },

  'straight-pipe-only': (_finding, { input, isSinglePipe }) => ({
    title: 'Straight pipe only',
    body: 'Fittings, valves and rise are not counted.',
    action:
      isSinglePipe && input.pipes[0]
        ? { kind: 'edit-fittings', pipeId: input.pipes[0].id, label: 'Add fittings and rise' }
        : { kind: 'edit-supply', label: 'Add an allowance for fittings' },
  }),
} satisfies NoticeWriters;
