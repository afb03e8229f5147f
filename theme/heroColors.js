/** The dusk illustration keeps these colours in both themes. */
export const HERO_COLORS = {
  zenith: '#0D2B3E',
  sky: '#1B4A60',
  haze: '#5E6A72',
  horizon: '#E39A62',
  sunset: '#FFC98C',
  window: '#FFB267',
  star: '#FFFFFF',
  farHills: '#4A4650',
  nearHills: '#332E34',
  silhouette: '#211D1D',
  solarPanel: '#25506A',
  beacon: '#FF8FA3',
  beaconGlow: '#FF5C7A',
};
