import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Quantity } from '../../components/display/Metric';
import { ProgressBar } from '../../components/display/ProgressBar';
import { Card } from '../../components/layout/Card';
import { CardGrid } from '../../components/layout/CardGrid';
import { Row } from '../../components/layout/Stack';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { formatQuantity } from '../../helpers/formatNumbers';
import { SEVERITY_SYMBOLS } from '../../theme/symbols';
import { SPACE } from '../../theme/tokens';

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
      <Row gap="sm" justify="space-between" isWrapping style={styles.details}>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="textMuted" style={styles.detail}>
            {detail}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

/** tiles is from listSiteTiles. A tile opens its asset at that trend, asking which when it has several. */
export function SiteTiles({ tiles }) {
  const navigation = useNavigation();
  const [ambiguousTile, setAmbiguousTile] = useState(null);

  function openAsset({ assets, point }, assetId) {
    navigation.navigate('AssetDetail', { siteId: assets[0].siteId, assetId, point });
  }

  function openTile(tile) {
    if (tile.assets.length > 1) setAmbiguousTile(tile);
    else openAsset(tile, tile.assets[0].id);
  }

  return (
    <>
      <CardGrid>
        {tiles.map((tile) => (
          <Tile key={tile.id} tile={tile} onPress={() => openTile(tile)} />
        ))}
      </CardGrid>
      {ambiguousTile ? (
        <OptionSheet
          title="Open an asset"
          options={ambiguousTile.assets.map(({ id, name, serial }) => ({
            value: id,
            label: name,
            description: serial,
          }))}
          onSelect={(assetId) => openAsset(ambiguousTile, assetId)}
          onClose={() => setAmbiguousTile(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingVertical: SPACE.md + SPACE.xxs },
  title: { flex: 1 },
  details: { rowGap: 0 },
  detail: { flexShrink: 1 },
});
