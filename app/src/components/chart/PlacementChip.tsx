import type { Body } from '@sonaluna/domain';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { styled } from 'styled-components/native';

import { RADIUS, TOUCH_TARGET, type Tone } from '../../constants/theme';
import { useChartLabels } from '../../helpers/hooks/chart/useChartLabels';
import { subjectsOf, type Subject } from '../../helpers/wheel/subjects';
import { useStores } from '../../store/StoresContext';
import { Touchable } from '../buttons/Touchable';
import { Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Icon } from '../typography/Icon';
import { Glyph } from './Glyph';
import { SubjectSheet } from './sheet/SubjectSheet';
import { pointTone } from './tones';

/** "Moon in Capricorn · 6th house" from the birth chart, explained without leaving the screen. */
export const PlacementChip = observer(({ body }: { body: Body }) => {
  const chart = useStores().profile.current?.chart;
  const labels = useChartLabels();
  const [chosen, setChosen] = useState<Subject | null>(null);
  const subjects = chart && subjectsOf(chart);
  const placement = subjects?.bodies.find(({ point }) => point === body);
  if (!subjects || !placement) return null;
  const tone = pointTone(body);

  return (
    <>
      <Target onPress={() => setChosen(placement)}>
        <Chip $gap={6} $fill={`${tone}Tint`}>
          <Glyph name={body} size={16} tone={tone} />
          <AppText variant="label" tone={tone}>
            {labels.titleWithHouse(placement)}
          </AppText>
          <Icon name="chevron-right" size={15} tone={tone} />
        </Chip>
      </Target>
      {chosen && (
        <SubjectSheet subject={chosen} subjects={subjects} kind="natal" onChoose={setChosen} />
      )}
    </>
  );
});

const Target = styled(Touchable)`
  align-self: flex-start;
  justify-content: center;
  max-width: 100%;
  min-height: ${TOUCH_TARGET}px;
`;

const Chip = styled(Row)<{ $fill: Tone }>`
  padding: 6px 8px 6px 10px;
  border-radius: ${RADIUS.field}px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill]};
`;
