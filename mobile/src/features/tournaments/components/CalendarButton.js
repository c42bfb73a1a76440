import { buildCalendarEntry, buildCalendarPath } from '@feltnight/domain/notifications';
import { useActiveMembership } from '@feltnight/state';
import { Button } from '../../../components/index.js';
import { useOpenWebPage } from '../../../utils/useOpenWebPage.js';

/** The browser hands the entry to the calendar. It is the one that later mails update. */
export function CalendarButton({ tournament }) {
  const openWebPage = useOpenWebPage();
  const membership = useActiveMembership(tournament.clubId);
  if (!membership) return null;
  const openEntry = () =>
    openWebPage(buildCalendarPath(buildCalendarEntry(tournament, membership.clubName)));
  return (
    <Button variant="secondary" icon="calendar-plus" label="Add to calendar" onPress={openEntry} />
  );
}
