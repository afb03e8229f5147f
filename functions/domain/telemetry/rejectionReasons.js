/** Each reason that ingestTelemetry gives for a rejected point, in the user's words. */
export const REJECTION_REASONS = {
  malformed_point: 'The serial or the point name is missing',
  unknown_serial: 'No asset at this site has this serial',
  unknown_point: 'This asset has no point with this name',
  not_a_number: 'The value is not a number',
  unmapped_value: 'The point map does not list this value',
  unknown_unit: 'The unit cannot be converted',
  out_of_range: 'The value is outside the plausible range',
  out_of_order: 'A newer reading had already arrived',
};
