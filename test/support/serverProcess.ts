import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import type { Environment } from '../../server/src/settings';
import { waitForLine } from './processOutput';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** The production entry, with no settings but these. */
export const spawnServer = (env: Environment) =>
  spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], { cwd: ROOT, env });

export const startServerProcess = async (env: Environment) => {
  const child = spawnServer(env);
  child.stderr.pipe(process.stderr);
  const exited = once(child, 'exit');
  const { host, port, migrations } = JSON.parse(await waitForLine(child.stdout, /"listening"/)) as {
    host: string;
    port: number;
    migrations: number[];
  };

  /** Gives the exit code, or null if the signal ended the process. */
  const stop = async (signal: NodeJS.Signals = 'SIGKILL') => {
    child.kill(signal);
    await exited;
    return child.exitCode;
  };
  return { url: `http://${host}:${port}`, child, migrations, stop };
};

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
