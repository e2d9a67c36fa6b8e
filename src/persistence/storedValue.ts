import * as v from 'valibot';

export const SCHEMA_VERSION = 1;

export type ValueSchema<Value> = v.GenericSchema<unknown, Value>;

/** A stored value could not be read, is damaged, or has a `schemaVersion` that this version does not know. */
export class UnreadableValueError extends Error {
  override name = 'UnreadableValueError';
}

export class NewerVersionError extends UnreadableValueError {
  override name = 'NewerVersionError';
}

/** Returns the JSON of the fields that `schema` declares. Throws for a value that could not be read again. */
export function serializeValue<Value extends object>(schema: ValueSchema<Value>, value: Value): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...v.parse(schema, value) });
}

function parseJson(json: string): { schemaVersion?: unknown } | null {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Throws UnreadableValueError, whose message never quotes the value. */
export function parseValue<Value>(schema: ValueSchema<Value>, json: string): Value {
  const input = parseJson(json);
  const schemaVersion = input?.schemaVersion;
  if (typeof schemaVersion === 'number' && schemaVersion > SCHEMA_VERSION) {
    throw new NewerVersionError(`schemaVersion must be ${SCHEMA_VERSION}, received ${schemaVersion}`);
  }
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (schemaVersion !== SCHEMA_VERSION || !result.success) {
    throw new UnreadableValueError('json is not valid JSON or does not match its schema');
  }
  return result.output;
}
