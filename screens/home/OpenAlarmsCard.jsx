import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Card, CardHeader } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { formatNumber } from '../../helpers/formatNumbers';
import { ANY_ALARM } from '../../helpers/sites/siteFilters';
import { useOpenSiteList } from '../../hooks/sites/useOpenSiteList';
import { SEVERITY_SYMBOLS } from '../../theme/symbols';
import { SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** counts maps each severity to its number of open alarms. */
export function OpenAlarmsCard({ counts }) {
  const openSiteList = useOpenSiteList();
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label="Open alarms"
        onPress={() => openSiteList({ alarmType: ANY_ALARM })}
        style={styles.header}
      >
        <CardHeader title="Open alarms" hasChevron />
      </Touchable>
      <Row gap="sm" isWrapping>
        {Object.entries(SEVERITY_SYMBOLS).map(([severity, { label, icon, color }]) => (
          <Touchable
            key={severity}
            aria-label={`${label} alarms: ${formatNumber(counts[severity])}`}
            onPress={() => openSiteList({ alarmType: severity })}
            style={styles.count}
          >
            <AppText variant="value">{formatNumber(counts[severity])}</AppText>
            <Row gap="xs">
              <Icon name={icon} color={counts[severity] > 0 ? color : 'offline'} size={15} />
              <AppText variant="caption" color="textMuted">
                {label}
              </AppText>
            </Row>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACE.xs },
  header: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  count: { flexGrow: 1 },
});
