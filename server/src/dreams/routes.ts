import {
  dreamPreviewSchema,
  dreamRequestSchema,
  type DreamPreviewReply,
  type DreamReply,
} from '@sonaluna/domain';
import { Router } from 'express';

import { requirePremium } from '../accounts/access';
import { identifyCaller } from '../accounts/caller';
import { parseInput } from '../http/input';
import type { ServerParts } from '../parts';
import { filterDream, visibleWords } from '../privacy';
import { secondsUntil } from '../time';
import { interpretDaysDream } from './interpret';
import { lockerFor } from './seal';
import { speaksOfSelfHarm } from './support';

const repeatSchema = dreamRequestSchema.pick(['requestId']);

export const dreamRoutes = (parts: ServerParts): Router =>
  Router()
    .post('/dreams/preview', async (req, res) => {
      requirePremium(await identifyCaller(parts, req));
      const request = parseInput(dreamPreviewSchema, req.body);
      const preview = filterDream(request);
      res.json({
        ...preview,
        words: visibleWords(request.text, preview.hidden),
        needsSupport: speaksOfSelfHarm(request.text),
      } satisfies DreamPreviewReply);
    })
    .post('/dreams', async (req, res) => {
      const caller = await identifyCaller(parts, req);
      const { requestId } = parseInput(repeatSchema, req.body);
      const locker =
        caller.user && requestId ? lockerFor(parts, caller.user.id, requestId) : undefined;
      const interpretAnew = () => {
        requirePremium(caller);
        return interpretDaysDream(parts, caller, parseInput(dreamRequestSchema, req.body), locker);
      };
      // A reading that was paid for is handed over even if Premium has ended since.
      const { result, resetAt } = (await locker?.open()) ?? (await interpretAnew());
      res.json({
        ...result,
        nextAt: resetAt.toISOString(),
        nextInSeconds: secondsUntil(resetAt, parts.clock()),
      } satisfies DreamReply);
    });
