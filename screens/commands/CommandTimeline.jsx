import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { listTimelineSteps } from '../../helpers/commands/timeline';
import { formatTime } from '../../helpers/formatTimes';
import { useColors } from '../../hooks/useColors';
import { useOrganisation } from '../../hooks/useSession';
import { applyOpacity, RADIUS, SPACE } from '../../theme/tokens';

const MARKER_SIZE = 26;
const CONNECTOR_OPACITY = 0.5;

function StepMarker({ step, nextStep }) {
  const colors = useColors();
  const getConnectorColor = ({ color = 'offline' }) =>
    applyOpacity(colors[color], CONNECTOR_OPACITY);
  return (
    <View style={styles.markerColumn}>
      {step.icon ? (
        <View style={[styles.marker, { backgroundColor: colors[step.color] }]}>
          <Icon name={step.icon} color="surface" size={17} />
        </View>
      ) : (
        <View
          style={[styles.marker, styles.upcomingMarker, { borderColor: getConnectorColor(step) }]}
        />
      )}
      {nextStep ? (
        <View style={[styles.connector, { backgroundColor: getConnectorColor(nextStep) }]} />
      ) : null}
    </View>
  );
}

function TimelineStep({ step, nextStep }) {
  const { timeZone } = useOrganisation();
  const isReached = step.timeMs !== undefined;
  return (
    <Row accessible align="stretch">
      <StepMarker step={step} nextStep={nextStep} />
      <View style={[styles.texts, nextStep && styles.spacedTexts]}>
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="bodyStrong" color={isReached ? 'text' : 'textMuted'}>
            {step.label}
          </AppText>
          {isReached ? (
            <AppText variant="caption" color="textMuted" style={styles.time}>
              {formatTime(step.timeMs, timeZone, 'HH:mm:ss')}
            </AppText>
          ) : null}
        </Row>
        {isReached ? (
          <AppText variant="caption" color="textMuted">
            {step.detail}
          </AppText>
        ) : null}
      </View>
    </Row>
  );
}

export function CommandTimeline({ command }) {
  const steps = listTimelineSteps(command);
  return (
    <Card>
      <View>
        {steps.map((step, index) => (
          <TimelineStep key={step.label} step={step} nextStep={steps[index + 1]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  markerColumn: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  upcomingMarker: { borderWidth: 2 },
  connector: { flex: 1, width: 2, minHeight: SPACE.lg },
  texts: { flex: 1, paddingTop: SPACE.xxs },
  spacedTexts: { paddingBottom: SPACE.md },
  time: { fontVariant: ['tabular-nums'] },
});
