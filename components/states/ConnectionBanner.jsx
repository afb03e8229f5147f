import { StyleSheet } from 'react-native';
import { formatRecentTime } from '../../helpers/formatTimes';
import { useClock } from '../../hooks/useClock';
import { useColors } from '../../hooks/useColors';
import { useIsOffline, useOfflineDataTime } from '../../hooks/useConnection';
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

function DataTimeBanner({ dataTimeMs }) {
  const clock = useClock();
  return (
    <Banner
      icon="wifi-off"
      message={`Offline — data as of ${formatRecentTime(dataTimeMs, clock)}`}
    />
  );
}

/** Says that the data on screen is not live: the phone is offline, or a listener has failed. */
export function ConnectionBanner() {
  const isOffline = useIsOffline();
  const dataTimeMs = useOfflineDataTime();
  const { hasData } = useFleetQuery();
  const { error, retry } = useSession();

  if (dataTimeMs !== null) return <DataTimeBanner dataTimeMs={dataTimeMs} />;
  if (isOffline) return <Banner icon="wifi-off" message="Offline — check your connection" />;
  if (!error || !hasData) return null;
  return (
    <Banner icon="sync-alert" message="Live updates have stopped">
      <TextButton label="Try again" onPress={retry} />
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADIUS.tile },
  message: { flex: 1, paddingVertical: 9 },
});
