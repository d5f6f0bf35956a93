import { createInterface } from 'node:readline';

import { isLoopback, LOOPBACK, tryPort } from '../listen';
import { localAppSettings, spawnExpo } from './cli';

type MetroOptions = { port: number; host?: string; apiUrl?: string };

/** Resolves with Metro's `host:port` once it listens. */
export const startMetro = async ({ port, host = LOOPBACK, apiUrl }: MetroOptions) => {
  const ownPort = await tryPort(port);
  const metro = spawnExpo(
    ['start', isLoopback(host) ? '--localhost' : '--lan', '--port', String(ownPort)],
    // With CI set, Metro stops watching for edits.
    { env: { ...localAppSettings(apiUrl), REACT_NATIVE_PACKAGER_HOSTNAME: host, CI: undefined } },
  );
  metro.stdout.pipe(process.stdout);
  metro.stderr.pipe(process.stderr);

  await new Promise<void>((resolve, reject) => {
    createInterface(metro.stdout).on('line', (line) => line.includes('Waiting on') && resolve());
    metro.once('exit', () => reject(new Error('Metro stopped before it was ready.')));
  });
  return `${host}:${ownPort}`;
};
