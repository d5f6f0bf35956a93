import type { ChartPoint } from '@sonaluna/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  joins,
  type ChartKind,
  type Subject,
  type Subjects,
} from '../../../helpers/wheel/subjects';
import { Button } from '../../buttons/Button';
import { Divided } from '../../layouts/Boxes';
import { AspectColumns, AspectRow } from '../lists/AspectRow';

type PointAspectsProps = {
  point: ChartPoint;
  subjects: Subjects;
  kind: ChartKind;
  onChoose: (subject: Subject) => void;
};

const CLOSEST_FEW = 3;

export const PointAspects = ({ point, subjects, ...row }: PointAspectsProps) => {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const aspects = subjects.aspects.filter((aspect) => joins(aspect, point));
  const shown = showsAll ? aspects : aspects.slice(0, CLOSEST_FEW);
  if (aspects.length === 0) return null;

  return (
    <Divided>
      <AspectColumns />
      {shown.map((aspect) => (
        <AspectRow key={`${aspect.a}-${aspect.b}`} aspect={aspect} seenFrom={point} {...row} />
      ))}
      {shown.length < aspects.length && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={t('chart.sheet.showAll', { total: aspects.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Divided>
  );
};
