import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/display/Icon';
import { useColors } from '../hooks/useColors';
import { EnergyScreen } from '../screens/energy/EnergyScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { SiteListScreen } from '../screens/sites/SiteListScreen';
import { SITE_ICON } from '../theme/symbols';
import { SPACE, TYPE } from '../theme/tokens';

const TAB_BAR_HEIGHT = 62;

const TABS = [
  { name: 'Home', component: HomeScreen, icon: 'home-variant-outline' },
  { name: 'Sites', component: SiteListScreen, icon: SITE_ICON },
  { name: 'Map', component: MapScreen, icon: 'map-outline' },
  { name: 'Energy', component: EnergyScreen, icon: 'chart-bar' },
];

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: TYPE.small,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: SPACE.xs, elevation: 0 },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: `${name} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'accentText' : 'textMuted'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
