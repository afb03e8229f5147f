/** Browser stand-ins for the services that only a phone has. */
import { asyncNoop } from 'es-toolkit';
import { alarmSound } from '../../services/alarmSound';
import { appState } from '../../services/appState';
import { location } from '../../services/location';
import { reportError } from '../../services/reportError';
import { sharing } from '../../services/sharing';
import { PreviewCalendar } from './PreviewCalendar';
import { PreviewMapView } from './PreviewMapView';

const BIOMETRIC_TOKEN_KEY = 'preview.biometricToken';

/** Set this localStorage key to "fingerprint" or "face" to preview a phone that has biometrics. */
const BIOMETRIC_KIND_KEY = 'preview.biometricKind';

const biometrics = {
  getKind: async () => localStorage.getItem(BIOMETRIC_KIND_KEY),
  authenticate: async (promptMessage) => window.confirm(promptMessage),
  readToken: async () => localStorage.getItem(BIOMETRIC_TOKEN_KEY),
  saveToken: async (token) => localStorage.setItem(BIOMETRIC_TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(BIOMETRIC_TOKEN_KEY),
};

const network = {
  subscribe(onChange) {
    const controller = new AbortController();
    const notifyListener = () => onChange(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    return () => controller.abort();
  },
};

const files = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({
          name: file.name,
          size: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        });
      };
      input.click();
    }),

  async shareCsv({ fileName, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
};

export function createPreviewServices({ functionsUrl }) {
  return {
    alarmSound,
    appState,
    biometrics,
    Calendar: PreviewCalendar,
    files,
    functionsUrl,
    generateUuid: () => crypto.randomUUID(),
    haptics: { playImpact: asyncNoop, playSuccess: asyncNoop, playWarning: asyncNoop },
    keepAwake: { activate: asyncNoop, deactivate: asyncNoop },
    location,
    MapView: PreviewMapView,
    network,
    reportError,
    sharing: { ...sharing, shareText: sharing.copyText },
  };
}
