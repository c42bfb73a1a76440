import { NEARBY_RADIUS_KM } from '@feltnight/domain/clubs';
import { formatTown } from '@feltnight/domain/towns';
import { useState } from 'react';
import {
  Button,
  EmptyState,
  Fill,
  Icon,
  Screen,
  ScreenContent,
  ScreenHeader,
  Text,
  Touchable,
} from '../../../components/index.js';
import { createStyles, radii, sizes, spacing } from '../../../theme/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';
import { NearbyClubs } from '../components/NearbyClubs.js';
import { TownSearch } from '../components/TownSearch.js';
import { useSearchCenter } from '../useSearchCenter.js';

function CenterButton({ center, onPress }) {
  const styles = useStyles();
  const label = center.name ? formatTown(center) : 'Near you';
  return (
    <Touchable aria-label={`${label}. Change town`} style={styles.centerButton} onPress={onPress}>
      <Icon name={center.name ? 'map-marker' : 'crosshairs-gps'} color="accent" />
      <Fill>
        <Text weight={600} numberOfLines={1}>
          {label}
        </Text>
      </Fill>
      <Text variant="small" weight={700} color="accent">
        Change
      </Text>
    </Touchable>
  );
}

function LocatingState({ onChooseTown }) {
  return (
    <ScreenContent hasBottomBar>
      <EmptyState
        icon="crosshairs-gps"
        title="Finding games near you"
        message={`Feltnight uses your location once, to list the public clubs within ${NEARBY_RADIUS_KM} km. It isn't saved.`}
      >
        <Button label="Search by town instead" variant="secondary" onPress={onChooseTown} />
      </EmptyState>
    </ScreenContent>
  );
}

function ClubSearch() {
  const { center, isLocating, locationError, locateDevice, selectTown } = useSearchCenter();
  const [isChoosingTown, setIsChoosingTown] = useState(false);
  const openTownSearch = () => setIsChoosingTown(true);
  const closeTownSearch = () => setIsChoosingTown(false);

  if (isChoosingTown || locationError) {
    return (
      <TownSearch
        locationError={locationError}
        onClose={locationError ? undefined : closeTownSearch}
        onSelect={(town) => {
          selectTown(town);
          closeTownSearch();
        }}
        onUseLocation={() => {
          locateDevice();
          closeTownSearch();
        }}
      />
    );
  }
  if (isLocating) return <LocatingState onChooseTown={openTownSearch} />;
  return (
    <>
      <CenterButton center={center} onPress={openTownSearch} />
      <NearbyClubs center={center} onChooseTown={openTownSearch} />
    </>
  );
}

export function FindClubsScreen({ navigation }) {
  const isNarrow = useIsNarrow();
  return (
    <Screen>
      <ScreenHeader
        isTopLevel
        title="Find clubs"
        trailing={
          <Button
            isCompact
            variant="secondary"
            icon={isNarrow ? undefined : 'key-variant'}
            label="Enter code"
            onPress={() => navigation.navigate('JoinClub')}
          />
        }
      />
      <ClubSearch />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  centerButton: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: sizes.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
