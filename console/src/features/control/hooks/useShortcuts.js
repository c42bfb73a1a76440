import { useLocalStorage, useWindowEvent } from '@mantine/hooks';

export const SHORTCUTS = [
  { name: 'togglePause', keys: ['P'], label: 'Pause or resume the clock' },
  { name: 'skipLevel', keys: ['N'], label: 'Skip to the next level' },
  { name: 'returnToPreviousLevel', keys: ['B'], label: 'Go back a level' },
  { name: 'addMinute', keys: ['+', '='], label: 'Add a minute' },
  { name: 'subtractMinute', keys: ['-'], label: 'Take off a minute' },
  { name: 'findPlayer', keys: ['K', '/'], label: 'Find a player; Enter twice knocks them out' },
  { name: 'addEntrant', keys: ['A'], label: 'Add a late entry' },
  { name: 'undoLatestEvent', keys: ['U'], label: 'Undo the last action' },
  { name: 'openHelp', keys: ['?'], label: 'Show this list' },
];

/** Returns `[isEnabled, setIsEnabled]`. WCAG requires a way to turn off single-key shortcuts. */
export function useShortcutSetting() {
  return useLocalStorage({ key: 'feltnight-shortcuts-enabled', defaultValue: true });
}

function isShortcutEvent(event) {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const isTyping = event.target.matches?.('input, textarea, select');
  const isOverlayOpen = document.querySelector('[role="dialog"], [role="menu"]') !== null;
  return !hasModifier && !event.repeat && !isTyping && !isOverlayOpen;
}

/** Calls `handlers[name]` on a key of the shortcut `name`. A null handler disables it. */
export function useShortcuts(handlers) {
  const [isEnabled] = useShortcutSetting();
  useWindowEvent('keydown', (event) => {
    const shortcut = SHORTCUTS.find(({ keys }) => keys.includes(event.key?.toUpperCase()));
    const handler = handlers[shortcut?.name];
    if (!isEnabled || !handler || !isShortcutEvent(event)) return;
    event.preventDefault();
    handler();
  });
}
