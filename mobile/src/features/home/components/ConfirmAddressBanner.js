import { Banner, Button } from '../../../components/index.js';
import { useOwnMagicLink } from '../../../utils/useOwnMagicLink.js';

export function ConfirmAddressBanner() {
  const { sendLink, isPending } = useOwnMagicLink('verifyAddress');
  return (
    <Banner
      tone="accent"
      icon="email-alert"
      message="Confirm your e-mail address to hear when a night is moved or cancelled."
      action={
        <Button
          isCompact
          variant="secondary"
          label="Send link"
          isLoading={isPending}
          onPress={sendLink}
        />
      }
    />
  );
}
