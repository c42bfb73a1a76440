import { formatBlinds, formatCount, formatDate } from '@feltnight/domain/common';
import { listTables } from '@feltnight/domain/seating';
import { filterByStatus } from '@feltnight/domain/tournament';
import { formatAnte, useServerTime } from '@feltnight/state';
import { mdiCardsPlaying } from '@mdi/js';
import { usePageRotation } from '../usePageRotation.js';
import { DisplayMessage } from './DisplayFrame.jsx';
import { ListPanel, ListPanelRow } from './ListPanel.jsx';
import classes from './SeatDrawView.module.css';
import { StackTile, Tile, TileRow } from './Tiles.jsx';

const TABLES_PER_PAGE = 4;

function SeatDraw({ tables }) {
  const { pageItems, pageLabel } = usePageRotation(tables, TABLES_PER_PAGE);
  return (
    <div className={classes.draw}>
      <p className={classes.title}>{pageLabel ? `Seat draw · ${pageLabel}` : 'Seat draw'}</p>
      <div className={classes.tables}>
        {pageItems.map(({ tableNo, players, seats }) => (
          <ListPanel
            key={tableNo}
            title={`Table ${tableNo}`}
            caption={formatCount(players.length, 'player')}
          >
            {seats
              .filter(({ player }) => player)
              .map(({ seatNo, player }) => (
                <ListPanelRow key={seatNo} number={seatNo} name={player.displayName} />
              ))}
          </ListPanel>
        ))}
      </div>
    </div>
  );
}

/** The display of a scheduled `tournament`. */
export function SeatDrawView({ tournament, registrations }) {
  const nowMs = useServerTime();
  const tables = listTables(tournament, registrations);
  const [firstLevel] = tournament.levels;
  const registeredCount = filterByStatus(registrations, 'registered').length;
  return (
    <>
      {tables.length > 0 ? (
        <SeatDraw tables={tables} />
      ) : (
        <DisplayMessage
          icon={mdiCardsPlaying}
          title="Welcome"
          message="Your seat appears here after the draw."
        />
      )}
      <TileRow bigBlind={firstLevel.bigBlind} stack={tournament.startingStack}>
        <Tile
          label="Starts"
          value={formatDate(tournament.startsAt, 'time')}
          suffix={formatDate(tournament.startsAt, 'weekdayDayMonth', nowMs)}
        />
        <Tile label="Registered" value={`${registeredCount}/${tournament.capacity}`} />
        <StackTile
          label="Starting stack"
          chipCount={tournament.startingStack}
          blindLevel={firstLevel}
        />
        <Tile
          label="First blinds"
          value={formatBlinds(firstLevel)}
          suffix={firstLevel.ante > 0 && formatAnte(firstLevel)}
        />
      </TileRow>
    </>
  );
}
