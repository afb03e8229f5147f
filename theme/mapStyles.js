import { DARK_COLORS, LIGHT_COLORS } from './tokens';

export const MAP_COLORS = {
  dark: {
    land: '#2A2626',
    water: '#14262F',
    road: '#3B3636',
    highway: '#4A4444',
    border: '#655D5A',
    label: DARK_COLORS.textMuted,
  },
  light: {
    land: '#E9E2DB',
    water: '#C3D9E4',
    road: '#F7F3EF',
    highway: '#DCD3CB',
    border: '#B3ACAA',
    label: LIGHT_COLORS.textMuted,
  },
};

/** A quiet Google Maps style, on which only the pins have colour. */
function createMapStyle({ land, water, road, highway, border, label }) {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: land }] },
    { featureType: 'administrative', elementType: 'geometry.stroke', stylers: [{ color: border }] },
    { featureType: 'poi', stylers: hidden },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: highway }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: water }] },
  ];
}

export const MAP_STYLES = {
  dark: createMapStyle(MAP_COLORS.dark),
  light: createMapStyle(MAP_COLORS.light),
};
