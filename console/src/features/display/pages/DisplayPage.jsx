import { useParams } from 'react-router';
import { useClubTournament } from '../../../hooks/useClubTournament.js';
import { buildClubPath, useClub } from '../../../navigation/clubContext.js';
import { TournamentDisplay } from '../components/TournamentDisplay.jsx';

/** The TV display in an organiser's own browser. */
export function DisplayPage() {
  const { tournamentId } = useParams();
  const club = useClub();
  const tournamentQuery = useClubTournament(tournamentId);
  return (
    <TournamentDisplay
      clubId={club.id}
      clubName={club.name}
      chipSet={club.chipSet}
      tournamentId={tournamentId}
      tournamentQuery={tournamentQuery}
      exitPath={buildClubPath(club.id, 'tournaments', tournamentId, 'run')}
    />
  );
}
