import { listViolations } from '../support/accessibility.js';
import { buildTournamentPath, getButton } from '../support/controlPage.js';
import { createTournament } from '../support/fixtures.js';
import { playScoredLeague } from '../support/scoredLeague.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';

async function createSeason() {
  const season = await playScoredLeague({ qualifierCount: 3, minTournamentCount: 5 });
  await season.finishLeague();
  return season;
}

async function captureState(page, name, expectedText, options) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, name, options);
  if (name.startsWith('console')) expect.soft(await listViolations(page)).toEqual([]);
}

test('points on the phone', async ({ apps }) => {
  const { club, members, league, tournaments } = await createSeason();
  const path = buildTournamentPath(tournaments[6], 'results');
  const page = await apps.openPhone(members[2], { path, reducedMotion: 'reduce' });
  await captureState(page, 'phone/results-knockouts', '2× points');
  await page
    .getByRole('button', { name: /^How Tom's/ })
    .last()
    .click();
  await captureState(page, 'phone/points-parts', "This night's multiplier");
  await getButton(page.getByRole('dialog'), 'How points are earned').click();
  await captureState(page, 'phone/points-rules', 'With 4 players');

  await page.goto(`/clubs/${club.id}/standings`);
  await captureState(page, 'phone/standings-final', 'Top 3 reach the final');
  await page
    .getByRole('button', { name: /^How Tom's/ })
    .last()
    .click();
  await getButton(page, 'How 26.0 points add up').click();
  await captureState(page, 'phone/standings-player-parts', 'High hand');
  await page.keyboard.press('Escape');

  await database.doc(`leagues/${league.id}`).update({ closedAt: new Date() });
  await captureState(page, 'phone/champion', "You're the champion");
  await page.setViewportSize({ width: 320, height: 568 });
  await captureState(page, 'phone/champion-320', "You're the champion");
  await getButton(page, 'Done').click();
  await captureState(page, 'phone/standings-closed-320', 'Tom is the Winter League champion');
});

test('points and seasons in the console', async ({ apps }) => {
  const { club, organiser, league } = await createSeason();
  await createTournament(club, { leagueId: league.id, title: 'Winter League, night 11' });
  const path = `/clubs/${club.id}/settings`;
  const page = await apps.openConsole(organiser, { path, reducedMotion: 'reduce' });
  await page.getByText('Well-known rule').click();
  await page.getByLabel('Rule', { exact: true }).selectOption({ label: "Dr. Neau's" });
  await captureState(page, 'console/points-preset', 'Rebuys', { fullPage: true });
  await page.getByText('Write your own').click();
  const formula = page.getByLabel('Points for a position');
  await formula.fill('points = 10 * sqrt(n / k) * (1 + log(b + 0.25))');
  await captureState(page, 'console/points-pasted', 'Use these meanings', { fullPage: true });
  await formula.fill('10 * sqrt(entrants / position) + * 2');
  await getButton(page, 'Functions and operators').click();
  await captureState(page, 'console/points-mistake', "can't come here", { fullPage: true });
  page.once('dialog', (dialog) => dialog.accept());

  await page.goto(`/clubs/${club.id}/standings`);
  await captureState(page, 'console/standings-final', 'Top 3 reach the final');
  await page.getByRole('table').getByRole('button', { name: 'Tom' }).click();
  await getButton(page, '84.0').click();
  await captureState(page, 'console/standings-parts', "This night's multiplier");

  await page.goto(`/clubs/${club.id}/leagues`);
  const selectAction = async (name) => {
    await getButton(page, 'More actions for Winter League').click();
    await page.getByRole('menuitem', { name }).click();
  };
  await selectAction('Edit');
  await captureState(page, 'console/league-rules', 'Places in the final');
  await page.getByLabel('This league has its own points system').uncheck();
  await getButton(page, 'Save league').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await selectAction('Recalculate points');
  await captureState(page, 'console/league-recalculation', 'This rescores 10 tournaments');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close season').click();
  await captureState(page, 'console/league-close', 'Still scheduled');
  await getButton(page.getByRole('dialog'), 'Close season').click();
  await captureState(page, 'console/league-closed', 'Start the next season');
  await getButton(page, 'Not now').click();
  await page.setViewportSize({ width: 390, height: 844 });
  await captureState(page, 'console/leagues-ended-390', 'Next season');
  await page.goto(`/clubs/${club.id}/standings?league=${league.id}`);
  await captureState(page, 'console/standings-champion-390', 'Season over');
});

test('a failed formula in the console', async ({ apps }) => {
  const { organiser, tournaments } = await createSeason();
  const pointsSystem = { type: 'custom', expression: '10 / (4 - position)' };
  await database.doc(`tournaments/${tournaments[0].id}`).update({ pointsSystem });
  const path = buildTournamentPath(tournaments[0], 'results');
  const page = await apps.openConsole(organiser, { path, reducedMotion: 'reduce' });
  await captureState(page, 'console/results-formula-failed', 'The points formula has no answer');
});
