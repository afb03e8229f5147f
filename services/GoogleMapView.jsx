import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { MAP_STYLES } from '../theme/mapStyles';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CAMERA_DURATION_MS = 350;

/** A tracked marker is rasterised on every frame, so tracking stops once its content has drawn. */
const MARKER_DRAW_MS = 600;

function StaticMarker({ marker }) {
  const [isTracked, setIsTracked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracked(false), MARKER_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      tracksViewChanges={isTracked}
      onPress={() => marker.onPress()}
    >
      {/* A marker takes the size of its first native child, which must not be flattened away. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

/**
 * The bare map. markers is [{key, lat, lng, label, zIndex, content, onPress}]; a marker's key must
 * change when its content does. ref gets {moveToRegion}. onLoaded is called when tiles have drawn.
 */
export function GoogleMapView({
  ref,
  colorScheme,
  markers,
  onRegionChange,
  onLoaded,
  onBackgroundPress,
  ...mapProps
}) {
  const mapRef = useRef(null);
  useImperativeHandle(ref, () => ({
    moveToRegion: (region) => mapRef.current.animateToRegion(region, CAMERA_DURATION_MS),
  }));

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action !== 'marker-press') onBackgroundPress();
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      customMapStyle={MAP_STYLES[colorScheme]}
      userInterfaceStyle={colorScheme}
      onMapLoaded={() => onLoaded()}
      onRegionChangeComplete={(region) => onRegionChange(region)}
      onPress={handlePress}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    >
      {markers.map((marker) => (
        <StaticMarker key={`${colorScheme}:${marker.key}`} marker={marker} />
      ))}
    </MapView>
  );
}
