import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { CHARACTERS_FILE } from '../../server/src/privacy/lexicon/chinese';
import { graphFile } from '../../server/src/privacy/lexicon/wordGraph';
import { buildChineseLexicon } from './chinese';
import { buildCharacters } from './chineseCharacters';
import { readCedict, readJieba } from './chineseSources';
import { buildLatinLexicon } from './latin';
import { packGraph } from './packGraph';
import { buildRussianLexicon } from './russian';

const buildChinese = async () => {
  const [headwords, counted] = [await readCedict(), readJieba()];
  const characters = buildCharacters(headwords, counted);
  writeFileSync(CHARACTERS_FILE, JSON.stringify(characters));
  return buildChineseLexicon(headwords, counted, characters);
};

const BUILDERS = {
  en: () => buildLatinLexicon('en'),
  es: () => buildLatinLexicon('es'),
  pt: () => buildLatinLexicon('pt'),
  ru: buildRussianLexicon,
  zh: buildChinese,
};

const chosen = process.argv.slice(2);
const unknown = chosen.find((language) => !Object.hasOwn(BUILDERS, language));
if (unknown) throw new Error(`"${unknown}" is not one of ${Object.keys(BUILDERS).join(', ')}`);

mkdirSync(dirname(CHARACTERS_FILE), { recursive: true });
for (const [language, build] of Object.entries(BUILDERS)) {
  if (chosen.length > 0 && !chosen.includes(language)) continue;
  const words = await build();
  const packed = brotliCompressSync(packGraph(words));
  writeFileSync(graphFile(language), packed);
  console.log(`${language}: ${words.size} words in ${Math.round(packed.length / 1024)} KB`);
}
