import { formatNumber, formatPoints, joinDisplayNames } from '@feltnight/domain/common';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  Fill,
  Overlay,
  Row,
  Stack,
  TableSurface,
  Text,
} from '../../../components/index.js';
import { spacing } from '../../../theme/index.js';
import { StandingsShareSheet } from '../sharing/ShareSheet.js';
import { TrophyMedal } from './ChampionCard.js';
import { Confetti } from './WinnerConfetti.js';

function Figure({ label, value }) {
  return (
    <Fill accessible aria-label={`${label}: ${value}`}>
      <Text variant="title" color="onDark" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="label" color="onDarkSecondary" align="center">
        {label}
      </Text>
    </Fill>
  );
}

export function ChampionOverlay({ league, standings, champions, ownRow, onClose }) {
  const [isSharing, setIsSharing] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const otherChampions = champions.filter((row) => row !== ownRow);
  return (
    <Overlay onClose={onClose}>
      <TableSurface centerY="35%" radius="80%" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xxl }]}>
        <View style={styles.main}>
          <Animated.View entering={ZoomIn.springify()}>
            <TrophyMedal size={132} />
          </Animated.View>
          <Text variant="label" color="onDarkSecondary" align="center">
            {league.name}
          </Text>
          <Text role="heading" variant="display" color="onDark" align="center">
            You&apos;re the champion
          </Text>
          {otherChampions.length > 0 && (
            <Text color="onDark" align="center">
              You share the title with {joinDisplayNames(otherChampions)}.
            </Text>
          )}
          <Row style={styles.figures}>
            <Figure label="Points" value={formatPoints(ownRow.points)} />
            <Figure
              label={ownRow.winCount === 1 ? 'Win' : 'Wins'}
              value={formatNumber(ownRow.winCount)}
            />
            <Figure label="Played" value={formatNumber(ownRow.tournamentCount)} />
          </Row>
        </View>
        <Stack gap="sm">
          <Button icon="share-variant" label="Tell everyone" onPress={() => setIsSharing(true)} />
          <Button variant="secondary" label="Done" onPress={onClose} />
        </Stack>
      </ScrollView>
      <Confetti />
      {isSharing && (
        <StandingsShareSheet
          standings={standings}
          league={league}
          onClose={() => setIsSharing(false)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.xl, padding: spacing.xxl },
  main: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  figures: { alignSelf: 'stretch', marginTop: spacing.lg },
});
