import { Platform, Vibration } from 'react-native';
import Sound from 'react-native-sound';

// Pauses and pulses in ms. iOS uses pulses of a fixed length, with these values as pauses.
const VIBRATION_PATTERN = [0, 300, 150, 300];

// Without the flag, Android takes the audio focus. With it, the library adds a Bluetooth option on
// iOS that only recording categories accept, so the category is not set and the music stops.
const NEEDS_MIX_FLAG = Platform.OS === 'android';

export const alerts = {
  vibrateDevice: () => Vibration.vibrate(VIBRATION_PATTERN),

  playChime() {
    // `Ambient` mixes with the room's music and respects the silent switch.
    Sound.setCategory('Ambient', NEEDS_MIX_FLAG);
    const sound = new Sound('chime.wav', Sound.MAIN_BUNDLE, (error) => {
      if (!error) sound.play(() => sound.release());
    });
  },
};
