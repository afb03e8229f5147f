import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../components/controls/RoundButton';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Stack';
import { countUnacknowledgedAlarms } from '../../helpers/alarms/selectAlarms';
import { formatNumber } from '../../helpers/formatNumbers';
import { formatTime } from '../../helpers/formatTimes';
import { useOpenSiteList } from '../../hooks/sites/useOpenSiteList';
import { useClock } from '../../hooks/useClock';
import { useOpenAlarms } from '../../hooks/useFleet';
import { useOrganisation } from '../../hooks/useSession';
import { SPACE } from '../../theme/tokens';

function AlarmsButton() {
  const navigation = useNavigation();
  const count = countUnacknowledgedAlarms(useOpenAlarms());
  return (
    <RoundButton
      kind="hero"
      icon="bell-outline"
      label={count > 0 ? `Alarms, ${formatNumber(count)} unacknowledged` : 'Alarms'}
      badgeCount={count}
      onPress={() => navigation.navigate('Alarms')}
    />
  );
}

/** siteCount is null until the fleet has loaded. */
export function HomeHeader({ siteCount }) {
  const navigation = useNavigation();
  const openSiteList = useOpenSiteList();
  const organisation = useOrganisation();
  const { nowMs, timeZone } = useClock(MINUTE_MS);
  return (
    <>
      <Row gap="sm" align="flex-start">
        <View style={styles.titles}>
          <AppText variant="caption" color="onHero" maxFontSizeMultiplier={1.4}>
            {formatTime(nowMs, timeZone, 'dddd D MMMM')}
          </AppText>
          <AppText role="heading" variant="subtitle" color="onHero" numberOfLines={2}>
            {organisation.name}
          </AppText>
        </View>
        <AlarmsButton />
        <RoundButton
          kind="hero"
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Touchable
        aria-label={`Total sites: ${formatNumber(siteCount)}`}
        onPress={() => openSiteList()}
        style={styles.total}
      >
        <AppText variant="display" color="onHero">
          {formatNumber(siteCount)}
        </AppText>
        <AppText color="onHero" style={styles.totalLabel}>
          {siteCount === 1 ? 'site' : 'sites'}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  total: { alignSelf: 'flex-start', minWidth: 64, marginTop: SPACE.sm },
  totalLabel: { marginTop: -SPACE.xs },
});
