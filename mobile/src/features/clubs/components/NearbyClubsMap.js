import { buildClubMarkers, NEARBY_RADIUS_KM } from '@feltnight/domain/clubs';
import { useServices } from '@feltnight/state';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Stack } from '../../../components/index.js';
import { createStyles, radii, sizes, spacing } from '../../../theme/index.js';
import { NearbyClubCard } from './NearbyClubCard.js';

/** The map above the clubs of its selected marker. The nearest is selected at first. */
export function NearbyClubsMap({ center, clubs }) {
  const styles = useStyles();
  const { ClubMap } = useServices();
  const [selectedMarkerId, setSelectedMarkerId] = useState(null);
  const markers = buildClubMarkers(clubs);
  const selectedMarker = markers.find(({ id }) => id === selectedMarkerId) ?? markers[0];
  return (
    <Stack style={styles.container}>
      <View style={styles.map}>
        <ClubMap
          center={center}
          radiusKm={NEARBY_RADIUS_KM}
          markers={markers}
          selectedMarkerId={selectedMarker.id}
          onSelectMarker={setSelectedMarkerId}
        />
      </View>
      <ScrollView style={styles.clubs} contentContainerStyle={styles.clubsContent}>
        {selectedMarker.clubs.map((club) => (
          <NearbyClubCard key={club.id} club={club} />
        ))}
      </ScrollView>
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flex: 1, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  map: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  clubs: { flexGrow: 0, maxHeight: '40%' },
  clubsContent: { gap: spacing.sm },
}));
