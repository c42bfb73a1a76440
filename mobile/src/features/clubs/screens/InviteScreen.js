import { CLUB_QUERY } from '@feltnight/api/queries';
import {
  buildInvitationText,
  buildInvitationUrl,
  describeJoinPolicy,
} from '@feltnight/domain/clubs';
import { useQuery, useServices } from '@feltnight/state';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {
  Banner,
  Button,
  Card,
  HeroCard,
  QueryState,
  ScreenContent,
  ScreenFooter,
  Text,
} from '../../../components/index.js';
import { createStyles, radii, spacing, useTheme } from '../../../theme/index.js';
import { useShareText } from '../../../utils/useShareText.js';
import { MemberScreen } from '../components/MemberScreen.js';

function InvitationDetails({ club }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { webUrl } = useServices();
  const shareText = useShareText();
  const url = buildInvitationUrl(webUrl, club.joinCode);

  return (
    <>
      <ScreenContent hasBottomBar>
        <HeroCard style={styles.hero}>
          <Text variant="heading" color="onDark" align="center">
            Scan to take a seat
          </Text>
          <View accessible role="img" aria-label="QR code of the invitation" style={styles.qrCode}>
            <QRCode
              value={url}
              size={184}
              color={colors.onPrimary}
              backgroundColor={colors.onDark}
            />
          </View>
          <Text variant="label" color="onDarkSecondary">
            Join code
          </Text>
          <Text
            selectable
            aria-label={[...club.joinCode].join(' ')}
            variant="display"
            color="onDark"
            style={styles.joinCode}
          >
            {club.joinCode}
          </Text>
        </HeroCard>
        <Card style={styles.link}>
          <Text variant="label">Link</Text>
          <Text selectable weight={500}>
            {url}
          </Text>
        </Card>
        <Banner
          tone="accent"
          icon={club.visibility === 'public' ? 'earth' : 'lock'}
          message={describeJoinPolicy(club)}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label="Share invitation"
          icon="share-variant"
          onPress={() => shareText(buildInvitationText(webUrl, club))}
        />
      </ScreenFooter>
    </>
  );
}

function InvitationContent({ clubId }) {
  return (
    <QueryState query={useQuery(CLUB_QUERY, { clubId })} skeletonRows={[380, 76, 44]}>
      {(club) => <InvitationDetails club={club} />}
    </QueryState>
  );
}

export function InviteScreen({ route }) {
  const { clubId } = route.params;
  return (
    <MemberScreen clubId={clubId} title="Invite players">
      <InvitationContent clubId={clubId} />
    </MemberScreen>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { alignItems: 'center', gap: spacing.xs },
  qrCode: {
    marginVertical: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.lg,
    backgroundColor: colors.onDark,
  },
  // The padding balances the letter spacing that follows the last character.
  joinCode: { letterSpacing: 6, paddingLeft: 6 },
  link: { gap: spacing.xs },
}));
