/** A column's roles from which a result's position follows. `score` is a position or points. */
export const SCORE_ROLES = ['position', 'points', 'score'];

/** What the organiser reads for each role that a column can have. */
export const ROLE_LABELS = {
  date: 'Date',
  player: 'Player',
  lastName: 'Last name',
  position: 'Position',
  points: 'Points',
  score: 'Position or points',
  title: 'Title',
  league: 'League',
  knockouts: 'Knockouts',
  buyIns: 'Buy-ins (count)',
  rebuys: 'Rebuys (count)',
  addOns: 'Add-ons (count)',
  buyInAmount: 'Buy-in (amount)',
  rebuyAmount: 'Rebuy (amount)',
  addOnAmount: 'Add-on (amount)',
  currency: 'Currency',
  entrantCount: 'Field size',
  adjustment: 'Adjustment',
  adjustmentReason: 'Adjustment reason',
  countedResultCount: 'Results counted',
  rankingMethod: 'Ranked by',
  minTournamentCount: 'Minimum tournaments',
  qualifierCount: 'Qualifiers',
  playerId: 'Player ID',
  tournamentId: 'Tournament ID',
  leagueId: 'League ID',
};

/** The roles of the `tournamentRows` layout, whose headings are positions or players. */
export const TOURNAMENT_ROW_ROLE_LABELS = {
  date: ROLE_LABELS.date,
  title: ROLE_LABELS.title,
  league: ROLE_LABELS.league,
  player: 'Names',
  position: 'Positions',
  points: ROLE_LABELS.points,
  score: ROLE_LABELS.score,
  buyInAmount: ROLE_LABELS.buyInAmount,
  entrantCount: ROLE_LABELS.entrantCount,
};
