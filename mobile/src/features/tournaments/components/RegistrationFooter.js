import { formatOrdinal } from '@feltnight/domain/common';
import { formatSeat, isSeated } from '@feltnight/domain/seating';
import {
  Button,
  ErrorBanner,
  Fill,
  IconTile,
  Row,
  ScreenFooter,
  Text,
} from '../../../components/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';
import { useRegistration } from '../useRegistration.js';
import { AnswerButtons } from './AnswerButtons.js';

function StatusRow({ icon, tone, title, detail, children }) {
  const isNarrow = useIsNarrow();
  return (
    <Row>
      {!isNarrow && <IconTile icon={icon} tone={tone} size={44} />}
      <Fill>
        <Text variant="strong" color={tone}>
          {title}
        </Text>
        <Text variant="caption">{detail}</Text>
      </Fill>
      {children}
    </Row>
  );
}

function describeOwnSeat(ownRegistration) {
  if (!ownRegistration || !isSeated(ownRegistration)) return 'Your seat is saved.';
  return `You're at ${formatSeat(ownRegistration)}.`;
}

function getRegisterHint({ status, isDisabled }) {
  if (isDisabled) return "You can register when you're back online.";
  return status === 'full' ? 'Every seat is taken, but you can wait for one.' : null;
}

function RegistrationControls({ registration }) {
  const { status, waitingPosition, pendingRequestName, isLoading, isDisabled } = registration;
  const secondaryProps = {
    variant: 'secondary',
    isCompact: true,
    isLoading: Boolean(pendingRequestName),
    disabled: isDisabled,
  };
  if (status === 'registered') {
    return (
      <StatusRow
        icon="check-circle"
        tone="success"
        title="You're in"
        detail={describeOwnSeat(registration.ownRegistration)}
      >
        <Button label="Unregister" {...secondaryProps} onPress={registration.withdrawUser} />
      </StatusRow>
    );
  }
  if (status === 'waiting') {
    return (
      <StatusRow
        icon="account-clock"
        tone="warning"
        title={`${formatOrdinal(waitingPosition)} in line`}
        detail="We'll tell you when you get a seat."
      >
        <Button
          label="Leave"
          aria-label="Leave waiting list"
          {...secondaryProps}
          onPress={registration.leaveWaitingList}
        />
      </StatusRow>
    );
  }
  if (status === 'closed' && !isLoading) {
    return (
      <StatusRow
        icon="lock"
        tone="warning"
        title="Registration has closed"
        detail="An organiser can still add you."
      />
    );
  }
  const hint = getRegisterHint(registration);
  return (
    <>
      <AnswerButtons registration={registration} />
      {hint && (
        <Text variant="caption" align="center">
          {hint}
        </Text>
      )}
    </>
  );
}

export function RegistrationFooter({ tournament, registrationsQuery }) {
  const registration = useRegistration(tournament, registrationsQuery.data);
  return (
    <ScreenFooter>
      <ErrorBanner
        error={registration.error}
        onRetry={registration.retry}
        isRetryDisabled={registration.isDisabled}
      />
      <RegistrationControls registration={registration} />
    </ScreenFooter>
  );
}
