import { POINTS } from '@mastwatch/functions/domain/points';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { Badge } from '../../components/display/Badge';
import { Metric, MetricRow } from '../../components/display/Metric';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { formatCount, formatPointValue } from '../../helpers/formatNumbers';
import { formatAge } from '../../helpers/formatTimes';
import { getLastSeenAt } from '../../helpers/sites/lastSeen';
import { getPlantSummary } from '../../helpers/sites/plantSummary';
import { countSiteAlarms, getSiteSeverity } from '../../helpers/sites/siteAlarms';
import { describeSitePower } from '../../helpers/sites/sitePower';
import { joinDetails } from '../../helpers/text';
import { useColors } from '../../hooks/useColors';
import { useSitePlant } from '../../hooks/useSiteData';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';

function getBadgeProps(site) {
  const severity = getSiteSeverity(site);
  if (!severity) return SITE_STATUS_SYMBOLS[site.status];
  return { icon: 'bell', color: severity, label: formatCount(countSiteAlarms(site), 'alarm') };
}

function listKeyReadings(plant) {
  const { dcBus, battery, generator } = getPlantSummary(plant);
  return [
    { label: 'Load', definition: POINTS.rectifier.load_power_kw, reading: dcBus?.load },
    { label: 'DC bus', definition: POINTS.rectifier.dc_voltage_v, reading: dcBus?.voltage },
    { label: 'Battery', definition: POINTS.battery.soc_pct, reading: battery?.charge },
    { label: 'Fuel', definition: POINTS.generator.fuel_pct, reading: generator?.fuel },
  ];
}

/** The selected site's state and key live readings. */
export function PinCard({ site }) {
  const navigation = useNavigation();
  const colors = useColors();
  const { plant, readings } = useSitePlant(site.id);
  const lastSeenAt = getLastSeenAt(site, readings, plant);
  const stateText = joinDetails(
    describeSitePower(site, plant.nowMs).label,
    lastSeenAt && formatAge(lastSeenAt, plant.nowMs),
  );

  return (
    <Card style={{ backgroundColor: colors.background, boxShadow: `0 6px 24px ${colors.shadow}` }}>
      <Row>
        <Column gap="xxs" isFlexible>
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {site.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {stateText}
          </AppText>
        </Column>
        <Badge {...getBadgeProps(site)} />
      </Row>
      <MetricRow>
        {listKeyReadings(plant).map(({ label, definition, reading }) => (
          <Metric
            key={label}
            label={label}
            {...formatPointValue(definition, reading?.value)}
            color={reading?.isStale ? 'textMuted' : 'text'}
          />
        ))}
      </MetricRow>
      <Button
        isSmall
        label="Open site"
        onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
      />
    </Card>
  );
}
