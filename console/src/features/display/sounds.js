const NOTE_INTERVAL_SEC = 0.22;
const NOTE_DURATION_SEC = 1.4;
const NOTE_GAIN = 0.3;

// Frequencies in hertz: a rising arpeggio for a new level, and one repeated note as a warning.
const CHIME_FREQUENCIES = {
  levelChange: [523.25, 659.25, 783.99, 1046.5],
  finalMinute: [880, 880],
};

/** Plays the chime of `alertType`. A suspended context would play it late, so it is skipped. */
export function playChime(audioContext, alertType) {
  if (audioContext?.state !== 'running') return;
  CHIME_FREQUENCIES[alertType].forEach((frequency, index) => {
    const startSec = audioContext.currentTime + index * NOTE_INTERVAL_SEC;
    const oscillator = audioContext.createOscillator();
    const gainNode = audioContext.createGain();
    oscillator.type = 'triangle';
    oscillator.frequency.value = frequency;
    gainNode.gain.setValueAtTime(NOTE_GAIN, startSec);
    gainNode.gain.exponentialRampToValueAtTime(0.001, startSec + NOTE_DURATION_SEC);
    oscillator.connect(gainNode).connect(audioContext.destination);
    oscillator.start(startSec);
    oscillator.stop(startSec + NOTE_DURATION_SEC);
  });
}

export function isSpeechSupported() {
  return 'speechSynthesis' in window;
}

/** Speaks `text` in place of anything still queued. */
export function speakText(text) {
  const utterance = new SpeechSynthesisUtterance(text);
  utterance.lang = 'en-GB';
  speechSynthesis.cancel();
  speechSynthesis.speak(utterance);
}
