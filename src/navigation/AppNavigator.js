import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocalData } from '../context/LocalDataContext';
import { useServices } from '../context/ServicesContext';
import { CoverageScreen } from '../screens/coverage/CoverageScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { ParkedScreen } from '../screens/parked/ParkedScreen';
import { PermitsScreen } from '../screens/permits/PermitsScreen';
import { MyReportsScreen } from '../screens/report/MyReportsScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { PlaceSearchScreen } from '../screens/search/PlaceSearchScreen';
import { DataSourcesScreen } from '../screens/settings/DataSourcesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StatementScreen } from '../screens/settings/StatementScreen';
import { useTheme } from '../theme/useTheme';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function TabNavigator() {
  const { wasCleared } = useLocalData();
  return (
    <Tabs.Navigator
      initialRouteName={wasCleared ? 'Settings' : 'Map'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Parked" component={ParkedScreen} />
      <Tabs.Screen name="Coverage" component={CoverageScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

/** @param {{ onReady: () => void }} props */
export function AppNavigator({ onReady }) {
  const { colours, isDark } = useTheme();
  const { notifications } = useServices();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady) {
      return undefined;
    }
    onReady();
    return notifications.addOpenListener(() =>
      navigationRef.navigate('Tabs', { screen: 'Parked' }, { pop: true }),
    );
  }, [isReady, onReady, notifications, navigationRef]);

  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colours.background },
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={PlaceSearchScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="MyReports" component={MyReportsScreen} />
        <Stack.Screen name="Permits" component={PermitsScreen} />
        <Stack.Screen name="DataSources" component={DataSourcesScreen} />
        <Stack.Screen name="Statement" component={StatementScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
