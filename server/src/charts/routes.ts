import { Router } from 'express';

import { identifyCaller } from '../accounts/caller';
import { saveProfile } from '../accounts/profiles';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import type { ServerParts } from '../parts';
import { birthTimeAmbiguity } from './birthTime';
import { castNatalChart } from './natalChart';
import { chartRequestSchema } from './schema';

export const chartRoutes = (parts: ServerParts): Router =>
  Router().post('/chart', async (req, res) => {
    const caller = await identifyCaller(parts, req);
    const now = parts.clock();
    const profile = parseInput(chartRequestSchema, req.body, { now });
    const ambiguity = birthTimeAmbiguity(profile);
    if (ambiguity) throw new ApiError('time_ambiguous', ambiguity);
    await saveProfile(parts, caller, profile);
    res.json(castNatalChart(profile, now));
  });
