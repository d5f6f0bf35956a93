import { AI_TIMEOUT_MS, SECOND_MS } from '@sonaluna/domain';

import type { Fault } from '../../../server/src/ai/checks';
import type { Trial } from './trial';

const firstReplyHas = ({ tries }: Trial, kind: Fault['kind']) =>
  tries.find(({ value }) => value)?.faults.some((fault) => fault.kind === kind);

const MEASURES: Record<string, (trial: Trial) => boolean> = {
  'Valid reading': ({ valid }) => valid,
  'Valid at the first try': ({ tries }) => tries[0]?.faults.length === 0,
  'Right language': (trial) => firstReplyHas(trial, 'language') === false,
  'Image found in the dream': ({ imageFromDream }) => imageFromDream,
  'Every meaning names its body': ({ namesPlacements }) => namesPlacements,
  'Contradicts the chart': (trial) => firstReplyHas(trial, 'chart') === true,
  'Shows a placeholder': (trial) => firstReplyHas(trial, 'placeholder') === true,
  "Model's support flag right": ({ supportRight }) => supportRight,
  [`Valid within ${AI_TIMEOUT_MS / SECOND_MS} s`]: ({ inTime }) => inTime,
};

/** A row for each measure, with a column for each language and one for all. */
export const summarize = (trials: Trial[]) => {
  const columns = [...new Set(trials.map(({ locale }) => locale)), 'all'];
  const share = (column: string, passes: (trial: Trial) => boolean) => {
    const some = trials.filter(({ locale }) => column === 'all' || column === locale);
    return `${some.filter(passes).length}/${some.length}`;
  };
  return Object.fromEntries(
    Object.entries(MEASURES).map(([name, passes]) => [
      name,
      Object.fromEntries(columns.map((column) => [column, share(column, passes)])),
    ]),
  );
};

export const describeTrial = ({ tries, valid, ms }: Trial): string =>
  [
    ...tries.flatMap(({ text, value, faults }, at) => [
      `  Try ${at + 1}: ${value?.centralImage ?? text}`,
      ...(value?.meanings.map((text, index) => `    ${value.linkedBodies[index]}: ${text}`) ?? []),
      ...(value?.questions.map((question) => `    ? ${question}`) ?? []),
      ...faults.map(({ kind, correction }) => `    Refused (${kind}): ${correction}`),
    ]),
    `  ${valid ? 'Valid' : 'Failed'} after ${Math.round(ms / SECOND_MS)} s`,
  ].join('\n');
