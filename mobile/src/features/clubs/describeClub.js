import { formatCount } from '@feltnight/domain/common';

/** Returns "Bristol · 26 members". */
export function describeClub({ town, memberCount }) {
  return `${town} · ${formatCount(memberCount, 'member')}`;
}
