import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { styled, ThemeProvider, type DefaultTheme } from 'styled-components/native';

import { NIGHT, NIGHT_GRADIENT, RADIUS } from '../../constants/theme';

type Star = readonly [x: number, y: number, radius: number];

// In per cent, placed clear of where text stands.
const PAGE_STARS: Star[] = [
  [11, 12, 1],
  [38, 9, 1],
  [64, 11, 1.3],
  [75, 7, 0.7],
  [86, 14, 0.9],
  [82, 25, 1.5],
  [13, 29, 1.4],
  [22, 35, 0.7],
  [7, 41, 0.8],
  [93, 37, 1.1],
];
const CARD_STARS: Star[] = [
  [54, 5, 0.9],
  [68, 6.5, 1.3],
  [81, 4, 0.8],
  [97.5, 52, 1.2],
  [96, 88, 1.5],
  [77, 96, 0.8],
];

const toNight = (theme?: DefaultTheme) =>
  ({ ...theme, isDark: true, colors: NIGHT }) as DefaultTheme;

type NightSkyProps = { children: ReactNode; isCard?: boolean; style?: StyleProp<ViewStyle> };

/** The night gradient with its stars. Kit parts inside it take the night's colours. */
export const NightSky = ({ children, isCard, style }: NightSkyProps) => (
  <LinearGradient
    colors={NIGHT_GRADIENT}
    start={{ x: 0, y: 0 }}
    end={{ x: isCard ? 1 : 0, y: 1 }}
    style={style}
  >
    <View style={StyleSheet.absoluteFill} aria-hidden>
      <Svg width="100%" height="100%">
        {(isCard ? CARD_STARS : PAGE_STARS).map(([x, y, radius]) => (
          <Circle
            key={x}
            cx={`${x}%`}
            cy={`${y}%`}
            r={radius}
            fill={NIGHT.text}
            opacity={radius / 2.2}
          />
        ))}
      </Svg>
    </View>
    <ThemeProvider theme={toNight}>{children}</ThemeProvider>
  </LinearGradient>
);

export const NightCard = styled(NightSky).attrs({ isCard: true })`
  gap: 8px;
  padding: 18px 20px;
  border-radius: ${RADIUS.card}px;
  border-width: ${({ theme }) => (theme.isDark ? 1 : 0)}px;
  border-color: ${({ theme }) => theme.colors.rule};
  overflow: hidden;
`;
