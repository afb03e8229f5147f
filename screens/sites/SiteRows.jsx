import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Stack';
import { VirtualList } from '../../components/layout/VirtualList';
import { formatEnergy } from '../../helpers/energy/figures';
import { formatCount, formatNumber, formatQuantity } from '../../helpers/formatNumbers';
import { findOrderOption } from '../../helpers/sites/siteOrder';
import { joinDetails } from '../../helpers/text';
import { SPACE } from '../../theme/tokens';
import { SiteRow } from './SiteRow';

function formatTodayEnergy(totals) {
  if (!totals) return 'No energy figures today';
  return `${formatQuantity(formatEnergy(totals.consumedKwh))} consumed today`;
}

function describeOrder({ order, energyQuery }) {
  if (energyQuery && !energyQuery.hasData)
    return 'Today’s energy is unavailable, so sites are A to Z';
  return order === 'urgency' ? null : findOrderOption(order).description;
}

function ListSummary({ list }) {
  const isFiltered = list.filterLabels.length > 0;
  const countText = `${formatNumber(list.sites.length)} of ${formatCount(list.totalCount, 'site')}`;
  const text = joinDetails(isFiltered && countText, describeOrder(list));
  if (!text) return null;
  return (
    <Row style={styles.summary}>
      <AppText aria-live="polite" variant="caption" color="textMuted" style={styles.summaryText}>
        {text}
      </AppText>
      {isFiltered ? (
        <TextButton label="Clear filters" onPress={list.clearFilters} style={styles.clearButton} />
      ) : null}
    </Row>
  );
}

function RowGap() {
  return <View style={styles.gap} />;
}

/** The rows of list, from useSiteList. selectedIds is null outside selection mode. */
export function SiteRows({ list, selectedIds, onToggle }) {
  const listRef = useRef(null);
  const totalsBySiteId = list.energyQuery?.data;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [list.filters, list.order]);

  return (
    <>
      <ListSummary list={list} />
      <VirtualList
        ref={listRef}
        data={list.sites}
        ItemSeparatorComponent={RowGap}
        renderItem={({ item: site }) => (
          <SiteRow
            site={site}
            energyText={totalsBySiteId && formatTodayEnergy(totalsBySiteId.get(site.id))}
            isSelected={selectedIds?.has(site.id)}
            onToggle={onToggle}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACE.xs },
  summaryText: { flex: 1 },
  clearButton: { marginVertical: -SPACE.sm },
  gap: { height: SPACE.sm },
});
