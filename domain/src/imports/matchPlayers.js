import {
  FORMER_PLAYER_NAME,
  groupBy,
  hashText,
  normalizeDisplayName,
  sortByDisplayName,
} from '../common/index.js';
import { groupResultsByPlayer } from '../standings/index.js';
import { foldName } from './sheets/index.js';

// Deleted accounts share this name, so it identifies nobody.
const FORMER_PLAYER_KEY = normalizeDisplayName(FORMER_PLAYER_NAME);

export const MAX_ALIAS_COUNT = 20;

// A hash, because a file's player id can be an account's, which must not outlive the account.
function buildPlayerKey(fileId) {
  return String(hashText(fileId));
}

/** Returns the `aliasKeys` of the member or guest `target` once it has taken over `guest`. */
export function mergeAliasKeys(target, guest) {
  const keys = [
    ...(target.aliasKeys ?? []),
    ...(guest.aliasKeys ?? []),
    guest.importKey,
    buildPlayerKey(foldName(guest.displayName)),
  ];
  return [...new Set(keys.filter(Boolean))].slice(-MAX_ALIAS_COUNT);
}

function groupByName(players) {
  return groupBy(players, ({ displayName }) => normalizeDisplayName(displayName));
}

/**
 * Returns each player of the file as `{ fileId, displayName, resultCount, matchId }`. `matchId`
 * is the id of one of `clubPlayers` (`{ playerId, displayName, importKey, aliasKeys }`), or null
 * for a new guest. A name matches when it is remembered, or unique in both the file and the club.
 */
export function matchImportedPlayers(tournaments, clubPlayers) {
  const filePlayers = groupResultsByPlayer(tournaments).map((results) => {
    const [{ playerId: fileId, displayName }] = results;
    return { fileId, displayName, resultCount: results.length };
  });
  const knownIds = new Map([
    ...clubPlayers.map(({ playerId, importKey }) => [importKey, playerId]),
    ...clubPlayers.flatMap(({ playerId, aliasKeys = [] }) =>
      aliasKeys.map((key) => [key, playerId]),
    ),
    ...clubPlayers.map(({ playerId }) => [`id:${playerId}`, playerId]),
  ]);
  const findKnownId = (fileId) => knownIds.get(fileId) ?? knownIds.get(buildPlayerKey(fileId));
  // A file can spell one player in two ways, but never gives them two ids.
  const takenIds = new Set(
    filePlayers
      .filter(({ fileId }) => fileId.startsWith('id:'))
      .map(({ fileId }) => findKnownId(fileId)),
  );
  const clubGroups = groupByName(clubPlayers.filter(({ playerId }) => !takenIds.has(playerId)));
  const fileGroups = groupByName(filePlayers);

  function findMatchId({ fileId, displayName }) {
    if (findKnownId(fileId)) return findKnownId(fileId);
    const key = normalizeDisplayName(displayName);
    const isUnique = fileGroups.get(key).length === 1 && clubGroups.get(key)?.length === 1;
    return isUnique && key !== FORMER_PLAYER_KEY ? clubGroups.get(key)[0].playerId : null;
  }
  return sortByDisplayName(filePlayers).map((player) => ({
    ...player,
    matchId: findMatchId(player),
  }));
}

/**
 * Returns `{ identities, newGuests }`, with `{ playerId, displayName }` by file id. A match with a
 * `sameAsFileId` is another spelling of that name, and follows its match.
 */
export function identifyPlayers(matches, { clubPlayers, getNewId }) {
  const namesById = new Map(clubPlayers.map((player) => [player.playerId, player.displayName]));
  const matchesByFileId = new Map(matches.map((match) => [match.fileId, match]));

  function identifyMatch(match) {
    const { fileId, displayName, matchId } = matchesByFileId.get(match.sameAsFileId) ?? match;
    return {
      playerId: matchId ?? getNewId(`guest ${fileId}`),
      displayName: namesById.get(matchId) ?? displayName,
    };
  }
  const identities = new Map(matches.map((match) => [match.fileId, identifyMatch(match)]));
  const newGuests = matches
    .filter(({ matchId, sameAsFileId }) => matchId === null && !sameAsFileId)
    .map(({ fileId, displayName }) => ({
      id: identities.get(fileId).playerId,
      displayName,
      importKey: buildPlayerKey(fileId),
    }));
  return { identities, newGuests };
}

/**
 * Returns `{ playerId, aliasKeys }` for each player who gains or loses a name by a match with
 * `isChosen`, so that the next import needs no such choice.
 */
export function listAliasUpdates(matches, { identities, clubPlayers }) {
  const chosenMatches = matches.filter(({ isChosen }) => isChosen);
  const chosenKeys = new Set(chosenMatches.map(({ fileId }) => buildPlayerKey(fileId)));
  const matchesByPlayerId = groupBy(chosenMatches, ({ fileId }) => identities.get(fileId).playerId);
  const storedKeysById = new Map(clubPlayers.map((player) => [player.playerId, player.aliasKeys]));
  const formerHolderIds = clubPlayers
    .filter(({ aliasKeys }) => aliasKeys?.some((key) => chosenKeys.has(key)))
    .map(({ playerId }) => playerId);

  return [...new Set([...matchesByPlayerId.keys(), ...formerHolderIds])].map((playerId) => ({
    playerId,
    aliasKeys: [
      ...(storedKeysById.get(playerId) ?? []).filter((key) => !chosenKeys.has(key)),
      ...(matchesByPlayerId.get(playerId) ?? []).map(({ fileId }) => buildPlayerKey(fileId)),
    ].slice(-MAX_ALIAS_COUNT),
  }));
}
