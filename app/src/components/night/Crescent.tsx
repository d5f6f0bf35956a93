import { View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { NIGHT } from '../../constants/theme';

const MOON = 'M42.8 4.2A43 43 0 1 1-4.2-42.8A33.4 33.4 0 0 0 42.8 4.2Z';

const sparkle = (x: number, y: number, reach: number) =>
  `M${x} ${y - reach}Q${x} ${y} ${x + reach} ${y}Q${x} ${y} ${x} ${y + reach}Q${x} ${y} ${x - reach} ${y}Q${x} ${y} ${x} ${y - reach}Z`;

const SPARKLES = [sparkle(25, -24, 10), sparkle(40, -40, 4.5), sparkle(-96, -58, 6)].join('');

export const Crescent = ({ size, hasHalo }: { size: number; hasHalo?: boolean }) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox={hasHalo ? '-110 -110 220 220' : '-44 -44 88 88'}>
      {hasHalo && (
        <>
          <Circle r={108} fill="none" stroke={NIGHT.gold} strokeOpacity={0.1} />
          <Circle
            r={80}
            fill={NIGHT.text}
            fillOpacity={0.04}
            stroke={NIGHT.gold}
            strokeOpacity={0.22}
          />
          <Path d={SPARKLES} fill={NIGHT.gold} />
        </>
      )}
      <Path d={MOON} fill={NIGHT.gold} />
    </Svg>
  </View>
);
