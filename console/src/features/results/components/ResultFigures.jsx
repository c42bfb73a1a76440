import { formatAmount, formatBuyIn, formatNumber } from '@feltnight/domain/common';
import { summarizeEntries } from '@feltnight/domain/tournament';
import { StatTile, StatTileRow } from '../../../components/index.js';

export function ResultFigures({ tournament }) {
  const { results, currency, buyInAmount, rebuyAmount, addOnAmount } = tournament;
  const { entrantCount, buyInCount, rebuyCount, addOnCount, totalAmount } = summarizeEntries(
    tournament,
    results,
  );
  const describeAmount = (amount) => (amount > 0 ? `${formatAmount(amount, currency)} each` : null);
  return (
    <StatTileRow>
      <StatTile
        label="Entrants"
        value={formatNumber(entrantCount)}
        suffix={describeAmount(buyInAmount)}
      />
      <StatTile label="Buy-ins" value={formatNumber(buyInCount)} />
      <StatTile
        label="Rebuys"
        value={formatNumber(rebuyCount)}
        suffix={rebuyCount > 0 && describeAmount(rebuyAmount ?? buyInAmount)}
      />
      {addOnCount > 0 && (
        <StatTile
          label="Add-ons"
          value={formatNumber(addOnCount)}
          suffix={describeAmount(addOnAmount)}
        />
      )}
      {totalAmount > 0 ? (
        <StatTile label="Recorded" value={formatAmount(totalAmount, currency)} />
      ) : (
        <StatTile label="Buy-in" value={formatBuyIn(tournament)} />
      )}
    </StatTileRow>
  );
}
