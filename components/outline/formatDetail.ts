import { capitalizeText } from '../../lib/report/text';
import type { DisplayFormat } from '../../lib/units/amount';
import { formatPhrase, isAmount, type Phrase } from '../../lib/units/phrase';
import { UNITS } from '../../lib/units/units';

function dropUsUnits(part: Phrase): Phrase {
  if (Array.isArray(part)) return part.map(dropUsUnits);
  const isUsAmount = isAmount(part) && part.unit && UNITS[part.unit].system === 'us';
  return isUsAmount ? { ...part, unit: undefined } : part;
}

/** A row's second line. Inputs keep the unit that they were typed in, unless SI has to lead. */
export function formatDetail(detail: Phrase, format: DisplayFormat): string {
  return capitalizeText(
    formatPhrase(format.unitSystem === 'si' ? dropUsUnits(detail) : detail, format),
  );
}
