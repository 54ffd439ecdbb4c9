import type { ConnectionResult, SystemResult } from '../hydraulics/result';
import { findCriticalConnection } from '../hydraulics/resultQueries';
import type { Phrase } from '../units/phrase';
import type { ConnectionReport, ReportSource, ReportTable, StatusTone } from './model';
import { appendSide, readName } from './names';
import { createTable, defineNumberColumn, defineTextColumn } from './rows';
import { describeMargin, isMarginNegative } from './status';
import { getIndexedPipe, indexSystem, type SystemIndex } from './systemIndex';
import { createOptionalAmount } from './text';

export { describeMargin };

type ConnectionKey = Pick<ConnectionResult, 'outletId' | 'pipeId'>;

export function getConnectionId({ outletId, pipeId }: ConnectionKey): string {
  return `${pipeId}/${outletId ?? ''}`;
}

/** The connection with `connectionId` or, where there is none, the critical one. */
export function findConnection(
  result: SystemResult,
  connectionId?: string,
): ConnectionResult | null {
  return (
    result.connections.find((connection) => getConnectionId(connection) === connectionId) ??
    findCriticalConnection(result)
  );
}

function getConnectionNames(
  index: SystemIndex,
  { outletId, pipeId }: ConnectionKey,
): Pick<ConnectionReport, 'name' | 'sideLabel' | 'isHot'> & { isNamed: boolean } {
  const outlet = outletId === null ? undefined : index.outlets.get(outletId);
  const { isHot } = getIndexedPipe(index, pipeId).result;
  const namingPipe = getIndexedPipe(index, outlet?.pipeId ?? pipeId);
  const typedName = readName(outlet?.name) ?? readName(namingPipe.input.name);
  const hotPipeId = outlet?.hotPipeId ?? null;
  const isHotSide = isHot || (hotPipeId === pipeId && outlet?.pipeId !== pipeId);
  return {
    name: typedName ?? namingPipe.name,
    sideLabel: isHotSide ? 'hot' : hotPipeId === null ? null : 'cold',
    isHot,
    isNamed: typedName !== null,
  };
}

/** "Master bath, hot". */
export function describeConnection(
  connection: Pick<ConnectionReport, 'name' | 'sideLabel'>,
): string {
  return appendSide(connection.name, connection.sideLabel);
}

/** For the middle of a sentence: "Master bath, hot", "the fixture" or "the end of pipe 3". */
export function getConnectionReference(index: SystemIndex, connection: ConnectionKey): string {
  const names = getConnectionNames(index, connection);
  if (names.isNamed) return describeConnection(names);
  if (index.result.connections.length === 1) return 'the fixture';
  return `the end of ${getIndexedPipe(index, connection.pipeId).reference}`;
}

/** Null where the requirement is only partly known, so that the margin can fail but not pass. */
export function findCheckedMarginPsi(
  index: SystemIndex,
  { pipeId, outletId, marginPsi }: ConnectionResult,
): number | null {
  if (marginPsi === null || isMarginNegative(marginPsi)) return marginPsi;
  const isIncomplete = index.findingsByPipeId
    .get(pipeId)
    ?.some((finding) => finding.cause === 'no-required-pressure' && finding.outletId === outletId);
  return isIncomplete ? null : marginPsi;
}

function getMarginTone(marginPsi: number | null): StatusTone {
  if (marginPsi === null) return 'neutral';
  return isMarginNegative(marginPsi) ? 'danger' : 'success';
}

export function buildConnectionReport(
  index: SystemIndex,
  connection: ConnectionResult,
): ConnectionReport {
  const { pipeId, outletId, count, flowingPsi, requiredPsi, staticPsi } = connection;
  const marginPsi = findCheckedMarginPsi(index, connection);
  const { name, sideLabel, isHot } = getConnectionNames(index, connection);
  return {
    id: getConnectionId(connection),
    pipeId,
    outletId,
    name,
    sideLabel,
    isHot,
    count,
    flowing: createOptionalAmount('pressure', flowingPsi),
    required: createOptionalAmount('pressureSetting', requiredPsi),
    staticPressure: createOptionalAmount(
      'pressure',
      index.isStaticPressureKnown ? staticPsi : null,
    ),
    marginText: marginPsi === null ? 'Not checked' : describeMargin(marginPsi),
    tone: getMarginTone(marginPsi),
  };
}

/** The critical connection, then the others by margin, then those without a margin. */
export function listIndexedConnections(index: SystemIndex): ConnectionReport[] {
  const critical = findCriticalConnection(index.result);
  const getRank = (connection: ConnectionResult): number =>
    connection === critical ? -Number.MAX_VALUE : (connection.marginPsi ?? Number.MAX_VALUE);
  return [...index.result.connections]
    .sort((a, b) => Math.sign(getRank(a) - getRank(b)))
    .map((connection) => buildConnectionReport(index, connection));
}

export function listConnectionReports(result: SystemResult): ConnectionReport[] {
  return listIndexedConnections(indexSystem(result));
}

/** "4 of 5 are met". An unchecked connection counts in the total and is not met. */
export function summarizeConnections(connections: readonly ConnectionReport[]): Phrase | null {
  if (connections.every(({ tone }) => tone === 'neutral')) return null;
  const metCount = connections.filter(({ tone }) => tone === 'success').length;
  return `${metCount} of ${connections.length} ${metCount === 1 ? 'is' : 'are'} met`;
}

export function buildOutletTable({ result }: ReportSource): ReportTable {
  const getValue = (amount: ConnectionReport['flowing']): number | null => amount?.value ?? null;
  return createTable<ConnectionReport>(
    'Fixtures by margin',
    [
      defineTextColumn('outlet', 'Outlet', describeConnection),
      defineNumberColumn('count', 'Copies', 'count', ({ count }) => (count > 1 ? count : null)),
      defineNumberColumn('flowing', 'Flowing', 'pressure', ({ flowing }) => getValue(flowing)),
      defineNumberColumn('required', 'Needs', 'pressure', ({ required }) => getValue(required)),
      defineNumberColumn('static', 'Static', 'pressure', (row) => getValue(row.staticPressure)),
      defineTextColumn('margin', 'Margin', ({ marginText }) => marginText),
    ],
    listConnectionReports(result),
  );
}
