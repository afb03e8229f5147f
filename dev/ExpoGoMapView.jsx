import { PROVIDER_DEFAULT } from 'react-native-maps';
import { GoogleMapView } from '../services/GoogleMapView';

/** Expo Go has no Google provider on iOS, so this uses the system's map, which has no tile event. */
export function ExpoGoMapView(props) {
  return <GoogleMapView {...props} provider={PROVIDER_DEFAULT} onMapReady={props.onLoaded} />;
}
