const STORAGE_KEY = 'feltnight-last-club-id';

export function getLastClubId() {
  return localStorage.getItem(STORAGE_KEY);
}

export function storeLastClubId(clubId) {
  localStorage.setItem(STORAGE_KEY, clubId);
}
