import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { MetricRow } from '../../components/display/Metric';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Stack';
import { formatEnergy, getEnergyUnit, hasFigures } from '../../helpers/energy/figures';
import { SPACE } from '../../theme/tokens';
import { ComparedMetric } from './ComparedMetric';
import { EnergyChart } from './EnergyChart';

function NoFiguresMessage() {
  return (
    <Column gap="sm" align="center" style={styles.message}>
      <IconTile icon="chart-bar" color="textMuted" size={56} isRound />
      <AppText variant="heading" align="center">
        No figures for this period
      </AppText>
      <AppText color="textMuted" align="center">
        They appear a few minutes after a gateway reports power or energy readings.
      </AppText>
    </Column>
  );
}

/** Generated against consumed energy: the totals, the chart and its legend. */
export function GenerationCard({ report, previousName }) {
  const energyUnit = getEnergyUnit(report.totals.generatedKwh);
  const formatValue = (kwh) => formatEnergy(kwh, energyUnit);
  const metricProps = { report, previousName, formatValue, isLarge: true };
  return (
    <Card>
      <Column gap="xs">
        <MetricRow>
          <ComparedMetric {...metricProps} label="Generated" field="generatedKwh" />
          <ComparedMetric {...metricProps} label="Consumed" field="consumedKwh" />
        </MetricRow>
        <AppText variant="small" color="textMuted">
          Generated includes battery discharge
        </AppText>
      </Column>
      {hasFigures(report) ? (
        <EnergyChart report={report} previousName={previousName} />
      ) : (
        <NoFiguresMessage />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACE.xl },
});
