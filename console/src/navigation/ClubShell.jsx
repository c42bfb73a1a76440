import { MESSAGE_REPORTS_QUERY, PENDING_MEMBERSHIPS_QUERY } from '@feltnight/api/queries';
import { groupReportsByMessage } from '@feltnight/domain/chat';
import { useProfile, useQuery, useUnreadLabel } from '@feltnight/state';
import { AppShell, Box, Burger, Group, VisuallyHidden } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import {
  mdiAccountGroup,
  mdiCardsPlaying,
  mdiCog,
  mdiFlag,
  mdiForum,
  mdiGavel,
  mdiPodiumGold,
  mdiSwapVertical,
  mdiTimerOutline,
  mdiTrophy,
  mdiViewDashboard,
} from '@mdi/js';
import { Link, NavLink, Outlet, useMatches } from 'react-router';
import { Badge, Icon, LegalLinks, OfflineBar, PlayerLabel, Wordmark } from '../components/index.js';
import { CommandQueueProvider } from '../features/commands/queue/CommandQueueProvider.jsx';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { buildClubPath, useClub } from './clubContext.js';
import classes from './ClubShell.module.css';
import { ClubSwitcher } from './ClubSwitcher.jsx';

const SECTIONS = [
  { segments: [], label: 'Overview', icon: mdiViewDashboard },
  { segments: ['tournaments'], label: 'Tournaments', icon: mdiCardsPlaying },
  { segments: ['standings'], label: 'Standings', icon: mdiPodiumGold },
  { segments: ['leagues'], label: 'Leagues', icon: mdiTrophy },
  { segments: ['structures'], label: 'Blind structures', icon: mdiTimerOutline },
  { segments: ['members'], label: 'Members', icon: mdiAccountGroup },
  { segments: ['messages'], label: 'Messages', icon: mdiForum },
  { segments: ['rules'], label: 'House rules', icon: mdiGavel },
  { segments: ['import'], label: 'Import and export', icon: mdiSwapVertical },
  { segments: ['settings'], label: 'Club settings', icon: mdiCog },
];

/** Returns the count of reported messages if there are any, or else the unread count. */
function useMessagesBadge(clubId) {
  const unreadLabel = useUnreadLabel(clubId);
  const reports = useQuery(MESSAGE_REPORTS_QUERY, { clubId }).data ?? [];
  const reportedCount = groupReportsByMessage(reports).length;
  if (reportedCount === 0) return { count: unreadLabel, description: 'unread' };
  return { count: reportedCount, description: 'reported', icon: mdiFlag };
}

function SectionBadge({ count, description, icon }) {
  if (!count) return null;
  return (
    <Badge
      tone="live"
      ml="auto"
      title={`${count} ${description}`}
      leftSection={icon && <Icon path={icon} size={13} />}
    >
      {count}
      <VisuallyHidden> {description}</VisuallyHidden>
    </Badge>
  );
}

function SectionLinks({ onNavigate }) {
  const clubId = useClub().id;
  const requestCount = useQuery(PENDING_MEMBERSHIPS_QUERY, { clubId }).data?.length;
  const badges = {
    Members: { count: requestCount, description: 'waiting' },
    Messages: useMessagesBadge(clubId),
  };
  return SECTIONS.map(({ segments, label, icon }) => (
    <NavLink
      key={label}
      to={buildClubPath(clubId, ...segments)}
      end={segments.length === 0}
      className={classes.link}
      onClick={onNavigate}
    >
      <Icon path={icon} size={20} />
      {label}
      <SectionBadge {...badges[label]} />
    </NavLink>
  ));
}

function AccountLinks() {
  const displayName = useProfile().data?.displayName ?? '';
  return (
    <Box mt="auto" pt="md">
      <Link to="/account" className={classes.link}>
        <PlayerLabel displayName={displayName} detail="Account" c="var(--color-text)" />
      </Link>
      <LegalLinks size="xs" gap="sm" px="sm" pt="xs" />
    </Box>
  );
}

export function ClubShell() {
  const [isMenuOpen, menu] = useDisclosure();
  const isCompact = useIsCompact();
  const hasOfflineNotice = useMatches().some(({ handle }) => handle?.hasOfflineNotice);
  return (
    <AppShell
      className={classes.shell}
      header={{ height: isCompact ? 56 : 0 }}
      navbar={{ width: 228, breakpoint: 'md', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'sm', md: 24 }}
    >
      <a href="#content" className={classes.skipLink}>
        Skip to content
      </a>
      {isCompact && (
        <AppShell.Header>
          <Group h="100%" px="sm" justify="space-between">
            <Wordmark size={20} />
            <Burger
              opened={isMenuOpen}
              onClick={menu.toggle}
              aria-label="Menu"
              size="sm"
              w={44}
              h={44}
              p={13}
            />
          </Group>
        </AppShell.Header>
      )}
      <AppShell.Navbar p={14} className={classes.navbar} inert={isCompact && !isMenuOpen}>
        <Box visibleFrom="md" py="sm" mb="sm">
          <Wordmark />
        </Box>
        <ClubSwitcher />
        <Box h={8} flex="none" />
        <SectionLinks onNavigate={menu.close} />
        <AccountLinks />
      </AppShell.Navbar>
      <AppShell.Main id="content" tabIndex={-1} className={classes.main}>
        <Box maw={1400} mx="auto">
          {!hasOfflineNotice && <OfflineBar mb="sm" />}
          <CommandQueueProvider>
            <Outlet />
          </CommandQueueProvider>
        </Box>
      </AppShell.Main>
    </AppShell>
  );
}
