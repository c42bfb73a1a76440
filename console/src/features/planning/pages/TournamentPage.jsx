import { BLIND_STRUCTURES_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { isPlanned } from '@feltnight/domain/planning';
import { describeStructureLength } from '@feltnight/domain/structures';
import { useQuery } from '@feltnight/state';
import { Stack } from '@mantine/core';
import { useParams } from 'react-router';
import {
  Banner,
  NotFoundState,
  PageHeader,
  Panel,
  QueryState,
  TournamentStateBadge,
} from '../../../components/index.js';
import { useClubTournament } from '../../../hooks/useClubTournament.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { UnreachableMembersButton } from '../../news/components/UnreachableMembersButton.jsx';
import { RegistrationsPanel } from '../../registration/components/RegistrationsPanel.jsx';
import { LevelTable } from '../../structures/components/LevelTable.jsx';
import { OverdueNotice } from '../components/OverdueNotice.jsx';
import { ResultSummary } from '../components/ResultSummary.jsx';
import { TournamentActions } from '../components/TournamentActions.jsx';
import { RulesPanel, StackTiles, TournamentDetails } from '../components/TournamentDetails.jsx';
import { LiveSummary } from '../components/TournamentSummaryCard.jsx';
import classes from './TournamentPage.module.css';

const STATE_NOTICES = {
  draft: { children: 'Only organisers see this draft. Publish it to open registration.' },
  cancelled: {
    tone: 'warning',
    children: 'This tournament was cancelled. It gives no points and no buy-in figures.',
  },
};

function LevelsPanel({ tournament: { clubId, structureId, state, levels: copiedLevels } }) {
  const structures = useQuery(BLIND_STRUCTURES_QUERY, { clubId }).data;
  const structure = structures?.find(({ id }) => id === structureId);
  // Publishing copies the structure's current levels, so a draft shows those.
  const levels = state === 'draft' && structure ? structure.levels : copiedLevels;
  const description = [structure?.name, describeStructureLength(levels)].filter(Boolean);
  return (
    <Panel title="Blind structure" description={description.join(' · ')}>
      <LevelTable levels={levels} />
    </Panel>
  );
}

function TournamentBody({ tournament }) {
  const { state } = tournament;
  const hasRoster = state !== 'draft' && state !== 'finished';
  const hasNews = state === 'scheduled' || state === 'cancelled';
  return (
    <div className={classes.layout}>
      <Stack gap="sm">
        {isInProgress(tournament) && <LiveSummary tournament={tournament} />}
        {isPlanned(tournament) && <StackTiles tournament={tournament} />}
        <TournamentDetails
          tournament={tournament}
          actions={hasNews && <UnreachableMembersButton variant="subtle" my={-10} />}
        />
        <RulesPanel tournament={tournament} />
      </Stack>
      {hasRoster && <RegistrationsPanel tournament={tournament} />}
      {state === 'finished' && <ResultSummary tournament={tournament} />}
      {isPlanned(tournament) && <LevelsPanel tournament={tournament} />}
    </div>
  );
}

export function TournamentPage() {
  const listPath = buildClubPath(useClub().id, 'tournaments');
  const query = useClubTournament(useParams().tournamentId);

  function renderTournament(tournament) {
    if (!tournament) return <NotFoundState subject="Tournament" listPath={listPath} />;
    const { id, title, state } = tournament;
    const isPast = state === 'finished' || state === 'cancelled';
    return (
      <>
        <PageHeader
          title={title}
          badge={<TournamentStateBadge state={state} />}
          backPath={isPast ? `${listPath}?view=${state}` : listPath}
        >
          <TournamentActions key={id} tournament={tournament} />
        </PageHeader>
        {STATE_NOTICES[state] && <Banner mb="sm" {...STATE_NOTICES[state]} />}
        <OverdueNotice tournament={tournament} />
        <TournamentBody tournament={tournament} />
      </>
    );
  }

  return (
    <QueryState query={query} skeletonHeights={[44, [480, 320]]}>
      {renderTournament}
    </QueryState>
  );
}
