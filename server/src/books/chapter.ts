import type { Chapter, ChapterTheme, Chart, Locale } from '@sonaluna/domain';
import { mixed, object } from 'yup';

import { briefPlacements } from '../ai/briefing';
import type { Commission } from '../ai/generate';
import { SHARED_RULES, LANGUAGE_NAMES } from '../ai/prompt';
import { headingField, jsonList, jsonObject, jsonText, proseField } from '../ai/replyFormat';
import { pointsForTheme, THEMES } from './themes';

const PLACEMENT_TOKENS = 1600;
const SECTIONS = 3;
const BREAK_AFTER_PARAGRAPH = /\n\n(?<!^#.*\n\n)/m;

const FORMAT = {
  name: 'book_chapter',
  schema: jsonObject({
    title: jsonText('The title of the chapter, in a few words'),
    // Asked for one long text, a small model may never end it.
    body: jsonList(
      jsonObject({
        heading: jsonText('The heading of a section'),
        fiveSentences: jsonText('The text of the section'),
      }),
      { min: SECTIONS, max: SECTIONS },
    ),
    question: jsonText('One question for reflection'),
  }),
};

/** A link's brackets would pass for a placeholder, and the app follows no link anyway. */
const withoutLinks = (markdown: string) =>
  markdown
    .replace(/!?\[([^[\]]*)\](?:\((?:[^()\n]|\([^()\n]*\))*\)|\[[^[\]]*\])/g, '$1')
    .replace(/^\[[^[\]]+\]: .*$/gm, '');

const toPassage = (text: unknown) =>
  proseField().validateSync(withoutLinks(proseField().validateSync(text)));

const sectionSchema = object({ heading: headingField(), fiveSentences: proseField() }).required();

const toMarkdown = (section: unknown) => {
  const { heading, fiveSentences } = sectionSchema.validateSync(section);
  return `## ${heading}\n\n${fiveSentences}`;
};

const replySchema = object({
  title: headingField(),
  body: mixed<string | unknown[]>(),
  question: proseField().optional(),
});

const instructionsFor = (language: string) =>
  `You write one chapter of the Book of Destiny, a personal narrative drawn from the reader's natal chart, for self-reflection. You get JSON: the chart's "placements" that bear on the chapter, with explanations.

Reply with one JSON object, every text in ${language}:
- "title": an evocative title of 2 to 6 words, with no chapter number.
- "body": a list of ${SECTIONS} sections. Each has a "heading" of a few words, and a paragraph in "fiveSentences" that names the placements it draws on and explains them in your own words, with an everyday example. The last shows how the placements work together.
- "question": one short question for reflection.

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
    const { title, body, question } = replySchema.validateSync(json);
    // Not every server enforces the schema, so the body may come as one text.
    const text = Array.isArray(body) ? body.map(toMarkdown).join('\n\n') : body;
    return { title, body: (question ? [text, question] : [text]).map(toPassage).join('\n\n') };
  },
  proseOf: ({ title, body }) => ({ heading: title, passages: body.split(BREAK_AFTER_PARAGRAPH) }),
});
