import { sum } from 'es-toolkit';
import { DARK_COLORS, LIGHT_COLORS, TINT_OPACITY } from '../../../theme/tokens';

const MIN_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const TEXT_TOKENS = [
  'text',
  'textMuted',
  'accentText',
  'online',
  'offline',
  'critical',
  'major',
  'minor',
  'grid',
  'generator',
  'solar',
  'battery',
];

function parseChannels(color) {
  return [...Buffer.from(color.slice(1), 'hex')].map((byte) => byte / 255);
}

/** The WCAG 2 contrast ratio of two sRGB colours. */
function getContrast(...colors) {
  const linearize = (value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  const luminances = colors.map((channels) =>
    sum(channels.map((value, index) => linearize(value) * LUMINANCE_WEIGHTS[index])),
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('%s theme', (_name, colors) => {
  /** Tints the background with each token. The text has that token's colour unless textToken is given. */
  function listIllegibleTokens(backgroundToken, tintOpacity, textToken) {
    return TEXT_TOKENS.filter((token) => {
      const tint = parseChannels(colors[token]);
      const background = parseChannels(colors[backgroundToken]).map(
        (value, index) => value + (tint[index] - value) * tintOpacity,
      );
      return getContrast(parseChannels(colors[textToken ?? token]), background) < MIN_CONTRAST;
    });
  }

  test.each(['background', 'surface'])('every text colour is legible on %s', (backgroundToken) => {
    expect(listIllegibleTokens(backgroundToken, 0)).toEqual([]);
  });

  test.each(['gridFill', 'generatorFill', 'solarFill', 'batteryFill'])(
    '%s stands out on a card',
    (token) => {
      const contrast = getContrast(parseChannels(colors[token]), parseChannels(colors.surface));
      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );

  test('every badge is legible on a card', () => {
    expect(listIllegibleTokens('surface', TINT_OPACITY.text)).toEqual([]);
  });

  test('the action of a notice is legible on every tint', () => {
    expect(listIllegibleTokens('surface', TINT_OPACITY.text, 'accentText')).toEqual([]);
  });
});
