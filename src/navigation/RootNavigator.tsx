import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BoutMonitor } from '../components/scorer/BoutMonitor';
import { SessionMonitor } from '../components/training/SessionMonitor';
import { GearDetailScreen } from '../screens/bag/GearDetailScreen';
import { GearEditorScreen } from '../screens/bag/GearEditorScreen';
import { GearLogsScreen } from '../screens/bag/GearLogsScreen';
import { LogDetailScreen } from '../screens/log/LogDetailScreen';
import { LogEditorScreen } from '../screens/log/LogEditorScreen';
import { OpponentDetailScreen } from '../screens/opponents/OpponentDetailScreen';
import { OpponentEditorScreen } from '../screens/opponents/OpponentEditorScreen';
import { OpponentsScreen } from '../screens/opponents/OpponentsScreen';
import { DaySummaryScreen } from '../screens/results/DaySummaryScreen';
import { ResultEntryScreen } from '../screens/results/ResultEntryScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SessionRunScreen } from '../screens/training/SessionRunScreen';
import { TemplateEditorScreen } from '../screens/training/TemplateEditorScreen';
import { useTheme } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

export function RootNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme}>
      {/* The full-screen back gesture of iOS would capture drags on sliders and handles. */}
      <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
        <Stack.Screen name="SessionRun" component={SessionRunScreen} />
        <Stack.Screen name="LogEditor" component={LogEditorScreen} />
        <Stack.Screen name="LogDetail" component={LogDetailScreen} />
        <Stack.Screen name="ResultEntry" component={ResultEntryScreen} />
        <Stack.Screen name="DaySummary" component={DaySummaryScreen} />
        <Stack.Screen name="Opponents" component={OpponentsScreen} />
        <Stack.Screen name="OpponentDetail" component={OpponentDetailScreen} />
        <Stack.Screen name="OpponentEditor" component={OpponentEditorScreen} />
        <Stack.Screen name="GearEditor" component={GearEditorScreen} />
        <Stack.Screen name="GearDetail" component={GearDetailScreen} />
        <Stack.Screen name="GearLogs" component={GearLogsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
      <BoutMonitor />
      <SessionMonitor />
    </NavigationContainer>
  );
}
