import { ENERGY_SOURCES } from '@mastwatch/functions/domain/energy/series';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Dot } from '../../components/display/Dot';
import { Metric, MetricRow } from '../../components/display/Metric';
import { Card, CardHeader } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { Skeleton } from '../../components/states/Skeleton';
import {
  describeTotals,
  formatEnergy,
  getSourceFill,
  SOURCE_LABELS,
} from '../../helpers/energy/figures';
import { TODAY_PERIOD } from '../../helpers/energy/periods';
import { ALL_SITES_SCOPE } from '../../helpers/energy/scopes';
import { formatDate, formatTime } from '../../helpers/formatTimes';
import { useEnergyReport } from '../../hooks/energy/useEnergyReport';
import { useEnergySelection } from '../../hooks/energy/useEnergySelection';
import { useToday } from '../../hooks/useClock';
import { useColors } from '../../hooks/useColors';
import { useIsOffline } from '../../hooks/useConnection';
import { useOrganisation } from '../../hooks/useSession';
import { RADIUS } from '../../theme/tokens';

const SKELETON_HEIGHTS = [168];

function SourceShares({ totals }) {
  const colors = useColors();
  const sources = ENERGY_SOURCES.filter((source) => totals?.generatedKwhBySource[source] > 0);
  const getShareStyle = (source) => ({
    flex: (100 * totals.generatedKwhBySource[source]) / totals.generatedKwh,
    backgroundColor: colors[getSourceFill(source)],
  });
  return (
    <>
      <Row
        gap="xxs"
        align="stretch"
        style={[styles.bar, sources.length === 0 && { backgroundColor: colors.surfaceRaised }]}
      >
        {sources.map((source) => (
          <View key={source} style={getShareStyle(source)} />
        ))}
      </Row>
      <Row justify="space-between" gap="xs" isWrapping>
        {ENERGY_SOURCES.map((source) => (
          <Row key={source} gap="xs">
            <Dot color={getSourceFill(source)} size={8} />
            <AppText variant="caption" color="textMuted">
              {SOURCE_LABELS[source]}
            </AppText>
          </Row>
        ))}
      </Row>
    </>
  );
}

function getFreshnessText({ data, error }, timeZone) {
  if (data) return `As of ${formatTime(data.computedAt, timeZone)}`;
  return error ? 'Couldn’t load' : 'Not saved';
}

/** Home's summary of today's energy at all sites. A failed load is retried every minute. */
export function EnergyTodayCard({ onPress }) {
  const isOffline = useIsOffline();
  const { timeZone } = useOrganisation();
  const selection = useEnergySelection(ALL_SITES_SCOPE, TODAY_PERIOD);
  const query = useEnergyReport(selection);
  const date = selection.range.startDate;
  const title = date === useToday() ? 'Energy today' : `Energy on ${formatDate(date, 'D MMM')}`;
  const totals = query.data?.totals;

  if (!query.hasData && !query.error && !isOffline) return <Skeleton heights={SKELETON_HEIGHTS} />;
  return (
    <Card aria-label={`${title}. ${describeTotals(totals)}`} onPress={onPress}>
      <CardHeader title={title} hasChevron>
        <AppText variant="caption" color="textMuted">
          {getFreshnessText(query, timeZone)}
        </AppText>
      </CardHeader>
      <MetricRow>
        <Metric label="Generated" variant="value" {...formatEnergy(totals?.generatedKwh)} />
        <Metric label="Consumed" variant="value" {...formatEnergy(totals?.consumedKwh)} />
      </MetricRow>
      <SourceShares totals={totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
});
