/** Returns the targetName of an audit entry about records: the only one's name, or their count. */
export function describeRecords(records, pluralNoun) {
  return records.length === 1 ? records[0].name : `${records.length} ${pluralNoun}`;
}
