import { formatBuyIn, formatDate } from '@feltnight/domain/common';
import { useServices } from '@feltnight/state';
import { IconButton } from '../../../components/index.js';
import { useShareText } from '../../../utils/useShareText.js';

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
  const { webUrl } = useServices();
  const shareText = useShareText();
  const shareTournament = () => shareText(buildShareText(tournament, { clubName, webUrl }));
  return <IconButton icon="share-variant" label="Share" onPress={shareTournament} />;
}
