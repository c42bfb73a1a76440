import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { buildMessage } from '@feltnight/domain/testing/messages.js';
import { describe, expect, test } from 'vitest';
import { createMemoryStorage } from '../../testing/createFakeServices.js';
import { createAppStore } from '../createAppStore.js';
import { receiveData } from '../queries/queriesSlice.js';
import { clearSession } from '../session/index.js';
import { addOutgoingMessage, outboxReducer, setDraft } from './outboxSlice.js';

const EMPTY_OUTBOX = { draftsByClubId: {}, outgoingMessages: [] };
const FILLED_OUTBOX = [
  addOutgoingMessage(buildMessage()),
  setDraft({ clubId: 'club-1', draft: 'Hello' }),
].reduce(outboxReducer, EMPTY_OUTBOX);

function receiveMembership(status) {
  return receiveData({
    queryName: 'ownMemberships',
    entry: { data: [buildMembership({ status })] },
  });
}

test('sign-out empties the outbox', () => {
  expect(outboxReducer(FILLED_OUTBOX, clearSession())).toEqual(EMPTY_OUTBOX);
});

test("removal from a club deletes that club's draft and outgoing messages", () => {
  expect(outboxReducer(FILLED_OUTBOX, receiveMembership('removed'))).toEqual(EMPTY_OUTBOX);
});

test("an active club's draft and outgoing messages are kept", () => {
  expect(outboxReducer(FILLED_OUTBOX, receiveMembership('active'))).toEqual(FILLED_OUTBOX);
});

describe('after a restart', () => {
  async function restoreOutbox(storedFields) {
    const entries = Object.entries(storedFields).map(([name, value]) => [
      name,
      JSON.stringify(value),
    ]);
    const storedText = JSON.stringify(Object.fromEntries(entries));
    const storage = createMemoryStorage({ 'persist:feltnight-outbox': storedText });
    const { store, rehydration } = createAppStore({ storage });
    await rehydration;
    const { draftsByClubId, outgoingMessages } = store.getState().outbox;
    return { draftsByClubId, outgoingMessages };
  }

  test('a draft is kept', async () => {
    expect((await restoreOutbox(FILLED_OUTBOX)).draftsByClubId).toEqual({ 'club-1': 'Hello' });
  });

  test('a message that was being sent is still pending', async () => {
    expect((await restoreOutbox(FILLED_OUTBOX)).outgoingMessages).toMatchObject([
      { status: 'sending' },
    ]);
  });

  test.each([
    { outgoingMessages: 7 },
    { outgoingMessages: [null, {}] },
    { draftsByClubId: null },
    { draftsByClubId: { 'club-1': 7 } },
  ])('the corrupt value %j is dropped', async (storedFields) => {
    expect(await restoreOutbox(storedFields)).toEqual(EMPTY_OUTBOX);
  });
});
