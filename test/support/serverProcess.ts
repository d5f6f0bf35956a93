import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { fromRoot } from '../../dev/stack/paths';
import type { Environment } from '../../server/src/settings';
import { waitForLine } from './processOutput';

const FROM_SOURCE = ['--import', 'tsx', 'server/src/main.ts'];

/** The production entry, with no settings but these. */
export const spawnServer = (env: Environment, nodeArguments = FROM_SOURCE) =>
  spawn(process.execPath, nodeArguments, { cwd: fromRoot(), env });

export const startServerProcess = async (env: Environment, nodeArguments?: string[]) => {
  const child = spawnServer(env, nodeArguments);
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
