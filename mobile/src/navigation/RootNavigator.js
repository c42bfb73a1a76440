import { useAccountStage, useServices } from '@feltnight/state';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { MagicLinkListener } from '../features/auth/components/MagicLinkListener.js';
import { PendingInvitationProvider } from '../features/auth/pendingInvitation.js';
import {
  ChooseNameScreen,
  ProfileLoadingScreen,
} from '../features/auth/screens/ProfileSetupScreens.js';
import { useDeferredLink } from '../features/auth/useDeferredLink.js';
import { SeatMoveListener } from '../features/clock/SeatMoveListener.js';
import { PushListener } from '../features/notifications/PushListener.js';
import { usePushCleanUp } from '../features/notifications/usePushRegistration.js';
import { useTheme } from '../theme/index.js';
import { navigationRef } from './navigationRef.js';
import { signedInRoutes, signedOutRoutes } from './routes.js';

const Stack = createNativeStackNavigator();

function createLinking(webUrl, initialLink) {
  const linkedRoutes = signedInRoutes.filter(({ link }) => link);
  return {
    prefixes: ['feltnight://', webUrl],
    getInitialURL: () => initialLink,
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

function StackContainer({ routes, children, ...containerProps }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} {...containerProps}>
      <Stack.Navigator screenOptions={{ headerShown: false, orientation: 'portrait' }}>
        {routes.map(({ link, ...screenProps }) => (
          <Stack.Screen key={screenProps.name} {...screenProps} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}

function SignedInNavigator({ initialLink }) {
  const { webUrl } = useServices();
  const linking = useMemo(() => createLinking(webUrl, initialLink), [webUrl, initialLink]);
  return (
    <StackContainer ref={navigationRef} routes={signedInRoutes} linking={linking}>
      <PushListener />
      <SeatMoveListener />
    </StackContainer>
  );
}

/**
 * Only the signed-in navigator handles deep links, so one that arrives earlier waits for it.
 * `launchLink` is a promise of the URL that started the app, or of null.
 */
export function RootNavigator({ launchLink }) {
  const stage = useAccountStage();
  usePushCleanUp(stage === 'signedOut');
  const deferredLink = useDeferredLink(launchLink, stage === 'ready');
  return (
    <PendingInvitationProvider deferredLink={deferredLink}>
      {stage === 'signedOut' && <StackContainer routes={signedOutRoutes} />}
      {stage === 'loadingProfile' && <ProfileLoadingScreen />}
      {stage === 'missingProfile' && <ChooseNameScreen />}
      {stage === 'ready' && <SignedInNavigator initialLink={deferredLink} />}
      <MagicLinkListener launchLink={launchLink} />
    </PendingInvitationProvider>
  );
}
