import { createContext, useCallback, useContext, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/index.js';
import { IconTile } from './Avatar.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Stack } from './Layout.js';
import { Overlay } from './Overlay.js';
import { Text } from './Text.js';

const ConfirmContext = createContext(null);

/** The app's themed dialog. `children` are its fields and buttons. */
export function Dialog({ icon, tone, title, message, isUnprompted, onClose, children }) {
  return (
    <Overlay isUnprompted={isUnprompted} onClose={onClose} style={styles.overlay}>
      <Card style={styles.card}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <IconTile icon={icon} tone={tone} size={52} />
          <Text role="heading" variant="heading" size={20} align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
          <Stack gap="sm" style={styles.actions}>
            {children}
          </Stack>
        </ScrollView>
      </Card>
    </Overlay>
  );
}

export function DialogProvider({ children }) {
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext.Provider value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          icon={request.icon ?? 'help'}
          tone={request.isDestructive ? 'danger' : 'accent'}
          title={request.title}
          message={request.message}
          onClose={() => closeDialog(false)}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
        </Dialog>
      )}
    </ConfirmContext.Provider>
  );
}

/**
 * Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel, icon, isDestructive })`,
 * which resolves with true when the user confirms.
 */
export function useConfirmation() {
  return useContext(ConfirmContext);
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  card: { width: '88%', maxWidth: 380, maxHeight: '90%', padding: spacing.xl },
  content: { alignItems: 'center', gap: spacing.md },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
