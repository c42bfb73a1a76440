import { PAIRED_DISPLAY_PATH } from '@feltnight/domain/displays';

/** Opens a signed-out TV. Returns its page and the code that it shows. */
export async function openUnpairedTv(apps, options) {
  const tv = await apps.openConsole(null, { path: PAIRED_DISPLAY_PATH, ...options });
  return { tv, code: await tv.getByRole('status', { name: 'TV code' }).textContent() };
}
