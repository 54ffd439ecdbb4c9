import { createAmount } from '../../units/amount';
import { exceedsLimit } from '../../units/compare';
import { phrase } from '../../units/phrase';
import type { Notice } from '../model';
import { findIndexedPipe, type IndexedPipe, type SystemIndex } from '../systemIndex';
import { createPipeAction } from './noticeText';

/** The two sides of one outlet can end at different fixtures of a room, but not a story apart. */
const MAX_HEIGHT_DIFFERENCE_FT = 5;

interface OutletSides {
  lower: IndexedPipe;
  upper: IndexedPipe;
  differenceFt: number;
}

function listOutletSides(index: SystemIndex): OutletSides[] {
  return index.input.outlets.flatMap(({ pipeId, hotPipeId, isReference }) => {
    const cold = findIndexedPipe(index, pipeId);
    const hot = findIndexedPipe(index, hotPipeId);
    if (!cold || !hot || isReference) return [];
    const riseFt = hot.result.elevationFt - cold.result.elevationFt;
    const [lower, upper] = riseFt > 0 ? [cold, hot] : [hot, cold];
    return { lower, upper, differenceFt: Math.abs(riseFt) };
  });
}

/** Names the outlet whose cold and hot pipes end farthest apart in height, as after an omitted rise. */
export function listHeightNotices(index: SystemIndex): Notice[] {
  const [worst] = listOutletSides(index).sort((a, b) => b.differenceFt - a.differenceFt);
  if (!worst || !exceedsLimit(worst.differenceFt, MAX_HEIGHT_DIFFERENCE_FT)) return [];
  const { lower, upper, differenceFt } = worst;
  return [
    {
      id: 'side-heights',
      tone: 'note',
      title: 'Cold and hot end at different heights',
      body: phrase`The end of ${lower.reference} is ${createAmount('length', differenceFt)} below the end of ${upper.reference}, and both serve the same fixtures. Check the rises on the way to each.`,
      action: createPipeAction(lower, 'Check the rise'),
    },
  ];
}
