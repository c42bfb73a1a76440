import { formatCount } from '@feltnight/domain/common';
import { calculateSeatPosition } from '@feltnight/domain/seating';
import { View } from 'react-native';
import { Avatar, TableSurface, Text, Touchable } from '../../../components/index.js';
import { createStyles, radii, spacing } from '../../../theme/index.js';
import { useOpenPlayer } from '../../../utils/useOpenPlayer.js';

const AVATAR_SIZE = 36;
const RIM_TOP = AVATAR_SIZE / 2 + spacing.xs;
const LABEL_OVERHANG = 34;
const MAX_SEAT_WIDTH = 96;

function Seat({ seatNo, player, isOwn, style }) {
  const styles = useStyles();
  const openPlayer = useOpenPlayer(player?.clubId);
  if (!player) {
    return (
      <View accessible aria-label={`Seat ${seatNo}: empty`} style={[styles.seat, style]}>
        <View style={styles.emptySeat}>
          <Text variant="caption" weight={700} allowFontScaling={false}>
            {seatNo}
          </Text>
        </View>
      </View>
    );
  }
  const name = isOwn ? 'You' : player.displayName;
  return (
    <Touchable
      aria-label={`Seat ${seatNo}: ${name}`}
      style={[styles.seat, style]}
      onPress={() => openPlayer(player)}
    >
      <Avatar
        displayName={player.displayName}
        size={AVATAR_SIZE}
        style={[styles.avatar, isOwn && styles.ownAvatar]}
      />
      <View style={[styles.label, isOwn && styles.ownLabel]}>
        <Text
          size={11}
          weight={600}
          color={isOwn ? 'onPrimary' : 'onDark'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {`${seatNo} · ${name}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** One element of `listTables`, drawn `width` wide with its seats around the rim. */
export function TableChart({ table, ownPlayerId, width }) {
  const styles = useStyles();
  const { tableNo, players, seats } = table;
  const seatWidth = Math.min(width * (seats.length > 8 ? 0.21 : 0.24), MAX_SEAT_WIDTH);
  const rimWidth = width - seatWidth - spacing.sm;
  // Ten seats put two above each other at both ends, which takes more height.
  const rimHeight = Math.max(rimWidth * 0.46, seats.length === 10 ? 176 : 148);
  const rimLeft = (width - rimWidth) / 2;

  function getSeatStyle(seatNo) {
    const { x, y } = calculateSeatPosition(seatNo, seats.length);
    return {
      width: seatWidth,
      left: rimLeft + x * rimWidth - seatWidth / 2,
      top: RIM_TOP + y * rimHeight - AVATAR_SIZE / 2,
    };
  }

  return (
    <View style={{ width, height: RIM_TOP + rimHeight + LABEL_OVERHANG }}>
      <View style={[styles.table, { left: rimLeft, width: rimWidth, height: rimHeight }]}>
        <TableSurface />
        <Text role="heading" variant="strong" color="onDark" maxFontSizeMultiplier={1.2}>
          {`Table ${tableNo}`}
        </Text>
        <Text variant="caption" color="onDarkSecondary" maxFontSizeMultiplier={1.2}>
          {formatCount(players.length, 'player')}
        </Text>
      </View>
      {seats.map((seat) => (
        <Seat
          key={seat.seatNo}
          {...seat}
          isOwn={Boolean(ownPlayerId) && seat.player?.playerId === ownPlayerId}
          style={getSeatStyle(seat.seatNo)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  table: {
    position: 'absolute',
    top: RIM_TOP,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    borderWidth: 7,
    borderColor: colors.tableRail,
    backgroundColor: colors.tableEdge,
  },
  seat: { position: 'absolute', alignItems: 'center' },
  emptySeat: {
    width: AVATAR_SIZE - 8,
    height: AVATAR_SIZE - 8,
    marginTop: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    backgroundColor: colors.background,
  },
  avatar: { borderWidth: 2, borderColor: colors.background },
  ownAvatar: {
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 2px ${colors.primary}, 0 0 14px 4px ${colors.accentBorder}`,
  },
  label: {
    maxWidth: '100%',
    marginTop: -6,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.tableRail,
  },
  ownLabel: { backgroundColor: colors.primary },
}));
