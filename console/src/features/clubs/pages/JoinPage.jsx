import { joinCodeFormSchema, normalizeJoinCode } from '@feltnight/domain/clubs';
import { Button, List, Stack, Text, Title } from '@mantine/core';
import { mdiCellphone, mdiKeyRemove } from '@mdi/js';
import { useParams } from 'react-router';
import { CenteredPage, EmptyState, Icon, Panel } from '../../../components/index.js';
import { usePageTitle } from '../../../hooks/usePageTitle.js';
import { buildAppUrl } from '../../../navigation/appLinks.js';
import { InvitationCard } from '../components/InvitationCard.jsx';

function InvitationSteps({ joinCode }) {
  return (
    <Panel p="lg">
      <Stack>
        <div>
          <Title order={1} fw={800} ta="center">
            There&apos;s a seat for you
          </Title>
          <Text c="dimmed" ta="center">
            You&apos;ve been invited to a home poker club.
          </Text>
        </div>
        <InvitationCard joinCode={joinCode} />
        <Button
          component="a"
          href={buildAppUrl(`/join/${joinCode}`)}
          leftSection={<Icon path={mdiCellphone} />}
        >
          Continue in the app
        </Button>
        <div>
          <Title order={2} fz="md" mb={4}>
            New to Feltnight?
          </Title>
          <List type="ordered" size="sm" c="dimmed" spacing={2}>
            <List.Item>Install the free Feltnight app on your phone.</List.Item>
            <List.Item>Create your account.</List.Item>
            <List.Item>Tap Join with code and enter the code above.</List.Item>
          </List>
        </div>
      </Stack>
    </Panel>
  );
}

/** The web page behind an invitation link. It names no club, because the visitor is signed out. */
export function JoinPage() {
  const joinCode = normalizeJoinCode(useParams().code);
  usePageTitle('Invitation');
  return (
    <CenteredPage>
      {joinCodeFormSchema.isValidSync({ joinCode }) ? (
        <InvitationSteps joinCode={joinCode} />
      ) : (
        <EmptyState
          titleOrder={1}
          icon={mdiKeyRemove}
          title="This link is incomplete"
          message="Ask whoever invited you to send it again, or to tell you the club's code."
        />
      )}
    </CenteredPage>
  );
}
