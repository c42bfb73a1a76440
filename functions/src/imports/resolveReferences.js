import { buildMembershipId, RefusalError } from '@feltnight/domain/common';
import { assertInClub, readSnapshot, selectClubPlayer } from '../common/index.js';

/** Returns the existing documents of `collectionName` among `ids`, by id. */
export async function readDocuments(database, collectionName, ids, transaction) {
  const references = [...new Set(ids)].map((id) => database.doc(`${collectionName}/${id}`));
  const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, readSnapshot(snapshot)]),
  );
}

/** Returns `{ playerId, userId, displayName }` by id, and the guests that must be created. */
export async function resolvePlayers(database, { clubId, tournaments, newGuests }, transaction) {
  const playerIds = [
    ...new Set(tournaments.flatMap(({ results }) => results.map(({ playerId }) => playerId))),
  ];
  const [memberships, guests, users] = await Promise.all([
    readDocuments(
      database,
      'memberships',
      playerIds.map((id) => buildMembershipId(clubId, id)),
      transaction,
    ),
    readDocuments(database, 'guests', playerIds, transaction),
    readDocuments(
      database,
      'users',
      newGuests.map(({ id }) => id),
      transaction,
    ),
  ]);
  guests.forEach((guest, id) => assertInClub(guest, database.doc(`guests/${id}`), clubId));
  const missingGuests = newGuests.filter(
    ({ id }) => playerIds.includes(id) && !guests.has(id) && !users.has(id),
  );
  missingGuests.forEach((guest) => guests.set(guest.id, { ...guest, clubId }));

  const players = playerIds.map((playerId) => {
    const membership = memberships.get(buildMembershipId(clubId, playerId));
    const guest = guests.get(playerId);
    const player = selectClubPlayer({ clubId, playerId }, { membership, guest });
    if (player) return player;
    throw new RefusalError(
      'unknown-player',
      'A matched player has left the club. Check the names and import again.',
      { playerId },
    );
  });
  return {
    playersById: new Map(players.map((player) => [player.playerId, player])),
    missingGuests,
  };
}

/** Returns the leagues of `tournaments` by id, and those of them that must be created. */
export async function resolveLeagues(database, { clubId, tournaments, newLeagues }, transaction) {
  const leagueIds = [...new Set(tournaments.map(({ leagueId }) => leagueId).filter(Boolean))];
  const leagues = await readDocuments(database, 'leagues', leagueIds, transaction);
  leagues.forEach((league, id) => assertInClub(league, database.doc(`leagues/${id}`), clubId));
  const missingLeagues = leagueIds
    .filter((leagueId) => !leagues.has(leagueId))
    .map((leagueId) => {
      const league = newLeagues.find(({ id }) => id === leagueId);
      if (league) return league;
      throw new RefusalError('not-found', 'A league was deleted. Import again.', { leagueId });
    });
  missingLeagues.forEach((league) => leagues.set(league.id, league));
  return { leaguesById: leagues, missingLeagues };
}
