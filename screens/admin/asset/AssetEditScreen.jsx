import { MissingRecordScreen } from '../../../components/states/MissingRecordScreen';
import { createAssetDraft } from '../../../helpers/admin/assetForm';
import { useDeletion } from '../../../hooks/admin/useDeletion';
import { useFleetQuery, useSite } from '../../../hooks/useFleet';
import { useSiteAssets, useSiteReadings } from '../../../hooks/useSiteData';
import { AssetForm } from './AssetForm';

export function AssetEditScreen({ route }) {
  const { siteId, assetId, serial } = route.params;
  const fleetQuery = useFleetQuery();
  const site = useSite(siteId);
  const assetsQuery = useSiteAssets(siteId);
  const readingsQuery = useSiteReadings(siteId);
  const liveAsset = assetsQuery.data?.find(({ id }) => id === assetId);
  const { record: asset, ...deletion } = useDeletion(liveAsset);
  const title = assetId ? 'Edit asset' : 'New asset';

  if (!site)
    return <MissingRecordScreen kind="close" title={title} query={fleetQuery} noun="site" />;
  if (assetId && !asset) {
    return <MissingRecordScreen kind="close" title={title} query={assetsQuery} noun="asset" />;
  }
  if (serial && !readingsQuery.hasData) {
    return <MissingRecordScreen kind="close" title={title} query={readingsQuery} />;
  }
  const draft = createAssetDraft({ serial, rejectedPoints: readingsQuery.data?.rejectedPoints });
  return <AssetForm title={title} site={site} asset={asset} draft={draft} deletion={deletion} />;
}
