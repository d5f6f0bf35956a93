import type { Chart, Locale } from '@sonaluna/domain';

import { hasPlaceholder } from '../privacy';
import { chartFacts } from './chartFacts';
import { readStatements } from './claims/claims';
import { findContradictions } from './claims/contradictions';
import { NO_IMAGERY, type Imagery } from './claims/mentions';
import { isWrittenIn } from './language';
import { LANGUAGE_NAMES } from './prompt';

/** `correction` is for the model's second try and stays out of the log. */
export type Fault = { kind: 'shape' | 'language' | 'placeholder' | 'chart'; correction: string };

/** A heading is too short to tell its language, and may be in the dream's own words. */
export type Prose = { heading: string; passages: string[] };

export type Reader = { chart: Chart; locale: Locale; imagery?: Imagery };

export const findFaults = (
  { heading, passages }: Prose,
  { chart, locale, imagery = NO_IMAGERY }: Reader,
): Fault[] => {
  const faults: Fault[] = [];
  const texts = [heading, ...passages];
  if (heading.includes('://')) faults.push({ kind: 'shape', correction: 'Write words, no links.' });
  if (!isWrittenIn(locale, passages)) {
    const correction = `Every text in your reply must be in ${LANGUAGE_NAMES[locale]}.`;
    faults.push({ kind: 'language', correction });
  }
  if (texts.some(hasPlaceholder)) {
    faults.push({ kind: 'placeholder', correction: 'Write no words in square brackets.' });
  }
  const facts = chartFacts(chart);
  const untrue = texts.flatMap((text) =>
    findContradictions(readStatements(text, locale, imagery), facts),
  );
  if (untrue.length > 0) {
    const correction = `Keep to the placements as given. Do not mention: ${[...new Set(untrue)].join('; ')}.`;
    faults.push({ kind: 'chart', correction });
  }
  return faults;
};
