import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';

import { ApiError, invalidRequest } from './errors';

export const refuseUnknownRoute: RequestHandler = () => {
  throw new ApiError('not_found');
};

export const replyWithError =
  (log: Logger): ErrorRequestHandler =>
  // Express knows an error handler by its four parameters.
  (err: unknown, _req, res, _next) => {
    const { code, status, details, reply } =
      err instanceof ApiError ? err : new ApiError('internal');
    if (status >= 500) log[code === 'internal' ? 'error' : 'warn']({ err }, 'request failed');
    if (details.retryAfterSeconds) res.set('Retry-After', String(details.retryAfterSeconds));
    if (code === 'sign_in_required') res.set('WWW-Authenticate', 'Bearer');
    res.locals.errorCode = code;
    res.status(status).json(reply);
  };

/** Answers, in the usual shape, a request that Node's parser refused before Express saw it. */
export const refuseBrokenHttp = ({ code }: NodeJS.ErrnoException, socket: Duplex): void => {
  if (!socket.writable) return void socket.destroy();
  const { status, reply } =
    code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError('too_large')
      : invalidRequest(['headers'], 'The request is not complete, valid HTTP.');
  const body = JSON.stringify(reply);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
};
