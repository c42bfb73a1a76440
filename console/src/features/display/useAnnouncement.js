import { listRemainingPlayers } from '@feltnight/domain/tournament';
import { useEffect, useState } from 'react';
import { detectAnnouncement } from './announcements.js';

const VISIBLE_DURATION_MS = 15_000;

/**
 * Returns the latest result of `detectAnnouncement` for a while, and null otherwise. Only changes
 * between two live snapshots count, so a reconnect does not announce earlier knockouts.
 */
export function useAnnouncement(tournament, registrations, isLive) {
  const [announcement, setAnnouncement] = useState(null);
  const [previous, setPrevious] = useState(null);
  const current = isLive ? registrations : null;

  if (current !== previous) {
    setPrevious(current);
    if (current && previous) {
      const detected = detectAnnouncement(tournament, previous, current);
      const isBackInPlay =
        listRemainingPlayers(current).length > listRemainingPlayers(previous).length;
      if (detected || isBackInPlay) setAnnouncement(detected);
    }
  }

  useEffect(() => {
    if (!announcement) return undefined;
    const timer = setTimeout(() => setAnnouncement(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [announcement]);

  return announcement;
}
