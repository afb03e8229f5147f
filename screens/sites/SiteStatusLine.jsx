import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { AppText } from '../../components/display/AppText';
import { Badge } from '../../components/display/Badge';
import { Row } from '../../components/layout/Stack';
import { formatAge } from '../../helpers/formatTimes';
import { hasNeverConnected, NEVER_CONNECTED_SYMBOL } from '../../helpers/sites/lastSeen';
import { useLastSeen } from '../../hooks/sites/useLastSeen';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';

export function SiteStatusLine({ site }) {
  const { lastSeenAt, nowMs } = useLastSeen(site, { refreshMs: SECOND_MS });
  const symbol = hasNeverConnected(site)
    ? NEVER_CONNECTED_SYMBOL
    : SITE_STATUS_SYMBOLS[site.status];
  return (
    <Row gap="sm" isWrapping>
      <Badge {...symbol} />
      {lastSeenAt === null ? null : (
        <AppText variant="caption" color="textMuted">
          {`Last seen ${formatAge(lastSeenAt, nowMs)}`}
        </AppText>
      )}
    </Row>
  );
}
