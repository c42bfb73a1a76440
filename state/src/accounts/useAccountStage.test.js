import { RefusalError } from '@feltnight/domain/common';
import { buildProfile } from '@feltnight/domain/testing/builders.js';
import { act } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { useAccountStage } from './useAccountStage.js';

test.each([
  ['is deleted', null, 'signedOut'],
  ['is denied', new RefusalError('permission-denied', 'Denied'), 'signedOut'],
  ['times out', new RefusalError('timeout', 'Timeout'), 'ready'],
])('the stage after the profile %s', async (_, profileData, expectedStage) => {
  const { result, services } = await renderStateHook(useAccountStage, {
    queries: { profile: buildProfile() },
    api: { signOut: async () => {} },
  });
  await act(async () => services.api.setQueryData('profile', profileData));
  await expect.poll(() => result.current).toBe(expectedStage);
});
