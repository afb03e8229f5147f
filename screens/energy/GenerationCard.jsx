import { MetricRow } from '../../components/display/Metric';
import { Card } from '../../components/layout/Card';
import { formatEnergy, getEnergyUnit } from '../../helpers/energy/figures';
import { ComparedMetric } from './ComparedMetric';
import { EnergyChart } from './EnergyChart';

/** Generated against consumed energy: the totals, the chart and its legend. */
export function GenerationCard({ report, previousName }) {
  const energyUnit = getEnergyUnit(report.totals.generatedKwh);
  const formatValue = (kwh) => formatEnergy(kwh, energyUnit);
  const metricProps = { report, previousName, formatValue, isLarge: true };
  return (
    <Card>
      <MetricRow>
        <ComparedMetric {...metricProps} label="Generated" field="generatedKwh" />
        <ComparedMetric {...metricProps} label="Consumed" field="consumedKwh" />
      </MetricRow>
      <EnergyChart report={report} previousName={previousName} />
    </Card>
  );
}
