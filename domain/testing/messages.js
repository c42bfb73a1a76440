import { START_MS } from './builders.js';

export function buildMessage(overrides) {
  return {
    id: 'message-1',
    clubId: 'club-1',
    userId: 'player-2',
    displayName: 'Priya',
    body: 'Who is in on Friday?',
    createdAt: START_MS,
    deleted: false,
    ...overrides,
  };
}

/** Returns "Message 1" to "Message `count`", a minute apart and newest first, as a query does. */
export function buildMessages(count, overrides) {
  return Array.from({ length: count }, (_, index) => {
    const number = count - index;
    const createdAt = START_MS + number * 60_000;
    return buildMessage({
      id: `message-${number}`,
      body: `Message ${number}`,
      createdAt,
      ...overrides,
    });
  });
}
