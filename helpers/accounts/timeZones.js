import moment from 'moment-timezone';

/** Leaves out abbreviations such as EST, and the Etc/GMT zones, whose signs are inverted. */
const LISTED_ZONE_PATTERN =
  /^(UTC$|(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

export function getPhoneTimeZone() {
  return moment.tz.guess(true);
}

/** Formats "America/Los_Angeles" as "America / Los Angeles". */
export function formatTimeZone(timeZone) {
  return timeZone.replace(/_/g, ' ').replace(/\//g, ' / ');
}

/** Lists {value, label} for the zones that are named after a place, UTC and currentTimeZone. */
export function listTimeZoneOptions(currentTimeZone) {
  return moment.tz
    .names()
    .filter((timeZone) => timeZone === currentTimeZone || LISTED_ZONE_PATTERN.test(timeZone))
    .map((timeZone) => ({ value: timeZone, label: formatTimeZone(timeZone) }));
}
