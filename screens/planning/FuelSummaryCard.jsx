import { AppText } from '../../components/display/AppText';
import { Metric, MetricRow } from '../../components/display/Metric';
import { Card } from '../../components/layout/Card';
import { formatNumber } from '../../helpers/formatNumbers';
import {
  countUrgentGenerators,
  sumLitresToFill,
  URGENT_DAY_COUNT,
} from '../../helpers/planning/planRows';
import { useOrganisation } from '../../hooks/useSession';

export function FuelSummaryCard({ rows }) {
  const organisation = useOrganisation();
  const urgentCount = countUrgentGenerators(rows, organisation);
  return (
    <Card gap="sm">
      <MetricRow>
        <Metric
          variant="value"
          label="To fill"
          value={formatNumber(sumLitresToFill(rows))}
          unit="L"
        />
        <Metric variant="value" label="Generators" value={formatNumber(rows.length)} />
        <Metric
          variant="value"
          label="Urgent"
          value={formatNumber(urgentCount)}
          color={urgentCount > 0 ? 'critical' : 'text'}
        />
      </MetricRow>
      <AppText variant="caption" color="textMuted">
        {`Based on the last 7 days’ use. Urgent means empty within ${URGENT_DAY_COUNT} days, or under ${organisation.lowFuelPct}% now.`}
      </AppText>
    </Card>
  );
}
