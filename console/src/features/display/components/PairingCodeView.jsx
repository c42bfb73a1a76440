import { describeError } from '@feltnight/domain/common';
import { buildPairingUrl } from '@feltnight/domain/displays';
import { useServices } from '@feltnight/state';
import { mdiAlertCircle } from '@mdi/js';
import { QRCodeSVG } from 'qrcode.react';
import { usePairingCode } from '../usePairingCode.js';
import { DisplayMessage, DisplaySkeleton } from './DisplayFrame.jsx';
import classes from './PairingCodeView.module.css';

export function PairingCodeView() {
  const { webUrl } = useServices();
  const { code, error } = usePairingCode();
  if (error) {
    return (
      <DisplayMessage icon={mdiAlertCircle} title="No code yet" message={describeError(error)}>
        <p>This screen keeps trying.</p>
      </DisplayMessage>
    );
  }
  if (!code) return <DisplaySkeleton />;
  return (
    <div className={classes.pairing}>
      <div>
        <h2 className={classes.label}>TV code</h2>
        <p role="status" aria-label="TV code" className={classes.code}>
          {[...code].map((character, index) => (
            <span key={index}>{character}</span>
          ))}
        </p>
        <ol className={classes.steps}>
          <li>
            Open <b>Run night</b> as an organiser
          </li>
          <li>
            Choose <b>Pair a TV</b>
          </li>
          <li>Enter this code</li>
        </ol>
      </div>
      <div className={classes.scan}>
        <QRCodeSVG
          role="img"
          title="QR code that pairs this TV"
          value={buildPairingUrl(webUrl, code)}
          marginSize={3}
        />
        <p>Or scan it with an organiser’s phone</p>
      </div>
    </div>
  );
}
