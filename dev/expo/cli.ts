import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { fromRoot } from '../stack/paths';

type ExpoOptions = { env?: NodeJS.ProcessEnv; cwd?: string };

/** The build settings of an app for the local stack; no address means the page's own origin. */
export const localAppSettings = (apiUrl = '') => ({
  EXPO_PUBLIC_API_URL: apiUrl,
  BILLING_MODULE: fromRoot('dev/app/testStoreBilling.ts'),
});

// Headless also stops Expo from announcing itself on the network and downloading a debugger.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DOTENV: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Expo gets no terminal, so it never prompts, and it ends with this process. */
export const spawnExpo = (args: string[], { env, cwd = fromRoot('app') }: ExpoOptions = {}) => {
  const cli = createRequire(fromRoot('app/package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, ...SELF_CONTAINED, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = () => expo.kill();
  process.once('exit', kill);
  expo.once('exit', () => process.off('exit', kill));
  return expo;
};

/** Rejects with all that Expo printed if it fails. */
export const runExpo = async (args: string[], options?: ExpoOptions): Promise<void> => {
  const expo = spawnExpo(args, options);
  let output = '';
  for (const stream of [expo.stdout, expo.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  await once(expo, 'close');
  if (expo.exitCode !== 0) throw new Error(`expo ${args[0]} failed:\n${output}`);
};
