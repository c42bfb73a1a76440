import { Outlet, ScrollRestoration } from 'react-router';

/** Opens each new page at its top, and restores the scroll position on Back. */
export function RootLayout() {
  return (
    <>
      <Outlet />
      <ScrollRestoration />
    </>
  );
}
