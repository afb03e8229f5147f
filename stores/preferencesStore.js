import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this phone that outlast a sign-out. appearance is dark, light or system. */
export const usePreferencesStore = create(
  persist(() => ({ appearance: 'dark', onDutyUserId: null }), {
    name: 'mastwatch.preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
