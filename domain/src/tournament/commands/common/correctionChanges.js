import { formatCount, formatOrdinal, formatPoints } from '../../../common/index.js';
import { buildResult, CORRECTABLE_FIELDS } from '../../results.js';

const FIELD_DESCRIPTIONS = {
  title: 'title changed',
  startsAt: 'date changed',
  buyInAmount: 'buy-in changed',
  rebuyAmount: 'rebuy amount changed',
  addOnAmount: 'add-on amount changed',
};

// A change stores `from<key>` and `to<key>` of each of these that differs.
const RESULT_CHANGES = {
  Position: {
    field: 'finishPosition',
    describeValues: (from, to) => `from ${formatOrdinal(from)} to ${formatOrdinal(to)}`,
  },
  BuyIns: {
    field: 'buyIns',
    describeValues: (from, to) => `from ${from} to ${formatCount(to, 'buy-in')}`,
  },
  AddOnCount: {
    field: 'addOnCount',
    describeValues: (from, to) => `from ${from} to ${formatCount(to, 'add-on')}`,
  },
  KnockoutCount: {
    field: 'knockoutCount',
    describeValues: (from, to) => `to ${formatCount(to, 'knockout')}`,
  },
  Points: { field: 'points', describeValues: (from, to) => `to ${formatPoints(to)} points` },
};

function buildChange(previous, result, hasGivenPoints) {
  const fields = Object.entries(RESULT_CHANGES)
    .filter(([, { field }]) => previous[field] !== result[field])
    .filter(([key]) => key !== 'Points' || hasGivenPoints)
    .flatMap(([key, { field }]) => [
      [`from${key}`, previous[field]],
      [`to${key}`, result[field]],
    ]);
  return fields.length > 0 ? [{ playerId: result.playerId, ...Object.fromEntries(fields) }] : [];
}

/** Returns the event details that tell the finished `tournament` from `previous`. */
export function buildCorrectionDetails(previous, tournament) {
  const findResult = ({ results }, playerId) =>
    results.find((other) => other.playerId === playerId);
  const listOwnIds = (first, second) =>
    first.results.map(({ playerId }) => playerId).filter((id) => !findResult(second, id));
  return {
    changes: tournament.results.flatMap((result) => {
      const previousResult = findResult(previous, result.playerId);
      if (!previousResult) return [];
      return buildChange(buildResult(previousResult), result, !tournament.pointsSystem);
    }),
    addedPlayerIds: listOwnIds(tournament, previous),
    removedPlayerIds: listOwnIds(previous, tournament),
    changedFields: CORRECTABLE_FIELDS.filter(
      (name) =>
        name in FIELD_DESCRIPTIONS && (previous[name] ?? null) !== (tournament[name] ?? null),
    ),
    fromLeagueId: previous.leagueId ?? null,
    toLeagueId: tournament.leagueId ?? null,
  };
}

function describeChange(change, getName) {
  return Object.entries(RESULT_CHANGES)
    .filter(([key]) => change[`from${key}`] !== change[`to${key}`])
    .map(
      ([key, { describeValues }]) =>
        `${getName(change.playerId)} ${describeValues(change[`from${key}`], change[`to${key}`])}`,
    );
}

export function describeCorrection(details, getName) {
  const { addedPlayerIds = [], removedPlayerIds = [], changedFields = [], toLeagueId } = details;
  const descriptions = [
    ...addedPlayerIds.map((playerId) => `${getName(playerId)} added`),
    ...removedPlayerIds.map((playerId) => `${getName(playerId)} removed`),
    ...details.changes.flatMap((change) => describeChange(change, getName)),
    ...changedFields.map((name) => FIELD_DESCRIPTIONS[name]),
  ];
  if (details.fromLeagueId !== toLeagueId) {
    descriptions.push(toLeagueId ? 'league changed' : 'taken out of its league');
  }
  return ['Results corrected', descriptions.join('; ')].filter(Boolean).join(': ');
}
