import { LEAGUES_QUERY } from '@feltnight/api/queries';
import { formatBuyIn, formatDate, formatNumber } from '@feltnight/domain/common';
import {
  convertMillisToZonedTime,
  listTournamentRules,
  isPlanned,
} from '@feltnight/domain/planning';
import { useQuery, useServerTime } from '@feltnight/state';
import { Anchor, Center, Group, SimpleGrid, Text } from '@mantine/core';
import {
  mdiAccountClock,
  mdiBoxingGlove,
  mdiCalendarClock,
  mdiMapMarker,
  mdiPokerChip,
  mdiRefresh,
  mdiStar,
  mdiTableChair,
  mdiTableFurniture,
  mdiTrophy,
} from '@mdi/js';
import { Link } from 'react-router';
import { Icon, Panel, StatTile, StatTileRow } from '../../../components/index.js';
import { useClub } from '../../../navigation/clubContext.js';
import { getColor } from '../../../theme/theme.js';
import { buildStandingsPath } from '../../results/buildStandingsPath.js';

const RULE_ICONS = {
  points: mdiStar,
  rebuy: mdiRefresh,
  addOn: mdiPokerChip,
  lateEntry: mdiAccountClock,
  finalTable: mdiTableChair,
  knockouts: mdiBoxingGlove,
};

function Detail({ icon, label, children }) {
  return (
    <Group gap="sm" wrap="nowrap" align="flex-start">
      <Center w={40} h={40} flex="none" bdrs="sm" bg={getColor('accentTint')}>
        <Icon path={icon} size={20} color="accent" />
      </Center>
      <div>
        <div className="label">{label}</div>
        <Text fw={600} style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}>
          {children}
        </Text>
      </div>
    </Group>
  );
}

/** Dates show in the device's zone; the club's time is added where that differs. */
function describeStart({ startsAt, state }, timeZone, nowMs) {
  const deviceTime = formatDate(startsAt, 'time');
  const clubTime = convertMillisToZonedTime(startsAt, timeZone).time;
  const text = `${formatDate(startsAt, state === 'finished' ? 'date' : 'weekdayDate', nowMs)}, ${deviceTime}`;
  return clubTime === deviceTime ? text : `${text} (${clubTime} club time)`;
}

function LeagueLink({ clubId, leagueId }) {
  const league = useQuery(LEAGUES_QUERY, { clubId }).data?.find(({ id }) => id === leagueId);
  return (
    <Anchor component={Link} to={buildStandingsPath(clubId, leagueId)} inherit>
      {league?.name ?? 'League standings'}
    </Anchor>
  );
}

export function TournamentDetails({ tournament, actions }) {
  const { clubId, leagueId, startsAt, venueNote, capacity, seatsPerTable } = tournament;
  const { timeZone } = useClub();
  const nowMs = useServerTime();
  return (
    <Panel title="Details" actions={actions}>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <Detail icon={mdiCalendarClock} label="Start">
          {isPlanned(tournament)
            ? describeStart(tournament, timeZone, nowMs)
            : formatDate(startsAt)}
        </Detail>
        <Detail icon={mdiTrophy} label="League">
          {leagueId ? <LeagueLink clubId={clubId} leagueId={leagueId} /> : 'No league'}
        </Detail>
        {isPlanned(tournament) && (
          <>
            <Detail icon={mdiMapMarker} label="Venue">
              {venueNote || 'No venue note'}
            </Detail>
            <Detail icon={mdiTableFurniture} label="Capacity">
              {capacity} players, {seatsPerTable} per table
            </Detail>
          </>
        )}
      </SimpleGrid>
    </Panel>
  );
}

export function RulesPanel({ tournament }) {
  const rules = listTournamentRules(tournament);
  if (rules.length === 0) return null;
  return (
    <Panel title="Rules">
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {rules.map(({ kind, label, text }) => (
          <Detail key={kind} icon={RULE_ICONS[kind]} label={label}>
            {text}
          </Detail>
        ))}
      </SimpleGrid>
    </Panel>
  );
}

export function StackTiles({ tournament }) {
  const { startingStack, rebuyStack } = tournament;
  return (
    <StatTileRow>
      <StatTile label="Buy-in" value={formatBuyIn(tournament)} />
      <StatTile label="Starting stack" value={formatNumber(startingStack)} />
      <StatTile
        label="Rebuy stack"
        value={rebuyStack > 0 ? formatNumber(rebuyStack) : 'No rebuys'}
      />
    </StatTileRow>
  );
}
