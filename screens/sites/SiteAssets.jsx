import { useNavigation } from '@react-navigation/native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Row } from '../../components/layout/Stack';
import { EmptyState } from '../../components/states/StateViews';
import { summarizeAsset } from '../../helpers/assets/assetOverview';
import { listAlarmBadges } from '../../helpers/sites/siteAlarms';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsAdmin } from '../../hooks/useSession';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';

const ADMIN_MESSAGE =
  'List this site’s generators, batteries, rectifiers and meters, each with the serial that its gateway reports.';
const MEMBER_MESSAGE = 'Readings appear once an Administrator lists this site’s equipment.';

function AssetRow({ asset, plant, alarms }) {
  const navigation = useNavigation();
  const { value, detail, isStale } = summarizeAsset(asset, plant);
  const [badge] = listAlarmBadges(alarms.filter((alarm) => alarm.assetId === asset.id));
  return (
    <ListRow
      hasChevron
      aria-label={[asset.name, detail, value, badge?.label].filter(Boolean).join(', ')}
      leading={<IconTile {...ASSET_TYPE_SYMBOLS[asset.type]} />}
      title={asset.name}
      subtitle={detail}
      trailing={
        <Row gap="xs">
          {badge ? <Icon name={badge.icon} color={badge.color} size={16} /> : null}
          <AppText
            variant="bodyStrong"
            color={isStale ? 'textMuted' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </AppText>
        </Row>
      }
      onPress={() =>
        navigation.navigate('AssetDetail', { siteId: asset.siteId, assetId: asset.id })
      }
    />
  );
}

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
          <AssetRow key={asset.id} asset={asset} plant={plant} alarms={alarms} />
        ))}
      </ListSection>
    </>
  );
}
