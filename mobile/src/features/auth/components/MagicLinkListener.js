import {
  describePasswordOffer,
  MAGIC_LINK_LIFETIME_MIN,
  parseMagicLinkToken,
} from '@feltnight/domain/accounts';
import { isConnectionError } from '@feltnight/domain/common';
import { useApi, useRequest } from '@feltnight/state';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import {
  AlertText,
  Button,
  Card,
  Dialog,
  ErrorBanner,
  Row,
  useToast,
} from '../../../components/index.js';
import { navigationRef } from '../../../navigation/navigationRef.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { NewPasswordDialog } from './NewPasswordDialog.js';

function FailureDialog({ error, onRetry, onClose }) {
  return (
    <Dialog
      icon="link-variant-off"
      tone="danger"
      title="That link didn't work"
      message={`A link works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes.`}
      onClose={onClose}
    >
      <ErrorBanner error={error} />
      {isConnectionError(error) && <Button label="Retry" icon="refresh" onPress={onRetry} />}
      <Button label="Close" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

function DeletionDialog({ onClose }) {
  function openDeletion() {
    onClose();
    if (navigationRef.isReady())
      navigationRef.navigate('DeleteAccount', { confirmedAt: Date.now() });
  }
  return (
    <Dialog
      icon="shield-check"
      title="Thanks, we know it's you"
      message="You can now delete your account."
      onClose={onClose}
    >
      <Button label="Continue" onPress={openDeletion} />
      <Button label="Keep my account" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

// Not a Dialog, because iOS cannot present the next modal while it dismisses this one.
function ProgressLayer() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card>
        <Row>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AlertText message="Checking your link…" variant="strong" color="text" />
        </Row>
      </Card>
    </View>
  );
}

function ExchangeDialog({ token, onClose }) {
  const showToast = useToast();
  const request = useRequest(useApi().redeemMagicLink);
  const [outcome, setOutcome] = useState(null);

  async function redeemLink() {
    const { isSuccess, value } = await request.execute(token);
    if (!isSuccess) return;
    if (value.purpose === 'verifyAddress') showToast('Your address is confirmed.');
    if (value.purpose === 'deleteAccount' || describePasswordOffer(value)) setOutcome(value);
    else onClose();
  }
  const handleMount = useEffectEvent(redeemLink);
  useEffect(() => {
    handleMount();
  }, []);

  if (request.error)
    return <FailureDialog error={request.error} onRetry={redeemLink} onClose={onClose} />;
  if (outcome?.purpose === 'deleteAccount') return <DeletionDialog onClose={onClose} />;
  if (outcome)
    return <NewPasswordDialog message={describePasswordOffer(outcome)} onClose={onClose} />;
  return <ProgressLayer />;
}

/** Redeems each magic link that opens the app, in a dialog above whichever screen is showing. */
export function MagicLinkListener({ launchLink }) {
  const [token, setToken] = useState(null);

  useEffect(() => {
    const handleUrl = (url) => setToken((current) => parseMagicLinkToken(url) ?? current);
    launchLink.then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [launchLink]);

  return token && <ExchangeDialog key={token} token={token} onClose={() => setToken(null)} />;
}

const useStyles = createStyles((colors) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
