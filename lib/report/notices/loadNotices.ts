import { formatFixtureName, getFixture, usesSupply } from '../../catalog/fixtures';
import { createAmount } from '../../units/amount';
import { exceedsLimit } from '../../units/compare';
import { phrase } from '../../units/phrase';
import type { Notice } from '../model';
import { findIndexedPipe, type IndexedPipe, type SystemIndex } from '../systemIndex';
import { capitalizeText, joinNames } from '../text';
import { createPipeAction } from './noticeText';

// Fixtures that are listed but do not reach a flow. The rules allow both cases, so they are notes.

function getPeakDemandGpm({ result }: IndexedPipe): number {
  return result.demand ? result.demand.flowGpm + result.continuousFlowGpm : 0;
}

/** Names the first pipe whose typed flow is less than the demand that it replaces. */
function listTypedFlowNotices({ pipes }: SystemIndex): Notice[] {
  const pipe = [...pipes.values()].find(
    (candidate) =>
      candidate.result.flowSource === 'typed' &&
      exceedsLimit(getPeakDemandGpm(candidate), candidate.result.flowGpm),
  );
  if (!pipe) return [];
  return [
    {
      id: 'typed-below-demand',
      tone: 'note',
      title: 'The typed flow is below the fixtures’ demand',
      body: phrase`${capitalizeText(pipe.reference)} is checked at the ${createAmount('flow', pipe.result.flowGpm)} that you typed, and its fixtures draw ${createAmount('flow', getPeakDemandGpm(pipe))} at peak. Empty the flow to use their demand.`,
      action: createPipeAction(pipe, 'Change the flow'),
    },
  ];
}

/** Names the first outlet with fixtures that take no water from its only side. */
function listUnsuppliedNotices(index: SystemIndex): Notice[] {
  // One pipe is sized for one side of a whole fixture list, so there the omission is intended.
  if (index.isSinglePipe) return [];
  for (const { pipeId, hotPipeId, supplyKind, fixtureCounts, isReference } of index.input.outlets) {
    const pipe = findIndexedPipe(index, pipeId);
    const fixtures = Object.keys(fixtureCounts)
      .map(getFixture)
      .filter((fixture) => !usesSupply(fixture, supplyKind));
    if (!pipe || hotPipeId !== null || isReference || fixtures.length === 0) continue;
    const names = fixtures.map((fixture) => `“${formatFixtureName(fixture)}”`);
    return [
      {
        id: 'unsupplied-fixture',
        tone: 'note',
        title: 'Not every fixture is counted',
        body: `The outlet at the end of ${pipe.reference} has ${supplyKind} water only, so no load is added for ${joinNames(names)}.`,
        action: createPipeAction(pipe, 'Check the outlet'),
      },
    ];
  }
  return [];
}

export function listLoadNotices(index: SystemIndex): Notice[] {
  return [...listTypedFlowNotices(index), ...listUnsuppliedNotices(index)];
}
