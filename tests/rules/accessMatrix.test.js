import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import {
  getDatabase,
  isAllowed,
  resetDocuments,
  seedDocuments,
  setUpRulesEnvironment,
} from './rulesEnvironment.js';
import {
  ACTIVE_ACTORS,
  ACTORS,
  AUDIENCE_ACTORS,
  buildSeedDocuments,
  SIGNED_IN_ACTORS,
} from './seedDocuments.js';

setUpRulesEnvironment();

async function listAllowedActors(sendRequest) {
  const outcomes = await Promise.all(
    ACTORS.map((actor) => isAllowed(sendRequest(getDatabase(actor)))),
  );
  return ACTORS.filter((_, index) => outcomes[index]);
}

const READERS_BY_PATH = {
  'users/owner': ['owner'],
  'clubs/club': ACTIVE_ACTORS,
  'clubs/public': SIGNED_IN_ACTORS,
  'memberships/club_owner': ACTIVE_ACTORS,
  'memberships/club_pending': ['pending', 'organiser'],
  'memberships/club_removed': ['removed', 'organiser'],
  'tournaments/scheduled': AUDIENCE_ACTORS,
  'tournaments/draft': ['organiser'],
  'tournaments/cancelled': ACTIVE_ACTORS,
  'tournaments/cancelled-draft': ['organiser'],
  'tournaments/scheduled/slots/0': ACTIVE_ACTORS,
  'registrations/scheduled_owner': AUDIENCE_ACTORS,
  'messages/message': ACTIVE_ACTORS,
  'displays/display-paired': ['organiser', 'display-paired'],
  'displays/display-waiting': ['display-waiting'],
  'leagues/league': AUDIENCE_ACTORS,
  'leagues/earlier': ACTIVE_ACTORS,
  'blindStructures/structure': ACTIVE_ACTORS,
  'guests/guest': ACTIVE_ACTORS,
  'tournamentEvents/event': ACTIVE_ACTORS,
  'standings/club_all-time': ACTIVE_ACTORS,
  'standings/club_league': AUDIENCE_ACTORS,
  'standings/club_earlier': ACTIVE_ACTORS,
  'clubSummaries/club': ['organiser'],
  'clubSummaries/club/pages/0': ['organiser'],
  'messageReports/report': ['organiser'],
  'imports/import': ['organiser'],
  'invitations/invitation': ['organiser'],
  'houseRules/club': ACTIVE_ACTORS,
  'clubDeletions/deleted': [],
  'messageQuotas/owner': ['owner'],
  'clockProbes/owner': ['owner'],
  'pushMessages/push': ['owner'],
  'news/news': [],
  'memberLists/club': [],
  'pushReceipts/receipt': [],
  'joinCodes/ABC234': [],
  'magicLinkTokens/hash': [],
  'rateLimits/hash': [],
  'resultsCaches/club': [],
  'resultsCaches/club/resultPages/0': [],
  'tokenRevocations/user': [],
  'unlisted/document': [],
};

describe.each(Object.entries(READERS_BY_PATH))('%s', (documentPath, readers) => {
  test(`is read by [${readers}]`, async () => {
    expect(await listAllowedActors((database) => getDoc(doc(database, documentPath)))).toEqual(
      readers,
    );
  });

  test('is read by no user whose token is revoked', async () => {
    await seedDocuments(
      Object.fromEntries(SIGNED_IN_ACTORS.map((actor) => [`tokenRevocations/${actor}`, {}])),
    );
    const actors = await listAllowedActors((database) => getDoc(doc(database, documentPath)));
    expect(actors.filter((actor) => SIGNED_IN_ACTORS.includes(actor))).toEqual([]);
  });

  test('takes a role or an entitlement from nobody', async () => {
    const changes = { role: 'owner', isPaid: true };
    expect(
      await listAllowedActors((database) => updateDoc(doc(database, documentPath), changes)),
    ).toEqual([]);
  });

  test('is copied to a new id by nobody', async () => {
    const fields = buildSeedDocuments()[documentPath];
    expect(
      await listAllowedActors((database) => setDoc(doc(database, `${documentPath}2`), fields)),
    ).toEqual([]);
  });

  const deleters = documentPath === 'pushMessages/push' ? ['owner'] : [];
  test(`is deleted by [${deleters}]`, async () => {
    const allowedActors = [];
    for (const actor of ACTORS) {
      if (await isAllowed(deleteDoc(doc(getDatabase(actor), documentPath)))) {
        allowedActors.push(actor);
        await resetDocuments();
      }
    }
    expect(allowedActors).toEqual(deleters);
  });
});

const IN_CLUB = { clubId: 'club' };

test.each([
  ['users', {}, []],
  ['clubs', {}, []],
  ['clubs', { visibility: 'private' }, []],
  ['clubs', { visibility: 'public' }, SIGNED_IN_ACTORS],
  ['memberships', { userId: 'owner' }, ['owner']],
  ['memberships', { ...IN_CLUB, status: 'active' }, ACTIVE_ACTORS],
  ['memberships', IN_CLUB, ['organiser']],
  ['tournaments', { ...IN_CLUB, state: 'scheduled' }, ACTIVE_ACTORS],
  ['tournaments', { ...IN_CLUB, state: 'cancelled' }, ['organiser']],
  ['tournaments', IN_CLUB, ['organiser']],
  ['tournaments', { state: 'scheduled' }, []],
  ['tournaments/scheduled/slots', {}, ACTIVE_ACTORS],
  ['registrations', IN_CLUB, ACTIVE_ACTORS],
  ['registrations', { userId: 'removed' }, ['removed']],
  ['registrations', { tournamentId: 'scheduled' }, ['display-paired']],
  ...['registrations', 'tournamentEvents'].flatMap((name) => [
    [name, { ...IN_CLUB, tournamentId: 'scheduled' }, AUDIENCE_ACTORS],
    [name, { ...IN_CLUB, tournamentId: 'cancelled' }, ACTIVE_ACTORS],
  ]),
  ['displays', IN_CLUB, ['organiser']],
  ['displays', { code: 'ABC234' }, []],
  ...['messages', 'leagues', 'blindStructures', 'guests', 'tournamentEvents'].flatMap((name) => [
    [name, IN_CLUB, ACTIVE_ACTORS],
    [name, {}, []],
  ]),
  ['messageReports', IN_CLUB, ['organiser']],
  ['invitations', IN_CLUB, ['organiser']],
  ['imports', IN_CLUB, ['organiser']],
  ['clubSummaries/club/pages', {}, ['organiser']],
  ['pushMessages', { userId: 'owner' }, ['owner']],
  ...[
    'standings',
    'clubSummaries',
    'pushMessages',
    'invitations',
    'houseRules',
    'messageQuotas',
    'clockProbes',
    'joinCodes',
    'magicLinkTokens',
    'rateLimits',
    'tokenRevocations',
  ].map((name) => [name, {}, []]),
])('%s where %j is listed by %j', async (collectionPath, filters, expectedActors) => {
  const constraints = Object.entries(filters).map(([field, value]) => where(field, '==', value));
  const listDocuments = (database) =>
    getDocs(query(collection(database, collectionPath), ...constraints));
  expect(await listAllowedActors(listDocuments)).toEqual(expectedActors);
});
