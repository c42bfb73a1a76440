import { LEAVE_CLUB } from '@feltnight/api/operations';
import { useApi } from '@feltnight/state';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  BottomSheet,
  Divider,
  Icon,
  IconTile,
  ListRow,
  SheetConfirmation,
  useToast,
} from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';

const ROUTE_ITEMS = [
  {
    routeName: 'Invite',
    icon: 'account-plus',
    title: 'Invite players',
    subtitle: 'Share the code, a link or a QR code',
  },
  {
    routeName: 'ClubMembers',
    icon: 'account-group',
    title: 'Members',
    subtitle: 'Who plays here and who organises',
  },
  { routeName: 'HouseRules', icon: 'gavel', title: 'House rules', subtitle: 'How this club plays' },
];

function MenuItems({ onOpenRoute, onLeave }) {
  return (
    <>
      {ROUTE_ITEMS.map(({ routeName, icon, title, subtitle }) => (
        <ListRow
          key={routeName}
          aria-label={title}
          title={title}
          subtitle={subtitle}
          subtitleLineCount={2}
          leading={<IconTile icon={icon} size={40} />}
          trailing={<Icon name="chevron-right" color="textSecondary" />}
          onPress={() => onOpenRoute(routeName)}
        />
      ))}
      <Divider style={styles.divider} />
      <ListRow
        title="Leave club"
        titleColor="danger"
        leading={<IconTile icon="exit-run" tone="danger" size={40} />}
        onPress={onLeave}
      />
    </>
  );
}

export function ClubMenuSheet({ membership: { clubId, clubName }, onClose }) {
  const api = useApi();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName, { clubId });
  }

  function handleLeft() {
    onClose();
    navigation.popTo('Main', { screen: 'Home' });
    showToast(`You left ${clubName}.`);
  }

  return (
    <BottomSheet title={isConfirming ? `Leave ${clubName}?` : clubName} onClose={onClose}>
      {isConfirming ? (
        <SheetConfirmation
          message="You'll give up your seats in its upcoming tournaments and lose its chat. Your past results stay."
          confirmLabel="Leave"
          cancelLabel="Stay"
          sendRequest={() => api.executeOperation(LEAVE_CLUB, { clubId })}
          onSuccess={handleLeft}
          onCancel={onClose}
        />
      ) : (
        <MenuItems onOpenRoute={openRoute} onLeave={() => setIsConfirming(true)} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ divider: { marginVertical: spacing.sm } });
