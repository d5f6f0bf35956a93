import { Router } from 'express';

import { query } from '../db/query';
import type { ServerParts } from '../parts';

export const healthRoutes = ({ pool }: ServerParts): Router =>
  Router().get('/health', async (_req, res) => {
    await query(pool, 'SELECT 1');
    res.json({ status: 'ok' });
  });
