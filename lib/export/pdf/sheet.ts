import type { Report } from '../../report/model';
import type { DisplayFormat } from '../../units/amount';
import type { ExportSubject } from '../subject';

/** What every section of one calculation's pages is rendered from. */
export interface Sheet {
  subject: ExportSubject;
  report: Report;
  format: DisplayFormat;
  /** The printable width in CSS pixels. */
  contentWidth: number;
}
