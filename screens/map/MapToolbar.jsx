import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { RoundButton } from '../../components/controls/RoundButton';
import { SiteStatusDot } from '../../components/display/Dot';
import { formatNumber } from '../../helpers/formatNumbers';
import { summarizeFleet } from '../../helpers/sites/fleetSummary';
import { useSites } from '../../hooks/useFleet';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';
import { SPACE } from '../../theme/tokens';

const FILTER_STATUSES = ['alarm', 'offline'];

/** The status filter, where null means every status, and the button that fits the map to the sites. */
export function MapToolbar({ status, onStatusChange, onFit }) {
  const { siteCount, statusCounts } = summarizeFleet(useSites());
  return (
    <View style={styles.toolbar}>
      <Chip
        label={`All ${formatNumber(siteCount)}`}
        fill="background"
        isSelected={status === null}
        onPress={() => onStatusChange(null)}
      />
      {FILTER_STATUSES.map((chipStatus) => (
        <Chip
          key={chipStatus}
          label={`${SITE_STATUS_SYMBOLS[chipStatus].label} ${formatNumber(statusCounts[chipStatus])}`}
          leading={status === chipStatus ? null : <SiteStatusDot status={chipStatus} />}
          fill="background"
          isSelected={status === chipStatus}
          onPress={() => onStatusChange(chipStatus)}
        />
      ))}
      <View style={styles.fitButton}>
        <RoundButton
          kind="overlay"
          icon="fit-to-screen-outline"
          label="Fit map to sites"
          onPress={onFit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  fitButton: { marginLeft: 'auto' },
});
