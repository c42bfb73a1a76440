import { inspectDraft } from '@feltnight/domain/chat';
import { describeError, isConnectionError, RefusalError } from '@feltnight/domain/common';
import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectClockOffsetMs, useIsOnline } from '../connection/index.js';
import { useServices } from '../services.js';
import { useProfile } from '../session/index.js';
import {
  addOutgoingMessage,
  removeOutgoingMessage,
  selectDraft,
  setDraft,
  setOutgoingStatus,
} from './outboxSlice.js';

/** Returns the actions on an outgoing message. Neither rejects. */
export function useOutbox() {
  const { api, crashReporter } = useServices();
  const dispatch = useDispatch();
  const displayName = useProfile().data?.displayName;

  const deliverMessage = useCallback(
    async ({ id, clubId, userId, body }) => {
      dispatch(setOutgoingStatus({ messageId: id, status: 'sending' }));
      try {
        // The rules require the current name, which may have changed since the first attempt.
        await api.sendMessage({ id, clubId, userId, displayName, body });
        dispatch(setOutgoingStatus({ messageId: id, status: 'sent' }));
      } catch (error) {
        if (!(error instanceof RefusalError)) crashReporter?.reportError(error);
        if (error.code === 'timeout') api.restartConnection();
        const failureReason = isConnectionError(error) ? null : describeError(error);
        dispatch(setOutgoingStatus({ messageId: id, status: 'failed', failureReason }));
      }
    },
    [api, crashReporter, dispatch, displayName],
  );

  return { deliverMessage, discardMessage: ({ id }) => dispatch(removeOutgoingMessage(id)) };
}

/** Returns the club's stored draft, the fields of `inspectDraft`, and the actions on it. */
export function useComposer(clubId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const profile = useProfile().data;
  const isOnline = useIsOnline();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const { deliverMessage } = useOutbox();
  const draft = useSelector((state) => selectDraft(state, clubId));
  const { body, isValid, isTooLong, counterLabel } = inspectDraft(draft);
  const canSend = isValid && isOnline && Boolean(profile);

  function sendDraft() {
    if (!canSend) return;
    const message = {
      id: api.generateId(),
      clubId,
      userId: profile.id,
      displayName: profile.displayName,
      body,
      createdAt: Date.now() + clockOffsetMs,
      deleted: false,
    };
    dispatch(addOutgoingMessage(message));
    deliverMessage(message);
  }

  const changeDraft = (text) => dispatch(setDraft({ clubId, draft: text }));
  return { draft, isTooLong, counterLabel, canSend, changeDraft, sendDraft };
}
