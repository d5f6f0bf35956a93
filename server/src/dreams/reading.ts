import { BODIES, type Body, type Chart, type DreamInterpretation } from '@sonaluna/domain';
import { array, mixed, object, ValidationError } from 'yup';

import type { Reader } from '../ai/checks';
import { readStatements } from '../ai/claims/claims';
import { imageryOf } from '../ai/claims/mentions';
import type { Commission } from '../ai/generate';
import { headingField, jsonObject, jsonText, proseField } from '../ai/replyFormat';
import { dreamPrompt, READING_ITEMS, type DreamToRead } from './prompt';

export type Reading = Omit<DreamInterpretation, 'id' | 'createdAt' | 'status'>;

const { min, max } = READING_ITEMS;

const jsonList = (items: object) => ({ type: 'array', minItems: min, maxItems: max, items });

const FORMAT = {
  name: 'dream_reading',
  schema: jsonObject({
    centralImage: jsonText('The central image of the dream, in a few of its own words'),
    meanings: jsonList(
      jsonObject({
        // Never shown. Writing it first keeps the model on the dream.
        dreamSymbol: jsonText('One thing seen in the dream'),
        body: { ...jsonText('The natal body that this meaning draws on'), enum: BODIES },
        // Small models heed a length in the key, and ramble past one in the prompt.
        twoSentenceMeaning: jsonText('A possible meaning that links the dream to that placement'),
      }),
    ),
    questions: jsonList(jsonText('An open question for reflection')),
    needsSupport: {
      type: 'boolean',
      description: 'False unless the writer speaks of harming themselves in waking life',
    },
  }),
};

// Not every server enforces the schema, so a meaning may come as bare text that names its body.
const meaningSchema = object({ body: mixed().nullable(), meaning: proseField() })
  .transform((value: unknown) => (typeof value === 'string' ? { meaning: value } : value))
  .from('text', 'meaning')
  .from('twoSentenceMeaning', 'meaning')
  .required();

const replySchema = object({
  centralImage: headingField(),
  meanings: array(meaningSchema).required().min(min).max(max),
  questions: array(proseField()).required().min(min).max(max),
  needsSupport: mixed().nullable(),
});

/** The chip must open what the text speaks of, so the text outranks the model's own label. */
const linkedBody = (label: unknown, text: string, { locale, imagery }: Required<Reader>): Body => {
  const labelled = BODIES.find((body) => typeof label === 'string' && body === label.toLowerCase());
  const named = readStatements(text, locale, imagery).points.flatMap((point) =>
    BODIES.filter((body) => body === point),
  );
  const body = named.find((one) => one === labelled) ?? named[0] ?? labelled;
  if (!body) throw new ValidationError('A meaning draws on no placement');
  return body;
};

export const commissionReading = (toRead: DreamToRead, chart: Chart): Commission<Reading> => {
  const reader = { chart, locale: toRead.locale, imagery: imageryOf(toRead.dream) };
  return {
    prompt: dreamPrompt(toRead, chart),
    format: FORMAT,
    maxTokens: 1200,
    reader,
    read: (json) => {
      const { centralImage, meanings, questions, needsSupport } = replySchema.validateSync(json);
      return {
        // Small models take "image" for a file name.
        centralImage: centralImage.replace(/\.(jpe?g|png)$/, '').replaceAll('_', ' '),
        meanings: meanings.map(({ meaning }) => meaning),
        linkedBodies: meanings.map(({ body, meaning }) => linkedBody(body, meaning, reader)),
        questions,
        needsSupport: needsSupport === true,
      };
    },
    proseOf: ({ centralImage, meanings, questions }) => ({
      heading: centralImage,
      passages: [...meanings, ...questions],
    }),
  };
};
