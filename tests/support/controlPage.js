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
