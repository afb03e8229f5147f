import { countBy } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Ring } from '../../components/display/Ring';
import { formatCount, formatNumber } from '../../helpers/formatNumbers';
import { useColors } from '../../hooks/useColors';
import { SITE_ICON, SITE_STATUS_SYMBOLS } from '../../theme/symbols';
import { applyOpacity, RADIUS, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const RING_ORDER = ['online', 'alarm', 'offline'];

/** One site in trouble among a thousand must still be visible on the ring. */
const MIN_RING_PERCENT = 5;

function SitePin({ status, isSelected }) {
  const colors = useColors();
  const { icon, color } = SITE_STATUS_SYMBOLS[status];
  const haloStyle = [styles.halo, { backgroundColor: applyOpacity(colors[color], 0.25) }];
  const fill = { backgroundColor: colors[color], borderColor: colors.background };
  return (
    <View style={[styles.circle, isSelected ? haloStyle : styles.target]}>
      <View style={[styles.circle, isSelected ? styles.selectedPin : styles.pin, fill]}>
        <Icon
          name={status === 'online' ? SITE_ICON : icon}
          color="background"
          size={isSelected ? 21 : 17}
        />
      </View>
    </View>
  );
}

function SiteCluster({ siteCount, statusCounts }) {
  const backgroundColor = useColors().background;
  const proportionalPercent = 100 - MIN_RING_PERCENT * statusCounts.length;
  const segments = statusCounts.map(({ status, count }) => ({
    color: SITE_STATUS_SYMBOLS[status].color,
    percent: MIN_RING_PERCENT + (proportionalPercent * count) / siteCount,
  }));
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <Ring segments={segments} size={38 + 6 * String(siteCount).length} thickness={5}>
        <AppText variant="button" allowFontScaling={false}>
          {formatNumber(siteCount)}
        </AppText>
      </Ring>
    </View>
  );
}

function describePin({ id, name, status }, isSelected) {
  return {
    key: `${id}:${status}:${isSelected}`,
    label: `${name}, ${SITE_STATUS_SYMBOLS[status].label}`,
    zIndex: isSelected ? 2 : Number(status !== 'online'),
    content: <SitePin status={status} isSelected={isSelected} />,
  };
}

function describeCluster(sites) {
  const countsByStatus = countBy(sites, (site) => site.status);
  const statusCounts = RING_ORDER.filter((status) => countsByStatus[status]).map((status) => ({
    status,
    count: countsByStatus[status],
  }));
  const countTexts = statusCounts.map(
    ({ status, count }) => `${count} ${SITE_STATUS_SYMBOLS[status].label.toLowerCase()}`,
  );
  const label = `${formatCount(sites.length, 'site')}: ${countTexts.join(', ')}`;
  return {
    key: `${sites[0].id}:${label}`,
    label,
    zIndex: 1,
    content: <SiteCluster siteCount={sites.length} statusCounts={statusCounts} />,
  };
}

/** Returns the {key, label, zIndex, content} with which the map view draws one or more sites. */
export function describeMarker(sites, selectedSiteId) {
  return sites.length === 1
    ? describePin(sites[0], sites[0].id === selectedSiteId)
    : describeCluster(sites);
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  halo: { width: 68, height: 68 },
  pin: { width: 32, height: 32, borderWidth: 3 },
  selectedPin: { width: 42, height: 42, borderWidth: 3 },
});
