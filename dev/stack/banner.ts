import { isLoopback } from '../listen';
import type { StackConfig } from './config';
import type { StackUrls } from './startStack';

const aiLines = ({ ai, env }: StackConfig, command: string) =>
  ({
    'stand-in': [
      'No AI is connected, so a stand-in writes the readings. For real ones:',
      `  DEV_AI=local ${command}   runs an open model on this computer`,
      `  AI_BASE_URL=… AI_MODEL=… ${command}   uses any OpenAI-compatible server`,
    ],
    local: ['An open model on this computer writes the readings.'],
    own: [
      'The server at AI_BASE_URL writes the readings.',
      ...(env.AI_MODEL ? [] : ['If it holds several models, name one in AI_MODEL.']),
    ],
  })[ai];

export const banner = (config: StackConfig, urls: StackUrls, command: string): string =>
  [
    '',
    `  Sonaluna        ${urls.url}`,
    `  Inbox and desk  ${urls.deskUrl}`,
    '',
    ...aiLines(config, command),
    ...(isLoopback(config.host)
      ? []
      : ['', 'The API and the test store are open to your local network. The desk is not.']),
    '',
    'Ready. Sign-in codes are printed here. Ctrl-C stops everything.',
  ].join('\n');

export const usage = (command: string, dataDir: string): string =>
  `${command} runs Sonaluna with a local database, inbox and test store.
It takes no arguments; settings come from the environment, as in PORT=8080 ${command}

  PORT                    3000 by default; the inbox takes the next one
  DATA_DIR                ${dataDir} by default
  DEV_AI=local            an open model on this computer writes the readings
  AI_BASE_URL, AI_MODEL   any OpenAI-compatible server writes them`;
