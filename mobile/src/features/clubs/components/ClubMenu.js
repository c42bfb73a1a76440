import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  BottomSheet,
  Divider,
  Icon,
  IconButton,
  IconTile,
  ListRow,
} from '../../../components/index.js';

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
];

export function ClubMenu({ membership: { clubId, clubName }, onLeave }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(routeName) {
    setIsOpen(false);
    navigation.navigate(routeName, { clubId });
  }

  function handleLeave() {
    setIsOpen(false);
    onLeave();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="Club menu" onPress={() => setIsOpen(true)} />
      <BottomSheet isVisible={isOpen} title={clubName} onClose={() => setIsOpen(false)}>
        {ROUTE_ITEMS.map(({ routeName, icon, title, subtitle }) => (
          <ListRow
            key={routeName}
            aria-label={title}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} size={40} />}
            trailing={<Icon name="chevron-right" color="textSecondary" />}
            onPress={() => openRoute(routeName)}
          />
        ))}
        <Divider />
        <ListRow
          title="Leave club"
          titleColor="danger"
          leading={<IconTile icon="exit-run" tone="danger" size={40} />}
          onPress={handleLeave}
        />
      </BottomSheet>
    </>
  );
}
