import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';

/** Two stacked buttons, or with `isCompact` two secondary ones side by side. */
export function JoinClubButtons({ isCompact }) {
  const navigation = useNavigation();
  const sharedProps = { isCompact, style: isCompact && styles.compactButton };
  const buttons = (
    <>
      <Button
        label="Find a club"
        icon="map-marker-radius"
        variant={isCompact ? 'secondary' : 'primary'}
        {...sharedProps}
        onPress={() => navigation.navigate('FindClubs')}
      />
      <Button
        label="Join with code"
        icon="key-variant"
        variant="secondary"
        {...sharedProps}
        onPress={() => navigation.navigate('JoinClub')}
      />
    </>
  );
  if (!isCompact) return buttons;
  return (
    <Row gap="sm" style={styles.row}>
      {buttons}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' }, compactButton: { flexGrow: 1 } });
