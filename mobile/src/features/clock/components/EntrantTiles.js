import { formatNumber } from '@feltnight/domain/common';
import { formatShortSeat, isSeated } from '@feltnight/domain/seating';
import { convertToBigBlinds, filterByStatus } from '@feltnight/domain/tournament';
import { StatTile, StatTileRow } from '../../../components/index.js';

function StackTile({ label, chipCount, blindLevel }) {
  if (chipCount === null) return <StatTile label={label} value="–" />;
  const suffix = `${formatNumber(convertToBigBlinds(chipCount, blindLevel))} BB`;
  return <StatTile label={label} value={formatNumber(chipCount)} suffix={suffix} />;
}

export function EntrantTiles({ tournament, registrations, summary, ownRegistration, blindLevel }) {
  const { remainingCount, entrantCount, averageStack } = summary;
  const registeredCount = filterByStatus(registrations, 'registered').length;
  // The tournament's snapshot can arrive before that of its registrations.
  const hasStarted = entrantCount > 0;
  return (
    <StatTileRow>
      {hasStarted ? (
        <>
          <StatTile label="Players" value={`${remainingCount}/${entrantCount}`} />
          <StackTile label="Average stack" chipCount={averageStack} blindLevel={blindLevel} />
        </>
      ) : (
        <>
          <StatTile label="Registered" value={`${registeredCount}/${tournament.capacity}`} />
          <StackTile
            label="Starting stack"
            chipCount={tournament.startingStack}
            blindLevel={blindLevel}
          />
        </>
      )}
      {ownRegistration && isSeated(ownRegistration) && (
        <StatTile label="Your seat" value={formatShortSeat(ownRegistration)} isHighlighted />
      )}
    </StatTileRow>
  );
}
