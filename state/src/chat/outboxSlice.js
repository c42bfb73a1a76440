import { OWN_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';
import { receiveData } from '../queries/queriesSlice.js';
import { clearSession } from '../session/sessionSlice.js';

// An outgoing message has the fields of a stored one, a `status` and a `failureReason`. It is
// `sending` until the server answers, then `failed`, or `sent` until the listener delivers it.
const initialState = { draftsByClubId: {}, outgoingMessages: [] };

function restoreOutgoingMessages(storedMessages) {
  return storedMessages.filter(
    (message) => typeof message?.body === 'string' && message.status !== 'sent',
  );
}

function restoreDrafts(storedDrafts) {
  return Object.fromEntries(
    Object.entries(storedDrafts).filter(([, draft]) => typeof draft === 'string'),
  );
}

// This receives the REHYDRATE of every slice. The other slices' payloads have neither field.
function restoreOutbox(state, { payload }) {
  const { draftsByClubId, outgoingMessages } = payload ?? {};
  if (draftsByClubId !== undefined) state.draftsByClubId = restoreDrafts(draftsByClubId);
  if (outgoingMessages !== undefined) {
    state.outgoingMessages = restoreOutgoingMessages(outgoingMessages);
  }
}

function deleteInactiveClubData(state, { payload: { queryName, entry } }) {
  if (queryName !== OWN_MEMBERSHIPS_QUERY.name) return;
  const isActiveClub = (clubId) =>
    entry.data.some((membership) => membership.clubId === clubId && membership.status === 'active');
  state.outgoingMessages = state.outgoingMessages.filter(({ clubId }) => isActiveClub(clubId));
  Object.keys(state.draftsByClubId)
    .filter((clubId) => !isActiveClub(clubId))
    .forEach((clubId) => delete state.draftsByClubId[clubId]);
}

const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    setDraft(state, { payload: { clubId, draft } }) {
      state.draftsByClubId[clubId] = draft;
    },
    addOutgoingMessage(state, { payload: message }) {
      state.outgoingMessages.push({ ...message, status: 'sending', failureReason: null });
      delete state.draftsByClubId[message.clubId];
    },
    setOutgoingStatus(state, { payload: { messageId, status, failureReason = null } }) {
      const message = state.outgoingMessages.find(({ id }) => id === messageId);
      if (message) Object.assign(message, { status, failureReason });
    },
    retryOutgoingMessage(state, { payload: { messageId, displayName } }) {
      const message = state.outgoingMessages.find(({ id }) => id === messageId);
      if (message) Object.assign(message, { displayName, status: 'sending', failureReason: null });
    },
    removeOutgoingMessage(state, { payload: messageId }) {
      state.outgoingMessages = state.outgoingMessages.filter(({ id }) => id !== messageId);
    },
    removeSentMessages(state) {
      state.outgoingMessages = state.outgoingMessages.filter(({ status }) => status !== 'sent');
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(clearSession, () => initialState)
      .addCase(REHYDRATE, restoreOutbox)
      .addCase(receiveData, deleteInactiveClubData),
});

export const outboxReducer = outboxSlice.reducer;
export const {
  addOutgoingMessage,
  removeOutgoingMessage,
  removeSentMessages,
  retryOutgoingMessage,
  setDraft,
  setOutgoingStatus,
} = outboxSlice.actions;
export const selectDraft = (state, clubId) => state.outbox.draftsByClubId[clubId] ?? '';
export const selectOutgoingMessages = (state) => state.outbox.outgoingMessages;
