import { AI_TIMEOUT_HEADER } from '@sonaluna/domain';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { accountRoutes } from './accounts/routes';
import { billingRoutes } from './billing/routes';
import { bookRoutes } from './books/routes';
import { calendarRoutes } from './calendar/routes';
import { chartRoutes } from './charts/routes';
import { dreamRoutes } from './dreams/routes';
import { readJsonBody } from './http/body';
import { refuseUnknownRoute, replyWithError } from './http/errorReplies';
import { healthRoutes } from './http/health';
import { limitRate } from './http/rateLimit';
import { logRequests } from './http/requestLog';
import { screenInput } from './http/screenInput';
import type { ServerParts } from './parts';
import { placeRoutes } from './places/routes';
import { weekRoutes } from './week/routes';

const FEATURES = [
  healthRoutes,
  placeRoutes,
  chartRoutes,
  weekRoutes,
  calendarRoutes,
  dreamRoutes,
  bookRoutes,
  accountRoutes,
  billingRoutes,
];

export const createServer = (parts: ServerParts): Express =>
  express()
    .set('trust proxy', parts.settings.trustProxy)
    .disable('etag')
    .use(logRequests(parts.log), helmet(), (_req, res, next) => {
      // One address gives each person another reply, so no cache may keep it.
      res.set('Cache-Control', 'no-store');
      res.set(AI_TIMEOUT_HEADER, String(parts.settings.aiTimeoutMs));
      next();
    })
    .use(limitRate(parts.settings), readJsonBody, screenInput)
    .use(FEATURES.map((routes) => routes(parts)))
    .use(refuseUnknownRoute, replyWithError(parts.log));
