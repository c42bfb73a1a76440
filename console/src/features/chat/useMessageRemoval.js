import { REMOVE_MESSAGE } from '@feltnight/api/operations';
import { useApi, useRequest, useUser } from '@feltnight/state';
import { requestConfirmation, showError } from '../../components/index.js';

/** Returns `removeMessage()`, which asks first, and `isPending`. */
export function useMessageRemoval({ id: messageId, clubId, userId, displayName }) {
  const api = useApi();
  const isOwn = useUser()?.id === userId;
  const request = useRequest(() =>
    isOwn
      ? api.deleteMessage(messageId)
      : api.executeOperation(REMOVE_MESSAGE, { clubId, messageId }),
  );

  async function removeMessage() {
    const isConfirmed = await requestConfirmation({
      title: isOwn ? 'Delete your message?' : `Remove this message from ${displayName}?`,
      message: 'Everyone in the club will see "Message deleted" in its place.',
      confirmLabel: isOwn ? 'Delete' : 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await request.execute();
    if (error) showError(error);
  }

  return { removeMessage, isPending: request.isPending };
}
