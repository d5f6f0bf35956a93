import { codeCheckSchema, codeRequestSchema } from '@sonaluna/domain';
import { Router } from 'express';

import { parseInput } from '../http/input';
import type { ServerParts } from '../parts';
import { requireSignedIn } from './access';
import { identifyCaller, readClient, readToken } from './caller';
import { endSession, resumeSession } from './sessions';
import { exchangeCode, mailCode } from './signIn';
import { describeUser, forgetCaller } from './users';

// The /auth routes check no token, so a stale one never keeps a person from signing in or out.
export const accountRoutes = (parts: ServerParts): Router =>
  Router()
    .post('/auth/code', async (req, res) => {
      await mailCode(parts, readClient(req), parseInput(codeRequestSchema, req.body));
      res.status(204).end();
    })
    .post('/auth/verify', async (req, res) => {
      const attempt = parseInput(codeCheckSchema, req.body);
      const token = await exchangeCode(parts, readClient(req), attempt);
      res.json({ token, user: await describeUser(parts, await resumeSession(parts, token)) });
    })
    .post('/auth/sign-out', async (req, res) => {
      const token = readToken(req);
      if (token) await endSession(parts, token);
      res.status(204).end();
    })
    .get('/me', async (req, res) => {
      const caller = await identifyCaller(parts, req);
      res.json(await describeUser(parts, requireSignedIn(caller), caller.deviceId));
    })
    .delete('/me', async (req, res) => {
      await forgetCaller(parts, await identifyCaller(parts, req));
      res.status(204).end();
    });
