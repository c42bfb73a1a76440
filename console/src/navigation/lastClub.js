const STORAGE_KEY = 'feltnight-last-club-id';

export function getLastClubId() {
  return localStorage.getItem(STORAGE_KEY);
}

export function storeLastClubId(clubId) {
  try {
    localStorage.setItem(STORAGE_KEY, clubId);
  } catch {
    // The storage is full. The console then opens on the user's first club.
  }
}
