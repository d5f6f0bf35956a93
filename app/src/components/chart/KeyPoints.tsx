import type { ChartPoint } from '@sonaluna/domain';
import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { GUTTER, RADIUS } from '../../constants/theme';
import { useChartLabels } from '../../helpers/hooks/chart/useChartLabels';
import { useLocale } from '../../helpers/hooks/useLocale';
import type { Subject, Subjects } from '../../helpers/wheel/subjects';
import { Touchable } from '../buttons/Touchable';
import { Column, Row } from '../layouts/Boxes';
import { AppText } from '../typography/AppText';
import { Glyph } from './Glyph';
import { PointMedallion } from './PointMedallion';
import { pointTone } from './tones';

const KEY_POINTS: ChartPoint[] = ['sun', 'moon', 'ascendant'];
const LETTER_WIDTH = 7.8;
const WIDTH_AROUND_WORDS = 59;

type KeyPointsProps = { subjects: Subjects; onChoose: (subject: Subject) => void };

/** Sun, Moon and Rising. Where their names leave no room for medallions, the glyphs go small. */
export const KeyPoints = ({ subjects: { bodies, angles }, onChoose }: KeyPointsProps) => {
  const { wording } = useLocale();
  const labels = useChartLabels();
  const { width, fontScale } = useWindowDimensions();
  const pills = [...bodies, ...angles]
    .filter(({ point }) => KEY_POINTS.includes(point))
    .map((subject) => ({
      subject,
      name: wording.pointName(subject.point),
      signs: labels.signs(subject),
    }));
  const letters = pills.reduce(
    (sum, { name, signs }) => sum + Math.max(name.length, signs.length),
    0,
  );
  const isRoomy =
    letters * LETTER_WIDTH * fontScale + pills.length * WIDTH_AROUND_WORDS <= width - 2 * GUTTER;

  return (
    <Pills $wraps>
      {pills.map(({ subject, name, signs }) => (
        <Pill
          key={name}
          $isRoomy={isRoomy}
          aria-label={`${name}: ${signs}`}
          onPress={() => onChoose(subject)}
        >
          {isRoomy && <PointMedallion point={subject.point} size={32} />}
          <Words $isCentered={!isRoomy}>
            <Row $gap={3}>
              {!isRoomy && <Glyph name={subject.point} size={13} tone={pointTone(subject.point)} />}
              <AppText variant="small" tone="muted">
                {name}
              </AppText>
            </Row>
            <AppText variant="label">{signs}</AppText>
          </Words>
        </Pill>
      ))}
    </Pills>
  );
};

const Pills = styled(Row)`
  align-items: stretch;
  gap: 6px;
`;

const Pill = styled(Touchable)<{ $isRoomy: boolean }>`
  flex-direction: row;
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: ${({ $isRoomy }) => ($isRoomy ? 'flex-start' : 'center')};
  gap: 7px;
  min-height: 46px;
  padding: 5px 7px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Words = styled(Column)`
  flex-shrink: 1;
`;
