import { expect, test } from 'vitest';
import { buildClub } from '../../testing/builders.js';
import { clubSchema } from './clubSchemas.js';

test.each([
  [{ name: ' ' }, 'Club name is required.'],
  [{ name: 'x'.repeat(61) }, 'Club name must be 2 to 60 characters.'],
  [{ lat: '' }, 'Choose a town from the list, or enter the latitude.'],
  [{ lng: 181 }, 'Longitude must be from -180 to 180.'],
  [{ visibility: 'secret' }, 'Choose private or public.'],
  [{ currency: 'ZZZ' }, 'Choose a currency.'],
  [{ timeZone: 'Mars/Olympus' }, 'Choose a time zone.'],
])('refuses a club with %o', (overrides, expectedMessage) => {
  expect(() => clubSchema.validateSync(buildClub(overrides))).toThrow(expectedMessage);
});
