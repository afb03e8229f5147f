import { randomUUID } from 'expo-crypto';
import { alarmSound } from './alarmSound';
import { appState } from './appState';
import { biometrics } from './biometrics';
import { Calendar, CalendarDialog } from './Calendar';
import { deleteExportedFiles, files } from './files';
import { installGlobalErrorHandler } from './globalErrorHandler';
import { GoogleMapView } from './GoogleMapView';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { network } from './network';
import { reportError } from './reportError';
import { sharing } from './sharing';

/** Sets up and returns the phone's services. functionsUrl is the base of the gateway endpoints. */
export function startDeviceServices({ functionsUrl }) {
  installGlobalErrorHandler(reportError);
  deleteExportedFiles();
  return {
    alarmSound,
    appState,
    biometrics,
    Calendar,
    CalendarDialog,
    files,
    functionsUrl,
    generateUuid: randomUUID,
    haptics,
    keepAwake,
    location,
    MapView: GoogleMapView,
    network,
    reportError,
    sharing,
  };
}
