import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

test('sends a signed-out visitor to the app with the code', async () => {
  await renderConsole({ path: '/join/rvr234', user: null });
  expect(await screen.findByRole('link', { name: 'Continue in the app' })).toHaveAttribute(
    'href',
    'feltnight://join/RVR234',
  );
});

test('explains a truncated link', async () => {
  await renderConsole({ path: '/join/RVR', user: null });
  expect(await screen.findByText('This link is incomplete')).toBeInTheDocument();
});
