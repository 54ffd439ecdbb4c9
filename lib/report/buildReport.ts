import { createSummary } from '../calculation/summary';
import { listCheckReports, listUncheckedReports } from './checks';
import { listCitations } from './citations';
import { listIndexedConnections, summarizeConnections } from './connections';
import { listEquipmentReports } from './equipment/equipmentReports';
import type { Report, ReportSource } from './model';
import { listNotices } from './notices/notices';
import { buildWorstVelocityReport } from './pipeReports';
import { buildPrimaryReport } from './primary';
import { listResultRows } from './resultRows';
import { describeStatus } from './status';
import { createDefaultTitle } from './summaries';
import { indexSystem } from './systemIndex';

export const DISCLAIMER =
  'Verify this result against the plumbing code in force and the makers’ data before you rely on it.';

/** Reads `result` without solving again, so a saved record is reported as it was saved. */
export function buildReport({ result }: ReportSource): Report {
  const index = indexSystem(result);
  const connections = listIndexedConnections(index);
  return {
    defaultTitle: createDefaultTitle(createSummary(result)),
    status: describeStatus(result.status),
    primary: buildPrimaryReport(index),
    velocity: buildWorstVelocityReport(index),
    notices: listNotices(index),
    unchecked: listUncheckedReports(index),
    checks: listCheckReports(index),
    connections,
    connectionSummary: summarizeConnections(connections),
    resultRows: listResultRows(index),
    equipment: listEquipmentReports(index),
    citations: listCitations(index),
  };
}
