import { View } from 'react-native';
import { Avatar, Text } from '../../../components/index.js';
import { createStyles, radii } from '../../../theme/index.js';
import { useIsNarrow } from '../../../utils/useIsNarrow.js';

const AVATAR_SIZE = 36;
const OVERLAP = 8;

/** Overlapping avatars. When `players` do not all fit, the last circle counts the rest. */
export function AvatarStack({ players }) {
  const styles = useStyles();
  const maxCount = useIsNarrow() ? 5 : 7;
  const shownPlayers = players.length > maxCount ? players.slice(0, maxCount - 1) : players;
  const hiddenCount = players.length - shownPlayers.length;
  return (
    <View aria-hidden style={styles.stack}>
      {shownPlayers.map(({ playerId, displayName }) => (
        <Avatar key={playerId} displayName={displayName} size={AVATAR_SIZE} style={styles.circle} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.circle, styles.remainder]}>
          <Text size={11} weight={700} allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stack: { flexDirection: 'row', paddingLeft: OVERLAP - 2 },
  circle: { marginLeft: -OVERLAP, borderWidth: 2, borderColor: colors.card },
  remainder: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));
