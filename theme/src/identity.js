import { hashText } from '@feltnight/domain/common';

// Each avatar colour keeps a contrast of at least 4.5:1 with black text.
const AVATAR_COLORS = [
  '#FFD166',
  '#F4A6C8',
  '#95D5B2',
  '#8ECAE6',
  '#A5B4FC',
  '#FFB38A',
  '#CDB4DB',
  '#C5E384',
];

const CLUB_EMBLEMS = [
  { suit: 'spade', color: '#17744A' },
  { suit: 'diamond', color: '#B3261E' },
  { suit: 'club', color: '#1F5FA8' },
  { suit: 'heart', color: '#7B3FA0' },
];

export function getAvatarColor(displayName) {
  return AVATAR_COLORS[hashText(displayName) % AVATAR_COLORS.length];
}

export function getInitial(displayName) {
  return ([...displayName.trim()][0] ?? '').toUpperCase();
}

export function getClubEmblem(clubId) {
  return CLUB_EMBLEMS[hashText(clubId) % CLUB_EMBLEMS.length];
}
