import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartKind, Subject, Subjects } from '../../../helpers/wheel/subjects';
import { Footnote } from '../../feedback/SmallPrint';
import { ListCard } from '../../layouts/Boxes';
import { AspectColumns, AspectRow } from './AspectRow';
import { PlacementRow } from './PlacementRow';
import { Segments } from './Segments';
import { SubjectRow } from './SubjectRow';

type ListProps = { subjects: Subjects; kind: ChartKind; onChoose: (subject: Subject) => void };

const Placements = ({ subjects: { bodies, angles }, onChoose }: ListProps) => {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        {bodies.map((body) => (
          <PlacementRow key={body.point} body={body} onPress={() => onChoose(body)} />
        ))}
      </ListCard>
      {bodies.some(({ retrograde }) => retrograde) && (
        <Footnote icon="rotate-ccw" text={t('chart.retrograde.key')} />
      )}
      {angles.length > 0 && (
        <ListCard>
          {angles.map((angle) => (
            <SubjectRow key={angle.point} subject={angle} onChoose={onChoose} />
          ))}
        </ListCard>
      )}
    </>
  );
};

const Houses = ({ subjects, onChoose }: ListProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Footnote icon="info" text={t('chart.lists.housesHint')} />
      <ListCard>
        {subjects.houses.map((subject) => (
          <SubjectRow key={subject.house} subject={subject} onChoose={onChoose} />
        ))}
      </ListCard>
    </>
  );
};

const Aspects = ({ subjects, ...row }: ListProps) => {
  const { t } = useTranslation();
  return (
    <>
      <Footnote icon="info" text={t('chart.lists.aspectsHint')} />
      <ListCard>
        <AspectColumns />
        {subjects.aspects.map((aspect) => (
          <AspectRow key={`${aspect.a}-${aspect.b}`} aspect={aspect} {...row} />
        ))}
      </ListCard>
    </>
  );
};

const LISTS = { placements: Placements, houses: Houses, aspects: Aspects };
const NAMES = ['placements', 'houses', 'aspects'] as const;

export const ChartLists = memo((props: ListProps) => {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState<keyof typeof LISTS>('placements');
  const names = NAMES.filter((name) => name !== 'houses' || props.subjects.houses.length > 0);
  // The birth time can be removed while the houses are open.
  const shown = names.includes(wanted) ? wanted : 'placements';
  const List = LISTS[shown];

  return (
    <>
      <Segments
        options={names.map((value) => ({ value, label: t(`chart.lists.${value}`) }))}
        value={shown}
        onChange={setWanted}
      />
      <List {...props} />
    </>
  );
});
