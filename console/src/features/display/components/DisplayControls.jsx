import { useFullscreenDocument } from '@mantine/hooks';
import {
  mdiAccountVoice,
  mdiAccountVoiceOff,
  mdiBellOff,
  mdiBellRing,
  mdiClose,
  mdiFullscreen,
  mdiFullscreenExit,
  mdiVolumeOff,
} from '@mdi/js';
import { Link } from 'react-router';
import { Icon } from '../../../components/index.js';
import { isSpeechSupported } from '../sounds.js';
import classes from './DisplayControls.module.css';

function ToggleButton({ label, isPressed, icon, pressedIcon, onClick }) {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      aria-pressed={isPressed}
      onClick={onClick}
    >
      <Icon path={isPressed ? pressedIcon : icon} size="55%" />
    </button>
  );
}

/** `sound` is the result of `useSound`. Without `exitPath` there is no way out. */
export function DisplayControls({ sound, exitPath }) {
  const { fullscreen: isFullScreen, toggle: toggleFullScreen } = useFullscreenDocument();
  return (
    <div role="group" aria-label="Display controls" className={classes.controls}>
      <ToggleButton
        label="Chime"
        isPressed={sound.isChimeEnabled}
        icon={mdiBellOff}
        pressedIcon={mdiBellRing}
        onClick={sound.toggleChime}
      />
      {isSpeechSupported() && (
        <ToggleButton
          label="Read the blinds aloud"
          isPressed={sound.isSpeechEnabled}
          icon={mdiAccountVoiceOff}
          pressedIcon={mdiAccountVoice}
          onClick={sound.toggleSpeech}
        />
      )}
      {document.fullscreenEnabled && (
        <ToggleButton
          label="Full screen"
          isPressed={isFullScreen}
          icon={mdiFullscreen}
          pressedIcon={mdiFullscreenExit}
          onClick={toggleFullScreen}
        />
      )}
      {exitPath && (
        <Link
          to={exitPath}
          aria-label="Back to Run night"
          title="Back to Run night"
          onClick={isFullScreen ? toggleFullScreen : undefined}
        >
          <Icon path={mdiClose} size="55%" />
        </Link>
      )}
    </div>
  );
}

export function BlockedSoundHint() {
  return (
    <p className={classes.hint}>
      <Icon path={mdiVolumeOff} size="1.2em" />
      Click anywhere to turn the sound on
    </p>
  );
}
