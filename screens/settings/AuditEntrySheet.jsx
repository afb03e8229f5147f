import { Chip } from '../../components/controls/Chip';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { describeAuditAction } from '../../helpers/accounts/auditActions';
import { describeAuditTarget, listAuditValues } from '../../helpers/accounts/auditValues';
import { formatTime } from '../../helpers/formatTimes';
import { useAuditEntrySite } from '../../hooks/accounts/useAuditLog';
import { useColors } from '../../hooks/useColors';
import { useGroups } from '../../hooks/useFleet';
import { useOrganisation } from '../../hooks/useSession';

function AuditValue({ label, text, oldText }) {
  return (
    <Column accessible gap="xxs">
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="bodyStrong" selectable>
        {text}
      </AppText>
      {oldText ? (
        <AppText variant="caption" color="textMuted" selectable>
          {`Was: ${oldText}`}
        </AppText>
      ) : null}
    </Column>
  );
}

/** onFilter receives {userId} or {siteId}, which also reaches removed users and deleted sites. */
export function AuditEntrySheet({ entry, onFilter, onClose }) {
  const backgroundColor = useColors().background;
  const { timeZone } = useOrganisation();
  const site = useAuditEntrySite(entry);
  const values = listAuditValues(entry, useGroups());
  const { title, ...symbol } = describeAuditAction(entry);
  const timeText = formatTime(entry.createdAt, timeZone, 'D MMM YYYY [at] HH:mm:ss');

  return (
    <Sheet
      title={title}
      subtitle={describeAuditTarget(entry, site)}
      leading={<IconTile {...symbol} size={48} />}
      onClose={onClose}
    >
      <AppText color="textMuted">{`By ${entry.userName} on ${timeText}`}</AppText>
      {values.length > 0 ? (
        <Card style={{ backgroundColor }}>
          {values.map((value) => (
            <AuditValue key={value.label} {...value} />
          ))}
        </Card>
      ) : null}
      <Row gap="sm" isWrapping>
        <Chip
          icon="filter-outline"
          label="This user only"
          fill="surfaceRaised"
          onPress={() => onFilter({ userId: entry.userId })}
        />
        {entry.siteIds.length === 1 ? (
          <Chip
            icon="filter-outline"
            label="This site only"
            fill="surfaceRaised"
            onPress={() => onFilter({ siteId: entry.siteIds[0] })}
          />
        ) : null}
      </Row>
    </Sheet>
  );
}
