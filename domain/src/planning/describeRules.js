import { formatAmount, formatNumber } from '../common/index.js';

/** Returns "2× points", or null for a tournament that scores as usual. */
export function describePointsMultiplier({ pointsMultiplier = 1 }) {
  if (pointsMultiplier === 1) return null;
  return pointsMultiplier === 0 ? 'No points' : `${formatNumber(pointsMultiplier)}× points`;
}

function describeChips(chipCount, amount, currency) {
  const chipsText = `${formatNumber(chipCount)} chips`;
  return amount > 0 ? `${chipsText} for ${formatAmount(amount, currency)}` : chipsText;
}

function describeRebuys(tournament) {
  const { rebuyStack, rebuyUntilLevel, maxRebuyCount, currency } = tournament;
  if (!rebuyStack) return null;
  const amount = tournament.rebuyAmount ?? tournament.buyInAmount;
  return [
    describeChips(rebuyStack, amount, currency),
    rebuyUntilLevel && `until the end of level ${rebuyUntilLevel}`,
    maxRebuyCount && `at most ${maxRebuyCount} each`,
  ]
    .filter(Boolean)
    .join(', ');
}

function describeAddOn({ addOnStack, addOnAmount, addOnLevel, currency }) {
  if (!addOnStack) return null;
  const chipsText = describeChips(addOnStack, addOnAmount, currency);
  return addOnLevel ? `${chipsText}, at the end of level ${addOnLevel}` : chipsText;
}

/** Returns `{ kind, label, text }` for each rule that `tournament` uses. */
export function listTournamentRules(tournament) {
  const { lateEntryUntilLevel, finalTableSeatCount, isKnockoutCreditEnabled } = tournament;
  const hasLargerFinalTable = finalTableSeatCount > tournament.seatsPerTable;
  return [
    { kind: 'points', label: 'Points', text: describePointsMultiplier(tournament) },
    { kind: 'rebuy', label: 'Rebuys', text: describeRebuys(tournament) },
    { kind: 'addOn', label: 'Add-on', text: describeAddOn(tournament) },
    {
      kind: 'lateEntry',
      label: 'Late entry',
      text: lateEntryUntilLevel && `Until the end of level ${lateEntryUntilLevel}`,
    },
    {
      kind: 'finalTable',
      label: 'Final table',
      text: hasLargerFinalTable && `${finalTableSeatCount} seats`,
    },
    {
      kind: 'knockouts',
      label: 'Knockouts',
      text: isKnockoutCreditEnabled && 'Credited to the players who make them',
    },
  ].filter(({ text }) => text);
}
