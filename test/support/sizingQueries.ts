import type { SystemResult } from '../../lib/hydraulics/result';
import type { SizingFailure, SizingProposal } from '../../lib/hydraulics/sizing/outcome';
import { proposeSizes } from '../../lib/hydraulics/sizing/proposeSizes';

export function getProposal(result: SystemResult): SizingProposal {
  const outcome = proposeSizes(result);
  if (outcome.kind !== 'proposed') throw new Error(`outcome is ${JSON.stringify(outcome)}`);
  return outcome;
}

export function getSizingFailure(result: SystemResult): SizingFailure {
  const outcome = proposeSizes(result);
  if (outcome.kind !== 'impossible') throw new Error(`outcome.kind is ${outcome.kind}`);
  return outcome;
}

export function listProposedSizeIds(result: SystemResult): (string | null)[] {
  return getProposal(result).result.pipes.map(({ sizeId }) => sizeId);
}
