import { MINUTE_MS } from '@sonaluna/domain';
import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from 'express-rate-limit';

import type { Settings } from '../settings';
import { ApiError, retryAt } from './errors';

/** The client's IPv4 address or IPv6 network: one subscriber has all of a network's addresses. */
export const clientAddress = (req: Request): string => ipKeyGenerator(req.ip ?? '');

/** Counts in this process's memory, so that a flood never reaches the database. */
export const limitRate = ({ rateLimitPerMinute }: Settings): RequestHandler =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: rateLimitPerMinute,
    keyGenerator: clientAddress,
    legacyHeaders: false,
    handler: (req, _res, next) => {
      const now = new Date();
      const resetAt = (req as AugmentedRequest).rateLimit?.resetTime ?? now;
      next(new ApiError('rate_limited', retryAt(resetAt, now)));
    },
  });
