import { formatPipeTypeName } from '../../catalog/pipeNames';
import { findNominalMatch } from '../../catalog/tradeSizes';
import type { Finding, FindingCause } from '../../hydraulics/findings';
import { createAmount } from '../../units/amount';
import { groupBy } from '../../units/groupBy';
import { phrase } from '../../units/phrase';
import type { Notice, NoticeTone } from '../model';
import type { SystemIndex } from '../systemIndex';
import { joinNames, joinSentences } from '../text';
import { EQUIPMENT_WRITERS } from './equipmentNotices';
import { listHeightNotices } from './heightNotices';
import { listLoadNotices } from './loadNotices';
import {
  getFindingReference,
  type NoticeCause,
  type NoticeText,
  type NoticeWriter,
} from './noticeText';
import { PIPE_WRITERS } from './pipeNotices';
import { PRESSURE_WRITERS } from './pressureNotices';
import { VELOCITY_WRITERS } from './velocityNotices';

const WRITERS: Record<NoticeCause, NoticeWriter> = {
  ...VELOCITY_WRITERS,
  ...PRESSURE_WRITERS,
  ...PIPE_WRITERS,
  ...EQUIPMENT_WRITERS,
};

const TONE_ORDER: readonly NoticeTone[] = ['danger', 'warning', 'note'];

function isNoticeCause(cause: FindingCause): cause is NoticeCause {
  return cause in WRITERS;
}

/** Null for a finding that names a missing input. */
export function describeFinding(finding: Finding, index: SystemIndex): NoticeText | null {
  return isNoticeCause(finding.cause) ? WRITERS[finding.cause](finding, index) : null;
}

function getTone({ level }: Finding): NoticeTone {
  if (level === 'fail') return 'danger';
  return level === 'warn' ? 'warning' : 'note';
}

/** The notice of the first finding, which is the worst, followed by the locations of the others. */
function createGroupNotice([worst, ...others]: Finding[], index: SystemIndex): Notice[] {
  const text = worst && describeFinding(worst, index);
  if (!worst || !text) return [];
  const references = new Set(others.map((finding) => getFindingReference(finding, index)));
  references.delete(getFindingReference(worst, index));
  const otherLocations =
    references.size > 0 && !index.isSinglePipe && `Also: ${joinNames([...references])}.`;
  const body = joinSentences([text.body, otherLocations]);
  return [{ ...text, id: worst.cause, tone: getTone(worst), body }];
}

/** One notice for each cause among `findings`, most serious first. Its id is the cause. */
export function describeFindings(findings: readonly Finding[], index: SystemIndex): Notice[] {
  return [...groupBy(findings, (finding) => finding.cause).values()]
    .flatMap((group) => createGroupNotice(group, index))
    .sort((a, b) => TONE_ORDER.indexOf(a.tone) - TONE_ORDER.indexOf(b.tone));
}

/** Offers the true diameter of the first pipe whose typed diameter equals a trade size. */
function listTradeSizeNotices({ pipes, isSinglePipe }: SystemIndex): Notice[] {
  for (const { input, reference } of pipes.values()) {
    const { id: pipeId, sizeId, diameterIn, pipeTypeId, materialId } = input;
    const match =
      sizeId === null &&
      diameterIn !== null &&
      findNominalMatch(pipeTypeId, materialId, diameterIn);
    if (!match) continue;
    const diameter = createAmount('diameter', match.size.diameterIn);
    const typeName = formatPipeTypeName({ materialId, pipeTypeId: match.pipeTypeId });
    return [
      {
        id: 'trade-size',
        tone: 'note',
        title: phrase`${match.size.label} ${typeName} is ${diameter} inside`,
        body: phrase`The ${createAmount('diameter', diameterIn)} that you typed${isSinglePipe ? '' : ` for ${reference}`} is used as the bore.`,
        action: {
          kind: 'use-size',
          pipeId,
          pipeTypeId: match.pipeTypeId,
          sizeId: match.size.id,
          label: phrase`Use ${{ ...diameter, isUnitHidden: true }}`,
        },
      },
    ];
  }
  return [];
}

/** A negative pressure at an outlet that is also short adds nothing to that notice. */
function omitRepeatedShortfalls(findings: readonly Finding[]): Finding[] {
  const shortPipeIds = new Set(
    findings.filter(({ cause }) => cause === 'outlet-short').map(({ pipeId }) => pipeId),
  );
  return findings.filter(
    ({ cause, pipeId, deviceId }) =>
      cause !== 'negative-pressure' || deviceId !== null || !shortPipeIds.has(pipeId),
  );
}

function isPumpStalled({ cause, value }: Finding): boolean {
  return cause === 'pump-cannot-reach' || (cause === 'pump-misses-cut-out' && (value ?? 0) <= 0);
}

/** A pump that delivers no water comes first. The negative pressures that follow from it are omitted. */
function prioritizeStalledPumps(findings: Finding[]): Finding[] {
  const stalled = findings.filter(isPumpStalled);
  if (stalled.length === 0) return findings;
  const others = findings.filter(
    (finding) =>
      !isPumpStalled(finding) &&
      finding.cause !== 'siphon' &&
      finding.cause !== 'negative-pressure',
  );
  return [...stalled, ...others];
}

/** The result's failures, warnings and notes, in that order. */
export function listNotices(index: SystemIndex): Notice[] {
  return [
    ...describeFindings(prioritizeStalledPumps(omitRepeatedShortfalls(index.findings)), index),
    ...listLoadNotices(index),
    ...listHeightNotices(index),
    ...listTradeSizeNotices(index),
  ];
}
