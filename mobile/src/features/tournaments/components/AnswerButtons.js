import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { StatusLabel } from './StatusLabel.js';

/**
 * Register, and "Can't make it" until the user has said so. In a list, `title` tells the rows'
 * buttons apart for a screen reader.
 */
export function AnswerButtons({ registration, title, isCompact, isPrimary = true }) {
  const { isDeclined, isDisabled, isLoading, pendingRequestName } = registration;
  const isDeclining = pendingRequestName === 'declineTournament';
  const isBusy = isLoading || Boolean(pendingRequestName);
  return (
    <Row gap="sm" style={styles.row}>
      <Button
        label="Register"
        aria-label={title ? `Register for ${title}` : 'Register'}
        variant={isPrimary ? 'primary' : 'tinted'}
        isCompact={isCompact}
        isLoading={isBusy && !isDeclining}
        disabled={isDisabled || isDeclining}
        style={styles.register}
        onPress={registration.registerUser}
      />
      {isDeclined ? (
        <StatusLabel
          icon="close-circle"
          color="textSecondary"
          label="Not coming"
          style={styles.declined}
        />
      ) : (
        <Button
          label="Can't make it"
          aria-label={title ? `Can't make it to ${title}` : "Can't make it"}
          variant="secondary"
          isCompact={isCompact}
          isLoading={isDeclining}
          disabled={isDisabled || (isBusy && !isDeclining)}
          style={styles.decline}
          onPress={registration.declineTournament}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  register: { flexGrow: 8 },
  declined: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  decline: { flexGrow: 1 },
});
