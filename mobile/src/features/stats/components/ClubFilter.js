import { formatCount, formatDate } from '@feltnight/domain/common';
import { ScopePicker } from '../../../components/index.js';

function describeClubRecord({ clubId, isActive }, finishes) {
  const clubFinishes = finishes.filter((finish) => finish.clubId === clubId);
  const tournamentCount = formatCount(clubFinishes.length, 'tournament');
  if (isActive) return tournamentCount;
  return `${tournamentCount} · last played ${formatDate(clubFinishes[0].startsAt)}`;
}

/** `finishes` are sorted newest first. A null `clubId` selects all clubs. */
export function ClubFilter({ clubs, finishes, clubId, onChange }) {
  const options = clubs.map((club) => ({
    value: club.clubId,
    label: club.name,
    description: describeClubRecord(club, finishes),
  }));
  return (
    <ScopePicker
      title="Choose a club"
      allLabel="All clubs"
      options={options}
      suggestedOption={options.length === 1 ? options[0] : null}
      value={clubId}
      onChange={onChange}
    />
  );
}
