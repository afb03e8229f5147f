import { useNavigation } from '@react-navigation/native';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { EmptyState } from '../../components/states/StateViews';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsAdmin } from '../../hooks/useSession';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';
import { AssetRow } from './AssetRow';

const ADMIN_MESSAGE =
  'List this site’s generators, batteries, rectifiers and meters, each with the serial that its gateway reports.';
const MEMBER_MESSAGE = 'Readings appear once an Administrator lists this site’s equipment.';

export function SiteAssets({ siteId, plant, alarms }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const isOffline = useIsOffline();
  const addAction = isAdmin && {
    label: 'Add asset',
    icon: 'plus',
    isDisabled: isOffline,
    onPress: () => navigation.navigate('AssetEdit', { siteId }),
  };

  if (plant.assets.length === 0) {
    return (
      <EmptyState
        {...ASSET_TYPE_SYMBOLS.generator}
        title="No assets yet"
        message={isAdmin ? ADMIN_MESSAGE : MEMBER_MESSAGE}
        action={addAction}
      />
    );
  }
  return (
    <>
      <SectionTitle title="Assets" action={addAction} />
      <ListSection>
        {plant.assets.map((asset) => (
          <AssetRow
            key={asset.id}
            asset={asset}
            plant={plant}
            alarms={alarms}
            onPress={() => navigation.navigate('AssetDetail', { siteId, assetId: asset.id })}
          />
        ))}
      </ListSection>
    </>
  );
}
