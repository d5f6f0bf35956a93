import type { Aspect, ChartPoint, House, Sign } from '@sonaluna/domain';

import { bodiesOf, joins, partnerOf, type Subject, type Subjects } from './subjects';

/** What stays lit on the wheel while the rest fades. */
export type Highlight = {
  chosen: ChartPoint[];
  points: ChartPoint[];
  aspects: Aspect[];
  signs: Sign[];
  house?: House;
};

export const highlightOf = (subjects: Subjects, subject: Subject): Highlight => {
  if (subject.kind === 'point') {
    const { point, sign, possibleSigns, house } = subject;
    const aspects = subjects.aspects.filter((aspect) => joins(aspect, point));
    const points = [point, ...aspects.map((aspect) => partnerOf(aspect, point))];
    return { chosen: [point], points, aspects, signs: possibleSigns ?? [sign], house };
  }

  const bodies = bodiesOf(subjects, subject);
  const points = bodies.map(({ point }) => point);
  return subject.kind === 'house'
    ? { chosen: [], points, aspects: [], signs: [subject.sign], house: subject.house }
    : { chosen: points, points, aspects: [subject], signs: bodies.map(({ sign }) => sign) };
};
