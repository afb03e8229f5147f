import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { IconTile } from '../../components/display/IconTile';
import { Quantity } from '../../components/display/Metric';
import { ListRow } from '../../components/layout/ListRow';
import { PagedRows } from '../../components/layout/PagedRows';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { formatNumber } from '../../helpers/formatNumbers';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useClock } from '../../hooks/useClock';
import { usePagedQuery } from '../../hooks/useLiveData';

const FIRST_PAGE_SIZE = 5;

const EVENT_SYMBOLS = {
  refill: { label: 'Refill', sign: '+', icon: 'gas-station-outline', color: 'online' },
  loss: {
    label: ALARM_TYPES.fuel_loss.label,
    sign: '−',
    icon: 'water-alert-outline',
    color: 'major',
  },
};

const EMPTY_ROW = {
  icon: EVENT_SYMBOLS.refill.icon,
  title: 'None recorded yet',
  subtitle: 'Refills appear here, as does fuel lost while the engine is stopped.',
};

function FuelEventRow({ event }) {
  const clock = useClock(MINUTE_MS);
  const { label, sign, icon, color } = EVENT_SYMBOLS[event.type];
  const levels = `${formatNumber(event.fromPct)}%\u00A0to\u00A0${formatNumber(event.toPct)}%`;
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={label}
      subtitle={joinDetails(formatDayAndTime(event.startedAt, clock), levels)}
      trailing={
        event.litres === null ? null : (
          <Quantity value={sign + formatNumber(event.litres)} unit="L" />
        )
      }
    />
  );
}

/** Lists a generator's refills and suspected losses, newest first. */
export function FuelEventsCard({ assetId }) {
  const query = usePagedQuery(
    {
      collectionName: 'fuelEvents',
      filters: [['assetId', '==', assetId]],
      order: ['startedAt', 'desc'],
    },
    FIRST_PAGE_SIZE,
  );

  return (
    <>
      <SectionTitle title="Refills and losses" />
      <PagedRows
        query={query}
        empty={EMPTY_ROW}
        renderRow={(event) => <FuelEventRow key={event.id} event={event} />}
      />
    </>
  );
}
