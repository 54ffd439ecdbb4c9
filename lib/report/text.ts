import { compareAmounts, createAmount, type Amount, type QuantityKind } from '../units/amount';
import { joinPhrases as joinAll, type Phrase } from '../units/phrase';

const MAX_LISTED_COUNT = 3;

/** Joins the parts that are neither null nor false. */
export function joinPhrases(parts: readonly (Phrase | null | false)[], separator = ' · '): Phrase {
  return joinAll(
    parts.filter((part) => part !== null && part !== false),
    separator,
  );
}

export function joinSentences(sentences: readonly (Phrase | null | false)[]): Phrase {
  return joinPhrases(sentences, ' ');
}

/** "A and B", "A, B and C" or "A, B, C and 4 more". Fewer are listed of names that have commas. */
export function joinNames(names: readonly string[]): string {
  const hasComma = names.slice(0, MAX_LISTED_COUNT + 1).some((name) => name.includes(','));
  const listedCount = hasComma ? 1 : MAX_LISTED_COUNT;
  const items =
    names.length > listedCount + 1
      ? [...names.slice(0, listedCount), `${names.length - listedCount} more`]
      : [...names];
  const last = items.pop() ?? '';
  return items.length === 0 ? last : `${items.join(', ')} and ${last}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "52 to 70 psi", or one value where both ends are equal. */
export function describeRange(start: Amount, end: Amount, separator = ' to '): Phrase {
  return start.value === end.value ? end : [{ ...start, isUnitHidden: true }, separator, end];
}

export function createPressure(pressurePsi: number): Amount {
  return createAmount('pressure', pressurePsi);
}

/** A pressure that is set or required, shown without trailing zeros. */
export function createSetting(pressurePsi: number): Amount {
  return createAmount('pressureSetting', pressurePsi);
}

export function createOptionalAmount(kind: QuantityKind, value: number | null): Amount | null {
  return value === null ? null : createAmount(kind, value);
}

/** A value and the limit that it is judged against, which never display as the same number. */
export function createComparison(
  { value, limit }: { value: number | null; limit: number | null },
  kind: QuantityKind,
  limitKind = kind,
): [value: Amount, limit: Amount] {
  return compareAmounts(createAmount(kind, value ?? 0), createAmount(limitKind, limit ?? 0));
}
