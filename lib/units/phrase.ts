import {
  createAmount,
  createMeasure,
  formatAmount,
  type Amount,
  type DisplayFormat,
  type Measure,
} from './amount';

/** Text for the user whose figures have not been formatted yet. */
export type Phrase = string | Amount | SystemPhrase | readonly Phrase[];

/** Wording that differs by unit system, such as a meter sold as 3/4″ or as 20 mm. */
export interface SystemPhrase {
  us: Phrase;
  si: Phrase;
}

/** "100 ft", or "100 m" in SI: the length in the label of a `pressurePer100Ft` or `headPer100Ft`. */
export const PER_100_LENGTH = createAmount('referenceLength', 100);

/** A template tag: phrase`Above ${amount}`. */
export function phrase(texts: TemplateStringsArray, ...parts: readonly Phrase[]): Phrase {
  return texts.flatMap((text, index) => [text, parts[index] ?? '']).filter((part) => part !== '');
}

export function joinPhrases(phrases: readonly Phrase[], separator: string): Phrase {
  return phrases.flatMap((part, index) => (index === 0 ? [part] : [separator, part]));
}

export function isAmount(part: Phrase): part is Amount {
  return typeof part !== 'string' && 'kind' in part;
}

function isSystemPhrase(part: Phrase): part is SystemPhrase {
  return typeof part !== 'string' && 'us' in part;
}

/** Each figure is written in its lead unit only. */
export function formatPhrase(part: Phrase, format: DisplayFormat): string {
  if (typeof part === 'string') return part;
  if (isAmount(part)) return formatAmount(part, format);
  if (isSystemPhrase(part)) return formatPhrase(part[format.unitSystem], format);
  return part.map((child) => formatPhrase(child, format)).join('');
}

/** A lone Amount keeps its unit and secondary value apart. Any other phrase is all `value`. */
export function createPhraseMeasure(part: Phrase, format: DisplayFormat): Measure {
  if (isAmount(part)) return createMeasure(part, format);
  if (isSystemPhrase(part)) return createPhraseMeasure(part[format.unitSystem], format);
  return { value: formatPhrase(part, format), unit: '', secondary: null };
}
