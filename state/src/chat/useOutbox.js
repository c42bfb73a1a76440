import { inspectDraft } from '@feltnight/domain/chat';
import { useDispatch, useSelector } from 'react-redux';
import { selectClockOffsetMs, useIsOnline } from '../connection/index.js';
import { useServices } from '../services.js';
import { useProfile } from '../session/index.js';
import {
  addOutgoingMessage,
  removeOutgoingMessage,
  retryOutgoingMessage,
  selectDraft,
  setDraft,
} from './outboxSlice.js';

/** Returns the actions on a message that the server refused. */
export function useOutbox() {
  const dispatch = useDispatch();
  // The rules require the current name, which may have changed since the first attempt.
  const displayName = useProfile().data?.displayName;
  return {
    retryMessage: ({ id }) => dispatch(retryOutgoingMessage({ messageId: id, displayName })),
    discardMessage: ({ id }) => dispatch(removeOutgoingMessage(id)),
  };
}

/** Returns the club's stored draft, the fields of `inspectDraft`, and the actions on it. */
export function useComposer(clubId) {
  const { api } = useServices();
  const dispatch = useDispatch();
  const profile = useProfile().data;
  const isOnline = useIsOnline();
  const clockOffsetMs = useSelector(selectClockOffsetMs);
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
  }

  const changeDraft = (text) => dispatch(setDraft({ clubId, draft: text }));
  return { draft, isTooLong, counterLabel, canSend, changeDraft, sendDraft };
}
