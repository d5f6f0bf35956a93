import { useTranslation } from 'react-i18next';

import {
  bodiesOf,
  type ChartKind,
  type PointSubject,
  type Subject,
  type Subjects,
} from '../../wheel/subjects';
import { useLocale } from '../useLocale';
import { useChartVoice } from './useChartVoice';
import type { Passage } from './voice';

const passage = (text: string | false | undefined, lead?: string): Passage[] =>
  text ? [{ lead, text }] : [];

export const useExplanation = (
  subject: Subject,
  subjects: Subjects,
  kind: ChartKind,
): Passage[] => {
  const { t } = useTranslation();
  const { wording } = useLocale();
  const voice = useChartVoice(kind);

  const inSigns = (point: PointSubject) =>
    point.possibleSigns?.flatMap((sign) =>
      passage(
        voice.inSign({ ...point, sign }),
        t('chart.sheet.ifSign', { sign: wording.signName(sign) }),
      ),
    ) ?? passage(voice.inSign(point), t('chart.sheet.sign'));

  if (subject.kind === 'house') {
    const isEmpty = bodiesOf(subjects, subject).length === 0;
    return [...passage(voice.house(subject)), ...passage(isEmpty && t('chart.sheet.emptyHouse'))];
  }

  const doubt = passage(
    subject.approximate && t('chart.approximate.text'),
    t('chart.approximate.lead'),
  );
  if (subject.kind === 'aspect') return [...passage(voice.aspect(subject)), ...doubt];

  return [
    ...passage(voice.point(subject)),
    ...passage(subject.possibleSigns && t('chart.sheet.twoSigns')),
    ...inSigns(subject),
    ...passage(voice.inHouse(subject), t('chart.sheet.house')),
    ...passage(subject.retrograde && t('chart.retrograde.text'), t('chart.retrograde.lead')),
    ...doubt,
  ];
};
