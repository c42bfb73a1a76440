import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderConsole } from '../../../testing/renderConsole.jsx';

test.each(['/privacy', '/terms'])(
  "%s gives a signed-out visitor the operator's address",
  async (path) => {
    await renderConsole({ path, user: null });
    expect(await screen.findByRole('link', { name: 'hello@feltnight.test' })).toBeInTheDocument();
  },
);
