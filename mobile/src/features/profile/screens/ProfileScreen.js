import { StyleSheet } from 'react-native';
import { Screen, ScreenContent, ScreenHeader, Stack, Text } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { BlockedMembers } from '../../chat/components/BlockedMembers.js';
import { NotificationSettings } from '../../notifications/components/NotificationSettings.js';
import { AccountOptions, LegalOptions } from '../components/AccountOptions.js';
import { DeviceOptions } from '../components/DeviceOptions.js';
import { ProfileCard } from '../components/ProfileCard.js';

function OptionGroup({ title, children }) {
  return (
    <Stack gap="sm" style={styles.group}>
      <Text role="heading" variant="label" style={styles.title}>
        {title}
      </Text>
      {children}
    </Stack>
  );
}

export function ProfileScreen() {
  return (
    <Screen>
      <ScreenHeader isTopLevel title="Profile" />
      <ScreenContent hasBottomBar>
        <ProfileCard />
        <OptionGroup title="Notifications">
          <NotificationSettings />
        </OptionGroup>
        <BlockedMembers />
        <OptionGroup title="This phone">
          <DeviceOptions />
        </OptionGroup>
        <OptionGroup title="Account">
          <AccountOptions />
        </OptionGroup>
        <OptionGroup title="About">
          <LegalOptions />
        </OptionGroup>
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { marginTop: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
});
