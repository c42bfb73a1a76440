import { Button } from '@mantine/core';
import { AppLandingPage } from './AppLandingPage.jsx';

const TOURNAMENT_TEXTS = {
  title: 'Poker night',
  message: 'Open the app to see this tournament, take your seat and follow the clock.',
};
const RESULT_TEXTS = {
  title: 'Results and standings',
  message: 'Open the app to see who won and where everyone stands.',
};
const CLUB_TEXTS = {
  title: 'Your club is in the app',
  message: 'Open it for the tournaments, the standings and the chat.',
};

function selectTexts(pathname) {
  if (/\/(results|standings)\/?$/.test(pathname)) return RESULT_TEXTS;
  return pathname.includes('/tournaments/') ? TOURNAMENT_TEXTS : CLUB_TEXTS;
}

/** Shown on a phone for a link into a club. It reads nothing, so it reveals nothing of the club. */
export function SharedLinkPage({ pathname, onSignIn }) {
  return (
    <AppLandingPage {...selectTexts(pathname)} pathname={pathname}>
      <Button variant="subtle" onClick={onSignIn}>
        Organiser? Sign in to the console
      </Button>
    </AppLandingPage>
  );
}
