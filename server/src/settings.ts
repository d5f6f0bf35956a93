import { AI_TIMEOUT_MS, SECOND_MS, type Plan } from '@sonaluna/domain';
import { array, number, object, string, ValidationError } from 'yup';

export type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

const SECRET_MIN_CHARACTERS = 16;
const LEASE_MARGIN_MS = 15 * SECOND_MS;
const LOG_LEVELS = ['trace', 'debug', 'info', 'warn', 'error', 'fatal', 'silent'];

const DEFAULT_PLANS: Plan[] = [
  { id: 'premium.month', period: 'month', price: 6.99, currency: 'USD' },
  { id: 'premium.year', period: 'year', price: 39.99, currency: 'USD' },
];

const address = (...schemes: string[]) =>
  string()
    .required()
    .matches(new RegExp(`^(${schemes.join('|')})://`))
    // pg takes a user with no host, for a Unix socket.
    .test((url = '') => URL.canParse(url.replace('@/', '@socket/')))
    .label(`an address that starts with ${schemes.map((name) => `${name}://`).join(' or ')}`);

const wholeNumber = (min: number) =>
  number().integer().min(min).label(`a whole number, ${min} or more`);

const secret = () =>
  string()
    .required()
    .min(SECRET_MIN_CHARACTERS)
    .label(`${SECRET_MIN_CHARACTERS} or more random characters, as from \`openssl rand -hex 32\``);

const planSchema = object({
  id: string().required(),
  period: string<Plan['period']>().required().oneOf(['month', 'year']),
  price: number().required().positive(),
  currency: string()
    .required()
    .matches(/^[A-Z]{3}$/),
});

// Each label says what the setting takes. It is shown in place of the value, which may be a secret.
const FIELDS = {
  PORT: wholeNumber(0).max(65535).default(3000).label('a port from 0 to 65535'),
  HOST: string().default('127.0.0.1'),
  DATABASE_URL: address('postgres', 'postgresql'),
  DATABASE_POOL_SIZE: wholeNumber(1).default(10),
  SMTP_URL: address('smtp', 'smtps'),
  MAIL_FROM: string().required().matches(/\S@\S/).label("the sign-in mail's sender address"),
  AI_BASE_URL: address('http', 'https'),
  AI_MODEL: string().required().label('the name of a model on the AI server'),
  AI_API_KEY: string(),
  AI_REASONING_EFFORT: string(),
  AI_TIMEOUT_SECONDS: number()
    .positive()
    .max(3600)
    .default(AI_TIMEOUT_MS / SECOND_MS)
    .label('a number of seconds, up to 3600'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1).default(600),
  HASH_SECRET: secret(),
  BILLING_WEBHOOK_SECRET: secret(),
  BILLING_PLANS: array(planSchema)
    .json()
    .min(1)
    .label(`a JSON list such as ${JSON.stringify(DEFAULT_PLANS.slice(0, 1))}`),
  TRUST_PROXY: wholeNumber(0).default(0).label('the number of proxies in front of the server'),
  LOG_LEVEL: string()
    .lowercase()
    .oneOf(LOG_LEVELS)
    .default('info')
    .label(`one of ${LOG_LEVELS.join(', ')}`),
};

const checkEnvironment = (env: Environment) => {
  const given = Object.fromEntries(
    Object.keys(FIELDS).map((name) => [name, env[name]?.trim() || undefined]),
  );
  try {
    return object(FIELDS).validateSync(given, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const faults = Object.entries(FIELDS)
      .filter(([name, field]) => !field.isValidSync(given[name]))
      .map(
        ([name, field]) =>
          `  ${name} is ${given[name] ? 'wrong' : 'missing'}: it takes ${field.describe().label}`,
      );
    throw new SettingsError(['The server cannot start with these settings:', ...faults].join('\n'));
  }
};

/** Throws a SettingsError that names every setting that is missing or wrong. */
export const readSettings = (env: Environment) => {
  const checked = checkEnvironment(env);
  const aiTimeoutMs = Math.ceil(checked.AI_TIMEOUT_SECONDS * SECOND_MS);
  return {
    port: checked.PORT,
    host: checked.HOST,
    databaseUrl: checked.DATABASE_URL,
    databasePoolSize: checked.DATABASE_POOL_SIZE,
    smtpUrl: checked.SMTP_URL,
    mailFrom: checked.MAIL_FROM,
    ai: {
      baseUrl: checked.AI_BASE_URL,
      model: checked.AI_MODEL,
      apiKey: checked.AI_API_KEY,
      reasoningEffort: checked.AI_REASONING_EFFORT,
    },
    aiTimeoutMs,
    /** How long work may hold a quota, and so how long a shutdown waits for it: 60 s by default. */
    leaseMs: Math.max(aiTimeoutMs, AI_TIMEOUT_MS) + LEASE_MARGIN_MS,
    rateLimitPerMinute: checked.RATE_LIMIT_PER_MINUTE,
    hashSecret: checked.HASH_SECRET,
    billingWebhookSecret: checked.BILLING_WEBHOOK_SECRET,
    plans: checked.BILLING_PLANS ?? DEFAULT_PLANS,
    trustProxy: checked.TRUST_PROXY,
    logLevel: checked.LOG_LEVEL,
  };
};

export type Settings = ReturnType<typeof readSettings>;
