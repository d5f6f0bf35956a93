import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { startLocalAi } from '../ai/localModel';
import { startStandInAi } from '../ai/standIn';
import { startEmbeddedDatabase } from '../database';
import type { StackConfig } from './config';

/** Takes what must be done when the stack stops. */
export type OnStop = (step: () => Promise<unknown>) => void;

const keptSecret = (file: string) => {
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
};

const databaseSettings = async ({ env, dataDir }: StackConfig, onStop: OnStop) => {
  if (env.DATABASE_URL) return {};
  const folder = path.join(dataDir, 'postgres');
  // Two processes would corrupt the folder. The retries outlast the lock of one that was killed.
  const retries = { retries: 12, factor: 1 };
  onStop(
    await lock(folder, { realpath: false, retries }).catch((cause: unknown) => {
      throw new Error(`Another Sonaluna is using ${dataDir}. Stop it, or set DATA_DIR.`, { cause });
    }),
  );
  // Stopping waits for the start, so that Ctrl-C leaves no half-made database.
  const starting = startEmbeddedDatabase(folder);
  onStop(async () => (await starting).stop());
  return { DATABASE_URL: (await starting).url, DATABASE_POOL_SIZE: '1' };
};

const aiSettings = async (config: StackConfig, onStop: OnStop) => {
  const { env, ai } = config;
  // A server that holds a single model answers to any name.
  if (ai === 'own') return { AI_MODEL: env.AI_MODEL ?? 'default' };
  const { baseUrl, model, stop } = await (ai === 'local' ? startLocalAi(config) : startStandInAi());
  onStop(stop);
  return { AI_BASE_URL: baseUrl, AI_MODEL: model };
};

/** The server's settings, with a local part started for each that was left unset. */
export const fillSettings = async (config: StackConfig, inboxUrl: string, onStop: OnStop) => {
  mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
  return {
    SMTP_URL: inboxUrl,
    MAIL_FROM: 'Sonaluna <hello@sonaluna.test>',
    HASH_SECRET: keptSecret(path.join(config.dataDir, 'hash-secret')),
    BILLING_WEBHOOK_SECRET: keptSecret(path.join(config.dataDir, 'webhook-secret')),
    ...config.env,
    PORT: String(config.ports.api),
    HOST: config.host,
    ...(await databaseSettings(config, onStop)),
    ...(await aiSettings(config, onStop)),
  };
};
