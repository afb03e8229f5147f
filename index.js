import { FUNCTIONS_REGION } from '@mastwatch/functions/domain/region';
import { registerRootComponent } from 'expo';
import { initializeFirebase } from './api/firebase';
import { App } from './App';
import { startDeviceServices } from './services/deviceServices';
import { readSettings } from './services/settings';

const { firebase } = readSettings();
initializeFirebase(firebase);

const services = startDeviceServices({
  functionsUrl: `https://${FUNCTIONS_REGION}-${firebase.projectId}.cloudfunctions.net`,
});

registerRootComponent(() => <App services={services} />);
