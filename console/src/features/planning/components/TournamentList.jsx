import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { formatBuyIn, formatCount, formatDate, joinDisplayNames } from '@feltnight/domain/common';
import { describePointsMultiplier } from '@feltnight/domain/planning';
import { isOverdue } from '@feltnight/domain/registration';
import {
  countEntrants,
  filterByStatus,
  listWinners,
  summarizeEntries,
} from '@feltnight/domain/tournament';
import { useQuery, useServerTime } from '@feltnight/state';
import { Box, Button, Group, Text } from '@mantine/core';
import { Link } from 'react-router';
import { Badge, TournamentStateBadge } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import classes from './TournamentList.module.css';

const ROW_ACTIONS = {
  draft: { segment: 'edit', label: 'Edit', variant: 'default' },
  scheduled: { segment: 'run', label: 'Run night', variant: 'default' },
  overdue: { segment: 'enter-result', label: 'Enter result', variant: 'default' },
  running: { segment: 'run', label: 'Run night', variant: 'light' },
  paused: { segment: 'run', label: 'Run night', variant: 'light' },
  finished: { segment: 'results', label: 'Results', variant: 'default' },
};

function describePlayers(tournament, registrations) {
  const { state, capacity, waitingList, results } = tournament;
  if (state === 'finished') {
    const entrants = formatCount(countEntrants(results, tournament), 'entrant');
    const winners = listWinners(results);
    return winners.length > 0 ? `${entrants} · Won by ${joinDisplayNames(winners)}` : entrants;
  }
  if (!registrations) return null;
  if (isInProgress(tournament)) {
    const { remainingCount, entrantCount } = summarizeEntries(tournament, registrations);
    return `${remainingCount}/${entrantCount} players left`;
  }
  const registeredText = `${filterByStatus(registrations, 'registered').length}/${capacity} registered`;
  return waitingList.length > 0
    ? `${registeredText}, ${waitingList.length} waiting`
    : registeredText;
}

function TournamentRow({ tournament, leagueName }) {
  const { id: tournamentId, clubId, title, startsAt, state } = tournament;
  const isOpen = state === 'scheduled' || isInProgress(tournament);
  const registrations = useQuery(REGISTRATIONS_QUERY, isOpen ? { clubId, tournamentId } : null);
  const path = buildClubPath(clubId, 'tournaments', tournamentId);
  const nowMs = useServerTime();
  const action = ROW_ACTIONS[isOverdue(tournament, nowMs) ? 'overdue' : state];
  const multiplierText = describePointsMultiplier(tournament);
  const isPast = state === 'finished' || state === 'cancelled';
  const details = [
    formatDate(startsAt, isPast ? 'date' : 'weekdayTime', nowMs),
    leagueName,
    formatBuyIn(tournament),
    describePlayers(tournament, registrations.data),
  ];

  return (
    <li className={classes.row}>
      <div className={classes.date} data-open={isOpen || undefined}>
        <span className={classes.month}>{formatDate(startsAt, 'month')}</span>
        {formatDate(startsAt, 'dayOfMonth')}
      </div>
      <Box flex={1} miw={0}>
        <Group gap="2px 8px">
          <Link to={path} className={classes.title}>
            {title}
          </Link>
          {isInProgress(tournament) && <TournamentStateBadge state={state} />}
          {multiplierText && <Badge>{multiplierText}</Badge>}
        </Group>
        <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </Box>
      {action && (
        <Button
          component={Link}
          to={`${path}/${action.segment}`}
          variant={action.variant}
          className={classes.action}
          visibleFrom="xs"
        >
          {action.label}
        </Button>
      )}
    </li>
  );
}

export function TournamentList({ tournaments, leagues = [] }) {
  return (
    <ul className="plain-list">
      {tournaments.map((tournament) => (
        <TournamentRow
          key={tournament.id}
          tournament={tournament}
          leagueName={leagues.find(({ id }) => id === tournament.leagueId)?.name}
        />
      ))}
    </ul>
  );
}
