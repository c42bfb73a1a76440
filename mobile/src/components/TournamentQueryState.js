import { useNavigation } from '@react-navigation/native';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { QueryState } from './QueryState.js';
import { ScreenContent } from './Screen.js';

/** A QueryState for the screens of one tournament, which explains a refused or missing one. */
export function TournamentQueryState({ query, ...props }) {
  const navigation = useNavigation();
  // The rules deny reading a deleted tournament and another club's tournament alike.
  const isUnavailable = query.data === null || query.error?.code === 'permission-denied';
  if (!isUnavailable) return <QueryState query={query} {...props} />;
  return (
    <ScreenContent>
      <EmptyState
        icon="lock"
        title="Not available"
        message="This tournament no longer exists, or it belongs to a club you're not in."
      >
        <Button label="Back to Home" onPress={() => navigation.popTo('Main', { screen: 'Home' })} />
      </EmptyState>
    </ScreenContent>
  );
}
