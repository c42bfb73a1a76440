import { buildClubLocation, buildClubValues, clubSchema } from '@feltnight/domain/clubs';
import {
  clubIdSchema,
  DAY_MS,
  formHistorySchema,
  isOrganiser,
  LIMITS,
  mergeFormValues,
  RefusalError,
} from '@feltnight/domain/common';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { FieldValue } from 'firebase-admin/firestore';
import {
  getDocument,
  getMembershipReference,
  getProfile,
  queryClub,
  recordAttempt,
} from '../common/index.js';
import { buildActivationUpdate, buildActiveMembership } from './activeMembership.js';
import { getClubDeletionReference } from './clubDeletion.js';
import { findUnusedJoinCode, replaceJoinCode } from './joinCodes.js';

const clubInputSchema = clubIdSchema.concat(clubSchema).shape({ formHistory: formHistorySchema });

function mergeSettings(club, input) {
  const storedValues = club && buildClubValues(club);
  return mergeFormValues(clubSchema, { input, storedValues, subject: 'club' });
}

async function listMembershipReferences(database, { clubId, status }, transaction) {
  const query = queryClub(database, 'memberships', clubId).where('status', '==', status);
  return (await transaction.get(query.select())).docs.map(({ ref }) => ref);
}

/** Stores the form's changes to `club`, with their effects on its join code and memberships. */
async function writeClubChanges(database, { club, input }, transaction) {
  const clubId = club.id;
  const settings = mergeSettings(club, input);
  const isRenamed = settings.name !== club.name;
  const isMadePublic = club.visibility === 'private' && settings.visibility === 'public';
  const listByStatus = (status) =>
    listMembershipReferences(database, { clubId, status }, transaction);
  // A removed or declined user can still read their membership, so it keeps the name they knew.
  const members = isRenamed ? await listByStatus('active') : [];
  const requests = isRenamed || isMadePublic ? await listByStatus('pending') : [];

  // Every signed-in user could read the code while the club was public.
  if (club.visibility === 'public' && settings.visibility === 'private') {
    await replaceJoinCode(database, club, transaction);
  }
  transaction.update(database.doc(`clubs/${clubId}`), {
    ...settings,
    ...buildClubLocation(settings),
  });
  const renameUpdate = { clubName: settings.name };
  const requestUpdate = isMadePublic ? buildActivationUpdate(settings) : renameUpdate;
  members.forEach((reference) => transaction.update(reference, renameUpdate));
  requests.forEach((reference) => transaction.update(reference, requestUpdate));
}

function buildNewClubLimit(userId) {
  const maxCount = LIMITS.maxNewClubsPerDay;
  return {
    key: `new-club:${userId}`,
    maxCount,
    windowMs: DAY_MS,
    userMessage: `You can create ${maxCount} clubs a day. Try again tomorrow.`,
  };
}

async function writeNewClub(database, { input, userId }, transaction) {
  const { clubId } = input;
  const settings = mergeSettings(null, input);
  const profile = await getProfile(database, userId, transaction);
  const joinCode = await findUnusedJoinCode(database, transaction);
  await recordAttempt(database, buildNewClubLimit(userId), transaction);

  transaction.create(database.doc(`clubs/${clubId}`), {
    ...settings,
    ...buildClubLocation(settings),
    joinCode,
    memberCount: 1,
    resultsRevision: 0,
    isArchived: false,
    createdAt: FieldValue.serverTimestamp(),
  });
  transaction.create(database.doc(`joinCodes/${joinCode}`), { clubId });
  transaction.create(getMembershipReference(database, clubId, userId), {
    ...buildActiveMembership({ id: clubId, name: settings.name }, profile),
    role: 'organiser',
  });
  for (const { name, levels } of STRUCTURE_PRESETS) {
    transaction.create(database.collection('blindStructures').doc(), { clubId, name, levels });
  }
}

/** A repeated request stores the values that the form holds by then. */
export const createClub = {
  access: 'user',
  schema: clubInputSchema,
  execute: ({ database }, input, { userId }) =>
    database.runTransaction(async (transaction) => {
      const { clubId } = input;
      const [club, membership, deletion] = await Promise.all([
        getDocument(database.doc(`clubs/${clubId}`), transaction),
        getDocument(getMembershipReference(database, clubId, userId), transaction),
        getDocument(getClubDeletionReference(database, clubId), transaction),
      ]);
      if (club && isOrganiser(membership)) {
        await writeClubChanges(database, { club, input }, transaction);
      } else if (club || deletion) {
        throw new RefusalError('club-exists', 'That club already exists.', { clubId });
      } else {
        await writeNewClub(database, { input, userId }, transaction);
      }
      return { clubId };
    }),
};

export const updateClub = {
  access: 'organiser',
  schema: clubInputSchema,
  execute: ({ database }, input) =>
    database.runTransaction(async (transaction) => {
      const club = await getDocument(database.doc(`clubs/${input.clubId}`), transaction);
      if (!club) throw new RefusalError('not-found', 'This club has been deleted.');
      await writeClubChanges(database, { club, input }, transaction);
    }),
};
