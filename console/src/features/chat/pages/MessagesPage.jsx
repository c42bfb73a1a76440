import { MESSAGE_REPORTS_QUERY } from '@feltnight/api/queries';
import { useQuery } from '@feltnight/state';
import { Grid } from '@mantine/core';
import { PageHeader } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { ChatPanel } from '../components/ChatPanel.jsx';
import { ReportsPanel } from '../components/ReportsPanel.jsx';

export function MessagesPage() {
  const clubId = useClub().id;
  const reportsQuery = useQuery(MESSAGE_REPORTS_QUERY, { clubId });
  // In one column, open reports go above the chat, which fills the screen.
  const reportsOrder = { base: reportsQuery.data?.length > 0 ? 1 : 3, lg: 3 };
  return (
    <>
      <PageHeader
        title="Messages"
        description="The club's chat, as members see it on their phones."
      />
      <Grid>
        <Grid.Col span={{ base: 12, lg: 8 }} order={2}>
          <ChatPanel key={clubId} clubId={clubId} />
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }} order={reportsOrder}>
          <ReportsPanel clubId={clubId} reportsQuery={reportsQuery} />
        </Grid.Col>
      </Grid>
    </>
  );
}
