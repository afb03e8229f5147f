import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from '../App';
import { connectEmulators } from './connectEmulators';

// Each platform's services are loaded with require, because react-native-maps throws in a browser.

function startPreview() {
  const { createPreviewServices } = require('./preview/previewServices');
  const functionsUrl = connectEmulators(window.location.hostname, browserLocalPersistence);
  return createPreviewServices({ functionsUrl });
}

function startPhone() {
  const { startDeviceServices } = require('../services/deviceServices');
  const { ExpoGoMapView } = require('./ExpoGoMapView');
  const [metroHost] = Constants.expoConfig.hostUri.split(':');
  const services = startDeviceServices({ functionsUrl: connectEmulators(metroHost) });
  return isRunningInExpoGo() ? { ...services, MapView: ExpoGoMapView } : services;
}

const services = Platform.OS === 'web' ? startPreview() : startPhone();

registerRootComponent(() => <App services={services} />);
