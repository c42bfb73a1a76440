import { CLOSE_LEAGUE } from '@feltnight/api/operations';
import { OPEN_TOURNAMENTS_QUERY, STANDINGS_QUERY } from '@feltnight/api/queries';
import { formatCount, joinDisplayNames, joinNames } from '@feltnight/domain/common';
import { describeChampions, listChampions } from '@feltnight/domain/standings';
import { combineQueries, useQuery } from '@feltnight/state';
import { Button, Modal, Stack, Text } from '@mantine/core';
import { Banner, DialogActions, ErrorBanner, QueryState } from '../../../components/index.js';
import { useClubOperation } from '../../../navigation/clubContext.js';
import { ChampionCard } from '../../results/components/ChampionCard.jsx';

const MAX_NAMED_TOURNAMENT_COUNT = 3;

function describeScheduledTournaments(tournaments) {
  const titles = tournaments.slice(0, MAX_NAMED_TOURNAMENT_COUNT).map(({ title }) => title);
  const otherCount = tournaments.length - titles.length;
  const names = joinNames(otherCount > 0 ? [...titles, `${otherCount} more`] : titles);
  return `Still scheduled: ${names}. ${tournaments.length === 1 ? 'It stays' : 'They stay'} on the calendar, but will no longer count for this league.`;
}

function CloseConfirmation({ league, standings, openTournaments, onClose }) {
  const request = useClubOperation(CLOSE_LEAGUE);
  const champions = listChampions(standings?.rows ?? []);
  const scheduledTournaments = openTournaments.filter(({ state }) => state === 'scheduled');
  const tournamentInProgress = openTournaments.find(({ state }) => state !== 'scheduled');
  const closeLeague = () =>
    request.execute({
      leagueId: league.id,
      expectedFinishedCount: standings?.tournamentCount ?? 0,
      expectedScheduledCount: scheduledTournaments.length,
    });
  return (
    <Stack gap="sm">
      {champions.length > 0 ? (
        <ChampionCard
          champions={champions}
          headline={`${joinDisplayNames(champions)} will be champion`}
          label={`After ${formatCount(standings.tournamentCount, 'tournament')}`}
        />
      ) : (
        <Banner tone="warning">
          Nobody has played enough nights, so there will be no champion.
        </Banner>
      )}
      <Text c="dimmed">Closing ends {league.name} today and tells the members.</Text>
      {scheduledTournaments.length > 0 && (
        <Banner tone="warning">{describeScheduledTournaments(scheduledTournaments)}</Banner>
      )}
      {tournamentInProgress && (
        <Banner tone="warning">
          {tournamentInProgress.title} is being played. Finish it first.
        </Banner>
      )}
      <ErrorBanner error={request.error} />
      <DialogActions onCancel={onClose}>
        <Button
          loading={request.isPending}
          disabled={Boolean(tournamentInProgress)}
          onClick={closeLeague}
        >
          Close season
        </Button>
      </DialogActions>
    </Stack>
  );
}

function NextSeasonOffer({ league, standings, onStartNext, onClose }) {
  const champions = listChampions(standings?.rows ?? []);
  return (
    <Stack gap="sm">
      {champions.length > 0 && (
        <ChampionCard champions={champions} headline={describeChampions(champions, league)} />
      )}
      <Text c="dimmed">Start the next one with the same rules?</Text>
      <DialogActions cancelLabel="Not now" onCancel={onClose}>
        <Button onClick={onStartNext}>Start the next season</Button>
      </DialogActions>
    </Stack>
  );
}

/** Closes the live `league`, and then offers its next season. Open while mounted. */
export function CloseSeasonModal({ league, onStartNext, onClose }) {
  const { id: leagueId, clubId } = league;
  const query = combineQueries(
    useQuery(STANDINGS_QUERY, { clubId, leagueId }),
    useQuery(OPEN_TOURNAMENTS_QUERY, { clubId }),
  );

  function renderContent([standings, clubTournaments]) {
    const openTournaments = clubTournaments.filter(
      (tournament) => tournament.leagueId === leagueId,
    );
    const props = { league, standings, onClose };
    return league.closedAt && openTournaments.length === 0 ? (
      <NextSeasonOffer {...props} onStartNext={onStartNext} />
    ) : (
      <CloseConfirmation {...props} openTournaments={openTournaments} />
    );
  }

  return (
    <Modal opened title={league.closedAt ? 'Season closed' : 'Close the season?'} onClose={onClose}>
      <QueryState query={query} skeletonHeights={[140, 44]}>
        {renderContent}
      </QueryState>
    </Modal>
  );
}
