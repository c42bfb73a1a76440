import { darkColors, fontFamilies } from '@feltnight/theme';

const VISIBLE_DURATION_MS = 6000;

const BANNER_STYLE = {
  position: 'fixed',
  inset: '8px 8px auto',
  zIndex: 10_000,
  display: 'grid',
  gap: '2px',
  padding: '12px 16px',
  border: `1px solid ${darkColors.border}`,
  borderRadius: '20px',
  background: darkColors.darkHeader,
  boxShadow: `0 8px 24px ${darkColors.darkOverlay}`,
  color: darkColors.text,
  font: `15px ${fontFamilies[400]}`,
  textAlign: 'left',
  overflowWrap: 'anywhere',
  cursor: 'pointer',
};

function createLine(textContent, style) {
  const line = Object.assign(document.createElement('span'), { textContent });
  Object.assign(line.style, style);
  return line;
}

function createBanner({ title, body }) {
  const banner = document.createElement('button');
  banner.ariaLabel = `Notification: ${title}. ${body}`;
  Object.assign(banner.style, BANNER_STYLE);
  banner.append(
    createLine('Feltnight · now', { fontSize: '12px', color: darkColors.textSecondary }),
    createLine(title, { fontFamily: fontFamilies[700] }),
    createLine(body),
  );
  return banner;
}

/**
 * Stands in for the system's notifications with a banner, which stays while the page is hidden.
 * Tests can set `globalThis.feltnightNotificationPermission` to `denied`.
 */
export function createBrowserNotifications() {
  const pressHandlers = new Set();
  const readPermission = () => globalThis.feltnightNotificationPermission ?? 'granted';
  let banner = null;
  let bannerData = null;
  let dismissalTimer;

  function removeBanner() {
    clearTimeout(dismissalTimer);
    banner?.remove();
    banner = null;
  }

  function scheduleDismissal() {
    clearTimeout(dismissalTimer);
    if (document.visibilityState === 'visible') {
      dismissalTimer = setTimeout(removeBanner, VISIBLE_DURATION_MS);
    }
  }
  document.addEventListener('visibilitychange', scheduleDismissal);

  return {
    getPermission: async () => readPermission(),
    requestPermission: async () => readPermission(),
    openSettings: async () => console.info('openSettings'),
    listNotifications: async () => (banner ? [bannerData] : []),
    cancelNotification: async (path) => bannerData?.path === path && removeBanner(),
    cancelNotifications: async () => removeBanner(),

    async displayNotification(pushMessage) {
      if (readPermission() !== 'granted') return;
      removeBanner();
      banner = createBanner(pushMessage);
      bannerData = pushMessage.data;
      banner.addEventListener('click', () => {
        removeBanner();
        pressHandlers.forEach((handlePress) => handlePress(pushMessage.data));
      });
      document.body.append(banner);
      scheduleDismissal();
    },

    subscribeToPress(handlePress) {
      pressHandlers.add(handlePress);
      return () => pressHandlers.delete(handlePress);
    },
  };
}
