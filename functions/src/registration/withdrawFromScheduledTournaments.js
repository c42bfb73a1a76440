import { removeFromRoster } from '@feltnight/domain';
import { listDocuments } from '../common/index.js';
import { updateScheduledRoster } from './rosters.js';

/** Frees the seats and waiting list entries of `playerId` in one club. Idempotent. */
export async function withdrawFromScheduledTournaments({ database }, { clubId, playerId }) {
  const tournaments = await listDocuments(
    database
      .collection('tournaments')
      .where('clubId', '==', clubId)
      .where('state', '==', 'scheduled')
      .select(),
  );
  for (const { id } of tournaments) {
    await updateScheduledRoster(database, id, (roster) => removeFromRoster(roster, playerId));
  }
}
