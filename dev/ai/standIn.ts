import type { Locale } from '@sonaluna/domain';

import type { BriefedPlacement } from '../../server/src/ai/briefing';
import { readStatements } from '../../server/src/ai/claims/claims';
import { NO_IMAGERY } from '../../server/src/ai/claims/mentions';
import type { Material } from '../../server/src/ai/prompt';
import { sentencesOf } from '../../server/src/ai/words';
import { choicesByMeaning, type DreamMaterial } from '../../server/src/dreams/prompt';
import { messageOf, serveChat, type ChatRequest, type RunningAi } from './chatServer';
import { STAND_IN_WORDS } from './standInWords';

const PHRASE_BREAK =
  /\[[^\]]*\]|[^\p{L}\p{N} '’-]|(?<!\p{L})(?:and|but|while|where|that|и|но|а|что|где|y|e|pero|mas|que|donde|onde)(?!\p{L})|梦[见到]/iu;
const ABOUT_DREAMING = /dream|снил|во сне|soñ|sueño|sonh|梦|昨/i;
const IMAGE_WORDS = { min: 3, max: 10 };

/** The dream's first phrase of some length that says nothing about a chart. */
const pickImage = (dream: string, locale: Locale) => {
  const segmenter = new Intl.Segmenter(locale, { granularity: 'word' });
  for (const phrase of dream.split(PHRASE_BREAK)) {
    const words = [...segmenter.segment(phrase)].filter(({ isWordLike }) => isWordLike);
    const image = phrase.slice(0, Math.min(words[IMAGE_WORDS.max]?.index ?? Infinity, 100)).trim();
    if (words.length < IMAGE_WORDS.min || ABOUT_DREAMING.test(image)) continue;
    const { claims, points, namesHouse } = readStatements(image, locale, NO_IMAGERY);
    if (claims.length + points.length === 0 && !namesHouse) return image;
  }
  return STAND_IN_WORDS[locale].wholeDream;
};

const sentences = (locale: Locale, ...parts: (string | undefined)[]) =>
  parts.filter(Boolean).join(locale === 'zh' ? '' : ' ');

const reading = ({ locale, placements, dream }: DreamMaterial) => {
  const words = STAND_IN_WORDS[locale];
  const image = pickImage(dream, locale);
  const meaning = ({ name, explanation = '' }: BriefedPlacement, notice: string) => ({
    dreamSymbol: image,
    placement: name,
    twoSentenceMeaning: sentences(
      locale,
      notice,
      words.meaning(image, name),
      sentencesOf(explanation)[0],
    ),
  });
  return {
    centralImage: image.charAt(0).toUpperCase() + image.slice(1),
    meanings: Object.fromEntries(
      choicesByMeaning(placements).map(({ key, choices: [first] }, at) => [
        key,
        first && meaning(first, at === 0 ? words.notice : ''),
      ]),
    ),
    questions: words.questions(image),
    needsSupport: false,
  };
};

const chapter = ({ locale, placements }: Material) => ({
  title: placements[0]?.name,
  body: placements
    .filter(({ explanation }) => explanation)
    .map(({ name, explanation }, at) => ({
      heading: name,
      fiveSentences:
        at === 0 ? `*${STAND_IN_WORDS[locale].notice}*\n\n${explanation}` : explanation,
    })),
});

/** A reading or a chapter made of the request's own material, which is its first line. */
export const standInAnswer = (request: Pick<ChatRequest, 'messages'>) => {
  const [line = ''] = messageOf(request, 'user').split('\n');
  const material = JSON.parse(line) as Material | DreamMaterial;
  return 'dream' in material ? reading(material) : chapter(material);
};

export const startStandInAi = (): Promise<RunningAi> =>
  serveChat('stand-in', (request) => ({ content: JSON.stringify(standInAnswer(request)) }));
