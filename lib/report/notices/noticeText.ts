import type { Finding, FindingCause } from '../../hydraulics/findings';
import { getConnectionReference } from '../connections';
import type { Notice, ReportAction } from '../model';
import {
  findIndexedDevice,
  findIndexedPipe,
  getIndexedPipe,
  type IndexedDevice,
  type IndexedPipe,
  type SystemIndex,
} from '../systemIndex';

export type NoticeText = Pick<Notice, 'title' | 'body' | 'action'>;

export type NoticeWriter = (finding: Finding, index: SystemIndex) => NoticeText;

/** The causes that name a missing input. They are reported as checks that were not made. */
export type MissingInputCause = Extract<
  FindingCause,
  | 'no-supply'
  | 'no-highest-supply'
  | 'no-required-pressure'
  | 'no-shutoff-head'
  | 'no-pump-head'
  | 'no-rating'
>;

export type NoticeCause = Exclude<FindingCause, MissingInputCause>;

export type NoticeWriters = Partial<Record<NoticeCause, NoticeWriter>>;

export const SIZE_SYSTEM_ACTION: ReportAction = {
  kind: 'size-system',
  label: 'Find sizes that work',
};

export function createPipeAction({ input }: IndexedPipe, label: string): ReportAction {
  return { kind: 'edit-pipe', pipeId: input.id, label };
}

export function createDeviceAction({ input, reference }: IndexedDevice): ReportAction {
  return { kind: 'edit-device', deviceId: input.id, label: `Change ${reference}` };
}

/** True for a locked size or a typed diameter, which sizing leaves as it is. */
export function hasFixedSize({ input }: IndexedPipe): boolean {
  return input.isSizeLocked || (input.sizeId === null && input.diameterIn !== null);
}

/** The way to a larger size for the finding's pipe. */
export function createEnlargeAction({ pipeId }: Finding, index: SystemIndex): ReportAction {
  const pipe = getIndexedPipe(index, pipeId);
  return hasFixedSize(pipe) ? createPipeAction(pipe, 'Change the size') : SIZE_SYSTEM_ACTION;
}

/** The pipe, outlet or device that a finding is about, for the middle of a sentence. */
export function getFindingReference(finding: Finding, index: SystemIndex): string {
  const { deviceId, outletId, pipeId } = finding;
  const device = findIndexedDevice(index, deviceId);
  const pipe = findIndexedPipe(index, pipeId);
  if (!pipe) return device?.reference ?? 'the source';
  if (device)
    return index.isSinglePipe ? device.reference : `${device.reference} on ${pipe.reference}`;
  return outletId === null
    ? pipe.reference
    : getConnectionReference(index, { outletId, pipeId: pipe.input.id });
}

/** "after the meter", "at Master bath, hot" or "at the end of pipe 2". */
export function describeJunction(finding: Finding, index: SystemIndex): string {
  const reference = getFindingReference(finding, index);
  if (finding.deviceId !== null) return `after ${reference}`;
  const isPipeEnd = finding.pipeId !== null && finding.outletId === null;
  return isPipeEnd ? `at the end of ${reference}` : `at ${reference}`;
}
