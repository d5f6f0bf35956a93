import { exec, spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';

import request from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { startChildStack, type ChildStack } from '../../dev/stack/child';
import { fromRoot } from '../../dev/stack/paths';
import { name, version } from '../../package.json';
import { sampleDream, sampleProfile } from '../support/clients';
import { signInOnStack } from '../support/stackAccount';
import { tempFolder } from '../support/tempFolder';

const outside = tempFolder();
const installed = (command: string) => outside('node_modules/.bin', command);
const run = (command: string, cwd: string) => promisify(exec)(command, { cwd });

beforeAll(async () => {
  await run(`npm pack --pack-destination "${outside()}"`, fromRoot());
  writeFileSync(outside('package.json'), '{}');
  await run(
    `npm install --prefer-offline --no-audit --no-fund ./${name}-${version}.tgz`,
    outside(),
  );
});

it('ships no sources, tests or local data', () => {
  const shipped = readdirSync(outside('node_modules', name), { recursive: true }) as string[];
  expect(
    shipped.filter((file) => /^(\.data|app|dev|domain|test|server\/src)\b/.test(file)),
  ).toEqual([]);
});

describe('sonaluna-server', () => {
  it('is made of the server and the domain alone', () => {
    // esbuild heads each file's code with its path.
    const folders = readFileSync(installed('sonaluna-server'), 'utf8').match(
      /(?<=^\/\/ )[\w.]+(?=\/\S+$)/gm,
    );
    expect(new Set(folders)).toEqual(new Set(['server', 'domain']));
  });

  it('refuses to start without its settings, and names them all', () => {
    const { status, stderr } = spawnSync(installed('sonaluna-server'), {
      env: { PATH: process.env.PATH },
      encoding: 'utf8',
    });
    expect(status).toBe(1);
    expect(stderr.match(/\w+(?= is missing)/g)).toEqual([
      'DATABASE_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'AI_BASE_URL',
      'AI_MODEL',
      'HASH_SECRET',
      'BILLING_WEBHOOK_SECRET',
    ]);
  });
});

describe('sonaluna', () => {
  let stack: ChildStack;
  beforeAll(
    async () =>
      void (stack = await startChildStack({ command: [installed('sonaluna')], cwd: outside() })),
  );
  afterAll(() => stack.stop());

  it('serves the web app with all its fonts, compressed and cacheable', async () => {
    const site = request(stack.url);
    const page = await site.get('/').expect('Cache-Control', 'no-cache').expect(200);
    const script = await site
      .get(page.text.match(/<script src="([^"]+\/index-[^"]+)"/)[1])
      .expect('Content-Encoding', 'gzip')
      .expect('Cache-Control', /immutable/);
    const fonts = script.text.match(/\/assets\/[^"]+\.ttf/g);
    expect(fonts.length).toBeGreaterThan(2);
    for (const font of fonts) await site.head(font).expect(200);
  });

  it('finds a town, casts a chart and reads a dream', async () => {
    const { get, post } = await signInOnStack(stack, { premium: true });
    expect((await get('/places', { q: 'Sydney' })).body[0].tz).toBe('Australia/Sydney');
    expect((await post('/chart', sampleProfile())).body.placements).toHaveLength(10);
    expect((await post('/dreams', sampleDream())).body.status).toBe('done');
  });
});
