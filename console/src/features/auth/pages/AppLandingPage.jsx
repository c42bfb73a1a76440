import { useServices } from '@feltnight/state';
import { Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import { OpenInAppButton, StoreButtons } from '../../../navigation/OpenInAppButton.jsx';
import { useIsPhone } from '../../../navigation/useIsPhone.js';
import { AuthFrame } from '../components/AuthFrame.jsx';

function LinkQrCode({ pathname }) {
  const { webUrl } = useServices();
  return (
    <Stack gap="xs" align="center">
      <QRCodeSVG
        role="img"
        title="QR code of this link"
        value={webUrl + pathname}
        size={184}
        marginSize={3}
        style={{ borderRadius: 'var(--mantine-radius-md)' }}
      />
      <Text fw={600}>Scan it with your phone</Text>
    </Stack>
  );
}

/** The web page behind a link to the phone app's `pathname`. `children` go below the stores. */
export function AppLandingPage({ title, message, pathname, children }) {
  return (
    <AuthFrame title={title} message={message}>
      {useIsPhone() ? <OpenInAppButton pathname={pathname} /> : <LinkQrCode pathname={pathname} />}
      <StoreButtons />
      {children}
    </AuthFrame>
  );
}
