import type { SystemDocument } from '../../lib/calculation/document';
import { capitalizeText } from '../../lib/report/text';
import { formatPhrase, type Phrase } from '../../lib/units/phrase';
import { useDocument } from '../../providers/DocumentProvider';
import { useCalculationFormat } from './useCalculationFormat';

/** Formats a phrase about the document, and renders again only when its text changes. */
export function useSummary(
  describe: (document: SystemDocument) => Phrase | null | undefined,
): string | undefined {
  const format = useCalculationFormat();
  return useDocument((document) => {
    const summary = describe(document);
    return summary ? capitalizeText(formatPhrase(summary, format)) : undefined;
  });
}
