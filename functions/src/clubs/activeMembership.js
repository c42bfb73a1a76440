import { FieldValue } from 'firebase-admin/firestore';

/** Returns the fields of a new active membership, apart from its role. */
export function buildActiveMembership(club, profile) {
  return {
    clubId: club.id,
    clubName: club.name,
    userId: profile.id,
    displayName: profile.displayName,
    status: 'active',
    joinedAt: FieldValue.serverTimestamp(),
  };
}

/** Returns the update that makes a pending or removed membership of `club` active. */
export function buildActivationUpdate(club) {
  return {
    // A rename of the club skips removed members.
    clubName: club.name,
    status: 'active',
    role: 'player',
    joinedAt: FieldValue.serverTimestamp(),
    joinCode: FieldValue.delete(),
    isNoticeDismissed: FieldValue.delete(),
  };
}
