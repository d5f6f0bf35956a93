import { AI_TIMEOUT_MS } from '@sonaluna/domain';
import { describe, expect, it } from 'vitest';

import { readSettings, SettingsError, type Environment } from '../../server/src/settings';
import { TEST_ENV } from '../support/settings';

const complaintAbout = (env: Environment) => {
  try {
    readSettings(env);
  } catch (error) {
    if (error instanceof SettingsError) return error.message;
    throw error;
  }
  return '';
};

const namesIn = (complaint: string) => complaint.match(/(?<=^ {2})[A-Z_]+ is \w+/gm);

describe('settings', () => {
  it('names everything that is missing or wrong at once', () => {
    expect(namesIn(complaintAbout({ PORT: 'eighty', AI_MODEL: '  ' }))).toEqual([
      'PORT is wrong',
      'DATABASE_URL is missing',
      'SMTP_URL is missing',
      'MAIL_FROM is missing',
      'AI_BASE_URL is missing',
      'AI_MODEL is missing',
      'HASH_SECRET is missing',
      'BILLING_WEBHOOK_SECRET is missing',
    ]);
  });

  it.each([
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://ana:hunter2@127.0.0.1/sonaluna'],
    ['DATABASE_POOL_SIZE', '2.5'],
    ['SMTP_URL', '127.0.0.1:25'],
    ['MAIL_FROM', 'Sonaluna'],
    ['AI_BASE_URL', 'localhost:11434/v1'],
    ['AI_TIMEOUT_SECONDS', '45000'],
    ['RATE_LIMIT_PER_MINUTE', '-5'],
    ['HASH_SECRET', 'hunter2'],
    ['BILLING_PLANS', 'monthly'],
    ['BILLING_PLANS', '[{"id":"a","period":"week","price":1,"currency":"EUR"}]'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'loud'],
  ])('refuses %s=%s without repeating the value', (name, value) => {
    const complaint = complaintAbout({ ...TEST_ENV, [name]: value });
    expect(namesIn(complaint)).toEqual([`${name} is wrong`]);
    expect(complaint).not.toContain(value);
  });

  it('has safe defaults', () => {
    expect(readSettings({ ...TEST_ENV, PORT: '', AI_API_KEY: '' })).toMatchObject({
      port: 3000,
      host: '127.0.0.1',
      trustProxy: 0,
      logLevel: 'info',
      aiTimeoutMs: AI_TIMEOUT_MS,
      leaseMs: 60_000,
      ai: { apiKey: undefined, reasoningEffort: undefined },
    });
  });

  it('reads values as env files hold them', () => {
    const plans = [{ id: 'yearly', period: 'year', price: 149.9, currency: 'BRL' }];
    const env = { PORT: '8080\r', LOG_LEVEL: ' DEBUG ', BILLING_PLANS: JSON.stringify(plans) };
    expect(readSettings({ ...TEST_ENV, ...env })).toMatchObject({
      port: 8080,
      logLevel: 'debug',
      plans,
    });
  });

  it.each([
    'postgresql:///sonaluna?host=/run/postgresql',
    'postgres://sonaluna@/sonaluna?host=/run/postgresql',
    'postgres://ana:p%40ss@[::1]:5432/sonaluna?sslmode=verify-full',
  ])('takes %s, as pg does', (url) => {
    expect(readSettings({ ...TEST_ENV, DATABASE_URL: url }).databaseUrl).toBe(url);
  });

  it('keeps the lease longer than a raised AI timeout', () => {
    expect(readSettings({ ...TEST_ENV, AI_TIMEOUT_SECONDS: '300' }).leaseMs).toBe(315_000);
  });
});
