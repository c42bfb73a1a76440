export function buildTournamentFullPrompt({ title }) {
  return {
    icon: 'account-clock',
    title: 'Tournament full',
    message: `Every seat at ${title} is taken. When one frees up, it goes to the first in line and we let them know.`,
    confirmLabel: 'Join waiting list',
    cancelLabel: 'Not now',
  };
}

function describeUnregisterEffect({ startsAt, waitingList }, nowMs) {
  if (waitingList.length > 0) return `Your seat goes to ${waitingList[0].displayName}.`;
  if (nowMs >= startsAt) return 'Registration has closed, so only an organiser can add you back.';
  return 'You can register again while there are seats left.';
}

export function buildUnregisterPrompt(tournament, nowMs) {
  return {
    icon: 'account-remove',
    title: `Unregister from ${tournament.title}?`,
    message: describeUnregisterEffect(tournament, nowMs),
    confirmLabel: 'Give up my seat',
    cancelLabel: 'Keep my seat',
    isDestructive: true,
  };
}

export function buildLeaveWaitingListPrompt({ title }) {
  return {
    icon: 'account-remove',
    title: `Stop waiting for ${title}?`,
    message: 'If you join again, you go to the back of the line.',
    confirmLabel: 'Give up my place',
    cancelLabel: 'Keep waiting',
    isDestructive: true,
  };
}
