import { joinCodeFormSchema, normalizeJoinCode } from '@feltnight/domain/clubs';
import { Text } from '@mantine/core';
import { mdiKeyRemove } from '@mdi/js';
import { useParams } from 'react-router';
import { MessagePage } from '../../../components/index.js';
import { AppLandingPage } from '../../auth/pages/AppLandingPage.jsx';

/** The web page behind a join code's link. It names no club, because the visitor is signed out. */
export function JoinPage() {
  const joinCode = normalizeJoinCode(useParams().code);
  if (!joinCodeFormSchema.isValidSync({ joinCode })) {
    return (
      <MessagePage
        icon={mdiKeyRemove}
        title="This link is incomplete"
        message="Ask whoever invited you to send it again, or to tell you the club's code."
      />
    );
  }
  return (
    <AppLandingPage
      title="There's a seat for you"
      message="You've been invited to a home poker club."
      pathname={`/join/${joinCode}`}
    >
      <Text size="sm" c="dimmed" ta="center">
        Or tap Join with code in the app and enter{' '}
        <Text span inherit fw={800} c="var(--color-text)" lts={1} style={{ userSelect: 'all' }}>
          {joinCode}
        </Text>
      </Text>
    </AppLandingPage>
  );
}
