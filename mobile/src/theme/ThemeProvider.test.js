import { createMemoryStorage } from '@feltnight/state/testing/createFakeServices.js';
import { Appearance } from 'react-native';
import { renderApp } from '../../testing/renderApp.js';
import { appearance } from '../services/appearance.js';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme sets the native color scheme to %s', async (themeName, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const storedText = JSON.stringify({ themeName: JSON.stringify(themeName) });
  const storage = createMemoryStorage({ 'persist:feltnight-preferences': storedText });
  await renderApp({ storage, services: { appearance } });
  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
