import { act, renderHook } from '@testing-library/react';
import { createElement } from 'react';
import { StoreProvider } from '../src/index.js';
import { createFakeServices } from './createFakeServices.js';

/** Renders `useHook` inside the store. `options` go to `createFakeServices`. */
export async function renderStateHook(useHook, options) {
  const services = createFakeServices({ user: { id: 'player-1' }, ...options });
  const wrapInStore = ({ children }) => createElement(StoreProvider, { services }, children);
  const view = await act(async () => renderHook(useHook, { wrapper: wrapInStore }));
  return { ...view, services };
}
