import { execFile, spawn } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { waitForLine } from './processOutput';
import { describeWith, findProgram } from './programs';

// Debian keeps the server's programs off the PATH.
const DEBIAN_FOLDER = '/usr/lib/postgresql';
const debianVersions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).reverse() : [];

const POSTGRES = {
  name: 'PostgreSQL',
  path: findProgram(['initdb', ...debianVersions.map((v) => `${DEBIAN_FOLDER}/${v}/bin/initdb`)]),
  howToGet: 'Get it with `apt install postgresql` or `brew install postgresql`.',
};

export const describeWithPostgres = describeWith(POSTGRES);

// PostgreSQL refuses to run as root.
const isRoot = process.getuid?.() === 0;

const command = (program: string, ...args: string[]): [string, string[]] => {
  if (!POSTGRES.path) throw new Error(`PostgreSQL was not found. ${POSTGRES.howToGet}`);
  const path = join(dirname(POSTGRES.path), program);
  const runuser = findProgram(['runuser']) ?? '/usr/sbin/runuser';
  return isRoot ? [runuser, ['-u', 'postgres', '--', path, ...args]] : [path, args];
};

const run = promisify(execFile);

/** An empty PostgreSQL of its own, on a Unix socket. `down` and `up` keep its data and address. */
export const startPostgres = async () => {
  const folder = await mkdtemp(join(tmpdir(), 'sonaluna-pg-'));
  const options = { cwd: folder };
  let isUp = false;

  const up = async () => {
    const server = spawn(...command('postgres', '-D', folder, '-k', folder, '-h', ''), options);
    await waitForLine(server.stderr, /ready to accept connections/);
    isUp = true;
  };
  const down = async () => {
    if (isUp) await run(...command('pg_ctl', 'stop', '-D', folder, '-m', 'fast'), options);
    isUp = false;
  };
  const stop = async () => {
    await down();
    await rm(folder, { recursive: true });
  };

  if (isRoot) await run('chown', ['postgres', folder]);
  const settings = ['-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'];
  await run(...command('initdb', '-D', folder, ...settings), options);
  await up();
  const url = `postgres:///postgres?user=postgres&host=${encodeURIComponent(folder)}`;
  return { url, down, up, stop };
};
