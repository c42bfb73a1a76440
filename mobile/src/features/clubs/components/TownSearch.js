import { formatTown, TOWN_DATA_CREDIT } from '@feltnight/domain/towns';
import { useTownSearch } from '@feltnight/state';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorBanner,
  Fill,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  Row,
  ScreenContent,
  Skeleton,
  Text,
  TextField,
  useToast,
} from '../../../components/index.js';
import { sizes, spacing } from '../../../theme/index.js';
import { useBackButton } from '../../../utils/useBackButton.js';

const LOCATION_MESSAGES = {
  'location-denied':
    "Location is off for Feltnight. Search by town, or allow it in your phone's settings.",
  'location-unavailable': "Your phone couldn't find your location. Search by town, or try again.",
};

function TownResults({ search: { towns, error, isSearching }, onSelect }) {
  if (towns.length === 0 && isSearching) return <Skeleton rows={[56, 56, 56]} />;
  if (error) return <ErrorBanner error={error} />;
  if (towns.length === 0) {
    return (
      <EmptyState
        icon="magnify"
        title="No town by that name"
        message="Check the first letter, or try the nearest larger town."
      />
    );
  }
  return (
    <>
      <ListCard>
        {towns.map((town) => (
          <ListRow
            key={formatTown(town)}
            aria-label={formatTown(town)}
            title={town.name}
            subtitle={town.area}
            leading={<Icon name="map-marker-outline" size={22} color="accent" />}
            onPress={() => onSelect(town)}
          />
        ))}
      </ListCard>
      <Text variant="caption" align="center">
        {TOWN_DATA_CREDIT}
      </Text>
    </>
  );
}

// After a refusal, the system no longer asks, so the permission can be granted only there.
function SettingsButton() {
  const showToast = useToast();

  async function openSettings() {
    try {
      await Linking.openSettings();
    } catch {
      showToast("Open your phone's settings and choose Feltnight.", 'warning');
    }
  }

  return <Button label="Open settings" variant="plain" onPress={openSettings} />;
}

/** `onClose` is absent when there is no earlier search to return to. */
export function TownSearch({ locationError, onSelect, onUseLocation, onClose }) {
  const [text, setText] = useState('');
  const search = useTownSearch(text);
  useBackButton(onClose);
  const locationMessage =
    LOCATION_MESSAGES[locationError?.code] ?? 'Search by town to see the public clubs around it.';
  return (
    <>
      <Row gap="sm" style={styles.searchRow}>
        <Fill>
          <TextField
            isLabelHidden
            label="Town"
            icon="magnify"
            placeholder="Search for a town"
            autoFocus={!locationError}
            autoCorrect={false}
            autoCapitalize="words"
            returnKeyType="search"
            maxLength={80}
            value={text}
            onChangeText={setText}
          />
        </Fill>
        {onClose && <IconButton icon="close" label="Close town search" onPress={onClose} />}
      </Row>
      <ScreenContent hasBottomBar keyboardDismissMode="on-drag">
        {search.isActive ? (
          <TownResults search={search} onSelect={onSelect} />
        ) : (
          <EmptyState icon="map-marker" title="Where do you play?" message={locationMessage}>
            <Button
              label="Use my location"
              icon="crosshairs-gps"
              variant="secondary"
              onPress={onUseLocation}
            />
            {locationError?.code === 'location-denied' && <SettingsButton />}
          </EmptyState>
        )}
      </ScreenContent>
    </>
  );
}

const styles = StyleSheet.create({
  searchRow: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
