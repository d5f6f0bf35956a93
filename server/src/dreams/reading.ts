import { BODIES, type Body, type Chart, type DreamInterpretation } from '@sonaluna/domain';
import { array, mixed, object, ValidationError } from 'yup';

import type { BriefedPlacement } from '../ai/briefing';
import type { Reader } from '../ai/checks';
import { readStatements } from '../ai/claims/claims';
import { imageryOf } from '../ai/claims/mentions';
import type { Commission } from '../ai/generate';
import { headingField, jsonList, jsonObject, jsonText, proseField } from '../ai/replyFormat';
import { choicesByMeaning, dreamPrompt, type DreamToRead } from './prompt';

export type Reading = Omit<DreamInterpretation, 'id' | 'createdAt' | 'status'>;

const FEWEST_ITEMS = 2;
const MOST_ITEMS = 4;
/** With room for one more, small models turn the next instruction, on self-harm, into a question. */
const QUESTIONS_ASKED_FOR = 3;

// The first two fields are never shown. Having just written them, the model keeps to both.
const meaningFormat = (choices: BriefedPlacement[]) =>
  jsonObject({
    dreamSymbol: jsonText('One thing seen in the dream'),
    placement: {
      ...jsonText('The natal placement that this meaning draws on'),
      enum: choices.map(({ name }) => name),
    },
    // Small models heed a length in the key, and ramble past one in the prompt.
    twoSentenceMeaning: jsonText('A possible meaning that links the dream to that placement'),
  });

const formatFor = (placements: BriefedPlacement[]) => ({
  name: 'dream_reading',
  schema: jsonObject({
    centralImage: jsonText('The central image of the dream, in a few of its own words'),
    meanings: jsonObject(
      Object.fromEntries(
        choicesByMeaning(placements).map(({ key, choices }) => [key, meaningFormat(choices)]),
      ),
    ),
    questions: jsonList(jsonText('An open question for reflection'), {
      min: FEWEST_ITEMS,
      max: QUESTIONS_ASKED_FOR,
    }),
    needsSupport: {
      type: 'boolean',
      description: 'False unless the writer speaks of harming themselves in waking life',
    },
  }),
});

// Not every server enforces the schema, so meanings may come as a list, or as bare texts.
const meaningSchema = object({ placement: mixed().nullable(), meaning: proseField() })
  .transform((value: unknown) => (typeof value === 'string' ? { meaning: value } : value))
  .from('body', 'placement')
  .from('text', 'meaning')
  .from('twoSentenceMeaning', 'meaning')
  .required();

const replySchema = object({
  centralImage: headingField(),
  meanings: array(meaningSchema)
    .transform((value: unknown) => (value instanceof Object ? Object.values(value) : value))
    .required()
    .min(FEWEST_ITEMS)
    .max(MOST_ITEMS),
  questions: array(proseField()).required().min(FEWEST_ITEMS).max(MOST_ITEMS),
  needsSupport: mixed().nullable(),
});

/** The chip must open what the text speaks of, so the text outranks the model's own label. */
const linkedBody = (label: unknown, text: string, reader: Required<Reader>): Body => {
  const labelled = BODIES.find((body) => body === String(label).toLowerCase());
  const named = readStatements(text, reader.locale, reader.imagery).points.flatMap((point) =>
    BODIES.filter((body) => body === point),
  );
  const body = named.find((one) => one === labelled) ?? named[0] ?? labelled;
  if (!body) throw new ValidationError('A meaning draws on no placement');
  return body;
};

export const commissionReading = (toRead: DreamToRead, chart: Chart): Commission<Reading> => {
  const reader = { chart, locale: toRead.locale, imagery: imageryOf(toRead.dream) };
  const prompt = dreamPrompt(toRead, chart);
  const { placements } = prompt.material;
  const bodyOf = (label: unknown) => placements.find(({ name }) => name === label)?.body ?? label;
  return {
    prompt,
    format: formatFor(placements),
    maxTokens: 1200,
    reader,
    read: (json) => {
      const { centralImage, meanings, questions, needsSupport } = replySchema.validateSync(json);
      if (placements.some(({ name, sign }) => sign && centralImage.includes(name)))
        throw new ValidationError('The image is taken from the chart');
      return {
        // Small models take "image" for a file name.
        centralImage: centralImage.replace(/\.(jpe?g|png)$/, '').replaceAll('_', ' '),
        meanings: meanings.map(({ meaning }) => meaning),
        linkedBodies: meanings.map(({ placement, meaning }) =>
          linkedBody(bodyOf(placement), meaning, reader),
        ),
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
