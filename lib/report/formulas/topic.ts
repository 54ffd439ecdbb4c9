import type { Phrase } from '../../units/phrase';
import type { ReportRow } from '../model';
import type { EquationId } from './equations';

/** One card of the About formulas page. */
export interface FormulaTopic {
  title: string;
  summary: Phrase;
  equations: { id: EquationId; caption?: Phrase }[];
  rows?: ReportRow[];
  /** The range, the assumptions and the source. */
  remarks: Phrase[];
}
