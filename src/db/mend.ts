import * as v from 'valibot';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function withBadPartsReplaced(schema: v.GenericSchema, value: unknown, fallback: unknown): unknown {
  if ('wrapped' in schema) return withBadPartsReplaced(schema.wrapped as v.GenericSchema, value, fallback);
  if ('item' in schema && Array.isArray(value)) {
    return value.filter((item) => v.is(schema.item as v.GenericSchema, item));
  }
  if (!('entries' in schema) || !isObject(value)) return fallback;
  const fields = Object.entries(schema.entries as Record<string, v.GenericSchema>);
  const defaults = isObject(fallback) ? fallback : {};
  return Object.fromEntries(fields.map(([name, field]) => [name, mend(field, value[name], defaults[name])]));
}

/**
 * The value with each bad field taken from `fallback`, and each bad item of a list left out, at any depth.
 * Undefined if that still leaves it invalid, as when a bad field has no fallback.
 */
export function mend<T>(
  schema: v.GenericSchema<unknown, T>,
  value: unknown,
  fallback: unknown,
): T | undefined {
  const whole = v.safeParse(schema, value);
  if (whole.success) return whole.output;
  for (const candidate of [withBadPartsReplaced(schema, value, fallback), fallback]) {
    const mended = v.safeParse(schema, candidate);
    if (mended.success) return mended.output;
  }
  return undefined;
}

/** Undefined, which no record's schema takes, for a column that holds no JSON. */
export function fromJson(text: unknown): object | undefined {
  try {
    return JSON.parse(text as string);
  } catch {
    return undefined;
  }
}

export function describeIssue(where: string, [issue]: [v.BaseIssue<unknown>, ...unknown[]]): string {
  return `${where} ${v.getDotPath(issue) ?? ''}: ${issue.message}`;
}
