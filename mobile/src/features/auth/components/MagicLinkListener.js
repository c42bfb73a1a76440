import {
  describeLinkOutcome,
  MAGIC_LINK_LIFETIME_MIN,
  needsNewPassword,
  parseMagicLinkToken,
} from '@feltnight/domain/accounts';
import { isConnectionError } from '@feltnight/domain/common';
import { useMagicLinkExchange } from '@feltnight/state';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import {
  AlertText,
  Button,
  Card,
  closeOverlays,
  Dialog,
  ErrorBanner,
  Row,
  useToast,
} from '../../../components/index.js';
import { navigationRef } from '../../../navigation/navigationRef.js';
import { createStyles, useTheme } from '../../../theme/index.js';
import { LinkPasswordDialog, NewPasswordDialog } from './PasswordDialogs.js';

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
    if (!navigationRef.isReady()) return;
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
  const [outcome, setOutcome] = useState(null);
  const exchange = useMagicLinkExchange(token, (result) => {
    const confirmation = describeLinkOutcome(result);
    if (confirmation) showToast(confirmation);
    if (result.purpose === 'deleteAccount' || needsNewPassword(result)) setOutcome(result);
    else onClose();
  });
  const handleMount = useEffectEvent(exchange.execute);
  useEffect(() => {
    handleMount();
  }, []);

  if (outcome?.purpose === 'deleteAccount') return <DeletionDialog onClose={onClose} />;
  if (outcome) return <NewPasswordDialog onClose={onClose} />;
  if (exchange.passwordStep) return <LinkPasswordDialog exchange={exchange} onClose={onClose} />;
  if (exchange.error) {
    return <FailureDialog error={exchange.error} onRetry={exchange.execute} onClose={onClose} />;
  }
  return <ProgressLayer />;
}

/** Redeems each magic link that opens the app, in a dialog above whichever screen is showing. */
export function MagicLinkListener({ launchLink }) {
  const [token, setToken] = useState(null);

  useEffect(() => {
    const handleUrl = (url) => setToken((current) => parseMagicLinkToken(url) ?? current);
    launchLink.then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // An open modal would cover the screen of any link, and on iOS block a magic link's dialog.
      closeOverlays();
      handleUrl(url);
    });
    return () => subscription.remove();
  }, [launchLink]);

  return token && <ExchangeDialog key={token} token={token} onClose={() => setToken(null)} />;
}

const useStyles = createStyles((colors) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));
