import { StyleSheet } from 'react-native';
import { formatRecentTime } from '../../helpers/formatTimes';
import { useClock } from '../../hooks/useClock';
import { useColors } from '../../hooks/useColors';
import { useIsOffline, useOfflineDataTime, useSlowSyncDataTime } from '../../hooks/useConnection';
import { useFleetQuery } from '../../hooks/useFleet';
import { useSession } from '../../hooks/useSession';
import { RADIUS } from '../../theme/tokens';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Stack';

function Banner({ icon, message, children }) {
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColors().surfaceRaised }]}
    >
      <Icon name={icon} color="accentText" size={19} />
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </AppText>
      {children}
    </Row>
  );
}

function DataTimeBanner({ icon, label, dataTimeMs }) {
  const clock = useClock();
  return (
    <Banner icon={icon} message={`${label} — data as of ${formatRecentTime(dataTimeMs, clock)}`} />
  );
}

/** Says why the data on screen is not live: no connection, a failed listener or a slow sync. */
export function ConnectionBanner() {
  const isOffline = useIsOffline();
  const offlineTimeMs = useOfflineDataTime();
  const slowSyncTimeMs = useSlowSyncDataTime();
  const { hasData } = useFleetQuery();
  const { error, retry } = useSession();

  if (offlineTimeMs !== null)
    return <DataTimeBanner icon="wifi-off" label="Offline" dataTimeMs={offlineTimeMs} />;
  if (isOffline) return <Banner icon="wifi-off" message="Offline — check your connection" />;
  if (error && hasData) {
    return (
      <Banner icon="sync-alert" message="Live updates have stopped">
        <TextButton label="Try again" onPress={retry} />
      </Banner>
    );
  }
  if (slowSyncTimeMs === null) return null;
  return <DataTimeBanner icon="sync" label="Updating" dataTimeMs={slowSyncTimeMs} />;
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADIUS.tile },
  message: { flex: 1, paddingVertical: 9 },
});
