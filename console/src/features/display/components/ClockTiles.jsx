import { formatBlinds, formatNumber, formatPoints } from '@feltnight/domain/common';
import { formatAnte, listExtraEntries } from '@feltnight/state';
import { describeLastOut } from '../announcements.js';
import { BreakTile } from './Countdown.jsx';
import { StackTile, Tile, TileRow } from './Tiles.jsx';

function NextLevelTile({ level }) {
  if (!level) return <Tile label="Last level" value="Same blinds" />;
  return (
    <Tile
      label="Next level"
      value={formatBlinds(level)}
      suffix={level.ante > 0 && formatAnte(level)}
    />
  );
}

/** The figures below the clock. `nextOutPoints` is absent until the points are known. */
export function ClockTiles({ tournament, registrations, clockLevel, summary, nextOutPoints }) {
  const { isBreak, blindLevel, nextBlindLevel } = clockLevel;
  const lastOut = describeLastOut(registrations);
  const isDense = !isBreak && Boolean(lastOut);
  const hasNextOutTile = isBreak && Number.isFinite(nextOutPoints);
  return (
    <TileRow
      bigBlind={(nextBlindLevel ?? blindLevel).bigBlind}
      stack={summary.averageStack}
      isDense={isDense}
    >
      {!isBreak && <NextLevelTile level={nextBlindLevel} />}
      <Tile
        label="Players"
        value={`${summary.remainingCount}/${summary.entrantCount}`}
        suffix={listExtraEntries(summary).join('\n')}
      />
      <StackTile label="Average stack" chipCount={summary.averageStack} blindLevel={blindLevel} />
      {hasNextOutTile ? (
        <Tile label="Next out gets" value={`${formatPoints(nextOutPoints)} pts`} />
      ) : (
        <BreakTile
          tournament={tournament}
          fallback={
            !isDense && <Tile label="Total chips" value={formatNumber(summary.totalChips)} />
          }
        />
      )}
      {lastOut && (
        <Tile
          label="Last out"
          value={lastOut.names}
          suffix={lastOut.eliminatorNames ? `by ${lastOut.eliminatorNames}` : lastOut.position}
          isText
        />
      )}
    </TileRow>
  );
}
