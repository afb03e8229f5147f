import '../support/phone/mockGoogleMaps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Text } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { GoogleMapView } from '../../services/GoogleMapView';
import { MAP_STYLES } from '../../theme/mapStyles';
import { createAdmin, createEquippedSite, createSite } from '../support/fixtures';
import { openTab, pressControl, renderApp } from '../support/phone/app';
import { createFakeServices } from '../support/phone/fakeServices';

const SYDNEY = { lat: -33.8703, lng: 151.2101 };
const MAP_LOAD_TIMEOUT_MS = 15_000;

describe('Map tab', () => {
  let user;

  beforeAll(async () => {
    user = await createAdmin();
    const { gateway } = await createEquippedSite(user, { name: 'Menengai Ridge' });
    await gateway.reportValues({ 'DG-1': { fuel_pct: 64.5 } });
    await createSite(user, { name: 'Exchange', ...SYDNEY });
    await createSite(user, { name: 'Rooftop', ...SYDNEY });
    await createSite(user, { name: 'Unsurveyed', lat: null, lng: null });
  });

  afterEach(() => jest.useRealTimers());

  test('shows live readings on the card of a pressed pin', async () => {
    await renderApp({ user, url: 'mastwatch://map' });

    await pressControl('Menengai Ridge, Online');

    expect(await screen.findByLabelText('Fuel: 64.5%')).toBeOnTheScreen();
  });

  test('lists both sites that share a point', async () => {
    await renderApp({ user, url: 'mastwatch://map' });

    await pressControl('2 sites: 2 offline');

    expect(await screen.findByText('Exchange')).toBeOnTheScreen();
    expect(screen.getByText('Rooftop')).toBeOnTheScreen();
  });

  test('lists the sites without coordinates', async () => {
    await renderApp({ user, url: 'mastwatch://map' });

    await pressControl('1 site without coordinates');

    expect(await screen.findByText('Unsurveyed')).toBeOnTheScreen();
  });

  test('shows the recovery screen and reports the error when the map view throws', async () => {
    const error = new Error('map view failed');
    const services = createFakeServices();
    services.MapView = () => {
      throw error;
    };
    jest.spyOn(console, 'error').mockImplementationOnce(noop);

    await renderApp({ user, services, url: 'mastwatch://map' });

    expect(await screen.findByText('Mastwatch hit a problem')).toBeOnTheScreen();
    expect(services.reportError).toHaveBeenCalledWith(error, { source: 'render' });
  });

  test('replaces a map whose tiles never load with a list of the sites', async () => {
    await renderApp({ user, url: 'mastwatch://sites' });
    await screen.findByText('Unsurveyed');
    jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'queueMicrotask', 'setImmediate'] });
    await openTab('Map');

    act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Menengai Ridge')).toBeOnTheScreen();
  });
});

describe('GoogleMapView', () => {
  function renderMap() {
    const marker = {
      key: 'a',
      ...SYDNEY,
      label: 'Exchange',
      zIndex: 1,
      content: <Text>2</Text>,
      onPress: jest.fn(),
    };
    const handlers = {
      onLoaded: jest.fn(),
      onRegionChange: jest.fn(),
      onBackgroundPress: jest.fn(),
    };
    render(<GoogleMapView colorScheme="dark" markers={[marker]} {...handlers} />);
    const [nativeMap] = screen.root.findAll(
      (node) => typeof node.type === 'string' && node.props.onMapReady,
    );
    fireEvent(nativeMap, 'mapReady');
    return { map: screen.UNSAFE_getByType(MapView), marker, ...handlers };
  }

  test('uses the Google provider with the dark style', () => {
    const { map } = renderMap();

    expect(map.props).toMatchObject({ provider: 'google', customMapStyle: MAP_STYLES.dark });
  });

  test('places a marker at its coordinates', () => {
    renderMap();

    expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual({
      latitude: -33.8703,
      longitude: 151.2101,
    });
  });

  test('does not report a ready map as loaded', () => {
    const { onLoaded } = renderMap();

    expect(onLoaded).not.toHaveBeenCalled();
  });

  test('reports loaded tiles', () => {
    const { map, onLoaded } = renderMap();

    fireEvent(map, 'mapLoaded');

    expect(onLoaded).toHaveBeenCalledTimes(1);
  });

  test('does not report a press on a marker as a press on the background', () => {
    const { map, onBackgroundPress } = renderMap();

    fireEvent(map, 'press', { nativeEvent: { action: 'marker-press' } });

    expect(onBackgroundPress).not.toHaveBeenCalled();
  });
});
