import { Vibration } from 'react-native';
import Sound from 'react-native-sound';

// Pauses and pulses in ms. iOS uses pulses of a fixed length, with these values as pauses.
const VIBRATION_PATTERN = [0, 300, 150, 300];

export const alerts = {
  vibrateDevice: () => Vibration.vibrate(VIBRATION_PATTERN),

  playChime() {
    // `Ambient` mixes with the room's music and respects the silent switch.
    Sound.setCategory('Ambient', true);
    const sound = new Sound('chime.wav', Sound.MAIN_BUNDLE, (error) => {
      if (!error) sound.play(() => sound.release());
    });
  },
};
