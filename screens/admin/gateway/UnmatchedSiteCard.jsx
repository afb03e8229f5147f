import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { ListRow } from '../../../components/layout/ListRow';
import { ListSection } from '../../../components/layout/ListSection';
import { Column, Row } from '../../../components/layout/Stack';
import { getSourceStatus } from '../../../helpers/admin/gatewayStatus';
import { formatCount } from '../../../helpers/formatNumbers';
import { formatAge } from '../../../helpers/formatTimes';
import { joinDetails } from '../../../helpers/text';
import { useDataClock } from '../../../hooks/useClock';
import { useIsOffline } from '../../../hooks/useConnection';
import { useSite } from '../../../hooks/useFleet';
import { useSiteAssets } from '../../../hooks/useSiteData';
import { SPACE } from '../../../theme/tokens';

const SOURCE_STATUSES = {
  unknownSerial: { cause: 'Unknown serial', actionLabel: 'Add as asset', routeName: 'AssetEdit' },
  unknownGateway: { cause: 'Wrong gateway ID', actionLabel: 'Check gateway', routeName: 'Gateway' },
  siteDeleted: { badge: { label: 'Site deleted' } },
  resolved: { badge: { label: 'Now matches', icon: 'check', color: 'online' } },
};

function SourceRow({ source, site, assets }) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { nowMs } = useDataClock();
  const status = getSourceStatus(source, { site, assets });
  const { cause, actionLabel, routeName, badge } = SOURCE_STATUSES[status];
  const texts = {
    title: source.assetSerial ?? source.gatewayId,
    subtitle: joinDetails(cause ?? 'Dropped', formatAge(source.lastSeenAt, nowMs)),
  };

  if (badge) return <ListRow {...texts} trailing={<Badge {...badge} />} />;
  return (
    <ListRow
      {...texts}
      trailing={
        <AppText variant="bodyStrong" color="accentText" align="right" style={styles.action}>
          {actionLabel}
        </AppText>
      }
      isDisabled={isOffline}
      onPress={() =>
        navigation.navigate(routeName, { siteId: site.id, serial: source.assetSerial })
      }
    />
  );
}

/** The latest unmatched sources of one site. counter is its unmatchedMessages document. */
export function UnmatchedSiteCard({ counter }) {
  const site = useSite(counter.siteId);
  const assets = useSiteAssets(site?.id).data ?? [];
  return (
    <Column gap="sm" style={styles.item}>
      <Row align="baseline" style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.siteName}>
          {site?.name ?? counter.siteName}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatCount(counter.messageCount, 'message')}
        </AppText>
      </Row>
      <ListSection>
        {counter.sources.map((source, index) => (
          <SourceRow key={index} source={source} site={site} assets={assets} />
        ))}
      </ListSection>
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACE.xl },
  header: { paddingHorizontal: SPACE.xs },
  siteName: { flex: 1 },
  action: { maxWidth: '45%' },
});
