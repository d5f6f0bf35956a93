import { textField, tidyText } from '@sonaluna/domain';

/** Strict servers want every property required and no other allowed. */
export const jsonObject = (properties: Record<string, object>) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

export const jsonText = (description: string) => ({ type: 'string', description });

/** Text with at least one letter in it. */
export const proseField = () =>
  textField()
    .transform((value: unknown) => (typeof value === 'string' ? tidyText(value) : value))
    .required()
    .matches(/\p{L}/u);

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
