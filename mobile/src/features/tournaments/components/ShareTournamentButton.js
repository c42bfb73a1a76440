import { formatBuyIn, formatSharedDateTime } from '@feltnight/domain/common';
import { useServerTime, useServices } from '@feltnight/state';
import { IconButton } from '../../../components/index.js';
import { useShareText } from '../../../utils/useShareText.js';

// The venue note is left out: it is someone's address, and the text may reach non-members.
function buildShareText(tournament, { clubName, webUrl, nowMs }) {
  const { id, clubId, title, startsAt } = tournament;
  return [
    `${title} · ${clubName}`,
    `${formatSharedDateTime(startsAt, nowMs)} · ${formatBuyIn(tournament)}`,
    `${webUrl}/clubs/${clubId}/tournaments/${id}`,
  ].join('\n');
}

export function ShareTournamentButton({ tournament, clubName }) {
  const { webUrl } = useServices();
  const nowMs = useServerTime();
  const shareText = useShareText();
  const shareTournament = () => shareText(buildShareText(tournament, { clubName, webUrl, nowMs }));
  return <IconButton icon="share-variant" label="Share" onPress={shareTournament} />;
}
