import { getGatewayResult, isReadingAfter } from '@mastwatch/functions/domain/commands/results';
import { SECOND_MS } from '@mastwatch/functions/domain/time';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Metric, MetricRow } from '../../components/display/Metric';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { listLiveMetrics, listResultMetrics } from '../../helpers/commands/stateMetrics';
import { formatAge } from '../../helpers/formatTimes';
import { joinDetails } from '../../helpers/text';
import { useClock } from '../../hooks/useClock';

/** The first of metrics is the state that the command changes, and takes stateColor. */
function MetricsCard({ caption, metrics, stateColor }) {
  const { nowMs } = useClock();
  return (
    <Card gap="sm">
      <AppText variant="caption" color="textMuted">
        {caption}
      </AppText>
      <MetricRow>
        {metrics.map(({ label, value, unit, reading }, index) =>
          reading?.isStale ? (
            <Metric
              key={label}
              label={joinDetails(label, formatAge(reading.ts, nowMs))}
              value={value}
              unit={unit}
              color="textMuted"
            />
          ) : (
            <Metric
              key={label}
              label={label}
              value={value}
              unit={unit}
              color={index === 0 ? stateColor : undefined}
            />
          ),
        )}
      </MetricRow>
    </Card>
  );
}

/** The live state of target, {action, asset, plant}, with the age of its oldest fresh reading. */
export function LiveStateCard({ target }) {
  const { nowMs } = useClock(SECOND_MS);
  const metrics = listLiveMetrics(target);
  const freshTimesMs = metrics.flatMap(({ reading }) =>
    reading && !reading.isStale ? [reading.ts] : [],
  );
  const caption =
    freshTimesMs.length > 0
      ? `At the site ${formatAge(Math.min(...freshTimesMs), nowMs)}`
      : 'No recent readings from the site';
  return <MetricsCard caption={caption} metrics={metrics} />;
}

function WaitingCard() {
  return (
    <Card>
      <Row>
        <Icon name="timer-sand" color="textMuted" />
        <Column gap="xxs" isFlexible>
          <AppText variant="bodyStrong">Waiting for readings</AppText>
          <AppText variant="caption" color="textMuted">
            No reading has confirmed this result yet.
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** The readings of target, {action, asset, plant, lastSeenAt}, that are newer than command's result. */
export function ResultStateCard({ command, target, comparison }) {
  const result = getGatewayResult(command);
  const metrics = listResultMetrics(target, (reading) =>
    isReadingAfter(reading, target.lastSeenAt, result.receivedAt),
  );
  if (comparison === 'waiting' || metrics.every(({ reading }) => !reading)) return <WaitingCard />;
  return (
    <MetricsCard
      caption="Live readings after the command"
      metrics={metrics}
      stateColor={comparison === 'disagrees' ? 'major' : undefined}
    />
  );
}
