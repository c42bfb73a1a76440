import { isInProgress } from '@feltnight/domain/clock';
import { useNavigation } from '@react-navigation/native';
import { Button, ScreenFooter } from '../../../components/index.js';
import { RegistrationFooter } from './RegistrationFooter.js';

function getNextAction(tournament) {
  const { id: tournamentId, clubId, state } = tournament;
  const params = { clubId, tournamentId };
  if (isInProgress(tournament)) {
    return { label: 'Open clock', icon: 'timer', routeName: 'LiveClock', params };
  }
  if (state === 'finished') {
    return { label: 'See results', icon: 'podium-gold', routeName: 'Results', params };
  }
  return {
    label: 'See upcoming tournaments',
    icon: 'calendar-clock',
    routeName: 'Club',
    params: { clubId, screen: 'Upcoming' },
  };
}

export function TournamentFooter({ tournament, registrationsQuery }) {
  const navigation = useNavigation();
  if (tournament.state === 'scheduled') {
    return <RegistrationFooter tournament={tournament} registrationsQuery={registrationsQuery} />;
  }
  const { label, icon, routeName, params } = getNextAction(tournament);
  return (
    <ScreenFooter>
      <Button
        label={label}
        icon={icon}
        onPress={() => navigation.navigate(routeName, params, { pop: true })}
      />
    </ScreenFooter>
  );
}
