import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferencesStore';

function setAppearance(appearance) {
  usePreferencesStore.setState({ appearance });
}

/** appearance is the user's choice: dark, light or system. */
export function useAppearance() {
  return { appearance: usePreferencesStore((state) => state.appearance), setAppearance };
}

/** Returns dark or light, from the user's choice and the phone's setting. */
export function useChosenColorScheme() {
  const { appearance } = useAppearance();
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return appearance === 'system' ? systemScheme : appearance;
}
