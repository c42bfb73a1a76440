import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { buildMessage } from '@feltnight/domain/testing/messages.js';
import { expect, test } from 'vitest';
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
