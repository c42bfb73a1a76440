import { Share } from 'react-native';

export const sharing = { shareText: (message) => Share.share({ message }) };
