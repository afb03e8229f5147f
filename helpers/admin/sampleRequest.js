/** The sample is stored like any message, so it uses points that feed no energy or fuel figure. */
const SAMPLE_POINTS = {
  generator: { point: 'starter_voltage_v', value: 12.6 },
  battery: { point: 'temperature_c', value: 25 },
  rectifier: { point: 'temperature_c', value: 25 },
  grid_meter: { point: 'frequency_hz', value: 50 },
  solar: { point: 'pv_voltage_v', value: 120 },
  air_con: { point: 'setpoint_c', value: 24 },
  door: { point: 'door_open', value: 0 },
};

function quoteForShell(text) {
  return `'${text.replaceAll("'", String.raw`'\''`)}'`;
}

/**
 * Returns a shell command that posts one reading of asset, or no reading without an asset. Without
 * gatewayKey it reads the variable GATEWAY_KEY.
 */
export function buildSampleRequest({ endpointUrl, gatewayId, gatewayKey, asset }) {
  const points = asset ? [{ assetSerial: asset.serial, ...SAMPLE_POINTS[asset.type] }] : [];
  const bodyStart = `{\n    "gatewayId": ${JSON.stringify(gatewayId)},\n    "ts": "`;
  const pointsJson = JSON.stringify(points, null, 2).replaceAll('\n', '\n    ');
  const bodyEnd = `",\n    "points": ${pointsJson}\n  }`;
  return [
    'NOW=$(date -u +%FT%TZ)',
    `curl ${endpointUrl} \\`,
    `  -H "Authorization: Bearer ${gatewayKey ?? '$GATEWAY_KEY'}" \\`,
    '  -H "Content-Type: application/json" \\',
    `  -d ${quoteForShell(bodyStart)}$NOW${quoteForShell(bodyEnd)}`,
  ].join('\n');
}
