import { OptionGroup, Screen, ScreenContent, ScreenHeader } from '../../../components/index.js';
import { BlockedMembers } from '../../chat/components/BlockedMembers.js';
import { NotificationSettings } from '../../notifications/components/NotificationSettings.js';
import { AccountOptions, LegalOptions } from '../components/AccountOptions.js';
import { DeviceOptions } from '../components/DeviceOptions.js';
import { ProfileCard } from '../components/ProfileCard.js';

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
