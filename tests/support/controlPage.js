import { expect } from '@playwright/test';

export function buildTournamentPath({ clubId, id }, segment) {
  return `/clubs/${clubId}/tournaments/${id}/${segment}`;
}

/** Opens Run night and waits until it can send commands. `options` go to `openConsole`. */
export async function openControlPage(apps, organiser, tournament, options) {
  const path = buildTournamentPath(tournament, 'run');
  const page = await apps.openConsole(organiser, { path, ...options });
  await expect(page.getByRole('button', { name: /^(Start|Pause|Resume)$/ })).toBeEnabled();
  return page;
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getStatTile(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export async function recordKnockouts(page, displayNames) {
  for (const displayName of displayNames) await getButton(page, `Knock out ${displayName}`).click();
}

export const PHONE_CONSOLE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };

/** The rules of a night that uses every one. Its windows close after the first break. */
export const FULL_RULES = {
  rebuyUntilLevel: 2,
  lateEntryUntilLevel: 2,
  maxRebuyCount: 1,
  rebuyAmount: 1500,
  addOnLevel: 2,
  addOnStack: 5000,
  addOnAmount: 1000,
  isKnockoutCreditEnabled: true,
};

/** Returns the tile of a player on Run night at phone width. */
export function getPlayerTile(page, displayName) {
  return page
    .getByRole('tabpanel')
    .getByRole('button', { name: new RegExp(`^${displayName}( |$)`) });
}

/** Returns the names on the tiles of one table. */
export function listTableNames(page, tableNo) {
  return page
    .getByRole('list', { name: `Table ${tableNo}` })
    .getByRole('button')
    .evaluateAll((tiles) => tiles.map((tile) => tile.innerText.split('\n')[1]));
}

/** Knocks out a player at phone width. `action` names the sheet's button. */
export async function tapKnockout(page, displayName, { eliminatorName, action = /^Out in/ } = {}) {
  await getPlayerTile(page, displayName).tap();
  if (eliminatorName) await getButton(page.getByRole('dialog'), eliminatorName).tap();
  await getButton(page, action).tap();
}
