import { isIPv6 } from 'node:net';
import { join } from 'node:path';

import express from 'express';

import { startServer } from '../../server/src/startServer';
import { startDesk } from '../desk/startDesk';
import { startInbox, type Mail } from '../inbox';
import { LOOPBACK } from '../listen';
import { testStoreRoutes } from '../store/routes';
import { openTestStore } from '../store/testStore';
import { webhookSender } from '../store/webhook';
import { framePage } from '../web/frame';
import type { WebApp } from '../web/types';
import type { StackConfig } from './config';
import { fillSettings, type OnStop } from './localParts';

type StackOptions = { web?: WebApp; onMail: (mail: Mail) => void; onStop: OnStop };

export type StackUrls = { url: string; deskUrl: string };

const STORE_PATH = '/test-store';

const urlOf = (host: string, port: number) => {
  if (['0.0.0.0', '::'].includes(host)) return `http://${LOOPBACK}:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

/** The real server among its local parts, with the web app and the test store on its port. */
export const startStack = async (
  config: StackConfig,
  { web, onMail, onStop }: StackOptions,
): Promise<StackUrls> => {
  const inbox = await startInbox(onMail);
  onStop(inbox.stop);

  const site = express();
  const settings = await fillSettings(config, inbox.url, onStop);
  const { port, parts, stop } = await startServer(settings, (api) => (req, res) => {
    const [path = ''] = req.url?.split('?') ?? [];
    const isForSite = path === '/' || path.startsWith(STORE_PATH) || web?.isFile(path);
    (isForSite ? site : api)(req, res);
  });
  onStop(stop);
  const url = urlOf(config.host, port);

  const sendEvent = webhookSender(url, parts.settings.billingWebhookSecret);
  const store = openTestStore(join(config.dataDir, 'test-store.json'), sendEvent);
  const desk = await startDesk(config.ports.desk, { parts, inbox, store, sendEvent });
  onStop(desk.stop);

  site.use(STORE_PATH, testStoreRoutes(store, parts.settings.plans));
  if (web) {
    site.get('/', async (_req, res) => {
      res.set('Cache-Control', 'no-cache').send(framePage(await web.readPage(), desk.url));
    });
    site.use(web.serveFiles);
  } else {
    site.get('/', (_req, res) => res.send("Sonaluna's API is in reach. Open the app in Expo Go."));
  }
  return { url, deskUrl: desk.url };
};
