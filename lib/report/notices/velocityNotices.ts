import { formatMaterialName } from '../../catalog/pipeNames';
import type { Finding } from '../../hydraulics/findings';
import { createAmount, type Amount } from '../../units/amount';
import { phrase, type Phrase } from '../../units/phrase';
import { describePipe, getSolvedSize } from '../descriptions';
import { getIndexedPipe, type SystemIndex } from '../systemIndex';
import { createComparison } from '../text';
import { createEnlargeAction, type NoticeWriters } from './noticeText';

function compareVelocity(finding: Finding): [velocity: Amount, limit: Amount] {
  return createComparison(finding, 'velocity', 'velocityLimit');
}

function describeVelocity(finding: Finding, index: SystemIndex): Phrase {
  const { reference } = getIndexedPipe(index, finding.pipeId);
  return phrase`It runs at ${compareVelocity(finding)[0]} in ${reference}.`;
}

export const VELOCITY_WRITERS = {
  'high-velocity': (finding, index) => {
    const pipe = getIndexedPipe(index, finding.pipeId);
    const [velocity, limit] = compareVelocity(finding);
    const title = phrase`Velocity is above ${limit}`;
    if (pipe.result.flowSource === 'solved') {
      const advice = 'A larger pipe may only carry more water as fast, so throttle the flow.';
      return { title, body: phrase`${describeVelocity(finding, index)} ${advice}`, action: null };
    }
    const subject = index.isSinglePipe
      ? ' this pipe'
      : phrase`, ${pipe.reference} (${describePipe(getSolvedSize(pipe))})`;
    return {
      title,
      body: phrase`At ${velocity}${subject} is undersized.`,
      action: createEnlargeAction(finding, index),
    };
  },

  erosion: (finding, index) => {
    const temperature = createAmount(
      'temperature',
      getIndexedPipe(index, finding.pipeId).result.tempF,
    );
    return {
      title: 'Erosion risk in hot copper',
      body: phrase`At ${temperature}, water above ${compareVelocity(finding)[1]} can wear through copper tube. ${describeVelocity(finding, index)}`,
      action: createEnlargeAction(finding, index),
    };
  },

  'design-velocity': (finding, index) => ({
    title: phrase`Velocity is above your limit of ${compareVelocity(finding)[1]}`,
    body: describeVelocity(finding, index),
    action: createEnlargeAction(finding, index),
  }),

  'loop-velocity': (finding, index) => {
    const material = formatMaterialName(getIndexedPipe(index, finding.pipeId).input.materialId);
    return {
      title: 'Too fast for a hot loop',
      body: phrase`Hot water that circulates above ${compareVelocity(finding)[1]} wears ${material}. ${describeVelocity(finding, index)}`,
      action: createEnlargeAction(finding, index),
    };
  },

  'operating-velocity': (finding, index) => {
    const [velocity, limit] = compareVelocity(finding);
    const { reference } = getIndexedPipe(index, finding.pipeId);
    return {
      title: 'The circulator moves more than you need',
      body: phrase`At its operating point the water runs at ${velocity} in ${reference}, above the ${limit} limit. Throttle it with a balancing valve, or choose a smaller circulator.`,
      action: null,
    };
  },
} satisfies NoticeWriters;
