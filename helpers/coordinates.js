import { parseNumberText } from '@mastwatch/functions/domain/text';
import { round } from 'es-toolkit';

/** Seven decimals of a degree are about a centimetre. */
const DECIMAL_COUNT = 7;

const HEMISPHERE_SIGNS = { lat: { N: 1, S: -1 }, lng: { E: 1, W: -1 } };
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE_PATTERN = new RegExp(
  `^([NSEW+−-])? ?${NUMBER} ?(?:[°º] ?(?:${NUMBER} ?['′’] ?(?:${NUMBER} ?(?:["″”]|'')?)?)?)? ?([NSEW])?$`,
);

/** In order of certainty: a comma or a space may also be part of one coordinate. */
const PAIR_SEPARATOR_PATTERNS = [/[;/|\t\n]/g, /, /g, / /g, /,/g];
const MAX_PAIR_LENGTH = 80;

function getSign(prefix, suffix, axis) {
  if (prefix && suffix) return NaN;
  const signs = { '+': 1, '-': -1, '−': -1, ...HEMISPHERE_SIGNS[axis] };
  return signs[prefix ?? suffix ?? '+'] ?? NaN;
}

/**
 * Parses decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere letter.
 * axis is lat or lng. Returns null for any other text; the range is not checked.
 */
export function parseCoordinate(text, axis) {
  const decimalDegrees = parseNumberText(text.normalize('NFKC'));
  if (!Number.isNaN(decimalDegrees)) return decimalDegrees;

  const match = ANGLE_PATTERN.exec(text.trim().toUpperCase());
  if (!match) return null;
  const [degrees, minutes, seconds] = match.slice(2, 5).map((part) => parseNumberText(part ?? '0'));
  const sign = getSign(match[1], match[5], axis);
  if (Number.isNaN(sign) || minutes > 60 || seconds > 60) return null;
  return sign * round(degrees + minutes / 60 + seconds / 3600, DECIMAL_COUNT);
}

function listPairs(text, separatorPattern, [firstAxis, secondAxis]) {
  return [...text.matchAll(separatorPattern)]
    .map(({ index }) => ({
      [firstAxis]: parseCoordinate(text.slice(0, index), firstAxis),
      [secondAxis]: parseCoordinate(text.slice(index + 1), secondAxis),
    }))
    .filter(({ lat, lng }) => lat !== null && lng !== null);
}

/**
 * Parses two coordinates in the order of axes. Returns {lat, lng}, or null unless text splits into
 * them in exactly one way.
 */
export function parseCoordinatePair(text, axes = ['lat', 'lng']) {
  const pairText = text.trim().replace(/^[([]|[)\]]$/g, '');
  // "-1,29" is one number with a decimal comma.
  if (pairText.length > MAX_PAIR_LENGTH || !Number.isNaN(parseNumberText(pairText))) return null;

  for (const separatorPattern of PAIR_SEPARATOR_PATTERNS) {
    const pairs = listPairs(pairText, separatorPattern, axes);
    if (pairs.length === 1) return pairs[0];
  }
  return null;
}
