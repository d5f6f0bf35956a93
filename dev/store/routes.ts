import { randomUUID } from 'node:crypto';

import { DAY_MS, type Plan } from '@sonaluna/domain';
import { json, Router, type Request, type Response } from 'express';
import { object, string, ValidationError } from 'yup';

import { explainBadInput } from '../refusals';
import type { TestStore } from './testStore';

const BUYER_COOKIE = 'test_store_buyer';
const orderSchema = object({ userId: string().required(), planId: string() }).required().strict();

// A cookie, so that the store account is no part of the app's data and survives clearing it.
const readOrder = (req: Request, res: Response) => {
  const { userId, planId } = orderSchema.validateSync(req.body);
  const buyer = req.get('Cookie')?.match(`${BUYER_COOKIE}=([\\w-]+)`)?.[1] ?? randomUUID();
  res.cookie(BUYER_COOKIE, buyer, { path: req.baseUrl, httpOnly: true, maxAge: 400 * DAY_MS });
  return { order: { buyer, userId }, planId };
};

/** What dev/app/testStoreBilling.ts calls. */
export const testStoreRoutes = (store: TestStore, plans: Plan[]): Router =>
  Router()
    .use(json())
    .post('/purchase', async (req, res) => {
      const { order, planId } = readOrder(req, res);
      const plan = plans.find(({ id }) => id === planId);
      if (!plan) throw new ValidationError('planId names no plan of GET /billing/plans');
      res.json({ result: await store.purchase(order, plan) });
    })
    .post('/restore', async (req, res) => {
      res.json({ result: await store.restore(readOrder(req, res).order) });
    })
    .use(explainBadInput);
