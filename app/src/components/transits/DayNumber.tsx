import type { IsoDate } from '@sonaluna/domain';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { dayOf } from '../../helpers/calendar/months';
import { AppText } from '../typography/AppText';

type DayNumberProps = { date: IsoDate; size: number; isToday: boolean; isSelected: boolean };

const SELECTED = { fill: 'primary', tone: 'onPrimary', variant: 'strong' } as const;
const TODAY = { fill: 'primaryTint', tone: 'primary', variant: 'strong' } as const;
const PLAIN = { fill: undefined, tone: 'text', variant: 'input' } as const;

export const DayNumber = ({ date, size, isToday, isSelected }: DayNumberProps) => {
  const { colors, type } = useTheme();
  const { fill, tone, variant } = (isSelected && SELECTED) || (isToday && TODAY) || PLAIN;

  // Android loses the radius of a view that it flattened while it had no fill.
  return (
    <View
      collapsable={false}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: fill && colors[fill],
      }}
    >
      <AppText
        variant={variant}
        tone={tone}
        style={{ fontSize: type.strong.fontSize }}
        maxFontSizeMultiplier={1.2}
      >
        {dayOf(date)}
      </AppText>
    </View>
  );
};
