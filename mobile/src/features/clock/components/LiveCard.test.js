import { START_MS } from '@feltnight/domain/testing/builders.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';
import { navigationRef } from '../../../navigation/navigationRef.js';

const running = buildRunningTournament();

function renderHome() {
  const { tournament, registrations } = running;
  return renderApp({ queries: { openTournaments: [tournament], registrations } });
}

beforeEach(() => jest.setSystemTime(START_MS + 444_000));

describe('LiveCard', () => {
  it("shows the countdown, the blinds and the user's seat", async () => {
    await renderHome();

    expect(screen.getByText('12:36')).toBeOnTheScreen();
    expect(screen.getByText('25 / 50')).toBeOnTheScreen();
    expect(screen.getByText(/^9\/9 left · Table 1, seat \d$/)).toBeOnTheScreen();
  });

  it('opens the clock', async () => {
    await renderHome();

    fireEvent.press(screen.getByText('Open clock'));

    expect(navigationRef.getCurrentRoute().name).toBe('LiveClock');
  });
});
