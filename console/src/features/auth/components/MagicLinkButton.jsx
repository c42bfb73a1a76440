import { describeSentMagicLink } from '@feltnight/domain/accounts';
import { useMagicLinkRequest, useUser } from '@feltnight/state';
import { Button } from '@mantine/core';
import { showOutcome } from '../../../components/index.js';

/** Mails a link for `purpose` to the user's own address. */
export function MagicLinkButton({ purpose, returnPath = '/account', ...props }) {
  const { email } = useUser();
  const request = useMagicLinkRequest();

  async function sendLink() {
    const outcome = await request.execute({ email, purpose, returnPath });
    showOutcome(outcome, describeSentMagicLink(email));
  }

  return <Button variant="default" loading={request.isPending} onClick={sendLink} {...props} />;
}
