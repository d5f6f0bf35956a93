import type { Chapter, ChapterTheme, Chart, Locale } from '@sonaluna/domain';
import { object } from 'yup';

import { briefPlacements } from '../ai/briefing';
import type { Commission } from '../ai/generate';
import { SHARED_RULES, LANGUAGE_NAMES } from '../ai/prompt';
import { headingField, jsonObject, jsonText, proseField } from '../ai/replyFormat';
import { pointsForTheme, THEMES } from './themes';

const PLACEMENT_TOKENS = 1600;

const FORMAT = {
  name: 'book_chapter',
  schema: jsonObject({
    title: jsonText('The title of the chapter, in a few words'),
    body: jsonText('The text of the chapter, in Markdown'),
  }),
};

/** A link's brackets would pass for a placeholder, and the app follows no link anyway. */
const withoutLinks = (markdown: string) =>
  markdown
    .replace(/!?\[([^[\]]*)\](?:\((?:[^()\n]|\([^()\n]*\))*\)|\[[^[\]]*\])/g, '$1')
    .replace(/^\[[^[\]]+\]: .*$/gm, '');

const replySchema = object({ title: headingField(), body: proseField() });

const instructionsFor = (language: string) =>
  `You write one chapter of the Book of Destiny, a personal narrative drawn from the reader's natal chart, for self-reflection. You get JSON: the chart's "placements" that bear on the chapter, with explanations.

Reply with one JSON object, every text in ${language}:
- "title": an evocative title of 2 to 6 words, with no chapter number.
- "body": about 300 words of Markdown, in three short sections under "##" headings. Name each placement that you draw on, explain it in your own words with an everyday example, and show how the placements work together. End with one question for reflection.

Rules:
${SHARED_RULES}
- Use no links, images, HTML or square brackets. You do not know the reader's name or gender.`;

export const commissionChapter = (
  theme: ChapterTheme,
  locale: Locale,
  chart: Chart,
): Commission<Pick<Chapter, 'title' | 'body'>> => ({
  prompt: {
    instructions: instructionsFor(LANGUAGE_NAMES[locale]),
    material: {
      locale,
      placements: briefPlacements(chart, pointsForTheme(theme, chart), locale, {
        tokens: PLACEMENT_TOKENS,
      }),
    },
    task: `Write the chapter on ${THEMES[theme].subject}.`,
  },
  format: FORMAT,
  maxTokens: 2000,
  reader: { chart, locale },
  read: (json) => {
    const { title, body } = replySchema.validateSync(json);
    return {
      title: title.replace(/^#+ /, ''),
      body: proseField().validateSync(withoutLinks(body)),
    };
  },
  proseOf: ({ title, body }) => ({ heading: title, passages: [body] }),
});
