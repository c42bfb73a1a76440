import { describe, expect, test } from 'vitest';
import { buildClub } from '../../testing/builders.js';
import {
  buildClubLocation,
  buildClubMarkers,
  formatDistance,
  listNearbyGeohashRanges,
  selectNearbyClubs,
} from './locations.js';

const BRISTOL = { lat: 51.45, lng: -2.6 };
const BATH_CLUB = buildClub({ id: 'bath', town: 'Bath', lat: 51.38, lng: -2.36 });

test('rounds the stored position to 2 decimals', () => {
  expect(buildClubLocation({ lat: 51.454_513, lng: -2.587_91 })).toMatchObject({
    lat: 51.45,
    lng: -2.59,
  });
});

test('derives the geohash from the rounded position', () => {
  expect(buildClubLocation({ lat: 51.4512, lng: -2.6034 })).toEqual(buildClubLocation(BRISTOL));
});

test.each([
  ['the prime meridian', { lat: 51.48, lng: -0.2 }, { lat: 51.48, lng: 0.4 }],
  ['the equator', { lat: -0.2, lng: 32.5 }, { lat: 0.2, lng: 32.5 }],
  ['the date line', { lat: -16.8, lng: 179.9 }, { lat: -16.8, lng: -179.8 }],
])('covers a club across %s', (_, center, position) => {
  const { geohash } = buildClubLocation(position);
  const ranges = listNearbyGeohashRanges(center);
  expect(ranges.some(({ startHash, endHash }) => startHash <= geohash && geohash <= endHash)).toBe(
    true,
  );
});

describe('selectNearbyClubs', () => {
  const selectIds = (clubs) => selectNearbyClubs(clubs, BRISTOL).map(({ id }) => id);

  test('sorts by distance', () => {
    expect(selectIds([BATH_CLUB, buildClub({ id: 'bristol' })])).toEqual(['bristol', 'bath']);
  });

  test('stops at 50 km', () => {
    const clubs = [buildClub({ id: '49-km', lat: 51.89 }), buildClub({ id: '51-km', lat: 51.91 })];
    expect(selectIds(clubs)).toEqual(['49-km']);
  });

  test('omits archived clubs', () => {
    expect(selectIds([buildClub({ isArchived: true })])).toEqual([]);
  });

  test('lists a club from overlapping ranges once', () => {
    expect(selectIds([BATH_CLUB, BATH_CLUB])).toEqual(['bath']);
  });
});

test('gives clubs at the same position one marker', () => {
  const markers = buildClubMarkers([buildClub(), buildClub({ id: 'club-2' }), BATH_CLUB]);
  expect(markers.map(({ title }) => title)).toEqual(['2 clubs in Bristol', BATH_CLUB.name]);
});

test.each([
  [0.4, 'Under 1 km'],
  [10.01, '10 km'],
])('formats %d km as "%s"', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
