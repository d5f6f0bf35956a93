import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { createAiClient, type AiClient } from './ai/client';
import { createPool } from './db/pool';
import { createLog } from './log';
import { createMailer, type Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** Everything through which the server meets the world. */
export type ServerParts = {
  settings: Settings;
  pool: Pool;
  mailer: Mailer;
  ai: AiClient;
  clock: () => Date;
  log: Logger;
};

export const createParts = (
  settings: Settings,
  log = createLog(settings.logLevel),
): ServerParts => ({
  settings,
  pool: createPool(settings, log),
  mailer: createMailer(settings),
  ai: createAiClient(settings.ai),
  clock: () => new Date(),
  log,
});
