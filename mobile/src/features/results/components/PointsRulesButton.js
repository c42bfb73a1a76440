import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/index.js';

/** Opens the rules of `params`: `{ clubId }` with a `leagueId`, a `tournamentId` or neither. */
export function PointsRulesButton({ params, onBeforeOpen }) {
  const navigation = useNavigation();

  function openRules() {
    onBeforeOpen?.();
    navigation.navigate('PointsRules', params);
  }

  return (
    <Button
      variant="plain"
      isCompact
      icon="help-circle-outline"
      label="How points are earned"
      onPress={openRules}
    />
  );
}
