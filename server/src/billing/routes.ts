import { localeField } from '@sonaluna/domain';
import { Router } from 'express';
import { object } from 'yup';

import { rawBodyOf } from '../http/body';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/input';
import type { ServerParts } from '../parts';
import { applyBillingEvent, billingEventSchema } from './events';
import { isSigned, SIGNATURE_HEADER } from './signature';

const plansQuerySchema = object({ locale: localeField() });

export const billingRoutes = (parts: ServerParts): Router =>
  Router()
    .get('/billing/plans', (req, res) => {
      parseInput(plansQuerySchema, req.query);
      res.json(parts.settings.plans);
    })
    .post('/billing/webhook', async (req, res) => {
      const { billingWebhookSecret } = parts.settings;
      if (!isSigned(billingWebhookSecret, rawBodyOf(req), req.get(SIGNATURE_HEADER))) {
        throw new ApiError('signature_invalid');
      }
      await applyBillingEvent(parts, parseInput(billingEventSchema, req.body));
      res.status(204).end();
    });
