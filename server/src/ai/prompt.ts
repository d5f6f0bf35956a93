import type { Locale } from '@sonaluna/domain';

import type { BriefedPlacement } from './briefing';
import type { AiMessage } from './client';

export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  ru: 'Russian',
  zh: 'Simplified Chinese',
  es: 'Spanish',
  'pt-BR': 'Brazilian Portuguese',
};

// Small models drift into the language that they read last, so the last words are in the right one.
const LAST_WORDS: Record<Locale, string> = {
  en: 'Write in English and address the reader as "you".',
  ru: 'Пишите по-русски и обращайтесь к читателю на «вы».',
  zh: '请用简体中文写作，用“你”称呼读者。',
  es: 'Escribe en español y trata de tú a quien lee.',
  'pt-BR': 'Escreva em português do Brasil e trate quem lê por "você".',
};

/** Rules that hold for readings and chapters alike. */
export const SHARED_RULES = `- Be warm and plain. Offer possibilities ("may", "perhaps"). Predict nothing, diagnose nothing, and give no medical, legal or financial advice.
- The placements are all that is known of the chart. Name each exactly as given, and add no detail that it lacks. Their explanations are background: never copy them.`;

/** What the model writes from. */
export type Material = { locale: Locale; placements: BriefedPlacement[] };

export type Prompt = { instructions: string; material: Material; task: string };

/**
 * The material goes as one line of JSON, so no dream can end its quotation, and with `<` escaped,
 * so none can spell a model's own turn markers.
 */
export const toMessages = (
  { instructions, material, task }: Prompt,
  corrections: string[] = [],
): AiMessage[] => [
  { role: 'system', content: instructions },
  {
    role: 'user',
    content: [
      JSON.stringify(material).replaceAll('<', '\\u003c'),
      task,
      ...corrections,
      LAST_WORDS[material.locale],
    ].join('\n\n'),
  },
];
