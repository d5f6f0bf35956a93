import type { RequestHandler } from 'express';

import { invalidRequest } from './errors';

const MAX_DEPTH = 8;

const isSound = (value: unknown, depth = 1): boolean => {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0');
  if (typeof value !== 'object' || value === null) return true;
  // An object with a `toString` key of its own makes yup's casts throw.
  return (
    depth < MAX_DEPTH &&
    Object.entries(value).every(
      ([key, inner]) => !(key in Object.prototype) && isSound(inner, depth + 1),
    )
  );
};

/** Refuses on every route what none can use, whether or not its schema reads the field. */
export const screenInput: RequestHandler = (req, _res, next) => {
  try {
    decodeURIComponent(req.url);
  } catch {
    throw invalidRequest(['url'], 'The address is not percent-encoded UTF-8.');
  }
  const fields = [...Object.entries(req.query), ...Object.entries((req.body ?? {}) as object)]
    .filter(([, value]) => !isSound(value))
    .map(([name]) => name);
  if (fields.length > 0) {
    throw invalidRequest(fields, 'A value holds NUL, a lone surrogate or an unusable object.');
  }
  next();
};
