import { ASPECT_TONES, type Wording } from '@sonaluna/domain';
import type { TFunction } from 'i18next';

import {
  isBody,
  type AspectSubject,
  type ChartKind,
  type HouseSubject,
  type PointSubject,
} from '../../wheel/subjects';

export type Passage = { lead?: string; text: string };

type Voice = {
  point: (subject: PointSubject) => string;
  inSign: (subject: PointSubject) => string;
  /** Nothing for an angle, or without a birth time. */
  inHouse: (subject: PointSubject) => string | undefined;
  house: (subject: HouseSubject) => string;
  aspect: (subject: AspectSubject) => string;
  aspectSummary: (subject: AspectSubject) => string;
};

/** The birth chart's texts describe a character, so a lunar return has its own, about a month. */
export const VOICES: Record<ChartKind, (wording: Wording, t: TFunction) => Voice> = {
  natal: (wording) => ({
    point: ({ point }) => wording.pointText(point),
    inSign: ({ point, sign }) => wording.placementText(point, sign),
    inHouse: ({ point, house }) =>
      house && isBody(point) ? wording.bodyInHouseText(point, house) : undefined,
    house: ({ house, sign }) => wording.houseText(house, sign),
    aspect: wording.aspectText,
    aspectSummary: wording.aspectSummary,
  }),

  lunarReturn: (wording, t) => ({
    point: ({ point }) =>
      t('chart.lunarReturn.point', {
        theme: t(`chart.lunarReturn.themes.${point}`),
      }),
    inSign: ({ sign }) =>
      t('chart.lunarReturn.inSign', { manner: t(`chart.lunarReturn.manners.${sign}`) }),
    inHouse: ({ house }) =>
      house && t('chart.lunarReturn.inHouse', { topic: wording.houseTopic(house) }),
    house: ({ sign }) =>
      t('chart.lunarReturn.house', { manner: t(`chart.lunarReturn.manners.${sign}`) }),
    aspect: ({ a, b, type }) =>
      t(`chart.lunarReturn.aspects.${ASPECT_TONES[type]}.text`, {
        first: t(`chart.lunarReturn.themes.${a}`),
        second: t(`chart.lunarReturn.themes.${b}`),
      }),
    aspectSummary: ({ type }) => t(`chart.lunarReturn.aspects.${ASPECT_TONES[type]}.summary`),
  }),
};
