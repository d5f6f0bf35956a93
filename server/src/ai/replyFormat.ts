import { textField, tidyText } from '@sonaluna/domain';

import { sentencesOf } from './words';

/** Strict servers want every property required and no other allowed. */
export const jsonObject = (properties: Record<string, object>) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

export const jsonList = (items: object, { min, max }: { min: number; max: number }) => ({
  type: 'array',
  minItems: min,
  maxItems: max,
  items,
});

export const jsonText = (description: string) => ({ type: 'string', description });

/** Text with at least one letter in it. */
export const proseField = () =>
  textField()
    .transform((value: unknown) => (typeof value === 'string' ? tidyText(value) : value))
    .required()
    .matches(/\p{L}/u);

const HEADING_MAX_CHARACTERS = 200;

/** Shown in large type. When a small model runs on, only its first sentence is kept. */
export const headingField = () =>
  proseField()
    .transform((value: unknown) => (typeof value === 'string' ? value.replace(/^#+ /, '') : value))
    .transform((value: unknown) =>
      typeof value === 'string' && value.length > HEADING_MAX_CHARACTERS
        ? sentencesOf(value)[0]
        : value,
    )
    .max(HEADING_MAX_CHARACTERS);

const parseJson = (text: string): unknown => {
  try {
    // yup takes a key such as `constructor` for a field of its schema, and throws.
    return JSON.parse(text, (key, value: unknown) => (key in Object.prototype ? undefined : value));
  } catch {
    return undefined;
  }
};

/** The JSON object of a reply, which may follow the model's thoughts or sit in a code fence. */
export const findJson = (reply: string): unknown => {
  const answer = reply.replace(/^[\s\S]*?<\/think(?:ing)?>/, '');
  return (
    parseJson(reply) ?? parseJson(answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1))
  );
};
