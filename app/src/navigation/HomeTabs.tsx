import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { BookScreen } from '../screens/book/BookScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ChartScreen } from '../screens/chart/ChartScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import { useStores } from '../store/StoresContext';
import { DreamsStack } from './stacks/DreamsStack';
import { TabBar } from './TabBar';
import { SCREENS, type TabsParamList } from './types';

const Tabs = createBottomTabNavigator<TabsParamList>();

export const HomeTabs = () => {
  const { profile } = useStores();
  return (
    <Tabs.Navigator
      initialRouteName={profile.isJustCast ? SCREENS.Chart : SCREENS.Week}
      backBehavior="initialRoute"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name={SCREENS.Week} component={WeekScreen} />
      <Tabs.Screen name={SCREENS.Dreams} component={DreamsStack} />
      <Tabs.Screen name={SCREENS.Book} component={BookScreen} />
      <Tabs.Screen name={SCREENS.Chart} component={ChartScreen} />
      <Tabs.Screen name={SCREENS.Calendar} component={CalendarScreen} />
    </Tabs.Navigator>
  );
};
