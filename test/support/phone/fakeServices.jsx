import { randomUUID } from 'node:crypto';
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';

/** A source of one changing value, which a test changes with setValue. */
function createFakeSource(initialValue, { shouldEmitOnSubscribe }) {
  const listeners = new Set();
  let value = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      if (shouldEmitOnSubscribe) listener(value);
      return () => listeners.delete(listener);
    },
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createAsyncMock(result) {
  return jest.fn().mockResolvedValue(result);
}

function createFakeBiometrics() {
  let storedToken = null;
  return {
    getKind: createAsyncMock(null),
    authenticate: createAsyncMock(true),
    readToken: async () => storedToken,
    saveToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

function FakeCalendar(props) {
  return <View testID="calendar" {...props} />;
}

/** A test fires "loaded" and "regionChange" on the element whose testID is "map". */
function FakeMapView({ ref, markers, ...props }) {
  useImperativeHandle(ref, () => ({ moveToRegion: props.onRegionChange }));
  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

/** Returns fakes of every device service: an online phone in the foreground, without biometrics. */
export function createFakeServices() {
  return {
    alarmSound: { play: createAsyncMock() },
    appState: createFakeSource(true, { shouldEmitOnSubscribe: false }),
    biometrics: createFakeBiometrics(),
    Calendar: FakeCalendar,
    CalendarDialog: FakeCalendar,
    files: { pickFile: createAsyncMock(null), shareCsv: createAsyncMock() },
    functionsUrl: 'https://functions.example.com',
    generateUuid: randomUUID,
    haptics: {
      playImpact: createAsyncMock(),
      playSuccess: createAsyncMock(),
      playWarning: createAsyncMock(),
    },
    keepAwake: { activate: createAsyncMock(), deactivate: createAsyncMock() },
    location: { getCurrentPosition: createAsyncMock({ status: 'denied' }) },
    MapView: FakeMapView,
    network: createFakeSource(true, { shouldEmitOnSubscribe: true }),
    reportError: createAsyncMock(),
    sharing: { shareText: createAsyncMock(), copyText: createAsyncMock() },
  };
}
