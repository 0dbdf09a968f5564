import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BagScreen } from '../screens/bag/BagScreen';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { ScorerScreen } from '../screens/scorer/ScorerScreen';
import { TrainingScreen } from '../screens/training/TrainingScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Training" component={TrainingScreen} />
      <Tab.Screen name="Scorer" component={ScorerScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Bag" component={BagScreen} />
    </Tab.Navigator>
  );
}
