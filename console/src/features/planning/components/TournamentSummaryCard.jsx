import { REGISTRATIONS_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import {
  formatBlinds,
  formatBuyIn,
  formatBuyInTotal,
  formatCountdown,
  formatDate,
} from '@feltnight/domain/common';
import { isOverdue } from '@feltnight/domain/registration';
import { filterByStatus, summarizeEntries } from '@feltnight/domain/tournament';
import { useClock, useQuery, useServerTime } from '@feltnight/state';
import { Button, Group, Text, Title } from '@mantine/core';
import { mdiPlay } from '@mdi/js';
import { Link } from 'react-router';
import { Icon, TournamentStateBadge } from '../../../components/index.js';
import { buildClubPath } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';
import { NewTournamentButton } from './NewTournamentButton.jsx';
import classes from './TournamentSummaryCard.module.css';

function Figure({ label, className = '', children }) {
  return (
    <div role="group" aria-label={label}>
      <div className="label">{label}</div>
      <div className={`${classes.figure} ${className}`}>{children}</div>
    </div>
  );
}

function LiveFigures({ tournament, registrations }) {
  const clock = useClock(tournament);
  const summary = registrations && summarizeEntries(tournament, registrations);
  return (
    <>
      <Figure label={clock.isBreak ? 'Break' : `Level ${clock.levelNumber}`} className="tabular">
        {formatCountdown(clock.remainingSec)}
      </Figure>
      <Figure label="Blinds">{formatBlinds(clock.blindLevel)}</Figure>
      <Figure label="Players">
        {summary ? `${summary.remainingCount}/${summary.entrantCount}` : '–'}
      </Figure>
      <Figure label="Buy-ins">{summary ? formatBuyInTotal(tournament, summary) : '–'}</Figure>
    </>
  );
}

function ScheduledFigures({ tournament, registrations }) {
  const registeredCount = registrations ? filterByStatus(registrations, 'registered').length : '–';
  const waitingCount = tournament.waitingList.length;
  return (
    <>
      <Figure label="Registered">
        {registeredCount}/{tournament.capacity}
      </Figure>
      {waitingCount > 0 && <Figure label="Waiting">{waitingCount}</Figure>}
      <Figure label="Buy-in">{formatBuyIn(tournament)}</Figure>
    </>
  );
}

/** The clock and field of a live tournament, for a page that already names it. */
export function LiveSummary({ tournament }) {
  const { id: tournamentId, clubId } = tournament;
  const registrations = useQuery(REGISTRATIONS_QUERY, { clubId, tournamentId }).data;
  return (
    <section className={classes.card} aria-label="Live tournament">
      <Group gap="12px 32px" justify="space-between">
        <LiveFigures tournament={tournament} registrations={registrations} />
      </Group>
    </section>
  );
}

/** The title, start and figures of a scheduled or live tournament. */
export function TournamentSummaryCard({ tournament }) {
  const { id: tournamentId, clubId, title, startsAt, venueNote, state } = tournament;
  const registrations = useQuery(REGISTRATIONS_QUERY, { clubId, tournamentId }).data;
  const path = buildClubPath(clubId, 'tournaments', tournamentId);
  const nowMs = useServerTime();
  const isLive = isInProgress(tournament);
  const label = isOverdue(tournament, nowMs) ? 'Overdue tournament' : 'Next tournament';
  const Figures = isLive ? LiveFigures : ScheduledFigures;

  return (
    <section className={classes.card} aria-label={isLive ? 'Live tournament' : label}>
      <div>
        {isLive ? <TournamentStateBadge state={state} /> : <div className="label">{label}</div>}
        <Title order={2} fz={28} fw={800} mt={4}>
          <Link to={path} className={classes.title}>
            {title}
          </Link>
        </Title>
        <Text c={getColor('onDarkSecondary')} lineClamp={2}>
          {[formatDate(startsAt, 'dateTime', nowMs), venueNote].filter(Boolean).join(' · ')}
        </Text>
      </div>
      <Group justify="space-between" align="flex-end">
        <Group gap="12px 32px">
          <Figures tournament={tournament} registrations={registrations} />
        </Group>
        <Button
          component={Link}
          to={isLive ? `${path}/run` : path}
          leftSection={isLive && <Icon path={mdiPlay} />}
        >
          {isLive ? 'Open the clock' : 'Open tournament'}
        </Button>
      </Group>
    </section>
  );
}

/** The same card for a club in which no tournament is open. */
export function EmptySummaryCard() {
  return (
    <section className={classes.card} aria-label="Next tournament">
      <div>
        <div className="label">Next tournament</div>
        <Title order={2} fz={28} fw={800} mt={4}>
          Nothing planned
        </Title>
        <Text c={getColor('onDarkSecondary')}>
          Publish a tournament and your members can register from their phones with one tap.
        </Text>
      </div>
      <NewTournamentButton w="fit-content">Plan a tournament</NewTournamentButton>
    </section>
  );
}
