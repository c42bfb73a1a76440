import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the page of a `{ playerId, displayName }` of `clubId`. */
export function useOpenPlayer(clubId) {
  const navigation = useNavigation();
  return useCallback(
    ({ playerId, displayName }) => navigation.navigate('Player', { clubId, playerId, displayName }),
    [navigation, clubId],
  );
}
