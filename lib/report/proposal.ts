import type { SystemResult } from '../hydraulics/result';
import type {
  ProposedValve,
  SizeChange,
  SizingOutcome,
  SizingProposal,
} from '../hydraulics/sizing/outcome';
import { isSelfSizingPump } from '../hydraulics/sizing/systemTree';
import { createAmount } from '../units/amount';
import { formatCount } from '../units/formatNumber';
import { phrase, type Phrase } from '../units/phrase';
import { describeSize, getSizeLabel, getSolvedSize } from './descriptions';
import type { Notice, ReportAction, ReportRow, ReportSource, StatusReport } from './model';
import { getEquipmentTitle } from './names';
import { hasFixedSize } from './notices/noticeText';
import { listNotices } from './notices/notices';
import { createPrimaryRow } from './primary';
import { describeRemedy, describeSizingCause } from './sizingFailure';
import { describeStatus } from './status';
import { getIndexedPipe, indexSystem, type IndexedPipe, type SystemIndex } from './systemIndex';
import { capitalizeText, createComparison, createSetting, joinNames, joinSentences } from './text';

export interface ProposalSide {
  row: ReportRow;
  status: StatusReport;
}

export interface ProposalChange {
  id: string;
  name: string;
  reason: Phrase;
  /** Null for a new valve. */
  from: Phrase | null;
  to: Phrase;
}

export interface ProposalReport {
  text: Phrase;
  /** Null where there is nothing to apply. */
  buttonLabel: Phrase | null;
  before: ProposalSide;
  after: ProposalSide | null;
  changes: ProposalChange[];
  unchangedText: Phrase | null;
  /** The warnings that remain once the proposal is applied. */
  notices: Notice[];
  /** The remedies, where no sizes pass. */
  actions: ReportAction[];
}

function describeSide(index: SystemIndex): ProposalSide {
  return { row: createPrimaryRow(index), status: describeStatus(index.result.status) };
}

function describeReason({ reason }: SizeChange, { result }: IndexedPipe): Phrase {
  const [velocity, limit] = createComparison(
    { value: result.velocityFps, limit: result.velocityLimitFps },
    'velocity',
    'velocityLimit',
  );
  return {
    velocity: phrase`For velocity: ${velocity} is over ${{ ...limit, isUnitHidden: true }}`,
    'minimum-size': 'For the minimum size',
    rating: 'For the pressure rating',
    pressure: 'For pressure',
    'feeds-larger-pipe': 'To match a pipe that it feeds',
    oversized: 'A smaller size works',
  }[reason];
}

function describeChange(change: SizeChange, index: SystemIndex): ProposalChange {
  const pipe = getIndexedPipe(index, change.pipeId);
  return {
    id: change.pipeId,
    name: index.isSinglePipe ? 'Pipe size' : pipe.fullName,
    reason: describeReason(change, pipe),
    from: describeSize(getSolvedSize(pipe)),
    to: getSizeLabel(pipe.input.pipeTypeId, change.sizeId),
  };
}

function describeValve(valve: ProposedValve, proposed: SystemIndex): ProposalChange {
  const { reference } = getIndexedPipe(proposed, valve.pipeId);
  const result = proposed.devices.get(valve.deviceId)?.result;
  return {
    id: valve.deviceId,
    name: getEquipmentTitle('valve', proposed.input.source.kind),
    reason: `For static pressure, at the ${valve.position === 'inlet' ? 'start' : 'end'} of ${reference}`,
    from: null,
    to: result?.kind === 'valve' ? phrase`Add, at ${createSetting(result.settingPsi)}` : 'Add',
  };
}

function describeButton({ changes, valves }: SizingProposal, proposed: SystemIndex): Phrase {
  const [change] = changes;
  if (!proposed.isSinglePipe || !change || valves.length > 0)
    return `Size this system · ${formatCount(changes.length + valves.length, 'change')}`;
  const pipe = getIndexedPipe(proposed, change.pipeId);
  return phrase`Use ${describeSize(getSolvedSize(pipe))} pipe · ${createAmount('velocity', pipe.result.velocityFps)}`;
}

function describeUnchangedPipes({ changes }: SizingProposal, index: SystemIndex): Phrase | null {
  const fixedNames = [...index.pipes.values()]
    .filter(hasFixedSize)
    .map(({ reference }) => reference);
  const otherCount = index.pipes.size - fixedNames.length - changes.length;
  if (index.isSinglePipe || fixedNames.length + otherCount === 0) return null;
  return joinSentences([
    fixedNames.length > 0 &&
      `${capitalizeText(joinNames(fixedNames))} ${fixedNames.length === 1 ? 'keeps its size' : 'keep their sizes'}.`,
    otherCount > 0 &&
      `${formatCount(otherCount, 'other pipe')} ${otherCount === 1 ? 'stays as it is' : 'stay as they are'}.`,
  ]);
}

/** Asks only for the inputs that the outlet pressure check lacks. */
function describePressureScope({ checks }: SystemResult): string | false {
  const causes = checks
    .find(({ id }) => id === 'outlet-pressure')
    ?.findings.map(({ cause }) => cause);
  const missingInputs = [
    ...(causes?.includes('no-supply') ? ['the supply pressure'] : []),
    ...(causes?.includes('no-required-pressure') ? ['the pressure needed'] : []),
  ];
  return missingInputs.length > 0 && `Add ${joinNames(missingInputs)} to size for pressure too.`;
}

function describeProposed(
  proposal: SizingProposal,
  index: SystemIndex,
): Omit<ProposalReport, 'before'> {
  const proposed = indexSystem(proposal.result);
  const opening =
    index.result.status.level === 'pass'
      ? 'This system works. With less pipe material, these sizes also'
      : 'These changes';
  const outcome = proposal.result.status.isPressureMet ? ' and meet every fixture' : '';
  return {
    text: joinSentences([
      `${opening} stay within the velocity limits${outcome}.`,
      describePressureScope(proposal.result),
    ]),
    buttonLabel: describeButton(proposal, proposed),
    after: describeSide(proposed),
    changes: [
      ...proposal.changes.map((change) => describeChange(change, index)),
      ...proposal.valves.map((valve) => describeValve(valve, proposed)),
    ],
    unchangedText: describeUnchangedPipes(proposal, index),
    notices: listNotices(proposed)
      .filter(({ tone }) => tone !== 'note')
      .map((notice) => ({ ...notice, action: null })),
    actions: [],
  };
}

function describeUnchanged({ result, input }: SystemIndex): Phrase {
  if (input.devices.some(isSelfSizingPump)) {
    const hasTank = input.devices.some(({ kind }) => kind === 'tank');
    return `Nothing to change. These sizes are within the velocity limits, and the pump is sized to cover their loss${hasTank ? ' as far as the tank' : ''}.`;
  }
  return result.status.isPressureMet
    ? 'Nothing to change. These sizes meet the limits, and no smaller ones were found that do.'
    : joinSentences(['Nothing to change for velocity.', describePressureScope(result)]);
}

/** `outcome` is that of `proposeSizes` for the same result. */
export function describeProposal({ result }: ReportSource, outcome: SizingOutcome): ProposalReport {
  const index = indexSystem(result);
  const before = describeSide(index);
  if (outcome.kind === 'proposed') return { before, ...describeProposed(outcome, index) };
  const empty = {
    before,
    buttonLabel: null,
    after: null,
    changes: [],
    unchangedText: null,
    notices: [],
  };
  return outcome.kind === 'unchanged'
    ? { ...empty, text: describeUnchanged(index), actions: [] }
    : {
        ...empty,
        text: describeSizingCause(outcome.cause, index),
        actions: outcome.remedies.map((remedy) => describeRemedy(remedy, index)),
      };
}
