import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CheckMark } from '../../components/controls/ChoiceRows';
import { AppText } from '../../components/display/AppText';
import { Badge } from '../../components/display/Badge';
import { SiteStatusDot } from '../../components/display/Dot';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { formatCount } from '../../helpers/formatNumbers';
import { formatAge } from '../../helpers/formatTimes';
import { countSiteAlarms, formatAlarmTypes, getSiteSeverity } from '../../helpers/sites/siteAlarms';
import { MAINTENANCE_SYMBOL } from '../../helpers/sites/siteFilters';
import { describeSitePower } from '../../helpers/sites/sitePower';
import { joinDetails } from '../../helpers/text';
import { useLastSeen } from '../../hooks/sites/useLastSeen';
import { useGroupName } from '../../hooks/useFleet';
import { ROW_LISTENER_DELAY_MS } from '../../hooks/useSiteData';
import { SEVERITY_SYMBOLS, SITE_STATUS_SYMBOLS } from '../../theme/symbols';
import { SPACE, TYPE } from '../../theme/tokens';

function IconLabel({ icon, color, label }) {
  return (
    <Row gap="xs" style={styles.shrinkable}>
      <Icon name={icon} color={color} size={17} />
      <AppText variant="caption" style={styles.shrinkable}>
        {label}
      </AppText>
    </Row>
  );
}

/**
 * Opens site, or is a checkbox while isSelected is a boolean. onToggle, when given, receives the
 * site's id, also on a long press. energyText adds a line with today's energy.
 */
export const SiteRow = memo(function SiteRow({ site, energyText, isSelected, onToggle }) {
  const navigation = useNavigation();
  const groupName = useGroupName(site.groupId);
  const { lastSeenAt, nowMs } = useLastSeen(site, { delayMs: ROW_LISTENER_DELAY_MS });
  const ageText = lastSeenAt === null ? '' : formatAge(lastSeenAt, nowMs, MINUTE_MS);
  const power = describeSitePower(site, nowMs);
  const alarmCount = countSiteAlarms(site);
  const severity = getSiteSeverity(site);
  const alarmTypesText = formatAlarmTypes(site);
  const isCheckbox = isSelected !== undefined;
  const toggleSite = onToggle && (() => onToggle(site.id));
  const openSite = () => navigation.navigate('SiteDetail', { siteId: site.id });
  const labelParts = [
    site.name,
    site.code,
    groupName,
    site.status !== 'offline' && SITE_STATUS_SYMBOLS[site.status].label,
    power.label,
    alarmCount > 0 && formatCount(alarmCount, 'open alarm'),
    alarmTypesText,
    site.maintenanceLock && MAINTENANCE_SYMBOL.label,
    energyText,
    ageText && `last seen ${ageText}`,
  ];

  return (
    <Card
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={isCheckbox ? toggleSite : openSite}
      onLongPress={toggleSite}
      style={styles.card}
    >
      <View style={styles.dot}>
        <SiteStatusDot status={site.status} />
      </View>
      <Column gap="xs" isFlexible>
        <Row gap="sm" align="flex-start">
          <View style={styles.titles}>
            <AppText variant="button" numberOfLines={2}>
              {site.name}
            </AppText>
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {joinDetails(site.code, groupName)}
            </AppText>
          </View>
          {alarmCount > 0 ? <Badge icon="bell" label={alarmCount} color={severity} /> : null}
        </Row>
        <Row gap="xs" isWrapping>
          <IconLabel {...power} />
          <AppText variant="caption" color="textMuted" style={styles.age}>
            {upperFirst(ageText)}
          </AppText>
        </Row>
        {alarmTypesText ? (
          <IconLabel {...SEVERITY_SYMBOLS[severity]} label={alarmTypesText} />
        ) : null}
        {site.maintenanceLock ? <IconLabel {...MAINTENANCE_SYMBOL} /> : null}
        {energyText ? (
          <IconLabel icon="lightning-bolt" color="accentText" label={energyText} />
        ) : null}
      </Column>
      {isCheckbox ? <CheckMark isChecked={isSelected} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: SPACE.md },
  dot: { alignSelf: 'flex-start', height: TYPE.button.lineHeight, justifyContent: 'center' },
  titles: { flex: 1 },
  age: { marginLeft: 'auto' },
  shrinkable: { flexShrink: 1 },
});
