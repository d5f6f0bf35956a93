import { fold } from '../../server/src/privacy/text/fold';
import { sourceFile, sourcePackage } from './sources';

type Reader = { seqTransformDictionaryEntries: () => Iterable<{ word: string }[]> };
type HunspellReader = {
  HunspellReader: { createFromFiles: (affixes: string, words: string) => Promise<Reader> };
};

type Spelling = { words: Set<string>; verbs: Set<string> };

const LOWER_CASE_WORD = /^\p{Ll}+$/u;
const GERUND = /(?:ando|endo|indo)$/;
const PAST = /(?:ó|aban?|ían?|ron|ou|eu|iu|avam?|iam?|ram)$/;
const PRESENT = /(?<![ai]d)[ae]$/;

/** Every lower-case form of Hunspell dictionaries, with the Spanish or Portuguese verbs among them. */
export const readSpelling = async (...dictionaries: string[]): Promise<Spelling> => {
  const { HunspellReader } = await sourcePackage<HunspellReader>('hunspell-reader');
  const words = new Set<string>();
  const verbs = new Set<string>();
  const presentForms = new Set<string>();
  const otherWords = new Set<string>();

  for (const dictionary of dictionaries) {
    const reader = await HunspellReader.createFromFiles(
      sourceFile(`${dictionary}/index.aff`),
      sourceFile(`${dictionary}/index.dic`),
    );
    for (const entry of reader.seqTransformDictionaryEntries()) {
      const forms = entry.map(({ word }) => word).filter((word) => LOWER_CASE_WORD.test(word));
      const isVerb = forms.length > 10 && forms.some((form) => GERUND.test(form));
      for (const form of forms) {
        const word = fold(form);
        words.add(word);
        if (!isVerb) otherWords.add(word);
        else if (PAST.test(form)) verbs.add(word);
        else if (PRESENT.test(form)) presentForms.add(word);
      }
    }
  }

  for (const form of presentForms) if (!otherWords.has(form)) verbs.add(form);
  return { words, verbs };
};
