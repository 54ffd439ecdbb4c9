import * as v from 'valibot';

/** Converts a value of one version, without its `schemaVersion`, to the next. It may throw. */
export type Migration = (oldValue: unknown) => unknown;

/** How one kind of value is stored. Each kind has its own version. */
export interface StoredFormat<Value> {
  version: number;
  /** Validates only: a transformation or default in it has no effect. */
  schema: v.GenericSchema<Value>;
  /** Keyed by the version that each migration converts from. */
  migrations: Record<number, Migration>;
}

export type DecodeOutcome<Value> =
  | { status: 'read'; value: Value }
  | { status: 'absent' }
  | { status: 'unreadable' }
  | { status: 'newer' };

const envelopeSchema = v.object({ schemaVersion: v.pipe(v.number(), v.integer()) });

export function encodeValue<Value extends object>(
  format: StoredFormat<Value>,
  value: Value,
): string {
  return JSON.stringify({ schemaVersion: format.version, ...value });
}

/** Migrates and validates parsed JSON that has a `schemaVersion`. */
export function decodeJson<Value>(
  format: StoredFormat<Value>,
  json: unknown,
): Exclude<DecodeOutcome<Value>, { status: 'absent' }> {
  if (!v.is(envelopeSchema, json)) return { status: 'unreadable' };
  const { schemaVersion, ...fields } = json;
  if (schemaVersion > format.version) return { status: 'newer' };

  try {
    let value: unknown = fields;
    for (let version = schemaVersion; version < format.version; version++) {
      const migrate = format.migrations[version];
      if (!migrate) return { status: 'unreadable' };
      value = migrate(value);
    }
    // `value` is returned in preference to valibot's output, which drops unknown fields.
    return v.is(format.schema, value) ? { status: 'read', value } : { status: 'unreadable' };
  } catch {
    return { status: 'unreadable' };
  }
}

/** `text` is null for a key that does not exist. */
export function decodeValue<Value>(
  format: StoredFormat<Value>,
  text: string | null,
): DecodeOutcome<Value> {
  if (text === null) return { status: 'absent' };
  try {
    return decodeJson(format, JSON.parse(text));
  } catch {
    return { status: 'unreadable' };
  }
}
