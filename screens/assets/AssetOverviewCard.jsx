import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { BadgeRow } from '../../components/display/BadgeRow';
import { Metric, MetricRow } from '../../components/display/Metric';
import { Ring } from '../../components/display/Ring';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { getAssetOverview } from '../../helpers/assets/assetOverview';
import { formatQuantity } from '../../helpers/formatNumbers';
import { formatAge } from '../../helpers/formatTimes';
import { findPointAlarm, listAlarmBadges } from '../../helpers/sites/siteAlarms';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';

const MAX_SIDE_BADGE_COUNT = 2;

function Gauge({ gauge, color }) {
  const text = formatQuantity(gauge);
  const segment = {
    percent: Math.min(gauge.percent ?? 0, 100),
    color: gauge.isStale ? 'offline' : color,
  };
  return (
    <View accessible aria-label={`${gauge.label}: ${text}`}>
      <Ring size={112} thickness={9} segments={[segment]}>
        <AppText
          variant="valueSmall"
          color={gauge.isStale ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={1.1}
          style={styles.gaugeValue}
        >
          {text}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {gauge.label}
        </AppText>
      </Ring>
    </View>
  );
}

/** The gauge, state and key figures of asset, above children. state is from useSiteState. */
export function AssetOverviewCard({ asset, state: { plant, readings, alarms }, children }) {
  const isCompact = useIsCompact();
  const { gauge, state, metrics, staleSince } = getAssetOverview(asset, plant, readings);
  const gaugeAlarm = findPointAlarm(alarms, [asset], gauge.point);
  const alarmBadges = listAlarmBadges(alarms.filter((alarm) => alarm.assetId === asset.id));
  const isStateAnAlarm = alarmBadges.some(({ label }) => label === state?.label);
  const badges = [
    !isStateAnAlarm && state,
    ...alarmBadges,
    staleSince && { icon: 'clock-outline', label: `As of ${formatAge(staleSince, plant.nowMs)}` },
  ].filter(Boolean);
  const hasBadgesOnTop = isCompact || badges.length > MAX_SIDE_BADGE_COUNT;

  return (
    <Card gap="lg">
      {hasBadgesOnTop ? <BadgeRow badges={badges} /> : null}
      <Row gap="lg">
        <Gauge gauge={gauge} color={gaugeAlarm?.severity ?? ASSET_TYPE_SYMBOLS[asset.type].color} />
        <Column isFlexible>
          {hasBadgesOnTop ? null : <BadgeRow badges={badges} />}
          <MetricRow>
            {metrics.map(({ label, value, unit, isStale }) => (
              <Metric
                key={label}
                label={label}
                value={value}
                unit={unit}
                color={isStale ? 'textMuted' : 'text'}
              />
            ))}
          </MetricRow>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  gaugeValue: { fontSize: 20 },
});
