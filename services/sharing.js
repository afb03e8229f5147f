import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const sharing = {
  shareText: (message) => Share.share({ message }),
  copyText: (text) => setStringAsync(text),
};
