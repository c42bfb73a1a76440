import { formatBuyIn, formatDate } from '@feltnight/domain';
import { useServices } from '@feltnight/state';
import { IconButton, useToast } from '../../../components/index.js';

// The venue note is left out: it is someone's address, and the text may reach non-members.
function buildShareText(tournament, { clubName, webUrl }) {
  const { id, clubId, title, startsAt } = tournament;
  return [
    `${title} · ${clubName}`,
    `${formatDate(startsAt, 'dateTime')} · ${formatBuyIn(tournament)}`,
    `${webUrl}/clubs/${clubId}/tournaments/${id}`,
  ].join('\n');
}

export function ShareTournamentButton({ tournament, clubName }) {
  const { sharing, webUrl } = useServices();
  const showToast = useToast();

  async function shareTournament() {
    try {
      await sharing.shareText(buildShareText(tournament, { clubName, webUrl }));
    } catch {
      showToast("Couldn't open sharing. Try again.", 'danger');
    }
  }

  return <IconButton icon="share-variant" label="Share" onPress={shareTournament} />;
}
