import { listGroupFilterOptions } from '../../helpers/groups';
import { useGroups } from '../../hooks/useFleet';
import { PickerSheet } from '../sheets/PickerSheet';
import { FilterChip } from './FilterChip';

/** value is ALL_GROUPS, a group's id, or null for the ungrouped sites. */
export function GroupFilterChip({ value, onChange }) {
  return (
    <FilterChip
      title="Group"
      options={listGroupFilterOptions(useGroups())}
      value={value}
      onChange={onChange}
      Sheet={PickerSheet}
    />
  );
}
