import type { SystemResult } from '../result';
import { applyRemedy } from './applyRemedy';
import { listBlockingFindings } from './blockingFindings';
import { solveInput } from './inputEdits';
import type { Remedy, RemedyEdit, SizingCause, SizingCauseKind } from './outcome';
import { listRemedyCandidates } from './remedyCandidates';
import type { Alternatives } from './remedyEdits';
import { searchSizes, type SearchOutcome } from './searchSizes';

/** The search meets causes in this order, so only a later cause proves that an earlier one is gone. */
const CAUSE_RANKS: Record<SizingCauseKind, number> = {
  'fixed-size': 0,
  velocity: 0,
  'size-unavailable': 0,
  'no-friction-allowance': 1,
  friction: 1,
  'static-pressure': 1,
  'variable-flow': 1,
  rating: 2,
  'other-check': 3,
};

function removesCause(cause: SizingCause, next: SizingCause, edited: SystemResult): boolean {
  if (cause.kind !== 'other-check' || next.kind !== 'other-check') {
    return CAUSE_RANKS[next.kind] > CAUSE_RANKS[cause.kind];
  }
  const remaining = [next.finding, ...listBlockingFindings(edited)];
  return !remaining.some((finding) => finding?.cause === cause.finding?.cause);
}

/** Gives unlocked pipes the sizes that the search selected for them. */
function completeEdit(edit: RemedyEdit, outcome: SearchOutcome): RemedyEdit {
  if (edit.kind !== 'unlock-pipes' || outcome.kind !== 'proposed') return edit;
  const sizeIds = { ...edit.sizeIds };
  for (const pipeId of edit.pipeIds) {
    const sizeId = outcome.sizeIds[pipeId];
    if (sizeId) sizeIds[pipeId] = sizeId;
  }
  return { ...edit, sizeIds };
}

/** The first edit after which sizing succeeds, else the first that removes `cause`. */
function* selectRemedy(
  current: SystemResult,
  cause: SizingCause,
  alternatives: Alternatives,
): Generator<void, Remedy | null> {
  let partialRemedy: Remedy | null = null;
  for (const edit of alternatives) {
    const edited = solveInput(applyRemedy(current.input, edit));
    yield;
    if (!edited) continue;
    const outcome = yield* searchSizes(edited);
    if (outcome.kind !== 'impossible') {
      return { ...completeEdit(edit, outcome), isSufficient: true };
    }
    if (removesCause(cause, outcome.cause, edited)) {
      partialRemedy ??= { ...edit, isSufficient: false };
    }
  }
  return partialRemedy;
}

/** The remedies after which sizing succeeds or, without any, those that remove `cause`. */
export function* findRemedies(
  current: SystemResult,
  cause: SizingCause,
): Generator<void, Remedy[]> {
  const remedies: Remedy[] = [];
  for (const alternatives of listRemedyCandidates(current, cause)) {
    const remedy = yield* selectRemedy(current, cause, alternatives);
    if (remedy) remedies.push(remedy);
  }
  const sufficient = remedies.filter(({ isSufficient }) => isSufficient);
  return sufficient.length > 0 ? sufficient : remedies;
}
