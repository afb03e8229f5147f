import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Dot } from '../../components/display/Dot';
import { Icon } from '../../components/display/Icon';
import { Quantity } from '../../components/display/Metric';
import { Row } from '../../components/layout/Stack';
import {
  formatEnergy,
  getEnergyUnit,
  getSourceFill,
  SOURCE_LABELS,
} from '../../helpers/energy/figures';
import { formatQuantity } from '../../helpers/formatNumbers';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SPACE } from '../../theme/tokens';

const SYMBOL_SIZE = 14;

function LegendItem({ symbol, label, energy, isWide }) {
  const isCompact = useIsCompact();
  return (
    <Row
      accessible
      aria-label={`${label}: ${formatQuantity(energy)}`}
      gap="xs"
      style={isWide || isCompact ? styles.wideItem : styles.item}
    >
      <Row justify="center" style={styles.symbol}>
        {symbol}
      </Row>
      <AppText variant="caption" color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <Quantity {...energy} variant="captionStrong" />
    </Row>
  );
}

/** Names each series of the chart, with its figure in totals or previousTotals; both may be null. */
export function ChartLegend({ totals, previousTotals, previousName }) {
  const energyUnit = getEnergyUnit(totals?.generatedKwh);
  return (
    <View style={styles.legend}>
      {Object.entries(SOURCE_LABELS).map(([source, label]) => (
        <LegendItem
          key={source}
          symbol={<Dot color={getSourceFill(source)} />}
          label={label}
          energy={formatEnergy(totals?.generatedKwhBySource[source], energyUnit)}
        />
      ))}
      <LegendItem
        isWide
        symbol={<Icon name="minus-thick" size={SYMBOL_SIZE} />}
        label="Consumed"
        energy={formatEnergy(totals?.consumedKwh, energyUnit)}
      />
      <LegendItem
        isWide
        symbol={<Icon name="dots-horizontal" size={SYMBOL_SIZE} color="textMuted" />}
        label={`Generated, ${previousName}`}
        energy={formatEnergy(previousTotals?.generatedKwh, energyUnit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.lg,
    rowGap: SPACE.xs,
    marginTop: -SPACE.xs,
  },
  item: { flexGrow: 1, flexBasis: '40%' },
  wideItem: { width: '100%' },
  symbol: { width: SYMBOL_SIZE },
  label: { flex: 1 },
});
