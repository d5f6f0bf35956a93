import { ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import { invalidRequest } from './errors';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const refusalFor = ({ inner }: ValidationError) => {
  // `hide[3]` counts as `hide`, so a long list cannot make a long reply.
  const faults = new Map(
    inner.map(({ path = '', message }) => [path.split('[')[0] ?? '', message]),
  );
  const causes = [...faults].map(([field, message]) => `${field}: ${message}`);
  return invalidRequest([...faults.keys()], causes.join('; '));
};

/** The schema's own fields of a body or query, cleaned; or 400 naming each one at fault. */
export const parseInput = <Schema extends AnyObjectSchema>(
  schema: Schema,
  value: unknown,
  context?: object,
): InferType<Schema> => {
  if (!isRecord(value)) throw invalidRequest(['body'], 'Send a JSON object, as application/json.');
  // yup's own stripUnknown takes a key such as `constructor` for a field, and throws.
  const known = Object.entries(value).filter(([name]) => Object.hasOwn(schema.fields, name));
  try {
    return schema.validateSync(Object.fromEntries(known), {
      abortEarly: false,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    throw ValidationError.isError(error) ? refusalFor(error) : error;
  }
};
