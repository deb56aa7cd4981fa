import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AppTabBar } from '../components/AppTabBar';
import { PathScreen } from '../screens/PathScreen';
import { ProgressScreen } from '../screens/ProgressScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ROUTES } from './routeNames';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  [ROUTES.PATH]: 'map-marker-path',
  [ROUTES.PROGRESS]: 'chart-box-outline',
  [ROUTES.SETTINGS]: 'cog-outline',
};

const renderTabBar = props => <AppTabBar {...props} icons={TAB_ICONS} />;

export const AppTabNavigator = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen name={ROUTES.PATH} getComponent={() => PathScreen} />
    <Tab.Screen name={ROUTES.PROGRESS} getComponent={() => ProgressScreen} />
    <Tab.Screen name={ROUTES.SETTINGS} getComponent={() => SettingsScreen} />
  </Tab.Navigator>
);
