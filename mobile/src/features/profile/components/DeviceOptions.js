import { StyleSheet, Switch } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { IconTile, ListCard, ListRow, SegmentedControl, Stack } from '../../../components/index.js';
import {
  selectIsChimeEnabled,
  selectThemeName,
  setChimeEnabled,
  setThemeName,
} from '../../../store/preferencesSlice.js';
import { spacing, useTheme } from '../../../theme/index.js';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function DeviceOptions() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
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
      <ListRow
        leading={<IconTile icon="bell-ring" />}
        title="Level chime"
        subtitle="A sound when the blinds go up"
        subtitleLineCount={2}
        trailing={
          <Switch
            aria-label="Level chime"
            value={isChimeEnabled}
            onValueChange={(isEnabled) => dispatch(setChimeEnabled(isEnabled))}
            trackColor={{ true: colors.primary, false: colors.textSecondary }}
            thumbColor={colors.onDark}
          />
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ theme: { paddingBottom: spacing.lg } });
