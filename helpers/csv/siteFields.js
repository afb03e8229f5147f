import { parseCoordinate, parseCoordinatePair } from '../coordinates';

function createCoordinateParser(axis) {
  return (text) => {
    const degrees = parseCoordinate(text, axis);
    return degrees === null ? null : { [axis]: degrees };
  };
}

function parseCoordinates(text, { header }) {
  const isLongitudeFirst = /(lon|lng).*lat/i.test(header);
  return parseCoordinatePair(text, isLongitudeFirst ? ['lng', 'lat'] : ['lat', 'lng']);
}

/** The fields of a site import, in display order. convertRows.js describes their properties. */
export const SITE_IMPORT_FIELDS = [
  {
    key: 'code',
    label: 'Code',
    isRequired: true,
    isSiteCode: true,
    headerNames: ['site code', 'site id', 'code', 'site number', 'site no', 'site ref', 'id'],
    headerPattern:
      /^(?!.*\b(post|postal|zip|country|area|region|state|group|gate|gateway|access)\b).*\b(id|code|ref|reference|site)$/,
  },
  {
    key: 'name',
    label: 'Name',
    defaultText: 'New sites use their code',
    headerNames: ['site name', 'name', 'station name', 'tower name', 'location name', 'site'],
    headerPattern: /\b(site|station|tower) name\b/,
  },
  {
    key: 'groupName',
    label: 'Group',
    ignoresPlaceholders: true,
    headerNames: ['group', 'group name', 'site group', 'region', 'cluster', 'zone', 'district'],
    headerPattern: /\b(region|cluster|zone|district) name\b/,
  },
  {
    key: 'lat',
    label: 'Latitude',
    headerNames: ['latitude', 'lat'],
    headerPattern: /^(?!.*\b(lon|lng)).*\blat(itude)?\b/,
    excludes: ['coordinates'],
    parse: createCoordinateParser('lat'),
    hint: 'Write it like -1.2921 or 1°17\'32"S.',
  },
  {
    key: 'lng',
    label: 'Longitude',
    headerNames: ['longitude', 'lng', 'lon', 'long'],
    headerPattern: /^(?!.*\blat).*\b(longitude|long?|lng)\b/,
    excludes: ['coordinates'],
    parse: createCoordinateParser('lng'),
    hint: 'Write it like 36.8219 or 36°49\'19"E.',
  },
  {
    key: 'coordinates',
    label: 'Latitude and longitude',
    defaultText: 'For a column that holds both',
    headerNames: ['coordinates', 'coords', 'gps', 'lat lng', 'lat long', 'lat lon', 'position'],
    headerPattern: /\bcoordinates\b|\blat.*(lon|lng)|\b(lon|lng).*lat/,
    excludes: ['lat', 'lng'],
    parse: parseCoordinates,
    hint: 'Write them like -1.2921, 36.8219.',
  },
  {
    key: 'addressNote',
    label: 'Address note',
    headerNames: [
      'address note',
      'address',
      'site address',
      'street address',
      'directions',
      'notes',
      'note',
    ],
  },
  {
    key: 'gatewayId',
    label: 'Gateway ID',
    isIdentifier: true,
    defaultText: 'New sites use their code',
    headerNames: ['gateway id', 'gateway', 'gateway serial', 'gw id', 'rtu id', 'controller id'],
  },
];
