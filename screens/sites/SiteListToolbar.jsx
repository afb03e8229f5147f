import { useState } from 'react';
import { Chip, ChipBar } from '../../components/controls/Chip';
import { FilterChip } from '../../components/controls/FilterChip';
import { GroupFilterChip } from '../../components/controls/GroupFilterChip';
import { SearchField } from '../../components/controls/SearchField';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { ALARM_OPTIONS, STATUS_OPTIONS } from '../../helpers/sites/siteFilters';
import { findOrderOption, ORDER_OPTIONS } from '../../helpers/sites/siteOrder';
import { useIsCompact } from '../../hooks/useIsCompact';

/** list is from useSiteList. On a narrow screen the order chip leads, or it would be out of sight. */
export function SiteListToolbar({ list }) {
  const { filters, setFilters } = list;
  const isCompact = useIsCompact();
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const orderChip = (
    <Chip
      icon="sort-variant"
      aria-label={`Sort by: ${findOrderOption(list.order).label}`}
      onPress={() => setIsChoosingOrder(true)}
    />
  );
  return (
    <>
      <SearchField
        placeholder="Search name, code or gateway"
        value={filters.query}
        onChange={(query) => setFilters({ query })}
      />
      <ChipBar>
        {isCompact ? orderChip : null}
        <GroupFilterChip value={filters.groupId} onChange={(groupId) => setFilters({ groupId })} />
        <FilterChip
          title="Status"
          options={STATUS_OPTIONS}
          value={filters.status}
          onChange={(status) => setFilters({ status })}
        />
        <FilterChip
          title="Alarm type"
          options={ALARM_OPTIONS}
          value={filters.alarmType}
          onChange={(alarmType) => setFilters({ alarmType })}
        />
        {isCompact ? null : orderChip}
      </ChipBar>
      {isChoosingOrder ? (
        <OptionSheet
          title="Sort by"
          options={ORDER_OPTIONS}
          value={list.order}
          onSelect={list.setOrder}
          onClose={() => setIsChoosingOrder(false)}
        />
      ) : null}
    </>
  );
}
