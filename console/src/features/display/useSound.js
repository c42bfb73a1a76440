import { describeClockAlert } from '@feltnight/state';
import { useLocalStorage } from '@mantine/hooks';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isSpeechSupported, playChime, speakText } from './sounds.js';

// Browsers keep audio suspended until one of these happens on the page.
const ACTIVATION_EVENTS = ['click', 'keydown'];

function useAudioContext() {
  const contextRef = useRef(null);
  const [isSuspended, setIsSuspended] = useState(false);

  useEffect(() => {
    if (!window.AudioContext) return undefined;
    const context = new AudioContext();
    const reportState = () => setIsSuspended(context.state !== 'running');
    const resumeContext = () => context.resume();
    contextRef.current = context;
    context.onstatechange = reportState;
    reportState();
    ACTIVATION_EVENTS.forEach((name) => document.addEventListener(name, resumeContext));
    return () => {
      ACTIVATION_EVENTS.forEach((name) => document.removeEventListener(name, resumeContext));
      context.onstatechange = null;
      context.close();
    };
  }, []);

  return { contextRef, isSuspended };
}

function useStoredFlag(name, defaultValue) {
  const key = `feltnight-display-${name}`;
  return useLocalStorage({ key, defaultValue, getInitialValueInEffect: false });
}

/** Returns the display's sound settings, their toggles, and `playAlert` for `useClockAlerts`. */
export function useSound() {
  const { contextRef, isSuspended } = useAudioContext();
  const [isChimeEnabled, setIsChimeEnabled] = useStoredFlag('chime', true);
  const [isSpeechEnabled, setIsSpeechEnabled] = useStoredFlag('speech', false);

  const playAlert = useCallback(
    (alert) => {
      if (isChimeEnabled) playChime(contextRef.current, alert.type);
      if (isSpeechEnabled && isSpeechSupported()) speakText(describeClockAlert(alert));
    },
    [contextRef, isChimeEnabled, isSpeechEnabled],
  );

  // Turning a sound on plays a sample, so that the volume can be set before it matters.
  function toggleChime() {
    if (!isChimeEnabled) playChime(contextRef.current, 'levelChange');
    setIsChimeEnabled(!isChimeEnabled);
  }

  function toggleSpeech() {
    if (!isSpeechEnabled) speakText('The blinds will be read out.');
    setIsSpeechEnabled(!isSpeechEnabled);
  }

  return {
    isChimeEnabled,
    isSpeechEnabled,
    isBlocked: isSuspended && (isChimeEnabled || isSpeechEnabled),
    toggleChime,
    toggleSpeech,
    playAlert,
  };
}
