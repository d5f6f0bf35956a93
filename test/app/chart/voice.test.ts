import { LOCALES, wordingFor } from '@sonaluna/domain';
import { expect, it } from 'vitest';

import { VOICES } from '../../../app/src/helpers/hooks/chart/voice';
import { createI18n } from '../../../app/src/helpers/i18n';
import { subjectsOf } from '../../../app/src/helpers/wheel/subjects';
import { SAMPLE_PROFILE } from '../../../dev/sampleProfile';
import { castMomentChart } from '../../../server/src/calendar/momentChart';

const { bodies, angles, houses, aspects } = subjectsOf(
  castMomentChart(SAMPLE_PROFILE, '2027-01-07T11:57:00Z'),
);

const everyText = (kind, locale): string[] => {
  const voice = VOICES[kind](wordingFor(locale), createI18n(locale).t);
  return [
    ...[...bodies, ...angles].flatMap((point) => [voice.point(point), voice.inSign(point)]),
    ...bodies.map(voice.inHouse),
    ...houses.map(voice.house),
    ...aspects.flatMap((aspect) => [voice.aspect(aspect), voice.aspectSummary(aspect)]),
  ];
};

it.each(LOCALES)('a lunar return has whole sentences of its own in %s', (locale) => {
  const natal = everyText('natal', locale).join(' ');
  const texts = everyText('lunarReturn', locale);
  expect(texts.filter((text) => natal.includes(text) || /{{|lunarReturn/.test(text))).toEqual([]);
});

it('a lunar return never speaks of the birth', () => {
  expect(everyText('lunarReturn', 'en').join(' ')).not.toMatch(/birth|born|generation|your age/);
});
