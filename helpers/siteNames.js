/** siteName is the deleted site's last name, or null when that is unknown. */
export function formatDeletedSiteName(siteName) {
  return siteName ? `${siteName} (deleted)` : 'Deleted site';
}

/** Names the site of an alarm or a command. site is the live site, which may be renamed, or null. */
export function getRecordSiteName({ siteName, isSiteDeleted }, site) {
  return isSiteDeleted ? formatDeletedSiteName(siteName) : (site?.name ?? siteName);
}
