import { expect, test, vi } from 'vitest';
import { buildNewClubValues } from './clubFormValues.js';

test.each([
  ['en-GB', 'GBP'],
  ['ja', 'JPY'],
  ['de-DE', 'EUR'],
  ['de-CH', 'CHF'],
  ['es-UY', 'UYU'],
  ['es-VE', 'VES'],
])('a browser in %s suggests %s', (language, expectedCurrency) => {
  vi.spyOn(navigator, 'language', 'get').mockReturnValue(language);
  expect(buildNewClubValues().currency).toBe(expectedCurrency);
});
