import { formatOrdinal } from '@feltnight/domain/common';
import { formatSeat, isSeated } from '@feltnight/domain/seating';
import { useUser } from '@feltnight/state';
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

function describeOwnSeat(registrations, userId) {
  const ownRegistration = registrations?.find(({ playerId }) => playerId === userId);
  if (!ownRegistration || !isSeated(ownRegistration)) return 'Your seat is saved.';
  return `You're at ${formatSeat(ownRegistration)}.`;
}

function getRegisterHint({ status, isDisabled }) {
  if (isDisabled) return "You can register when you're back online.";
  return status === 'full' ? 'Every seat is taken, but you can wait for one.' : null;
}

function RegistrationControls({ registration, seatText, isLoading }) {
  const { status, waitingPosition, isPending, isDisabled } = registration;
  const buttonState = { isLoading: isPending || isLoading, disabled: isDisabled };
  const secondaryProps = { variant: 'secondary', isCompact: true, ...buttonState };
  if (status === 'registered') {
    return (
      <StatusRow icon="check-circle" tone="success" title="You're in" detail={seatText}>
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
      <Button label="Register" {...buttonState} onPress={registration.registerUser} />
      {hint && (
        <Text variant="caption" align="center">
          {hint}
        </Text>
      )}
    </>
  );
}

export function RegistrationFooter({ tournament, registrationsQuery }) {
  const user = useUser();
  const registration = useRegistration(tournament, registrationsQuery.data);
  return (
    <ScreenFooter>
      <ErrorBanner error={registration.error} onRetry={registration.retry} />
      <RegistrationControls
        registration={registration}
        seatText={describeOwnSeat(registrationsQuery.data, user.id)}
        isLoading={registrationsQuery.isLoading}
      />
    </ScreenFooter>
  );
}
