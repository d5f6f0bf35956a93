import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { Tone } from '../../../constants/theme';
import { RADII, sectorPath, spokePath, type Point } from '../../../helpers/wheel/geometry';
import { pointTone } from '../tones';
import type { LayerProps } from './layer';

const LABEL_SIZE = 10;

/** Without a birth time only the empty ring is left. */
export const HouseRing = ({ layout: { at, houses, angles }, highlight }: LayerProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const lit = houses.find(({ subject }) => subject.house === highlight?.house)?.subject;
  const [chosen] = highlight?.chosen ?? [];
  const litTone = chosen ? pointTone(chosen) : 'primary';

  return (
    <>
      <Circle
        r={RADII.houseNumbers}
        fill="none"
        stroke={colors.field}
        strokeWidth={RADII.houseRim - RADII.hub}
      />
      {lit && (
        <Path d={sectorPath(at, lit, RADII.hub, RADII.degrees)} fill={colors[`${litTone}Tint`]} />
      )}
      <G fill="none" stroke={colors.outline} strokeWidth={0.8} strokeOpacity={0.42}>
        <Circle r={RADII.houseRim} />
        <Circle r={RADII.hub} />
        {houses.map(({ subject: { house, start } }) => (
          <Path key={house} d={spokePath(at, start, RADII.hub, RADII.degrees)} />
        ))}
      </G>
      {houses.map(({ subject, centre }) => (
        <Label
          key={subject.house}
          testID={`wheel-house-${subject.house}`}
          text={String(subject.house)}
          tone={subject === lit ? litTone : 'muted'}
          {...centre}
        />
      ))}
      {angles.map(({ subject: { point }, centre }) => (
        <Label key={point} text={t(`chart.wheel.${point}`)} tone="primary" {...centre} />
      ))}
    </>
  );
};

type LabelProps = Point & { text: string; tone: Tone; testID?: string };

const Label = ({ x, y, text, tone, testID }: LabelProps) => (
  <Text
    testID={testID}
    x={x}
    y={y + LABEL_SIZE * 0.36}
    textAnchor="middle"
    // Digits and Latin letters in every language.
    fontFamily="Inter_600SemiBold"
    fontSize={LABEL_SIZE}
    fill={useTheme().colors[tone]}
  >
    {text}
  </Text>
);
