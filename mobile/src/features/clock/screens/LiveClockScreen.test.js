import { formatDate } from '@feltnight/domain/common';
import { START_MS } from '@feltnight/domain/testing/builders.js';
import {
  applyCommands,
  buildFinishedTournament,
  buildRunningTournament,
  buildScheduledTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';
import { Text } from '../../../components/index.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

async function renderClock({ tournament, registrations }, { elapsedSec = 0, ...options } = {}) {
  jest.setSystemTime(START_MS + elapsedSec * 1000);
  const services = await renderApp({
    path: 'clubs/club-1/tournaments/tournament-1/clock',
    queries: { tournament, registrations },
    ...options,
  });
  await advanceTime(0);
  return services;
}

function advanceTime(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

function knockOutPlayers(state, ...playerNumbers) {
  const commands = playerNumbers.map((number) => ({
    type: 'recordKnockout',
    playerId: `player-${number}`,
  }));
  return applyCommands(state, commands);
}

function moveOwnSeat(state) {
  const moves = [{ playerId: 'player-1', tableNo: 2, seatNo: 4 }];
  return applyCommands(state, [{ type: 'movePlayers', moves }]);
}

function sleepDevice({ appLifecycle }, minutes) {
  jest.setSystemTime(Date.now() + minutes * 60_000);
  act(() => appLifecycle.enterForeground());
}

describe('the clock', () => {
  it('shows the level, the countdown, the blinds and the time to the break', async () => {
    await renderClock(buildRunningTournament(), { elapsedSec: 444 });

    expect(screen.getByRole('timer')).toHaveTextContent('12:36');
    for (const text of [
      'Level 1',
      '25 / 50',
      'No ante',
      '50 / 100',
      'Ante 100',
      'Break in 32:36',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it.each([
    ['the final minute', 1150, 'Final minute'],
    ['the note of a break', 2400, 'Colour up the 25s'],
    ['the last level', 5000, 'Last level'],
  ])('shows %s', async (_, elapsedSec, expectedText) => {
    await renderClock(buildRunningTournament(), { elapsedSec });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the next level without waiting for the server', async () => {
    await renderClock(buildRunningTournament(), { elapsedSec: 1199 });

    await advanceTime(1);

    expect(screen.getByText('Level 2')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  });

  it('freezes while paused', async () => {
    await renderClock(buildRunningTournament({ state: 'paused', pausedRemainingSec: 300 }));

    await advanceTime(3);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });

  it('is right on a device that is 10 minutes fast', async () => {
    const api = { measureClockOffset: async () => -600_000 };
    await renderClock(buildRunningTournament(), { elapsedSec: 900, api });

    expect(screen.getByRole('timer')).toHaveTextContent('15:00');
  });

  it('is right on the first frame after a sleep', async () => {
    const services = await renderClock(buildRunningTournament(), { elapsedSec: 900 });

    sleepDevice(services, 47);

    expect(screen.getByText('Level 3')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('3:00');
  });

  it('re-renders only the countdown on a tick', async () => {
    await renderClock(buildRunningTournament(), { elapsedSec: 443 });
    // The tab navigator below the clock renders once more shortly after it mounts.
    await advanceTime(1);
    const listTextProps = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
    const previousProps = listTextProps();

    await advanceTime(1);

    const renderedProps = listTextProps().filter((props) => !previousProps.includes(props));
    expect(renderedProps.map(({ children }) => children)).toEqual([
      'Level 1',
      '12:35',
      'Break in 32:35',
    ]);
  });

  it('uses no network on a tick', async () => {
    const { api } = await renderClock(buildRunningTournament());
    // Lets the start-up measurements of server time finish.
    await advanceTime(5);
    // Pings have their own timer.
    const spies = Object.keys(api)
      .filter((name) => name !== 'pingServer')
      .map((name) => jest.spyOn(api, name));

    await advanceTime(5);

    spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  });

  it('keeps counting and says so when updates stop', async () => {
    const { networkStatus } = await renderClock(buildRunningTournament());

    act(() => networkStatus.setIsOnline(false));
    await advanceTime(2);

    expect(screen.getByText(/Reconnecting….*may be out of date/)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('19:58');
  });

  it('keeps the screen awake until the user leaves', async () => {
    const { keepAwake } = await renderClock(buildRunningTournament());
    expect(keepAwake.activateKeepAwake).toHaveBeenCalledTimes(1);
    expect(keepAwake.deactivateKeepAwake).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(keepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('lists the start time of each level', async () => {
    await renderClock(buildRunningTournament());

    fireEvent.press(screen.getByRole('tab', { name: 'Levels' }));

    expect(screen.getByText(formatDate(START_MS + 65 * 60_000, 'time'))).toBeOnTheScreen();
  });
});

describe('a level change', () => {
  it('vibrates without a chime by default', async () => {
    const { alerts } = await renderClock(buildRunningTournament(), { elapsedSec: 1199 });

    await advanceTime(3);

    expect(alerts.vibrateDevice).toHaveBeenCalledTimes(1);
    expect(alerts.playChime).not.toHaveBeenCalled();
  });

  it('chimes when the chime is on', async () => {
    const { alerts } = await renderClock(buildRunningTournament(), { elapsedSec: 1199 });
    fireEvent.press(screen.getByRole('switch', { name: 'Chime at each level' }));
    alerts.playChime.mockClear();

    await advanceTime(3);

    expect(alerts.playChime).toHaveBeenCalledTimes(1);
  });

  it('raises no alert when it happened during a sleep', async () => {
    const services = await renderClock(buildRunningTournament(), { elapsedSec: 900 });

    sleepDevice(services, 47);
    await advanceTime(3);

    expect(services.alerts.vibrateDevice).not.toHaveBeenCalled();
  });
});

describe('the players', () => {
  it('shows how many remain and their average stack', async () => {
    await renderClock(knockOutPlayers(buildRunningTournament(), 6, 7, 8, 9));

    expect(screen.getByLabelText('Players: 5/9')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average stack: 18,000 360 BB')).toBeOnTheScreen();
  });

  it("starts the seating chart at the user's table", async () => {
    await renderClock(moveOwnSeat(buildRunningTournament()));

    expect(screen.getAllByText(/^Table \d$/)[0]).toHaveTextContent('Table 2');
    expect(screen.getByLabelText('Seat 4: You')).toBeOnTheScreen();
  });

  it('lists who is out with their positions', async () => {
    await renderClock(knockOutPlayers(buildRunningTournament(), 8));

    fireEvent.press(screen.getByRole('tab', { name: 'Out (1)' }));

    expect(screen.getByText('Sam')).toBeOnTheScreen();
    expect(screen.getByText('9th')).toBeOnTheScreen();
  });

  it('tells a knocked-out user their position', async () => {
    await renderClock(knockOutPlayers(buildRunningTournament(), 9, 8, 1));

    expect(screen.getByText('You finished 7th')).toBeOnTheScreen();
  });
});

describe('a tournament that is not in progress', () => {
  it('shows a full first level before the start', async () => {
    await renderClock(buildScheduledTournament());

    expect(screen.getByText('Not started')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  });

  it('shows the year of a start in another year', async () => {
    await renderClock(buildScheduledTournament({ startsAt: Date.UTC(2028, 5, 15) }));

    expect(screen.getByText(/^Starts .* Jun 2028, /)).toBeOnTheScreen();
  });

  it('opens the results when it finishes', async () => {
    const { api } = await renderClock(buildRunningTournament());

    await act(async () => api.setQueryData('tournament', buildFinishedTournament().tournament));

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual([
      'Main',
      'Results',
    ]);
  });

  it('says that it was cancelled', async () => {
    await renderClock(buildRunningTournament({ state: 'cancelled' }));

    expect(screen.getByText('Tournament cancelled')).toBeOnTheScreen();
  });

  it('offers Retry when nothing loads in 10 seconds', async () => {
    await renderClock({});

    await advanceTime(10);

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
