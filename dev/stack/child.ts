import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { deskClient } from '../desk/client';
import { fromRoot } from './paths';

type Entry = 'start' | 'live' | 'sonaluna';

export type ChildStackOptions = { command?: string[]; cwd?: string; env?: NodeJS.ProcessEnv };

export const sourceCommand = (entry: Entry): string[] => [
  process.execPath,
  ...['--import', 'tsx', fromRoot(`dev/bin/${entry}.ts`)],
];

// A shell's own settings could point a throwaway stack at a real database or mail server.
const SETTINGS = /^(HOST$|DATABASE_|SMTP_|MAIL_|AI_|DEV_AI|BILLING_|HASH_|RATE_|TRUST_|LOG_)/;
const cleanEnvironment = () =>
  Object.fromEntries(Object.entries(process.env).filter(([name]) => !SETTINGS.test(name)));

/** A throwaway stack in a process of its own, on free ports and an empty data folder. */
export const startChildStack = async (options: ChildStackOptions = {}) => {
  const [program = '', ...args] = options.command ?? sourceCommand('sonaluna');
  const dataDir = await mkdtemp(path.join(tmpdir(), 'sonaluna-'));
  const child = spawn(program, args, {
    cwd: options.cwd ?? fromRoot(),
    env: {
      ...cleanEnvironment(),
      PORT: '0',
      DATA_DIR: dataDir,
      RATE_LIMIT_PER_MINUTE: '10000000',
      ...options.env,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = () => child.kill();
  process.once('exit', kill);
  const ended = once(child, 'close').finally(() => {
    process.off('exit', kill);
    return rm(dataDir, { recursive: true });
  });

  let output = '';
  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        output += text;
        if (/^Ready\./m.test(text)) resolve();
      });
    }
    ended.then(() => reject(new Error(`The stack did not start:\n${output}`)), reject);
  });

  const [, url = '', deskUrl = ''] =
    /Sonaluna +(http\S+)\s+Inbox and desk +(\S+)/.exec(output) ?? [];
  return {
    url,
    desk: deskClient(deskUrl),
    /** All that the launcher and the server have printed. */
    log: () => output,
    /** Resolves with the exit code. */
    stop: async (signal: NodeJS.Signals = 'SIGINT') => {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
};

export type ChildStack = Awaited<ReturnType<typeof startChildStack>>;
