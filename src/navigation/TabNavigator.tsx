import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../components/Icon';
import {useFriendships} from '../hooks/useFriendships';
import {useFeedCaching} from '../hooks/usePosts';
import {useTheme} from '../styles/themeContext';
import type {TabRoutes} from '../types/navigation';
import {FeedNavigator} from './FeedNavigator';
import {MapNavigator} from './MapNavigator';
import {ProfileNavigator} from './ProfileNavigator';
import {TabBar} from './TabBar';
import {TracksNavigator} from './TracksNavigator';

const TAB_BAR_HEIGHT = 60;
const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(
  title: string,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused}) => (
      <Icon name={icon} color={focused ? 'text' : 'textSecondary'} />
    ),
  };
}

export function TabNavigator() {
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const requestCount = useFriendships().data?.incoming.length;
  useFeedCaching();
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={({navigation}) => ({
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: 'System',
          fontSize: 12,
          lineHeight: 16,
          fontWeight: navigation.isFocused() ? '700' : '400',
        },
        tabBarStyle: {height: TAB_BAR_HEIGHT + bottom, paddingTop: 2},
      })}>
      <Tab.Screen
        name="MapTab"
        component={MapNavigator}
        options={createTabOptions('Map', 'map')}
      />
      <Tab.Screen
        name="FeedTab"
        component={FeedNavigator}
        options={createTabOptions('Feed', 'photo-library')}
      />
      <Tab.Screen
        name="TracksTab"
        component={TracksNavigator}
        options={createTabOptions('Tracks', 'route')}
      />
      <Tab.Screen
        name="ProfileTab"
        component={ProfileNavigator}
        options={{
          ...createTabOptions('Profile', 'person'),
          tabBarBadge: requestCount || undefined,
          tabBarBadgeStyle: {
            end: -10,
            backgroundColor: colors.accentText,
            color: colors.onPrimary,
          },
        }}
      />
    </Tab.Navigator>
  );
}
