import { clamp } from 'es-toolkit';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TILE_SIZE, wrapLongitude } from '../../helpers/map/regions';
import { PreviewBasemap } from './PreviewBasemap';

const MIN_POINTS_PER_DEGREE = 1;
const MAX_POINTS_PER_DEGREE = (TILE_SIZE * 2 ** 20) / 360;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;

/** A camera is {lat, lng, scale}, on an equirectangular projection with scale points per degree. */
function fitCamera(region, { width, height }) {
  const scale = Math.min(width / region.longitudeDelta, height / region.latitudeDelta);
  return { lat: region.latitude, lng: region.longitude, scale };
}

function projectPoint({ lat, lng }, camera, { width, height }) {
  return {
    x: width / 2 + wrapLongitude(lng - camera.lng) * camera.scale,
    y: height / 2 - (lat - camera.lat) * camera.scale,
  };
}

/** Stands in for GoogleMapView, without tiles: drag to pan, and scroll to zoom. */
export function PreviewMapView({
  ref,
  colorScheme,
  initialRegion,
  markers,
  onRegionChange,
  onLoaded,
  onBackgroundPress,
}) {
  const [{ camera, size }, setViewport] = useState({});
  const moveCamera = (getChanges) =>
    setViewport((viewport) => ({
      ...viewport,
      camera: { ...viewport.camera, ...getChanges(viewport.camera) },
    }));
  useImperativeHandle(ref, () => ({
    moveToRegion: (region) => moveCamera(() => fitCamera(region, size)),
  }));

  const reportRegion = useEffectEvent((region) => {
    onLoaded();
    onRegionChange(region);
  });
  useEffect(() => {
    if (!camera) return;
    reportRegion({
      latitude: camera.lat,
      longitude: camera.lng,
      latitudeDelta: size.height / camera.scale,
      longitudeDelta: size.width / camera.scale,
    });
  }, [camera, size]);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0)
      setViewport({ size: layout, camera: camera ?? fitCamera(initialRegion, layout) });
  }

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons === 0) return;
    moveCamera(({ lat, lng, scale }) => ({
      lat: clamp(lat + movementY / scale, -85, 85),
      lng: wrapLongitude(lng - movementX / scale),
    }));
  }

  function handleWheel({ deltaY }) {
    const factor = 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
    moveCamera(({ scale }) => ({
      scale: clamp(scale * factor, MIN_POINTS_PER_DEGREE, MAX_POINTS_PER_DEGREE),
    }));
  }

  function renderMarker(marker) {
    const { x, y } = projectPoint(marker, camera, size);
    return (
      <Pressable
        key={marker.key}
        role="button"
        aria-label={marker.label}
        onPress={marker.onPress}
        style={[styles.marker, { left: x, top: y, zIndex: marker.zIndex }]}
      >
        {marker.content}
      </Pressable>
    );
  }

  return (
    <View
      onLayout={handleLayout}
      onPointerMove={handlePointerMove}
      onWheel={handleWheel}
      style={styles.map}
    >
      {camera ? (
        <>
          <Pressable tabIndex={-1} onPress={onBackgroundPress}>
            <PreviewBasemap camera={camera} size={size} colorScheme={colorScheme} />
          </Pressable>
          {markers.map(renderMarker)}
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    touchAction: 'none',
    userSelect: 'none',
  },
  marker: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
});
