import { useUnreadLabel } from '@feltnight/state';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { ChatScreen } from '../features/chat/screens/ChatScreen.js';
import { ClubFrame } from '../features/clubs/components/ClubFrame.js';
import { HistoryScreen } from '../features/results/screens/HistoryScreen.js';
import { StandingsScreen } from '../features/results/screens/StandingsScreen.js';
import { useHistoryPrefetch } from '../features/results/useHistory.js';
import { UpcomingScreen } from '../features/tournaments/screens/UpcomingScreen.js';
import { renderTabBar } from './TabBar.js';

const Tabs = createBottomTabNavigator();

export const clubTabsRoute = {
  name: 'Club',
  component: ClubTabs,
  getId: ({ params }) => params.clubId,
  link: {
    path: 'clubs/:clubId',
    screens: { Upcoming: '', Standings: 'standings', History: 'history', Chat: 'chat' },
  },
};

function ClubTabNavigator({ clubId }) {
  const unreadLabel = useUnreadLabel(clubId);
  useHistoryPrefetch(clubId);
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Upcoming" options={{ title: 'Upcoming', icon: 'calendar-clock' }}>
        {() => <UpcomingScreen clubId={clubId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Standings" options={{ title: 'Standings', icon: 'podium-gold' }}>
        {() => <StandingsScreen clubId={clubId} />}
      </Tabs.Screen>
      <Tabs.Screen name="History" options={{ title: 'History', icon: 'history' }}>
        {() => <HistoryScreen clubId={clubId} />}
      </Tabs.Screen>
      <Tabs.Screen
        name="Chat"
        options={({ navigation }) => ({
          title: 'Chat',
          icon: 'forum',
          tabBarBadge: navigation.isFocused() ? null : unreadLabel,
        })}
      >
        {() => <ChatScreen clubId={clubId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}

function ClubTabs({ route }) {
  const { clubId } = route.params;
  return (
    <ClubFrame clubId={clubId}>
      <ClubTabNavigator clubId={clubId} />
    </ClubFrame>
  );
}
