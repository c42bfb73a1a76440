import { searchMembers } from '@feltnight/domain/clubs';
import { formatDate, formatNumber } from '@feltnight/domain/common';
import {
  formatRecordedAmount,
  listLeagueFigures,
  listPlayerFigures,
  listTournamentFigures,
} from '@feltnight/domain/overview';
import { Anchor, SegmentedControl, Text } from '@mantine/core';
import { useMemo, useState } from 'react';
import { Link } from 'react-router';
import { Panel, PlayerLabel, SearchInput } from '../../../components/index.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { buildStandingsPath } from '../../results/buildStandingsPath.js';
import { formatAmountLabel } from '../formatAmountLabel.js';
import { FigureTable } from './FigureTable.jsx';

function createCountColumn(label, fieldName, visibleFrom) {
  return {
    label,
    visibleFrom,
    getValue: (row) => row[fieldName],
    formatValue: (row) => formatNumber(row[fieldName]),
  };
}

function createAmountColumn(currency, currencies) {
  const getValue = ({ amountsByCurrency }) => amountsByCurrency[currency] ?? 0;
  return {
    label: formatAmountLabel(currency, currencies),
    getValue,
    formatValue: (row, pageRows) => (
      <b>{formatRecordedAmount(row, currency, { columnAmounts: pageRows.map(getValue) }) ?? '–'}</b>
    ),
  };
}

const TOURNAMENTS_COLUMN = createCountColumn('Tournaments', 'tournamentCount', 'sm');
const ENTRANTS_COLUMN = createCountColumn('Entrants', 'entrantCount', 'sm');

function listBuyInColumns(currencies, hasAddOns) {
  return [
    createCountColumn('Rebuys', 'rebuyCount', 'sm'),
    createCountColumn('Buy-ins', 'buyInCount'),
    ...(hasAddOns ? [createCountColumn('Add-ons', 'addOnCount', 'sm')] : []),
    ...currencies.map((currency) => createAmountColumn(currency, currencies)),
  ];
}

function NameLink(props) {
  return <Anchor component={Link} c="inherit" fw={700} lineClamp={2} {...props} />;
}

function TournamentFigures({ tournaments, leagues, buyInColumns }) {
  const clubId = useClub().id;
  const rows = useMemo(() => listTournamentFigures(tournaments), [tournaments]);
  const renderName = ({ id, title, startsAt, leagueId }) => (
    <>
      <NameLink to={buildClubPath(clubId, 'tournaments', id, 'results')}>{title}</NameLink>
      <Text size="xs" c="dimmed" lineClamp={1}>
        {[formatDate(startsAt), leagues.find((league) => league.id === leagueId)?.name]
          .filter(Boolean)
          .join(' · ')}
      </Text>
    </>
  );
  return (
    <FigureTable
      nameLabel="Tournament"
      renderName={renderName}
      getKey={({ id }) => id}
      columns={[ENTRANTS_COLUMN, ...buyInColumns]}
      rows={rows}
    />
  );
}

function LeagueFigures({ tournaments, leagues, buyInColumns }) {
  const clubId = useClub().id;
  const rows = useMemo(() => listLeagueFigures(tournaments, leagues), [tournaments, leagues]);
  const renderName = ({ leagueId, name }) =>
    leagueId ? (
      <NameLink to={buildStandingsPath(clubId, leagueId)}>{name}</NameLink>
    ) : (
      <Text>{name}</Text>
    );
  return (
    <FigureTable
      nameLabel="League"
      renderName={renderName}
      getKey={({ leagueId }) => leagueId}
      columns={[TOURNAMENTS_COLUMN, ENTRANTS_COLUMN, ...buyInColumns]}
      rows={rows}
    />
  );
}

function PlayerFigures({ tournaments, buyInColumns }) {
  const [searchText, setSearchText] = useState('');
  const players = useMemo(() => listPlayerFigures(tournaments), [tournaments]);
  const rows = searchMembers(players, searchText);
  return (
    <>
      <SearchInput label="Find a player" maw={320} value={searchText} onChange={setSearchText} />
      <FigureTable
        nameLabel="Player"
        renderName={({ displayName }) => <PlayerLabel displayName={displayName} />}
        getKey={({ playerId }) => playerId}
        columns={[TOURNAMENTS_COLUMN, ...buyInColumns]}
        rows={rows}
      />
      {rows.length === 0 && (
        <Text c="dimmed" ta="center" py="lg">
          No player has that name.
        </Text>
      )}
    </>
  );
}

const TABLES = { Tournaments: TournamentFigures, Leagues: LeagueFigures, Players: PlayerFigures };

export function FigureBreakdown({ tournaments, leagues, currencies, hasAddOns }) {
  const [tableName, setTableName] = useState('Tournaments');
  const Figures = TABLES[tableName];
  return (
    <Panel
      title="Breakdown"
      actions={
        <SegmentedControl
          aria-label="Break down by"
          data={Object.keys(TABLES)}
          value={tableName}
          onChange={setTableName}
        />
      }
    >
      <Figures
        tournaments={tournaments}
        leagues={leagues}
        buyInColumns={listBuyInColumns(currencies, hasAddOns)}
      />
    </Panel>
  );
}
