import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';

function setAppearance(appearance) {
  usePreferencesStore.setState({ appearance });
}

/** appearance is the user's choice (dark, light or system); colorScheme is dark or light. */
export function useAppearance() {
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return {
    appearance,
    setAppearance,
    colorScheme: appearance === 'system' ? systemScheme : appearance,
  };
}
