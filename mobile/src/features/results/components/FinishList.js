import { countPointsDecimals, formatCount } from '@feltnight/domain/common';
import { formatKnockoutCount } from '@feltnight/domain/standings';
import { useMemberships } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CardList } from '../../../components/index.js';
import { FinishPointsSheet } from './FinishPointsSheet.js';
import { FinishRow } from './FinishRow.js';

/** Returns "18 entrants · 2 knockouts". */
export function describeFinishCounts({ entrantCount, knockoutCount }) {
  const entrants = formatCount(entrantCount, 'entrant');
  return knockoutCount > 0 ? `${entrants} · ${formatKnockoutCount(knockoutCount)}` : entrants;
}

/**
 * A CardList of one player's `finishes`, each with `describeFinish(finish)` under its title. Those
 * of the user's current clubs open their results and the parts of their points.
 */
export function FinishList({ finishes, describeFinish, ...props }) {
  const navigation = useNavigation();
  const { activeMemberships } = useMemberships();
  const [selectedFinish, setSelectedFinish] = useState(null);
  const decimalCount = countPointsDecimals(finishes);

  function renderFinish(finish) {
    const { clubId, tournamentId } = finish;
    const canOpenResults = activeMemberships.some((membership) => membership.clubId === clubId);
    const openResults = () => navigation.navigate('Results', { clubId, tournamentId });
    return (
      <FinishRow
        finishPosition={finish.finishPosition}
        points={finish.points}
        decimalCount={decimalCount}
        title={finish.tournamentTitle}
        subtitle={describeFinish(finish)}
        onPress={canOpenResults ? openResults : undefined}
        onPressPoints={canOpenResults ? () => setSelectedFinish(finish) : undefined}
      />
    );
  }

  return (
    <>
      <CardList items={finishes} renderRow={renderFinish} {...props} />
      {selectedFinish && (
        <FinishPointsSheet finish={selectedFinish} onClose={() => setSelectedFinish(null)} />
      )}
    </>
  );
}
