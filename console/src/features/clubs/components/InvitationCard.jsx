import { buildInvitationUrl } from '@feltnight/domain/clubs';
import { useServices } from '@feltnight/state';
import { QRCodeSVG } from 'qrcode.react';
import classes from './InvitationCard.module.css';

/** A join code below the QR code of its link. */
export function InvitationCard({ joinCode }) {
  const { webUrl } = useServices();
  return (
    <div className={classes.card}>
      <QRCodeSVG
        role="img"
        title="QR code of the invitation"
        value={buildInvitationUrl(webUrl, joinCode)}
        size={184}
        marginSize={3}
        className={classes.qrCode}
      />
      <div className="label">Join code</div>
      <div className={classes.joinCode}>{joinCode}</div>
    </div>
  );
}
