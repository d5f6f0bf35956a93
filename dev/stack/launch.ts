import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@sonaluna/domain';

import { codeIn, type Mail } from '../inbox';
import { tryPort } from '../listen';
import type { WebApp } from '../web/types';
import { banner, usage } from './banner';
import { readStackConfig, type StackConfig } from './config';
import { fromRoot } from './paths';
import { startStack, type StackUrls } from './startStack';

type Launch = {
  /** What the person typed, for the hints. */
  command: string;
  env?: NodeJS.ProcessEnv;
  dataDir?: string;
  prepareWeb?: (config: StackConfig) => WebApp | Promise<WebApp>;
  onStarted?: (config: StackConfig, urls: StackUrls) => Promise<void>;
};

// The server would wait a minute for a slow reading, which is too long after Ctrl-C.
const STOP_STEP_LIMIT_MS = 8 * SECOND_MS;
const PARENT_CHECK_MS = 250;

const printCode = (mail: Mail) => console.log(`\nSign-in code for ${mail.to}: ${codeIn(mail)}\n`);

const onStopRequest = (listener: () => void) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, listener);
  // A signal sent to npm alone ends the shell between us and goes no further.
  const parent = process.ppid;
  if (process.env.npm_lifecycle_event) {
    setInterval(() => process.ppid !== parent && listener(), PARENT_CHECK_MS);
  }
};

/** Runs the local stack in a terminal until a signal stops it. */
export const launch = async (options: Launch): Promise<void> => {
  const { command, env = process.env, dataDir = fromRoot('.data') } = options;
  const [argument] = process.argv.slice(2);
  if (argument) {
    console.log(usage(command, dataDir));
    process.exit(['--help', '-h'].includes(argument) ? 0 : 1);
  }

  const stopSteps: (() => Promise<unknown>)[] = [];
  let isStopping = false;

  const stop = async (exitCode: number) => {
    // npm passes on a Ctrl-C that the terminal has already delivered.
    if (isStopping) return;
    isStopping = true;
    for (let step = stopSteps.pop(); step; step = stopSteps.pop()) {
      await Promise.race([Promise.allSettled([step()]), sleep(STOP_STEP_LIMIT_MS)]);
    }
    process.exit(exitCode);
  };
  onStopRequest(() => void stop(0));

  try {
    const config = readStackConfig(env, dataDir);
    await tryPort(config.ports.api, config.host);
    await tryPort(config.ports.desk);
    const web = await options.prepareWeb?.(config);
    console.log('Starting the database, the inbox, the test store and the server');
    const urls = await startStack(config, {
      web,
      onMail: printCode,
      onStop: (step) => stopSteps.push(step),
    });
    await options.onStarted?.(config, urls);
    console.log(banner(config, urls, command));
  } catch (error) {
    if (!isStopping) console.error(error instanceof Error ? error.message : error);
    await stop(1);
  }
};
