import { Router } from 'express';

import { requirePremium } from '../accounts/access';
import { identifyCaller } from '../accounts/caller';
import { requireProfile } from '../accounts/profiles';
import { parseInput } from '../http/input';
import type { ServerParts } from '../parts';
import { calendarEvents } from './events';
import { castMomentChart } from './momentChart';
import { calendarQuerySchema, momentQuerySchema } from './schemas';

export const calendarRoutes = (parts: ServerParts): Router =>
  Router()
    .get('/calendar', async (req, res) => {
      const caller = await identifyCaller(parts, req);
      requirePremium(caller);
      const query = parseInput(calendarQuerySchema, req.query);
      res.json(calendarEvents(await requireProfile(parts, caller), query));
    })
    .get('/calendar/chart', async (req, res) => {
      const caller = await identifyCaller(parts, req);
      requirePremium(caller);
      const { utc } = parseInput(momentQuerySchema, req.query);
      res.json(castMomentChart(await requireProfile(parts, caller), utc));
    });
