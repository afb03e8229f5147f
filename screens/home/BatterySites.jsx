import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { formatCount, formatNumber, MISSING_VALUE } from '../../helpers/formatNumbers';
import { ON_BATTERY } from '../../helpers/sites/siteFilters';
import { describeBackup, formatBackupEnd } from '../../helpers/sites/sitePower';
import { joinDetails } from '../../helpers/text';
import { useOpenSiteList } from '../../hooks/sites/useOpenSiteList';
import { useDataClock } from '../../hooks/useClock';
import { useGroupName } from '../../hooks/useFleet';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';

const MAX_ROW_COUNT = 5;

const NO_ESTIMATE = { value: MISSING_VALUE, phrase: 'no estimate', color: 'offline' };

/** caption replaces the site's code and group. */
function BackupRow({ site, caption }) {
  const navigation = useNavigation();
  const clock = useDataClock();
  const groupName = useGroupName(site.groupId);
  const isCompact = useIsCompact();
  const { value, phrase, color } = describeBackup(site, clock.nowMs) ?? NO_ESTIMATE;
  return (
    <ListRow
      aria-label={`${caption ?? 'On battery'}: ${site.name}, ${phrase}`}
      leading={isCompact ? null : <IconTile icon="battery-clock-outline" color={color} />}
      title={site.name}
      subtitle={caption ?? joinDetails(site.code, groupName)}
      trailing={
        <View>
          <AppText variant="button" color={color} align="right" maxFontSizeMultiplier={1.3}>
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted" align="right" maxFontSizeMultiplier={1.3}>
            {formatBackupEnd(site, clock)}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    />
  );
}

/** Puts the site that runs out first above the fold. sites is sorted by backup time. */
export function ShortestBackupCard({ sites }) {
  if (sites.length === 0 || sites[0].backupEndsAt === null) return null;
  return (
    <ListSection>
      <BackupRow site={sites[0]} caption="Shortest backup" />
    </ListSection>
  );
}

/** sites is sorted by backup time. offlineCount counts the offline sites last seen on battery. */
export function BatterySites({ sites, offlineCount }) {
  const openSiteList = useOpenSiteList();
  if (sites.length === 0 && offlineCount === 0) return null;
  const seeAllAction = sites.length > MAX_ROW_COUNT && {
    label: `See all ${formatNumber(sites.length)}`,
    onPress: () => openSiteList({ status: ON_BATTERY, order: 'backup' }),
  };

  return (
    <>
      <SectionTitle title="On battery" action={seeAllAction} />
      <ListSection>
        {sites.slice(0, MAX_ROW_COUNT).map((site) => (
          <BackupRow key={site.id} site={site} />
        ))}
        {offlineCount > 0 ? (
          <ListRow
            leading={<IconTile icon={SITE_STATUS_SYMBOLS.offline.icon} color="critical" />}
            title={`${formatCount(offlineCount, 'site')} went offline on battery`}
            subtitle="May have lost power"
            onPress={() => openSiteList({ status: 'offline' })}
          />
        ) : null}
      </ListSection>
    </>
  );
}
