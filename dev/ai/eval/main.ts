import { parseArgs } from 'node:util';

import { LOCALES } from '@sonaluna/domain';

import { createAiClient } from '../../../server/src/ai/client';
import { loadFilter } from '../../../server/src/privacy';
import { readStackConfig } from '../../stack/config';
import { fromRoot } from '../../stack/paths';
import { startLocalAi } from '../localModel';
import { startStandInAi } from '../standIn';
import { describeTrial, summarize } from './report';
import { EVAL_CASES, runTrial, type Trial } from './trial';

const { positionals: locales } = parseArgs({ allowPositionals: true });
const cases = EVAL_CASES.filter(({ locale }) => locales.length === 0 || locales.includes(locale));
if (cases.length === 0) throw new Error(`The languages are ${LOCALES.join(', ')}.`);

const config = readStackConfig(process.env, fromRoot('.data'));
const { AI_BASE_URL = '', AI_MODEL = 'default', AI_API_KEY, AI_REASONING_EFFORT } = config.env;
const start = {
  own: () => ({ baseUrl: AI_BASE_URL, model: AI_MODEL, stop: undefined }),
  local: () => startLocalAi(config),
  'stand-in': startStandInAi,
}[config.ai];

loadFilter();
const { baseUrl, model, stop } = await start();
const ai = createAiClient({
  baseUrl,
  model,
  apiKey: AI_API_KEY,
  reasoningEffort: AI_REASONING_EFFORT,
});
const trials: Trial[] = [];
for (const dream of cases) {
  console.log(`\n${trials.length + 1}/${cases.length} ${dream.text}`);
  const trial = await runTrial(ai, dream);
  console.log(describeTrial(trial));
  trials.push(trial);
}
await stop?.();

console.log(`\nModel: ${model}`);
console.table(summarize(trials));
if (config.ai === 'stand-in') console.log('For a real model, set DEV_AI=local or AI_BASE_URL.');
