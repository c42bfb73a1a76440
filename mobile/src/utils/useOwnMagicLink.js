import { describeSentMagicLink } from '@feltnight/domain/accounts';
import { describeError } from '@feltnight/domain/common';
import { useMagicLinkRequest, useUser } from '@feltnight/state';
import { useToast } from '../components/index.js';

/** Returns `{ sendLink, isPending }` for a link of `purpose` to the user's own address. */
export function useOwnMagicLink(purpose) {
  const email = useUser()?.email;
  const request = useMagicLinkRequest();
  const showToast = useToast();

  async function sendLink() {
    const { isSuccess, error } = await request.execute({ email, purpose });
    if (isSuccess) showToast(describeSentMagicLink(email));
    else if (error) showToast(describeError(error), 'danger');
  }

  return { sendLink, isPending: request.isPending };
}
