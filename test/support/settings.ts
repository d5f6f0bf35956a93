/** Complete settings. A test replaces each address that it uses with a server of its own. */
export const TEST_ENV = {
  PORT: '0',
  DATABASE_URL: 'postgres://127.0.0.1:0/sonaluna',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'Sonaluna <hello@example.com>',
  AI_BASE_URL: 'http://127.0.0.1:0/v1',
  AI_MODEL: 'test',
  RATE_LIMIT_PER_MINUTE: '10000000',
  HASH_SECRET: 'a hash secret for tests alone',
  BILLING_WEBHOOK_SECRET: 'a webhook secret for tests alone',
};
