import { dateField, localeField } from '@sonaluna/domain';
import { Router } from 'express';
import { object } from 'yup';

import { identifyCaller } from '../accounts/caller';
import { requireProfile } from '../accounts/profiles';
import { parseInput } from '../http/input';
import type { ServerParts } from '../parts';
import { weekFrom } from './dayCards';

const weekQuerySchema = object({ date: dateField().required(), locale: localeField() });

export const weekRoutes = (parts: ServerParts): Router =>
  Router().get('/week', async (req, res) => {
    const caller = await identifyCaller(parts, req);
    const { date, locale } = parseInput(weekQuerySchema, req.query);
    res.json(weekFrom(await requireProfile(parts, caller), date, locale));
  });
