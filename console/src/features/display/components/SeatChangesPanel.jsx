import { TOURNAMENT_EVENTS_QUERY } from '@feltnight/api/queries';
import { useQuery, useServerTime } from '@feltnight/state';
import { listSeatChanges } from '../listSeatChanges.js';
import { usePageRotation } from '../usePageRotation.js';
import classes from './ClockView.module.css';
import { ListPanel, ListPanelRow } from './ListPanel.jsx';

const EVENT_COUNT = 20;
const EXPIRY_CHECK_INTERVAL_MS = 5000;
const PAGE_SIZE = 9;
const MAX_LARGE_ROW_COUNT = 6;

/** Lists the players whose seats changed recently. Renders `fallback` when there are none. */
export function SeatChangesPanel({ tournament, registrations, fallback }) {
  const { data: events = [] } = useQuery(TOURNAMENT_EVENTS_QUERY, {
    clubId: tournament.clubId,
    tournamentId: tournament.id,
    maxCount: EVENT_COUNT,
  });
  const nowMs = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const { isDraw, players } = listSeatChanges(events, registrations, nowMs);
  const { pageItems, pageLabel } = usePageRotation(players, PAGE_SIZE);
  if (players.length === 0) return fallback;
  const hasLargeRows = players.length <= MAX_LARGE_ROW_COUNT;
  return (
    <ListPanel
      title={isDraw ? 'Seat draw' : 'Seat moves'}
      caption={pageLabel}
      className={`${classes.seatChanges} ${hasLargeRows ? classes.largeRows : ''}`}
    >
      {pageItems.map(({ id, displayName, tableNo, seatNo }) => (
        <ListPanelRow key={id} name={displayName} detail={`Table ${tableNo}, seat ${seatNo}`} />
      ))}
    </ListPanel>
  );
}
