import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import alarmTone from '../assets/alarm.wav';

const getPlayer = once(() => createAudioPlayer(alarmTone));

export const alarmSound = {
  /** Plays the tone once, also while the phone is set to silent. */
  async play() {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await getPlayer().seekTo(0);
    getPlayer().play();
  },
};
