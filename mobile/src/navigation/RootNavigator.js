import { useServices, useUser } from '@feltnight/state';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { PushListener } from '../features/notifications/PushListener.js';
import { useTheme } from '../theme/index.js';
import { navigationRef } from './navigationRef.js';
import { signedInRoutes, signedOutRoutes } from './routes.js';

const Stack = createNativeStackNavigator();

function createLinking(webUrl) {
  const linkedRoutes = [...signedOutRoutes, ...signedInRoutes].filter(({ link }) => link);
  return {
    prefixes: ['feltnight://', webUrl],
    config: {
      initialRouteName: 'Main',
      screens: Object.fromEntries(linkedRoutes.map(({ name, link }) => [name, link])),
    },
  };
}

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function RootNavigator() {
  const { webUrl } = useServices();
  const theme = useTheme();
  const user = useUser();
  const linking = useMemo(() => createLinking(webUrl), [webUrl]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={navigationTheme}>
      <Stack.Navigator
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        screenOptions={{ headerShown: false, orientation: 'portrait' }}
      >
        {(user ? signedInRoutes : signedOutRoutes).map(({ link, ...screenProps }) => (
          <Stack.Screen key={screenProps.name} {...screenProps} />
        ))}
      </Stack.Navigator>
      {user && <PushListener />}
    </NavigationContainer>
  );
}
