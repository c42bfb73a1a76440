import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FindClubsScreen } from '../features/clubs/screens/FindClubsScreen.js';
import { HomeScreen } from '../features/home/screens/HomeScreen.js';
import { ProfileScreen } from '../features/profile/screens/ProfileScreen.js';
import { MyStatsScreen } from '../features/stats/screens/MyStatsScreen.js';
import { renderTabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export const mainTabsRoute = {
  name: 'Main',
  component: MainTabs,
  link: { screens: { Home: '', FindClubs: 'find', MyStats: 'stats', Profile: 'profile' } },
};

function MainTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tabs.Screen
        name="Home"
        getComponent={() => HomeScreen}
        options={{ title: 'Home', icon: 'home' }}
      />
      <Tabs.Screen
        name="FindClubs"
        getComponent={() => FindClubsScreen}
        options={{ title: 'Find clubs', icon: 'map-marker-radius' }}
      />
      <Tabs.Screen
        name="MyStats"
        getComponent={() => MyStatsScreen}
        options={{ title: 'My stats', icon: 'chart-line' }}
      />
      <Tabs.Screen
        name="Profile"
        getComponent={() => ProfileScreen}
        options={{ title: 'Profile', icon: 'account-circle' }}
      />
    </Tabs.Navigator>
  );
}
