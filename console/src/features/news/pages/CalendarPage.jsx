import { calendarEntrySchema, formatCalendarFile } from '@feltnight/domain/calendar';
import { formatDate } from '@feltnight/domain/common';
import { Button } from '@mantine/core';
import { useLocation } from 'react-router';
import { MessagePage } from '../../../components/index.js';
import { downloadFile } from '../../../services/downloadFile.js';

/** Offers the entry that the address's fragment holds; see `buildCalendarPath`. */
export function CalendarPage() {
  const fields = Object.fromEntries(new URLSearchParams(useLocation().hash.slice(1)));
  if (!calendarEntrySchema.isValidSync(fields)) {
    return (
      <MessagePage
        title="This link is incomplete"
        message="Open the tournament in the app and choose Add to calendar again."
      />
    );
  }
  const entry = calendarEntrySchema.cast(fields);

  function downloadEntry() {
    const text = formatCalendarFile([entry], { webUrl: location.origin, nowMs: Date.now() });
    downloadFile(`${entry.title}.ics`, new Blob([text], { type: 'text/calendar;charset=utf-8' }));
  }

  return (
    <MessagePage
      title={entry.title}
      message={`${formatDate(entry.startsAt, 'dateTime', Date.now())} · ${entry.clubName}`}
    >
      <Button onClick={downloadEntry}>Add to calendar</Button>
    </MessagePage>
  );
}
