import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { describeAuditAction } from '../../helpers/accounts/auditActions';
import { describeAuditTarget } from '../../helpers/accounts/auditValues';
import { formatDayAndTime } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useAuditEntrySite } from '../../hooks/accounts/useAuditLog';
import { useClock } from '../../hooks/useClock';

export function AuditEntryRow({ entry, onPress }) {
  const clock = useClock();
  const site = useAuditEntrySite(entry);
  const { title, ...symbol } = describeAuditAction(entry);
  const authorLine = joinDetails(entry.userName, formatDayAndTime(entry.createdAt, clock));
  return (
    <ListRow
      leading={<IconTile {...symbol} />}
      title={title}
      subtitle={`${describeAuditTarget(entry, site)}\n${authorLine}`}
      onPress={() => onPress(entry)}
    />
  );
}
