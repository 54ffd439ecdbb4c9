import * as v from 'valibot';

const SCHEMA_VERSION = 1;

export function encodeValue(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.looseObject({ schemaVersion: v.literal(SCHEMA_VERSION) }),
);

/** Null for text that is absent, corrupt or of another version. */
export function decodeValue<Value>(
  schema: v.GenericSchema<Value>,
  text: string | null,
): Value | null {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return null;
  const { schemaVersion: _version, ...value } = envelope.output;
  // The parsed JSON is returned, because valibot's own copy takes about three times the memory.
  return v.is(schema, value) ? value : null;
}
