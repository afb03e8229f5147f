import { AppState } from 'react-native';

export const appState = {
  /**
   * Calls onChange(isForeground) on each change, and returns the unsubscribe function. It ignores
   * "inactive", which iOS reports during a system prompt.
   */
  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') onChange(state === 'active');
    });
    return () => subscription.remove();
  },
};
