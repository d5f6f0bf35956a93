import { isUtf8 } from 'node:buffer';
import type { IncomingMessage } from 'node:http';

import { json, type RequestHandler } from 'express';

import { ApiError, invalidRequest } from './errors';

const BODY_MAX_BYTES = 64 * 1024;

const rawBodies = new WeakMap<IncomingMessage, Buffer>();

const parseJson = json({
  limit: BODY_MAX_BYTES,
  verify: (req, _res, bytes) => {
    if (!isUtf8(bytes)) throw new Error('Not UTF-8');
    rawBodies.set(req, bytes);
  },
});

export const readJsonBody: RequestHandler = (req, res, next) => {
  // The parser refuses only after the whole upload. That suits a connection that closes with the
  // reply, whose client would otherwise see a broken pipe; any other can be told at once.
  if (res.shouldKeepAlive && Number(req.get('Content-Length')) > BODY_MAX_BYTES) {
    throw new ApiError('too_large');
  }
  parseJson(req, res, (error?: { type?: string }) => {
    if (!error) next();
    else if (error.type === 'entity.too.large') next(new ApiError('too_large'));
    else next(invalidRequest(['body'], 'The body is not a JSON object in UTF-8.'));
  });
};

/** The bytes that `req.body` was parsed from. */
export const rawBodyOf = (req: IncomingMessage): Buffer => rawBodies.get(req) ?? Buffer.alloc(0);
