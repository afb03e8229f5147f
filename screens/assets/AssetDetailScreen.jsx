import { listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { useNavigation } from '@react-navigation/native';
import { RoundButton } from '../../components/controls/RoundButton';
import { DetailRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { MissingRecordScreen } from '../../components/states/MissingRecordScreen';
import { QueryState } from '../../components/states/QueryState';
import { listAssetDetails } from '../../helpers/assets/assetDetails';
import { joinDetails } from '../../helpers/text';
import { useSiteQuery } from '../../hooks/sites/useSiteQuery';
import { useSiteState } from '../../hooks/sites/useSiteState';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsAdmin } from '../../hooks/useSession';
import { ActiveCommandCards } from '../commands/ActiveCommandCards';
import { CommandButtons } from '../commands/CommandButtons';
import { MaintenanceLockBanner } from '../commands/MaintenanceLockBanner';
import { RecentCommands } from '../commands/RecentCommands';
import { FuelEventsCard } from '../planning/FuelEventsCard';
import { AssetOverviewCard } from './AssetOverviewCard';
import { LivePoints } from './LivePoints';
import { TrendCard } from './TrendCard';

function EditButton({ asset }) {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="pencil-outline"
      label="Edit asset"
      isDisabled={useIsOffline()}
      onPress={() => navigation.navigate('AssetEdit', { siteId: asset.siteId, assetId: asset.id })}
    />
  );
}

function AssetSections({ site, asset, state, initialPoint }) {
  return (
    <>
      <MaintenanceLockBanner site={site} />
      <AssetOverviewCard asset={asset} state={state}>
        <CommandButtons site={site} asset={asset} />
      </AssetOverviewCard>
      <ActiveCommandCards siteId={site.id} assetId={asset.id} />
      <TrendCard asset={asset} plant={state.plant} initialPoint={initialPoint} />
      {listActionNames(asset.type).length > 0 ? (
        <RecentCommands siteId={site.id} assetId={asset.id} />
      ) : null}
      <LivePoints asset={asset} plant={state.plant} />
      {asset.type === 'generator' ? <FuelEventsCard assetId={asset.id} /> : null}
      <SectionTitle title="Details" />
      <ListSection>
        {listAssetDetails(asset).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </ListSection>
    </>
  );
}

function SiteAssetScreen({ site, assetId, initialPoint }) {
  const isAdmin = useIsAdmin();
  const state = useSiteState(site);
  const asset = state.plant.assets.find(({ id }) => id === assetId);

  // A cached list can predate the asset, so only a live one shows that it was deleted.
  if (!asset)
    return (
      <MissingRecordScreen title="Asset" noun="asset" query={{ ...state, hasData: state.isLive }} />
    );
  return (
    <Screen
      title={asset.name}
      subtitle={joinDetails(site.name, asset.serial)}
      actions={isAdmin ? <EditButton asset={asset} /> : null}
    >
      <QueryState query={state} skeletonHeights={[200, 220]}>
        {() => (
          <AssetSections site={site} asset={asset} state={state} initialPoint={initialPoint} />
        )}
      </QueryState>
    </Screen>
  );
}

/** route.params is {siteId, assetId, point?}, where point is the trend to show first. */
export function AssetDetailScreen({ route }) {
  const { siteId, assetId, point } = route.params;
  const query = useSiteQuery(siteId);
  if (!query.data) return <MissingRecordScreen title="Asset" noun="asset" query={query} />;
  return <SiteAssetScreen key={assetId} site={query.data} assetId={assetId} initialPoint={point} />;
}
