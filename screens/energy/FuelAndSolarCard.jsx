import { Metric, MetricRow } from '../../components/display/Metric';
import { Ring } from '../../components/display/Ring';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { formatFuel, formatRunHours } from '../../helpers/energy/figures';
import { formatNumber } from '../../helpers/formatNumbers';
import { useIsCompact } from '../../hooks/useIsCompact';
import { ComparedMetric } from './ComparedMetric';

export function FuelAndSolarCard({ report, previousName }) {
  const isCompact = useIsCompact();
  const { renewablePct } = report.totals;
  const metricProps = { report, previousName };
  return (
    <Card>
      <Row gap="lg">
        {isCompact ? null : (
          <Ring
            size={60}
            thickness={9}
            segments={[{ percent: renewablePct ?? 0, color: 'solarFill' }]}
          />
        )}
        <Column isFlexible>
          <MetricRow>
            <Metric label="Renewable" value={formatNumber(renewablePct, 1)} unit="%" />

            <ComparedMetric
              {...metricProps}
              label="Run hours"
              field="runHours"
              formatValue={formatRunHours}
            />
            <ComparedMetric
              {...metricProps}
              label="Fuel used"
              field="fuelLitres"
              formatValue={formatFuel}
            />
          </MetricRow>
        </Column>
      </Row>
    </Card>
  );
}
