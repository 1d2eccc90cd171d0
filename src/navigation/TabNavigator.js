import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { ActivitiesScreen } from '../screens/ActivitiesScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TrendsScreen } from '../screens/TrendsScreen';
import { useTheme } from '../theme/ThemeContext';
import { FONTS } from '../theme/typography';

const TAB_ICONS = { Today: 'today', Activities: 'list', Trends: 'stats-chart', Settings: 'settings' };
const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  function getScreenOptions({ route }) {
    const icon = TAB_ICONS[route.name];
    return {
      headerShown: false,
      tabBarAccessibilityLabel: route.name,
      tabBarActiveTintColor: colors.tint,
      tabBarInactiveTintColor: colors.onSurfaceTertiary,
      tabBarAllowFontScaling: false,
      tabBarLabelPosition: 'below-icon',
      tabBarLabelStyle: { fontFamily: FONTS.semiBold, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
      tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      tabBarIcon: ({ focused, color }) => (
        <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
      ),
    };
  }

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen name="Trends" component={TrendsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
