import path from 'node:path';

import { number, object, string } from 'yup';

import { LOOPBACK } from '../listen';

const PORT_RULE = 'PORT takes a number from 0 to 65533.';

/** Without a GPU, a model on this computer needs minutes. */
const LOCAL_AI_DEFAULTS = { AI_TIMEOUT_SECONDS: '300' };

const schema = object({
  PORT: number()
    .typeError(PORT_RULE)
    .integer(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65533, PORT_RULE)
    .default(3000),
  HOST: string().default(LOOPBACK),
  DEV_AI: string()
    .oneOf(['stand-in', 'local'], 'DEV_AI takes stand-in or local.')
    .default('stand-in'),
});

/** The local stack's own settings, and in `env` all that is set, for the server. */
export const readStackConfig = (environment: NodeJS.ProcessEnv, defaultDataDir: string) => {
  const env = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const { PORT, HOST, DEV_AI } = schema.validateSync(env);
  const ai = env.AI_BASE_URL ? ('own' as const) : DEV_AI;
  return {
    env: ai === 'local' ? { ...LOCAL_AI_DEFAULTS, ...env } : env,
    host: HOST,
    // With PORT=0 the system picks all three.
    ports: { api: PORT, desk: PORT && PORT + 1, metro: PORT && PORT + 2 },
    dataDir: path.resolve(env.DATA_DIR ?? defaultDataDir),
    ai,
  };
};

export type StackConfig = ReturnType<typeof readStackConfig>;
