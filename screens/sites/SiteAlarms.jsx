import { unionBy } from 'es-toolkit';
import { useState } from 'react';
import { PagedRows } from '../../components/layout/PagedRows';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { useSiteAlarmHistory } from '../../hooks/sites/useSiteAlarmHistory';
import { AlarmRow } from '../alarms/AlarmRow';
import { AlarmSheet } from '../alarms/AlarmSheet';

const MIN_RECENT_COUNT = 3;

const NO_ALARMS = {
  icon: 'bell-check-outline',
  title: 'No alarms',
  subtitle: 'This site has not raised any.',
};

/** Holds the sheet itself, because a row can leave the list while its alarm is on show. */
function AlarmRows({ query }) {
  const [openedAlarm, setOpenedAlarm] = useState(null);
  return (
    <>
      <PagedRows
        query={query}
        empty={NO_ALARMS}
        renderRow={(alarm) => (
          <AlarmRow
            key={alarm.id}
            alarm={alarm}
            hasSiteName={false}
            onPress={() => setOpenedAlarm(alarm)}
          />
        )}
      />
      {openedAlarm ? (
        <AlarmSheet initialAlarm={openedAlarm} onClose={() => setOpenedAlarm(null)} />
      ) : null}
    </>
  );
}

/** Lists every open alarm, which the phone also has offline, and fills up with cleared ones. */
export function RecentAlarms({ siteId, openAlarms }) {
  const { data: history = [], hasData, error, retry } = useSiteAlarmHistory(siteId);
  const alarms = unionBy(openAlarms, history, (alarm) => alarm.id);
  const data = alarms.slice(0, Math.max(openAlarms.length, MIN_RECENT_COUNT));
  return (
    <>
      <SectionTitle title="Recent alarms" />
      <AlarmRows query={{ data, hasData: hasData || data.length > 0, error, retry }} />
    </>
  );
}

export function AlarmHistory({ siteId }) {
  return (
    <>
      <SectionTitle title="Alarms" />
      <AlarmRows query={useSiteAlarmHistory(siteId)} />
    </>
  );
}
