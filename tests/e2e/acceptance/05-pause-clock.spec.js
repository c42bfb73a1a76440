import { buildClockPath, getVisibleText, readRemainingSec } from '../../support/clock.js';
import { getButton, openControlPage } from '../../support/controlPage.js';
import { createClub } from '../../support/fixtures.js';
import { database } from '../../support/stack.js';
import { expect, test } from '../../support/test.js';
import { createRunningTournament, readTournament } from '../../support/tournaments.js';

const ELAPSED_MS = 15 * 60_000;

test(
  'a pause in the console freezes the phone at about 5:00 within 2 seconds',
  { tag: '@deadline' },
  async ({ apps }) => {
    const { club, members, organiser } = await createClub();
    const tournament = await createRunningTournament(club, { organiser, players: members });
    const [controlPage, phone] = await Promise.all([
      openControlPage(apps, organiser, tournament),
      apps.openPhone(members[1], { path: buildClockPath(tournament) }),
    ]);
    await expect(phone.getByRole('timer')).toBeVisible();
    // The level is moved to 5:00 only now, because the pages take several seconds to load.
    await database
      .doc(`tournaments/${tournament.id}`)
      .update({ levelStartedAt: new Date(Date.now() - ELAPSED_MS) });
    await expect(phone.getByRole('timer')).toHaveText(/^(5:00|4:\d\d)$/);

    await getButton(controlPage, 'Pause').click();

    await expect(getVisibleText(phone, 'Paused').first()).toBeVisible({ timeout: 2000 });
    const { pausedRemainingSec } = await readTournament(tournament);
    expect(pausedRemainingSec).toBeGreaterThan(285);
    await phone.clock.install();
    await phone.clock.runFor('00:10');
    expect(await readRemainingSec(phone)).toBe(pausedRemainingSec);
    await expect.poll(() => readRemainingSec(controlPage)).toBe(pausedRemainingSec);
  },
);
