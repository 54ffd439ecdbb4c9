import type { DecimalSeparator } from '../units/parseNumber';
import type { QuantityText } from './formValues';
import type { Range } from './limits';
import { isBlank, parseQuantity } from './quantity';

export interface FieldError {
  /** The field's path in `CalculatorFormValues`, such as `segments.0.flow`. */
  path: string;
  message: string;
}

export type ParseResult<Value> = { value: Value } | { errors: FieldError[] };

/**
 * Reads the fields of a form in order and collects every error. An invalid field reads as NaN,
 * which fails any later comparison, so one mistake gives one message.
 */
export class FieldReader {
  readonly errors: FieldError[] = [];

  constructor(private readonly decimalSeparator: DecimalSeparator) {}

  addError(path: string, message: string): void {
    this.errors.push({ path, message });
  }

  /** The value in base units. */
  readRequired(path: string, field: QuantityText, range: Range): number {
    const parsed = parseQuantity(field, range, this.decimalSeparator);
    if ('baseValue' in parsed) return parsed.baseValue;
    this.addError(path, parsed.error);
    return NaN;
  }

  /** Null for an empty field. */
  readOptional(path: string, field: QuantityText, range: Range): number | null {
    return isBlank(field) ? null : this.readRequired(path, field, range);
  }

  /** The counts above zero, in the order of `ids`. */
  readCounts(
    path: string,
    ids: readonly string[],
    texts: Partial<Record<string, string>>,
    range: Range,
  ): Record<string, number> {
    const counts: Record<string, number> = {};
    for (const id of ids) {
      const text = texts[id];
      const count = text && this.readOptional(`${path}.${id}`, { text, unit: 'none' }, range);
      if (count) counts[id] = count;
    }
    return counts;
  }

  /** Calls `createValue` only if every field was valid. */
  finish<Value>(createValue: () => Value): ParseResult<Value> {
    return this.errors.length > 0 ? { errors: this.errors } : { value: createValue() };
  }
}

export function findErrorMessage(parsed: ParseResult<unknown>, path: string): string | undefined {
  return 'errors' in parsed
    ? parsed.errors.find((error) => error.path === path)?.message
    : undefined;
}
