import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/features/help/AboutScreen';
import { CompatibilityScreen } from '@/features/help/CompatibilityScreen';
import { SetupGuideScreen } from '@/features/help/SetupGuideScreen';
import { HomeScreen } from '@/features/hosts/HomeScreen';
import { ManualEntryScreen } from '@/features/pairing/ManualEntryScreen';
import { ScannerScreen } from '@/features/pairing/ScannerScreen';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { useAppSelector } from '@/store/hooks';
import { navigationTheme } from '@/theme/library-themes';

import { FloatingTabBar } from './FloatingTabBar';
import type { RootStackParamList, TabParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const hasSeenOnboarding = useAppSelector(({ preferences }) => preferences.onboardingSeen);
  return (
    <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
      <Stack.Navigator
        initialRouteName={hasSeenOnboarding ? 'Tabs' : 'SetupGuide'}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="SetupGuide" component={SetupGuideScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} />
        <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Compatibility" component={CompatibilityScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
