import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Badge } from '../../components/display/Badge';
import { Notice } from '../../components/display/Notice';
import { Row } from '../../components/layout/Stack';
import { FormSheet } from '../../components/sheets/FormSheet';
import {
  describeAlarmCause,
  describeClearance,
  formatAlarmHeadline,
  formatAlarmValue,
  getAlarmSource,
  isLevelAlarm,
} from '../../helpers/alarms/describeAlarm';
import { canAcknowledgeAlarm, isAcknowledged } from '../../helpers/alarms/selectAlarms';
import { formatAge, formatDayAndTime, formatRecentTime } from '../../helpers/formatTimes';
import { MAINTENANCE_SYMBOL } from '../../helpers/sites/siteFilters';
import { joinDetails } from '../../helpers/text';
import { useAcknowledgementForm } from '../../hooks/alarms/useAcknowledgementForm';
import { useCurrentLevel } from '../../hooks/alarms/useCurrentLevel';
import { useClock } from '../../hooks/useClock';
import { useSite } from '../../hooks/useFleet';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useMember, useOrganisation } from '../../hooks/useSession';
import { useSiteAssets } from '../../hooks/useSiteData';
import { SEVERITY_SYMBOLS } from '../../theme/symbols';
import { AcknowledgementFields } from './AcknowledgementFields';
import { AlarmIcon } from './AlarmIcon';

function AlarmStatus({ alarm, clock }) {
  const reading = useCurrentLevel(alarm);
  const details = joinDetails(
    getAlarmSource(alarm),
    reading && `${formatAlarmValue(alarm, reading.value)}, ${formatAge(reading.ts, clock.nowMs)}`,
    !isLevelAlarm(alarm) && formatAlarmValue(alarm),
    alarm.escalatedAt && `critical from ${formatRecentTime(alarm.escalatedAt, clock)}`,
  );
  return (
    <>
      <Row gap="sm">
        <Badge {...SEVERITY_SYMBOLS[alarm.severity]} />
        <AppText variant="caption" color="textMuted" style={styles.details}>
          {details}
        </AppText>
      </Row>
      {alarm.isOpen ? null : (
        <Notice
          icon="check-circle-outline"
          color="online"
          message={describeClearance(alarm, clock)}
        />
      )}
      {isAcknowledged(alarm) ? (
        <Notice
          icon="account-check-outline"
          color="offline"
          title={`Acknowledged by ${alarm.ackByName}`}
          message={alarm.ackNote}
        >
          <AppText variant="caption" color="textMuted">
            {formatDayAndTime(alarm.acknowledgedAt, clock)}
          </AppText>
        </Notice>
      ) : null}
    </>
  );
}

/** Shows initialAlarm at once, then follows its document. */
export function AlarmSheet({ initialAlarm, onClose }) {
  const navigation = useNavigation();
  const route = useRoute();
  const alarm = useLiveDocument('alarms', initialAlarm.id).data ?? initialAlarm;
  const member = useMember();
  const organisation = useOrganisation();
  const clock = useClock();
  const site = useSite(alarm.siteId);
  const asset = useSiteAssets(site?.id).data?.find(({ id }) => id === alarm.assetId);
  const form = useAcknowledgementForm([alarm], onClose);
  const canAcknowledge = canAcknowledgeAlarm(member, alarm, site);
  // A typed note stays on screen when someone else acknowledges first.
  const hasForm = canAcknowledge || form.hasUnsavedChanges;
  const canOpenSite = site !== null && route.params?.siteId !== site.id;

  // A sheet with a typed note stays open behind the site, so the note is there on return.
  function openSite() {
    if (!form.hasUnsavedChanges) onClose();
    navigation.navigate('SiteDetail', { siteId: site.id });
  }

  return (
    <FormSheet
      title={formatAlarmHeadline(alarm, site)}
      subtitle={describeAlarmCause(alarm, { organisation, asset, clock })}
      leading={<AlarmIcon alarm={alarm} />}
      form={form}
      onClose={onClose}
    >
      <AlarmStatus alarm={alarm} clock={clock} />
      {alarm.isOpen && site?.maintenanceLock ? (
        <Notice
          icon={MAINTENANCE_SYMBOL.icon}
          color={MAINTENANCE_SYMBOL.color}
          title="Site under maintenance"
          message={site.maintenanceLock.reason}
        />
      ) : null}
      {hasForm ? <AcknowledgementFields form={form} isDisabled={!canAcknowledge} /> : null}
      {canOpenSite ? <TextButton label="Open site" onPress={openSite} /> : null}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1 },
});
