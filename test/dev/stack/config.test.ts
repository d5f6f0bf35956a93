import { expect, it } from 'vitest';

import { banner } from '../../../dev/stack/banner';
import { readStackConfig } from '../../../dev/stack/config';

const configOf = (env: NodeJS.ProcessEnv) => readStackConfig(env, 'data');
const bannerOf = (env: NodeJS.ProcessEnv) =>
  banner(configOf(env), { url: '', deskUrl: '' }, 'npm start');

it('listens on loopback with the desk one port up, and takes a blank setting as unset', () => {
  expect(configOf({ PORT: '', HOST: ' ', AI_BASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    ports: { api: 3000, desk: 3001 },
    ai: 'stand-in',
  });
  expect(configOf({ PORT: '8080' }).ports).toEqual({ api: 8080, desk: 8081, metro: 8082 });
});

it('lets AI_BASE_URL outrank DEV_AI', () => {
  expect(configOf({ DEV_AI: 'local' }).ai).toBe('local');
  expect(configOf({ DEV_AI: 'local', AI_BASE_URL: 'http://127.0.0.1:0/v1' }).ai).toBe('own');
});

it('gives a local model five minutes, unless told otherwise', () => {
  const secondsFor = (env: NodeJS.ProcessEnv) => configOf(env).env.AI_TIMEOUT_SECONDS;
  expect(secondsFor({ DEV_AI: 'local' })).toBe('300');
  expect(secondsFor({ DEV_AI: 'local', AI_TIMEOUT_SECONDS: '45' })).toBe('45');
  expect(secondsFor({})).toBeUndefined();
});

it.each([
  [{ PORT: 'web' }, 'PORT takes a number'],
  [{ PORT: '65535' }, 'PORT takes a number'],
  [{ DEV_AI: 'cloud' }, 'DEV_AI takes stand-in or local'],
])('names the fault in %o', (env, message) => {
  expect(() => configOf(env)).toThrow(message);
});

it('says how to connect an AI, and when the stack is open to the network', () => {
  expect(bannerOf({})).toMatch(/DEV_AI=local npm start[^]*AI_BASE_URL=/);
  expect(bannerOf({})).not.toContain('local network');
  expect(bannerOf({ HOST: '192.168.1.20' })).toContain('open to your local network');
});
