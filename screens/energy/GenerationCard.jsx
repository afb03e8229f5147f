import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { MetricRow } from '../../components/display/Metric';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { listBars } from '../../helpers/energy/bars';
import { formatEnergy, hasFigures } from '../../helpers/energy/figures';
import { formatQuantity } from '../../helpers/formatNumbers';
import { useToday } from '../../hooks/energy/useToday';
import { useOrganisation } from '../../hooks/useSession';
import { SPACE } from '../../theme/tokens';
import { ChartLegend } from './ChartLegend';
import { ComparedMetric } from './ComparedMetric';
import { EnergyChart } from './EnergyChart';

function getLegendNote(bar) {
  if (!bar) return 'Touch a bar to read it';
  if (!bar.totals) return 'No data';
  return `${formatQuantity(formatEnergy(bar.totals.generatedKwh))} generated`;
}

function ChartWithLegend({ report, previousName }) {
  const { timeZone } = useOrganisation();
  const today = useToday();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const bars = useMemo(() => listBars(report, { timeZone, today }), [report, timeZone, today]);
  const selectedBar = bars[selectedIndex];
  const { totals, previousTotals } = selectedBar ?? report;

  return (
    <>
      <EnergyChart
        bars={bars}
        totals={report.totals}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText variant="captionStrong" color={selectedBar ? 'accentText' : 'text'}>
          {selectedBar?.label ?? (report.isPartialComparison ? 'So far' : 'In total')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {getLegendNote(selectedBar)}
        </AppText>
      </Row>
      <ChartLegend totals={totals} previousTotals={previousTotals} previousName={previousName} />
    </>
  );
}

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
  const metricProps = { report, previousName, formatValue: formatEnergy, variant: 'value' };
  const comparedPart = report.isPartialComparison ? 'the same part of the' : 'the';
  return (
    <Card>
      <MetricRow>
        <ComparedMetric {...metricProps} label="Generated" field="generatedKwh" />
        <ComparedMetric {...metricProps} label="Consumed" field="consumedKwh" />
      </MetricRow>
      {hasFigures(report) ? (
        <>
          <AppText variant="small" color="textMuted">
            {`Generated includes battery discharge. Compared with ${comparedPart} ${previousName}.`}
          </AppText>
          <ChartWithLegend report={report} previousName={previousName} />
        </>
      ) : (
        <NoFiguresMessage />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACE.xl },
});
