import { CANCEL_JOIN_REQUEST } from '@feltnight/api/operations';
import { describeError } from '@feltnight/domain/common';
import { useApi, useRequest } from '@feltnight/state';
import { useConfirmation, useToast } from '../../components/index.js';

/** `cancelJoinRequest()` asks first, and resolves with true once the request is cancelled. */
export function useCancelJoinRequest({ clubId, clubName }) {
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const request = useRequest(() => api.executeOperation(CANCEL_JOIN_REQUEST, { clubId }));

  async function cancelJoinRequest() {
    const isConfirmed = await requestConfirmation({
      icon: 'account-cancel',
      title: 'Cancel your request?',
      message: `You'll need a code to ask to join ${clubName} again.`,
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep waiting',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const { isSuccess, error } = await request.execute();
    if (error) showToast(describeError(error), 'danger');
    return isSuccess;
  }

  return { cancelJoinRequest, isCancelling: request.isPending };
}
