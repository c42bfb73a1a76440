import { buildScheduledTournament } from '@feltnight/domain/testing/playTournament.js';
import { expect, test } from 'vitest';
import { addReplacedVersion } from './replacedVersions.js';

test('a replaced version keeps no player who was only waiting', () => {
  const waitingList = [{ playerId: 'waiting-player', displayName: 'Wren' }];
  const versions = addReplacedVersion(buildScheduledTournament({ waitingList }));
  expect(JSON.stringify(versions)).not.toContain('waiting-player');
});
