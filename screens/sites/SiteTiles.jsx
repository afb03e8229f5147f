import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Quantity } from '../../components/display/Metric';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Card } from '../../components/layout/Card';
import { CardGrid } from '../../components/layout/CardGrid';
import { Row } from '../../components/layout/Stack';
import { Sheet } from '../../components/sheets/Sheet';
import { formatQuantity } from '../../helpers/formatNumbers';
import { SEVERITY_SYMBOLS } from '../../theme/symbols';
import { SPACE } from '../../theme/tokens';
import { AssetRow } from './AssetRow';

function Tile({ tile, onPress }) {
  const { title, value, unit, percent, details, severity, isStale } = tile;
  const alarmSymbol = SEVERITY_SYMBOLS[severity];
  const label = [
    `${title}: ${formatQuantity(tile)}`,
    ...details,
    severity && `${alarmSymbol.label} alarm`,
  ];
  return (
    <Card
      gap="xs"
      aria-label={label.filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.tile}
    >
      <Row gap="xs" align="flex-start">
        <Icon name={tile.icon} color={isStale ? 'offline' : tile.color} size={17} />
        <AppText variant="caption" color="textMuted" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
      </Row>
      <Row gap="xs" justify="space-between">
        <Quantity
          variant="value"
          value={value}
          unit={unit}
          color={isStale ? 'textMuted' : 'text'}
        />
        {severity ? <Icon name={alarmSymbol.icon} color={alarmSymbol.color} size={18} /> : null}
      </Row>
      {percent === null ? null : (
        <ProgressBar percent={percent} color={isStale ? 'offline' : (severity ?? tile.color)} />
      )}
      <View style={styles.details}>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="textMuted" style={styles.detail}>
            {detail}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

/** tiles is from listSiteTiles. A tile opens its asset at that trend, asking which when it has several. */
export function SiteTiles({ tiles, plant, alarms }) {
  const navigation = useNavigation();
  const [ambiguousTile, setAmbiguousTile] = useState(null);

  function openAsset(asset, point) {
    setAmbiguousTile(null);
    navigation.navigate('AssetDetail', { siteId: asset.siteId, assetId: asset.id, point });
  }

  function openTile(tile) {
    if (tile.assets.length > 1) setAmbiguousTile(tile);
    else openAsset(tile.assets[0], tile.point);
  }

  return (
    <>
      <CardGrid>
        {tiles.map((tile) => (
          <Tile key={tile.id} tile={tile} onPress={() => openTile(tile)} />
        ))}
      </CardGrid>
      {ambiguousTile ? (
        <Sheet title={ambiguousTile.title} onClose={() => setAmbiguousTile(null)}>
          <View style={styles.sheetRows}>
            {ambiguousTile.assets.map((asset) => (
              <AssetRow
                key={asset.id}
                asset={asset}
                plant={plant}
                alarms={alarms}
                onPress={() => openAsset(asset, ambiguousTile.point)}
              />
            ))}
          </View>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: SPACE.md + SPACE.xxs },
  title: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  detail: { flexShrink: 1 },
  sheetRows: { marginHorizontal: -SPACE.lg },
});
