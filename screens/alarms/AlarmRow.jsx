import { ALARM_TYPES, SEVERITY_LABELS } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Column, Row } from '../../components/layout/Stack';
import {
  describeClearance,
  formatAlarmValue,
  getAlarmSource,
} from '../../helpers/alarms/describeAlarm';
import { isAcknowledged } from '../../helpers/alarms/selectAlarms';
import { formatShortDuration } from '../../helpers/formatTimes';
import { getRecordSiteName } from '../../helpers/siteNames';
import { describeSitePower } from '../../helpers/sites/sitePower';
import { joinDetails } from '../../helpers/text';
import { useCurrentLevel } from '../../hooks/alarms/useCurrentLevel';
import { useDataClock } from '../../hooks/useClock';
import { useSite } from '../../hooks/useFleet';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACE } from '../../theme/tokens';
import { AlarmIcon } from './AlarmIcon';

function StatusLine({ icon, color = 'online', text }) {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name={icon} color={color} size={15} style={styles.statusIcon} />
      <AppText variant="caption" color="textMuted" style={styles.fill}>
        {text}
      </AppText>
    </Row>
  );
}

/** Tells the rows of a regional mains failure apart by what powers each site, and for how long. */
function SitePowerLine({ site, nowMs }) {
  const { icon, color, label } = describeSitePower(site, nowMs);
  return <StatusLine icon={icon} color={color} text={label} />;
}

function AlarmSummary({ alarm, hasSiteName }) {
  const site = useSite(alarm.siteId);
  const clock = useDataClock();
  const reading = useCurrentLevel(alarm);
  const ageMs = clock.nowMs - alarm.raisedAt;
  const ageText = ageMs < MINUTE_MS ? 'Just now' : formatShortDuration(ageMs);
  const hasPowerLine = hasSiteName && site !== null && alarm.isOpen && alarm.type === 'mains_fail';

  return (
    <Column gap="xxs" isFlexible>
      <Row gap="sm" align="baseline">
        <AppText variant="bodyStrong" style={styles.fill}>
          {joinDetails(ALARM_TYPES[alarm.type].label, formatAlarmValue(alarm, reading?.value))}
        </AppText>
        <AppText
          variant="captionStrong"
          color={alarm.isOpen ? alarm.severity : 'textMuted'}
          maxFontSizeMultiplier={1.3}
        >
          {SEVERITY_LABELS[alarm.severity]}
        </AppText>
      </Row>
      <Row gap="sm" align="baseline">
        <AppText variant="caption" color="textMuted" style={styles.fill}>
          {joinDetails(hasSiteName && getRecordSiteName(alarm, site), getAlarmSource(alarm))}
        </AppText>
        {alarm.isOpen ? (
          <AppText
            variant="caption"
            color="textMuted"
            align="right"
            maxFontSizeMultiplier={1.3}
            style={styles.age}
          >
            {ageText}
          </AppText>
        ) : null}
      </Row>
      {hasPowerLine ? <SitePowerLine site={site} nowMs={clock.nowMs} /> : null}
      {alarm.isOpen ? null : (
        <StatusLine icon="check-circle-outline" text={describeClearance(alarm, clock)} />
      )}
      {isAcknowledged(alarm) ? (
        <StatusLine icon="account-check-outline" text={`Acknowledged by ${alarm.ackByName}`} />
      ) : null}
    </Column>
  );
}

/** A row of a ListSection or a VirtualList. */
export function AlarmRow({ alarm, hasSiteName = true, leading, ...touchableProps }) {
  const icon = useIsCompact() ? null : <AlarmIcon alarm={alarm} />;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {leading ?? icon}
      <AlarmSummary alarm={alarm} hasSiteName={hasSiteName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  fill: { flex: 1 },
  age: { minWidth: SPACE.xxl },
  statusIcon: { marginTop: SPACE.xxs },
});
