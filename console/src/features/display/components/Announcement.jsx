import { mdiCardsSpade } from '@mdi/js';
import { Icon } from '../../../components/index.js';
import { useAnnouncement } from '../useAnnouncement.js';
import classes from './Announcement.module.css';

/** Covers the header for a while, so that the clock and the figures stay readable. */
export function Announcement({ tournament, registrations, isLive }) {
  const announcement = useAnnouncement(tournament, registrations, isLive);
  if (!announcement) return null;
  const { title, detail } = announcement;
  return (
    <div key={title} role="status" aria-label="Announcement" className={classes.announcement}>
      <Icon path={mdiCardsSpade} size="5.6em" />
      <p
        className={classes.title}
        style={{ '--character-count': title.length + detail.length / 2 }}
      >
        {title}
      </p>
      <p className={classes.detail}>{detail}</p>
    </div>
  );
}
