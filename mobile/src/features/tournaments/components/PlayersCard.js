import { sortByDisplayName } from '@feltnight/domain/common';
import {
  countFreeSeats,
  describeFreeSeats,
  formatRegisteredCount,
  listRegisteredPlayers,
} from '@feltnight/domain/registration';
import { listEntrants } from '@feltnight/domain/tournament';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Fill, Icon, Row, Text } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';
import { AvatarStack } from './AvatarStack.js';
import { PlayerSheet } from './PlayerSheet.js';

const LOW_SEAT_COUNT = 2;
// More names than this never fit on the card's one line.
const MAX_NAME_COUNT = 20;

function summarizeRegistered(tournament, registrations) {
  const players = listRegisteredPlayers(registrations);
  const isNearlyFull = countFreeSeats(tournament, registrations) <= LOW_SEAT_COUNT;
  return {
    title: "Who's coming",
    players,
    waitingList: tournament.waitingList,
    countText: formatRegisteredCount(tournament, registrations),
    caption: describeFreeSeats(tournament, registrations),
    captionColor: isNearlyFull ? 'warning' : 'textSecondary',
    filledFraction: players.length / tournament.capacity,
  };
}

function summarizeStarted({ state, results }, registrations) {
  const players = results ?? sortByDisplayName(listEntrants(registrations));
  return {
    title: state === 'finished' ? 'Who played' : "Who's playing",
    players,
    waitingList: [],
    countText: String(players.length),
    caption: 'entrants',
  };
}

function CapacityBar({ filledFraction }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${filledFraction * 100}%` }]} />
    </View>
  );
}

/** The registered players before the start and the entrants after it. A tap lists them. */
export function PlayersCard({ tournament, registrations }) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isScheduled = tournament.state === 'scheduled';
  const summary = isScheduled
    ? summarizeRegistered(tournament, registrations)
    : summarizeStarted(tournament, registrations);
  const { title, players, waitingList, countText, caption } = summary;
  const hasPlayers = players.length > 0;
  return (
    <>
      <Card
        aria-label={`${title}: ${countText}, ${caption}`}
        style={styles.card}
        onPress={hasPlayers ? () => setIsSheetVisible(true) : undefined}
      >
        <Row gap="sm">
          <Fill>
            {hasPlayers ? (
              <AvatarStack players={players} />
            ) : (
              <Text variant="small" color="textSecondary">
                Nobody has registered yet.
              </Text>
            )}
          </Fill>
          <View style={styles.count}>
            <Text variant="heading" size={20}>
              {countText}
            </Text>
            <Text variant="caption" color={summary.captionColor}>
              {caption}
            </Text>
          </View>
        </Row>
        {isScheduled && <CapacityBar filledFraction={summary.filledFraction} />}
        {hasPlayers && (
          <Row gap="sm">
            <Fill>
              <Text variant="caption" numberOfLines={1}>
                {players
                  .slice(0, MAX_NAME_COUNT)
                  .map(({ displayName }) => displayName)
                  .join(', ')}
              </Text>
            </Fill>
            <Text variant="caption" weight={700} color="accent">
              {title}
            </Text>
            <Icon name="chevron-right" size={16} color="accent" style={styles.chevron} />
          </Row>
        )}
      </Card>
      {isSheetVisible && (
        <PlayerSheet
          clubId={tournament.clubId}
          title={title}
          players={players}
          waitingList={waitingList}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.md },
  count: { alignItems: 'flex-end' },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  chevron: { marginHorizontal: -spacing.xs },
}));
