/** Import this before react-native-maps, to run its JavaScript as in a build with Google Maps. */
import { UIManager } from 'react-native';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

UIManager.hasViewManagerConfig.mockImplementation((viewName) => viewName === 'AIRGoogleMap');
