import { describeError } from '@feltnight/domain/common';
import { useApi, useProfile, useRequest } from '@feltnight/state';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Banner, Button, ListCard, Stack, SwitchRow, useToast } from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { useNotificationPermission } from '../useNotificationPermission.js';

const TOGGLES = [
  {
    name: 'notifyTournaments',
    icon: 'calendar-star',
    title: 'New tournaments',
    subtitle: 'When a club posts a game',
  },
  {
    name: 'notifyMessages',
    icon: 'forum',
    title: 'Messages',
    subtitle: 'When someone writes in a chat',
  },
  {
    name: 'notifyByMail',
    icon: 'email',
    title: 'E-mail',
    subtitle: 'Changes, seats and reminders, to a confirmed address',
  },
];

function ToggleRow({ toggle: { name, subtitle, ...rowProps } }) {
  const api = useApi();
  const showToast = useToast();
  const profile = useProfile().data;
  const request = useRequest((isEnabled) => api.setNotificationToggle(name, isEnabled));
  // A profile without `notifyByMail` has it on.
  const storedValue = Boolean(profile) && profile[name] !== false;
  // Shown as pending until the profile holds it.
  const [requestedValue, setRequestedValue] = useState(null);
  if (requestedValue === storedValue) setRequestedValue(null);
  const isSaving = requestedValue !== null;

  async function saveToggle(isEnabled) {
    setRequestedValue(isEnabled);
    const { error } = await request.execute(isEnabled);
    if (!error) return;
    setRequestedValue(null);
    showToast(describeError(error), 'danger');
  }

  return (
    <SwitchRow
      {...rowProps}
      subtitle={isSaving ? 'Saving…' : subtitle}
      value={requestedValue ?? storedValue}
      disabled={!profile || isSaving || request.isPending}
      onValueChange={saveToggle}
    />
  );
}

function PermissionHint({ canRequest, onPress }) {
  return (
    <Stack gap="sm" style={styles.hint}>
      <Banner
        tone="warning"
        icon="bell-off"
        message="Notifications are off for Feltnight on this phone. Turn them on to hear about games and messages."
      />
      <Button
        isCompact
        variant="secondary"
        label={canRequest ? 'Turn on notifications' : 'Open settings'}
        onPress={onPress}
      />
    </Stack>
  );
}

export function NotificationSettings() {
  const { permission, enableNotifications } = useNotificationPermission();
  return (
    <ListCard>
      {permission !== null && permission !== 'granted' && (
        <PermissionHint canRequest={permission === 'undetermined'} onPress={enableNotifications} />
      )}
      {TOGGLES.map((toggle) => (
        <ToggleRow key={toggle.name} toggle={toggle} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ hint: { paddingVertical: spacing.md } });
