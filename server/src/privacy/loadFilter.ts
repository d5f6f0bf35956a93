import { DEFAULT_LOCALE, DREAM_MAX_CHARACTERS } from '@sonaluna/domain';

import { filterDream } from './filterDream';
import { visibleWords } from './visibleWords';

const PLAIN = `Rose and my friend anna's Dr. Berg met at 5, then zorbek ran. Soñé que Luz se iba. O João não veio. `;
const DETAILS =
  'At 12 Oak Street or calle Mayor 4: a@example.com, a at b dot org, https://example.com/a, example.com, @anna, 555 0199. ';
const RUSSIAN = 'Катя Иванова и брат дима шли по улице Мира 5, а Вера звонила Олегу. ';
const CHINESE = '王小明和同事婷婷在中山路5号等陈医生，小周、迈克尔和欧阳娜说小明骑着一匹白马。';

// The engine compiles each pattern twice: for Latin-1 text, and for any other.
const SAMPLES = [PLAIN, DETAILS, PLAIN + DETAILS + RUSSIAN + CHINESE, CHINESE];
const ROUNDS = 3;

/** Reads the lexicon and runs every rule until it is compiled, so that the first dream does not wait. */
export const loadFilter = (): void => {
  for (let round = 0; round < ROUNDS; round += 1) {
    for (const sample of SAMPLES) {
      const text = sample.padEnd(DREAM_MAX_CHARACTERS, sample);
      visibleWords(text, filterDream({ text, locale: DEFAULT_LOCALE, hide: ['met', '等'] }).hidden);
    }
  }
};
