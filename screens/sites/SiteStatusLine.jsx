import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Badge } from '../../components/display/Badge';
import { Row } from '../../components/layout/Stack';
import { formatAge } from '../../helpers/formatTimes';
import { hasNeverConnected, NEVER_CONNECTED_SYMBOL } from '../../helpers/sites/lastSeen';
import { useLastSeen } from '../../hooks/sites/useLastSeen';
import { useSitePin } from '../../hooks/sites/usePinnedSites';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';
import { SPACE } from '../../theme/tokens';

function PinButton({ siteId }) {
  const { isPinned, togglePin } = useSitePin(siteId);
  return (
    <TextButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      label={isPinned ? 'Unpin' : 'Pin'}
      color={isPinned ? 'accentText' : 'textMuted'}
      isDisabled={useIsOffline()}
      onPress={togglePin}
    />
  );
}

export function SiteStatusLine({ site }) {
  const { lastSeenAt, nowMs } = useLastSeen(site, { refreshMs: SECOND_MS });
  const ageLabel = useIsCompact() ? 'Seen' : 'Last seen';
  const symbol = hasNeverConnected(site)
    ? NEVER_CONNECTED_SYMBOL
    : SITE_STATUS_SYMBOLS[site.status];
  return (
    <Row gap="xs" style={styles.line}>
      <Row gap="sm" isFlexible isWrapping>
        <Badge {...symbol} />
        {lastSeenAt === null ? null : (
          <AppText variant="caption" color="textMuted">
            {`${ageLabel} ${formatAge(lastSeenAt, nowMs)}`}
          </AppText>
        )}
      </Row>
      <PinButton siteId={site.id} />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { marginVertical: -SPACE.xs, paddingRight: SPACE.xs },
});
