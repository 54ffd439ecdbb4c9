import { createQuantity } from '../units/quantity';
import { UNITS } from '../units/units';
import type { FieldOwner, SystemDocument } from './document';
import { getFieldDefinition, listFieldKeys, type FieldFamily, type FieldName } from './fields';
import { getDefaultUnit, hasText, parseField } from './fieldValues';
import { findLengthError, MAX_PART_NAME_LENGTH } from './limits';

/** A number field, or another control that can be at fault. */
export type ErrorName =
  FieldName | 'name' | 'sourceKind' | 'flowGoal' | 'fixtures' | 'curve' | 'connection';

export interface FieldError {
  ownerId: string;
  /** The pipe whose row marks the error. Null for the system's own settings. */
  pipeId: string | null;
  name: ErrorName;
  /** For the user. */
  message: string;
  /** True where nothing is entered yet, as opposed to something invalid. */
  isMissing: boolean;
}

/**
 * Reads the fields of one owner and adds their errors to a shared list. An invalid field reads as a
 * value within its range, so that the rest of the system can still be checked.
 */
export class FieldReader<Owner extends FieldOwner = FieldOwner> {
  private readonly invalidNames: ErrorName[] = [];

  constructor(
    readonly document: SystemDocument,
    readonly owner: Owner,
    private readonly pipeId: string | null,
    private readonly errors: FieldError[],
  ) {}

  addError(name: ErrorName, message: string, isMissing = false): void {
    this.invalidNames.push(name);
    this.errors.push({ ownerId: this.owner.id, pipeId: this.pipeId, name, message, isMissing });
  }

  areValid(...names: ErrorName[]): boolean {
    return !this.invalidNames.some((name) => names.includes(name));
  }

  hasText(name: FieldName): boolean {
    return hasText(this.owner, name);
  }

  /** In base units. `missingMessage` replaces the field's range as the error of an empty field. */
  readRequired(name: FieldName, missingMessage?: string): number {
    const parsed = parseField(this.document, this.owner, name);
    if ('baseValue' in parsed) return parsed.baseValue;
    const isMissing = !this.hasText(name);
    this.addError(name, (isMissing && missingMessage) || parsed.error, isMissing);
    return Math.max(1, getFieldDefinition(name).range.min);
  }

  /** Null for an empty field. */
  readOptional(name: FieldName): number | null {
    return hasText(this.owner, name) ? this.readRequired(name) : null;
  }

  /** The values above zero of a family of fields, by key. */
  readFamily(family: FieldFamily): Record<string, number> {
    const values: Record<string, number> = {};
    for (const key of listFieldKeys(this.owner.fields, family)) {
      const value = this.readOptional(`${family}:${key}` as FieldName);
      if (value) values[key] = value;
    }
    return values;
  }

  readName(text = ''): string | null {
    const message = findLengthError(text, MAX_PART_NAME_LENGTH);
    if (message) this.addError('name', message);
    return text.trim() || null;
  }

  /** "40 psi", in the unit of the field `name`, for a message. */
  formatValue(name: FieldName, baseValue: number): string {
    const unit = this.owner.fields[name]?.unit ?? getDefaultUnit(this.document, name);
    const { text } = createQuantity(baseValue, unit, this.document.decimalSeparator, 2);
    return `${text} ${UNITS[unit].symbol}`;
  }
}
