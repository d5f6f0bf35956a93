import { ASPECT_ANGLES, formatArc, formatDegreeInSign, SIGN_DEGREES } from '@sonaluna/domain';
import { useTranslation } from 'react-i18next';

import { isBody, type AspectSubject, type PointSubject, type Subject } from '../../wheel/subjects';
import { useLocale } from '../useLocale';

type Part = string | false | undefined;

const dotted = (parts: Part[]) => parts.filter(Boolean).join(' · ');

// Minutes would claim a precision that an unknown birth time cannot give.
const roughly = (degrees: number) => `≈${Math.floor(degrees)}°`;

const degree = ({ longitude, approximate }: PointSubject) =>
  approximate ? roughly(longitude % SIGN_DEGREES) : formatDegreeInSign(longitude);

const orb = (aspect: AspectSubject) => (aspect.approximate ? roughly : formatArc)(aspect.orb);

/** The names and figures of a chart's subjects, the same in every row, chip and sheet. */
export const useChartLabels = () => {
  const { t } = useTranslation();
  const { wording } = useLocale();

  // With two signs named, a bare degree would not say which of them it is in.
  const clearDegree = (point: PointSubject) =>
    point.possibleSigns
      ? t('chart.atNoon', { sign: wording.signName(point.sign), degree: degree(point) })
      : degree(point);

  const title = (subject: Subject): string => {
    if (subject.kind === 'aspect') return wording.aspectTitle(subject);
    if (subject.kind === 'house') return wording.houseTopic(subject.house);
    const { point, sign, possibleSigns } = subject;
    return possibleSigns && isBody(point)
      ? wording.eitherSignTitle(point, possibleSigns)
      : wording.placementTitle(point, sign);
  };

  const remarks = (subject: PointSubject | AspectSubject): Part[] => [
    subject.kind === 'point' && subject.retrograde && t('chart.retrograde.name'),
    subject.approximate && t('chart.approximate.name'),
  ];

  const facts = (subject: Subject): Part[] => {
    if (subject.kind === 'house') {
      const { house, sign, start } = subject;
      return [wording.houseName(house), `${wording.signName(sign)} ${formatDegreeInSign(start)}`];
    }
    if (subject.kind === 'aspect')
      return [
        `${ASPECT_ANGLES[subject.type]}°`,
        t('chart.orb.value', { orb: orb(subject) }),
        ...remarks(subject),
      ];
    return [
      clearDegree(subject),
      subject.house && wording.houseName(subject.house),
      ...remarks(subject),
    ];
  };

  return {
    title,
    orb,
    degree: (point: PointSubject) =>
      point.possibleSigns ? `(${clearDegree(point)})` : degree(point),
    details: (subject: Subject) => dotted(facts(subject)),
    /** A row's visible words in their order, for voice control, and then what its marks mean. */
    spoken: (subject: PointSubject | AspectSubject, visible: Part[]) =>
      [...visible, ...remarks(subject)].filter(Boolean).join(', '),
    titleWithHouse: (point: PointSubject) =>
      dotted([title(point), point.house && wording.houseName(point.house)]),
    signs: ({ sign, possibleSigns }: PointSubject) => {
      if (!possibleSigns) return wording.signName(sign);
      const [first, second] = possibleSigns.map(wording.signName);
      return t('chart.eitherSign', { first, second });
    },
  };
};
