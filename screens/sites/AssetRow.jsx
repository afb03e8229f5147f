import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { IconTile } from '../../components/display/IconTile';
import { ListRow } from '../../components/layout/ListRow';
import { Row } from '../../components/layout/Stack';
import { summarizeAsset } from '../../helpers/assets/assetOverview';
import { listAlarmBadges } from '../../helpers/sites/siteAlarms';
import { ASSET_TYPE_SYMBOLS } from '../../theme/symbols';

/** alarms lists the site's open alarms, most urgent first. */
export function AssetRow({ asset, plant, alarms, onPress }) {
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
      onPress={onPress}
    />
  );
}
