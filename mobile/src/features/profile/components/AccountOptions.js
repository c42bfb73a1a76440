import { useUser } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ListCard, useConfirmation } from '../../../components/index.js';
import { useOpenWebPage } from '../../../utils/useOpenWebPage.js';
import { useOwnMagicLink } from '../../../utils/useOwnMagicLink.js';
import { useDeviceSignOut } from '../../auth/useDeviceSignOut.js';
import { OptionRow } from './OptionRow.js';

function MagicLinkRow({ purpose, ...props }) {
  const { sendLink, isPending } = useOwnMagicLink(purpose);
  return (
    <OptionRow
      trailingIcon="email-fast-outline"
      isLoading={isPending}
      onPress={sendLink}
      {...props}
    />
  );
}

function SignOutRow() {
  const requestConfirmation = useConfirmation();
  const signOutDevice = useDeviceSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: 'Sign out?',
      message:
        'This phone stops getting your notifications, and its offline copy of your clubs is erased.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await signOutDevice();
  }

  return (
    <OptionRow icon="logout" title="Sign out" isLoading={isSigningOut} onPress={confirmSignOut} />
  );
}

export function AccountOptions() {
  const navigation = useNavigation();
  const isEmailVerified = useUser()?.isEmailVerified;
  return (
    <ListCard>
      {!isEmailVerified && (
        <MagicLinkRow
          purpose="verifyAddress"
          icon="email-alert"
          tone="warning"
          title="Confirm your address"
          subtitle="Not confirmed yet. We'll send you a link."
        />
      )}
      <MagicLinkRow
        purpose="resetPassword"
        icon="lock-reset"
        title="Change password"
        subtitle="We'll send you a link."
      />
      <SignOutRow />
      <OptionRow
        icon="delete"
        tone="danger"
        title="Delete account"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListCard>
  );
}

export function LegalOptions() {
  const openWebPage = useOpenWebPage();
  const linkProps = { role: 'link', trailingIcon: 'open-in-new' };
  return (
    <ListCard>
      <OptionRow
        {...linkProps}
        icon="shield-lock"
        title="Privacy policy"
        onPress={() => openWebPage('/privacy')}
      />
      <OptionRow
        {...linkProps}
        icon="file-document"
        title="Terms of use"
        onPress={() => openWebPage('/terms')}
      />
    </ListCard>
  );
}
