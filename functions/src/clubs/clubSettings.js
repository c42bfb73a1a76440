import { buildClubLocation, clubSchema } from '@feltnight/domain/clubs';
import { clubIdSchema, isOrganiser, RefusalError } from '@feltnight/domain/common';
import { STRUCTURE_PRESETS } from '@feltnight/domain/structures';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument, getMembershipReference, listDocuments, queryClub } from '../common/index.js';
import { findUnusedJoinCode, replaceJoinCode } from './joinCodes.js';

const clubInputSchema = clubIdSchema.concat(clubSchema);

function writeNewClub(database, { clubId, settings, joinCode, profile }, transaction) {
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
  transaction.create(getMembershipReference(database, clubId, profile.id), {
    clubId,
    clubName: settings.name,
    userId: profile.id,
    displayName: profile.displayName,
    status: 'active',
    role: 'organiser',
    joinedAt: FieldValue.serverTimestamp(),
  });
  for (const { name, levels } of STRUCTURE_PRESETS) {
    transaction.create(database.collection('blindStructures').doc(), { clubId, name, levels });
  }
}

export const createClub = {
  access: 'user',
  schema: clubInputSchema,
  execute: ({ database }, { clubId, ...settings }, { userId }) =>
    database.runTransaction(async (transaction) => {
      const [club, membership, profile] = await Promise.all([
        getDocument(database.doc(`clubs/${clubId}`), transaction),
        getDocument(getMembershipReference(database, clubId, userId), transaction),
        getDocument(database.doc(`users/${userId}`), transaction),
      ]);
      const isRetry = club && isOrganiser(membership);
      if (isRetry) return { clubId };
      if (club) throw new RefusalError('club-exists', 'That club already exists.', { clubId });
      if (!profile) throw new RefusalError('profile-missing', 'Choose your display name first.');

      const joinCode = await findUnusedJoinCode(database, transaction);
      writeNewClub(database, { clubId, settings, joinCode, profile }, transaction);
      return { clubId };
    }),
};

// A removed member can still read their membership, so it keeps the name that they knew.
async function listCurrentMemberships(database, clubId, transaction) {
  const memberships = await listDocuments(queryClub(database, 'memberships', clubId), transaction);
  return memberships.filter(({ status }) => status !== 'removed');
}

export const updateClub = {
  access: 'organiser',
  schema: clubInputSchema,
  execute: ({ database }, { clubId, ...settings }) =>
    database.runTransaction(async (transaction) => {
      const clubReference = database.doc(`clubs/${clubId}`);
      const club = await getDocument(clubReference, transaction);
      const staleMemberships =
        settings.name === club.name
          ? []
          : await listCurrentMemberships(database, clubId, transaction);

      // Every signed-in user could read the code while the club was public.
      if (club.visibility === 'public' && settings.visibility === 'private') {
        await replaceJoinCode(database, club, transaction);
      }
      transaction.update(clubReference, { ...settings, ...buildClubLocation(settings) });
      for (const { id } of staleMemberships) {
        transaction.update(database.doc(`memberships/${id}`), { clubName: settings.name });
      }
    }),
};
