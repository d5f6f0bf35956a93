import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';

import { AppText, Icon, Touchable } from '../components';
import { RADIUS, type Tone } from '../constants/theme';
import { SCREENS, type TabsParamList } from './types';

const TABS = {
  [SCREENS.Week]: { icon: 'sun', label: 'tabs.week' },
  [SCREENS.Dreams]: { icon: 'moon', label: 'tabs.dreams' },
  [SCREENS.Book]: { icon: 'book-open', label: 'tabs.book' },
  [SCREENS.Chart]: { icon: 'compass', label: 'tabs.chart' },
  [SCREENS.Calendar]: { icon: 'calendar', label: 'tabs.calendar' },
} as const;

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { t } = useTranslation();

  return (
    <Bar role="tablist" $bottom={insets.bottom}>
      {state.routes.map(({ key, name }, index) => {
        const { icon, label } = TABS[name as keyof TabsParamList];
        const isActive = index === state.index;
        const tone: Tone = isActive ? 'primary' : 'muted';
        const handlePress = () => {
          // A stack inside the active tab hears this and returns to its first screen.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isActive) navigation.navigate(name);
        };

        return (
          <Tab key={key} role="tab" aria-selected={isActive} onPress={handlePress}>
            <IconPill $isActive={isActive}>
              <Icon name={icon} size={21} tone={tone} />
            </IconPill>
            <AppText
              variant="small"
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {t(label)}
            </AppText>
          </Tab>
        );
      })}
    </Bar>
  );
};

const Bar = styled.View<{ $bottom: number }>`
  flex-direction: row;
  padding: 0 4px ${({ $bottom }) => $bottom}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.rule};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Tab = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  gap: 3px;
  padding: 7px 0 8px;
`;

const IconPill = styled.View<{ $isActive: boolean }>`
  width: 54px;
  height: 30px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme, $isActive }) => theme.colors[$isActive ? 'primaryTint' : 'card']};
`;
