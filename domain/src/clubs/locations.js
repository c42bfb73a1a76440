import { distanceBetween, geohashForLocation, geohashQueryBounds } from 'geofire-common';
import { groupBy } from '../common/index.js';

export const NEARBY_RADIUS_KM = 50;

/** Rounds to 2 decimals, about 1 km, because a club's position is someone's home. */
export function roundCoordinate(degrees) {
  return Math.round(degrees * 100) / 100;
}

/** Returns the `lat`, `lng` and `geohash` fields that a club stores for `position`. */
export function buildClubLocation(position) {
  const lat = roundCoordinate(position.lat);
  const lng = roundCoordinate(position.lng);
  return { lat, lng, geohash: geohashForLocation([lat, lng]) };
}

/** Returns the geohash ranges that cover NEARBY_RADIUS_KM around `center`, and some more. */
export function listNearbyGeohashRanges(center) {
  return geohashQueryBounds([center.lat, center.lng], NEARBY_RADIUS_KM * 1000).map(
    ([startHash, endHash]) => ({ startHash, endHash }),
  );
}

/** Returns the open `clubs` within NEARBY_RADIUS_KM, nearest first, each with `distanceKm`. */
export function selectNearbyClubs(clubs, center) {
  const clubsById = new Map(clubs.map((club) => [club.id, club]));
  return [...clubsById.values()]
    .map((club) => ({
      ...club,
      distanceKm: distanceBetween([center.lat, center.lng], [club.lat, club.lng]),
    }))
    .filter(({ distanceKm, isArchived }) => distanceKm <= NEARBY_RADIUS_KM && !isArchived)
    .sort(
      (first, second) =>
        first.distanceKm - second.distanceKm || second.memberCount - first.memberCount,
    );
}

/** Returns one `{ id, lat, lng, title, clubs }` per position. Clubs of a town often share one. */
export function buildClubMarkers(clubs) {
  const clubsByPosition = groupBy(clubs, ({ lat, lng }) => `${lat},${lng}`);
  return [...clubsByPosition].map(([id, markerClubs]) => {
    const [{ lat, lng, name, town }] = markerClubs;
    const title = markerClubs.length === 1 ? name : `${markerClubs.length} clubs in ${town}`;
    return { id, lat, lng, title, clubs: markerClubs };
  });
}

export function formatDistance(distanceKm) {
  return distanceKm < 1 ? 'Under 1 km' : `${Math.round(distanceKm)} km`;
}
