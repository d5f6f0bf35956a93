import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DreamsScreen } from '../../screens/dreams/DreamsScreen';
import { InterpretationScreen } from '../../screens/dreams/InterpretationScreen';
import { SCREENS, type DreamsParamList } from '../types';

const Stack = createNativeStackNavigator<DreamsParamList>();

export const DreamsStack = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name={SCREENS.DreamForm} component={DreamsScreen} />
    <Stack.Screen name={SCREENS.Interpretation} component={InterpretationScreen} />
  </Stack.Navigator>
);
