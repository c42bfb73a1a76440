import { useUser } from '@feltnight/state';

/** Returns the user's element of `registrations`, or null when absent or withdrawn. */
export function useOwnRegistration(registrations) {
  const user = useUser();
  const registration = registrations?.find(({ playerId }) => playerId === user?.id);
  return registration && registration.status !== 'withdrawn' ? registration : null;
}
