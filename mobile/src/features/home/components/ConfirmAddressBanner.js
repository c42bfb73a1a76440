import { useUser } from '@feltnight/state';
import { Banner, Button } from '../../../components/index.js';
import { useOwnMagicLink } from '../../../utils/useOwnMagicLink.js';

export function ConfirmAddressBanner() {
  const { sendLink, isPending } = useOwnMagicLink('verifyAddress');
  return (
    <Banner
      tone="accent"
      icon="email-alert"
      message={`Confirm ${useUser().email} to hear by e-mail when a night is moved or cancelled.`}
      action={<Button isCompact label="Send link" isLoading={isPending} onPress={sendLink} />}
    />
  );
}
