import { once } from 'node:events';
import { createServer } from 'node:http';

import express, { type RequestHandler } from 'express';
import { object, string } from 'yup';

import type { ServerParts } from '../../server/src/parts';
import type { Inbox } from '../inbox';
import { isLoopback, listen, LOOPBACK } from '../listen';
import { explainBadInput, refuse } from '../refusals';
import { STORE_OUTCOMES, type TestStore } from '../store/testStore';
import type { SendEvent } from '../store/webhook';
import { accountStateSchema, newestAccounts, setAccountState } from './accounts';
import { deskPage } from './page';

type DeskParts = { parts: ServerParts; inbox: Inbox; store: TestStore; sendEvent: SendEvent };

const mailQuerySchema = object({ to: string() });
const outcomeSchema = object({ outcome: string().required().oneOf(STORE_OUTCOMES) });

// Any page in this computer's browser can reach loopback, by its address or by a name of its own.
const refuseOtherOrigins: RequestHandler = (req, res, next) => {
  const ownOrigin = `http://${req.host}`;
  if (!isLoopback(req.hostname) || (req.get('Origin') ?? ownOrigin) !== ownOrigin) {
    return refuse(res, 403, 'forbidden', 'The desk answers only its own page and local programs.');
  }
  res.set({ 'Cache-Control': 'no-store', 'X-Frame-Options': 'DENY' });
  next();
};

const deskRoutes = ({ parts, inbox, store, sendEvent }: DeskParts) =>
  express()
    .use(refuseOtherOrigins, express.json({ type: () => true }))
    .get('/', async (_req, res) => {
      res.send(deskPage(inbox.list(), await newestAccounts(parts), store.state()));
    })
    .get('/mail', (req, res) => {
      // An unescaped "+" in the query arrives as a space.
      res.json(inbox.list(mailQuerySchema.validateSync(req.query).to?.trim().replaceAll(' ', '+')));
    })
    .post('/accounts/state', async (req, res) => {
      const state = accountStateSchema.validateSync(req.body);
      if (await setAccountState(parts, sendEvent, state)) res.status(204).end();
      else refuse(res, 404, 'not_found', 'No account has this address. Sign in with it first.');
    })
    .post('/store/outcome', (req, res) => {
      store.setOutcome(outcomeSchema.validateSync(req.body).outcome);
      res.status(204).end();
    })
    .post('/store/deliver', async (_req, res) => {
      await store.deliverNow();
      res.status(204).end();
    })
    .use(explainBadInput);

export const startDesk = async (port: number, deskParts: DeskParts) => {
  const server = createServer(deskRoutes(deskParts));
  return {
    url: `http://${LOOPBACK}:${await listen(server, port)}`,
    stop: () => {
      server.close().closeAllConnections();
      return once(server, 'close');
    },
  };
};
