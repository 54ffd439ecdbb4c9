import { buildReport } from '../report/buildReport';
import type { EquipmentReport, Notice, Report, ReportSource, StatusTone } from '../report/model';
import { findIndexedPipe, indexSystem } from '../report/systemIndex';
import type { DisplayFormat } from '../units/amount';
import { formatPhrase } from '../units/phrase';

/** A calculation to export, saved or not. */
export interface ExportSubject extends ReportSource {
  name: string | null;
  notes: string | null;
  /** ISO 8601: when it was saved, or the present for an unsaved calculation. */
  createdAt: string;
  /** A saved record whose status or main figure differs under the current solver. */
  isOutdated?: boolean;
}

export const OUTDATED_NOTICE: Notice = {
  id: 'outdated',
  tone: 'warning',
  title: 'These are the figures as saved',
  body: 'This version of Truebore gives a different result. Recalculate before you rely on them.',
  action: null,
};

function removeSuccessTone<Item extends { tone: StatusTone }>(item: Item): Item {
  return item.tone === 'success' ? { ...item, tone: 'neutral' } : item;
}

/** Adds its pipe's name to the title of each device that shares its title with another. */
function addPipeNames(equipment: EquipmentReport[], { result }: ReportSource): EquipmentReport[] {
  const index = indexSystem(result);
  return equipment.map((item) => {
    const isAmbiguous = equipment.some((other) => other !== item && other.title === item.title);
    const pipe = findIndexedPipe(index, index.devices.get(item.deviceId)?.input.pipeId ?? null);
    return isAmbiguous && pipe ? { ...item, title: `${item.title}: ${pipe.fullName}` } : item;
  });
}

/** The screen's report. That of an outdated record leads with a warning and has nothing green. */
export function buildSubjectReport(
  subject: ReportSource & Pick<ExportSubject, 'isOutdated'>,
): Report {
  const screenReport = buildReport(subject);
  const report = { ...screenReport, equipment: addPipeNames(screenReport.equipment, subject) };
  if (!subject.isOutdated) return report;
  return {
    ...report,
    status:
      report.status.tone === 'success'
        ? { tone: 'warning', label: 'Needs recalculating', caveat: null }
        : report.status,
    notices: [OUTDATED_NOTICE, ...report.notices],
    checks: report.checks.map(removeSuccessTone),
    equipment: report.equipment.map((item) => ({
      ...item,
      badge: item.badge && removeSuccessTone(item.badge),
    })),
  };
}

/** "Met", or "Met (Static pressure not checked)". */
export function formatStatus({ status }: Report, format: DisplayFormat): string {
  return formatPhrase([status.label, status.caveat ? ` (${status.caveat})` : ''], format);
}

export function formatTitle(subject: ExportSubject, report: Report, format: DisplayFormat): string {
  return subject.name?.trim() || formatPhrase(report.defaultTitle, format);
}
