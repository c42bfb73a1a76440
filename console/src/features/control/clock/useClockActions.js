import { useClockLevel } from '@feltnight/state';
import { useControl } from '../hooks/controlContext.js';

/** Returns a handler for each clock action that is possible now, and null for the others. */
export function useClockActions() {
  const { tournament, isConnected, sendCommand } = useControl();
  const { levelIndex, isLastLevel } = useClockLevel(tournament);
  const createAction = (command, isPossible = true) =>
    isConnected && isPossible ? () => sendCommand(command) : null;
  const expected = { expectedLevelIndex: levelIndex };
  return {
    togglePause: createAction({
      type: tournament.state === 'paused' ? 'resumeClock' : 'pauseClock',
    }),
    returnToPreviousLevel: createAction(
      { type: 'returnToPreviousLevel', ...expected },
      levelIndex > 0,
    ),
    subtractMinute: createAction({ type: 'adjustLevelTime', ...expected, deltaMin: -1 }),
    addMinute: createAction({ type: 'adjustLevelTime', ...expected, deltaMin: 1 }),
    skipLevel: createAction({ type: 'skipLevel', ...expected }, !isLastLevel),
  };
}
