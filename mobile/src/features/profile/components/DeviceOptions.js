import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  IconTile,
  ListCard,
  ListRow,
  SegmentedControl,
  Stack,
  SwitchRow,
} from '../../../components/index.js';
import {
  selectIsChimeEnabled,
  selectThemeName,
  setChimeEnabled,
  setThemeName,
} from '../../../store/preferencesSlice.js';
import { spacing } from '../../../theme/index.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DeviceOptions() {
  const dispatch = useDispatch();
  const themeName = useSelector(selectThemeName);
  const isChimeEnabled = useSelector(selectIsChimeEnabled);
  return (
    <ListCard>
      <Stack style={styles.theme} gap="xs">
        <ListRow leading={<IconTile icon="theme-light-dark" />} title="Theme" />
        <SegmentedControl
          options={THEME_OPTIONS}
          value={themeName}
          onChange={(name) => dispatch(setThemeName(name))}
        />
      </Stack>
      <SwitchRow
        icon="bell-ring"
        title="Level chime"
        subtitle="A sound when the blinds go up"
        value={isChimeEnabled}
        onValueChange={(isEnabled) => dispatch(setChimeEnabled(isEnabled))}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ theme: { paddingBottom: spacing.lg } });
