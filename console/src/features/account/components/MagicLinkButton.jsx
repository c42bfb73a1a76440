import { describeSentMagicLink } from '@feltnight/domain';
import { useMagicLinkRequest, useUser } from '@feltnight/state';
import { Button } from '@mantine/core';
import { showError, showSuccess } from '../../../components/index.js';

/** Mails a link for `purpose` to the user's own address. */
export function MagicLinkButton({ purpose, ...props }) {
  const { email } = useUser();
  const request = useMagicLinkRequest();

  async function sendLink() {
    const { isSuccess, error } = await request.execute({ email, purpose, returnPath: '/account' });
    if (isSuccess) showSuccess(describeSentMagicLink(email));
    else if (error) showError(error);
  }

  return <Button variant="default" loading={request.isPending} onClick={sendLink} {...props} />;
}
