export const DARK_COLORS = {
  background: '#211D1D',
  surface: '#2C2727',
  surfaceRaised: '#393535',
  divider: '#3B3636',
  text: '#F8F8F8',
  textMuted: '#B3ACAA',
  accent: '#FFB267',
  accentStrong: '#FF9433',
  accentSoft: '#FFD0A1',
  onAccent: '#211D1D',
  accentText: '#FFB267',
  online: '#34C759',
  offline: '#A39C9A',
  critical: '#FF6685',
  major: '#FF8F52',
  minor: '#EED661',
  grid: '#6CB4EE',
  generator: '#C39BF5',
  solar: '#FFD34D',
  battery: '#4FD1A5',
  gridFill: '#6CB4EE',
  generatorFill: '#C39BF5',
  solarFill: '#FFD34D',
  batteryFill: '#4FD1A5',
  backdrop: '#0B0909A6',
  shadow: '#00000059',
  onHero: '#F8F8F8',
  heroControl: '#FFFFFF24',
};

export const LIGHT_COLORS = {
  ...DARK_COLORS,
  background: '#F7F3EF',
  surface: '#FFFFFF',
  surfaceRaised: '#EAE4DE',
  divider: '#EAE4DE',
  text: '#211D1D',
  textMuted: '#655D5A',
  accentText: '#9A4E00',
  online: '#17752F',
  offline: '#6E6664',
  critical: '#C2184A',
  major: '#B04300',
  minor: '#756200',
  grid: '#1B6CB0',
  generator: '#7443B8',
  solar: '#8A6600',
  battery: '#0B7556',
  // A chart's fill needs a contrast of only 3:1, so it is brighter than the source's text colour.
  gridFill: '#4596DE',
  generatorFill: '#9566DB',
  solarFill: '#C98600',
  batteryFill: '#17A37B',
  backdrop: '#211D1D73',
  shadow: '#211D1D29',
};

/** Android selects a weight by family name, so no style sets fontWeight. */
export const FONTS = {
  medium: 'Manrope_500Medium',
  semibold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
};

const figures = { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'] };

export const TYPE = {
  display: { ...figures, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
  title: { fontFamily: FONTS.semibold, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  value: { ...figures, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  valueSmall: { ...figures, fontSize: 18, lineHeight: 25, letterSpacing: -0.2 },
  subtitle: { fontFamily: FONTS.semibold, fontSize: 19, lineHeight: 25 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.medium, fontSize: 16 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 15 },
};

export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { tile: 14, field: 16, card: 24, sheet: 32, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 220;
export const DISABLED_OPACITY = 0.4;

/** Opacity of a colour used as a background behind its own text, and behind its own icon. */
export const TINT_OPACITY = { text: 0.1, icon: 0.16 };

/** Returns a #RRGGBB colour with an opacity in [0, 1]. */
export function applyOpacity(color, opacity) {
  return `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}
