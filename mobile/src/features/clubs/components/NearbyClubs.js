import { NEARBY_RADIUS_KM } from '@feltnight/domain/clubs';
import { formatCount } from '@feltnight/domain/common';
import { useServices } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  QueryState,
  ScreenContent,
  ScreenToolbar,
  SegmentedControl,
  Text,
} from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { useNearbyClubs } from '../useNearbyClubs.js';
import { NearbyClubCard } from './NearbyClubCard.js';
import { NearbyClubsMap } from './NearbyClubsMap.js';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'map', label: 'Map' },
];

// The key resets a card's request state when the list recycles its cell.
function renderClub({ item }) {
  return (
    <View style={styles.item}>
      <NearbyClubCard key={item.id} club={item} />
    </View>
  );
}

function NoClubsState({ onChooseTown }) {
  const navigation = useNavigation();
  return (
    <ScreenContent hasBottomBar>
      <EmptyState
        icon="map-marker"
        title="No public clubs here yet"
        message={`There are none within ${NEARBY_RADIUS_KM} km. Most clubs are private, so ask a friend for their code.`}
      >
        <Button
          label="I have a code"
          icon="key-variant"
          onPress={() => navigation.navigate('JoinClub')}
        />
        <Button label="Try another town" variant="secondary" onPress={onChooseTown} />
      </EmptyState>
    </ScreenContent>
  );
}

function ClubResults({ center, clubs }) {
  const { ClubMap } = useServices();
  const [view, setView] = useState('list');
  return (
    <>
      {ClubMap && (
        <ScreenToolbar>
          <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
        </ScreenToolbar>
      )}
      {view === 'map' ? (
        <NearbyClubsMap center={center} clubs={clubs} />
      ) : (
        <FlashList
          data={clubs}
          keyExtractor={({ id }) => id}
          renderItem={renderClub}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="label" style={styles.item}>
              {formatCount(clubs.length, 'public club')} within {NEARBY_RADIUS_KM} km
            </Text>
          }
        />
      )}
    </>
  );
}

export function NearbyClubs({ center, onChooseTown }) {
  return (
    <QueryState query={useNearbyClubs(center)} skeletonRows={[46, 80, 80, 80, 80]}>
      {(clubs) =>
        clubs.length === 0 ? (
          <NoClubsState onChooseTown={onChooseTown} />
        ) : (
          <ClubResults center={center} clubs={clubs} />
        )
      }
    </QueryState>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.lg },
  item: { paddingBottom: spacing.sm },
});
