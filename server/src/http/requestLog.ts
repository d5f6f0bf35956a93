import type { IRoute, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** One line a request. It names the route that matched, never anything the client wrote. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (req, res, next) => {
    const start = performance.now();
    res.once('close', () => {
      const request = {
        method: req.method,
        route: (req.route as IRoute | undefined)?.path,
        status: res.writableEnded ? res.statusCode : undefined,
        error: res.locals.errorCode as string | undefined,
        ms: Math.round(performance.now() - start),
      };
      log.info(request, res.writableEnded ? 'request' : 'request abandoned');
    });
    next();
  };
