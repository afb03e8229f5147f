import { StyleSheet } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { BadgeRow } from '../../components/display/BadgeRow';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { listAlarmBadges } from '../../helpers/sites/siteAlarms';
import {
  formatPowerDuration,
  formatPowerSentence,
  isOnBattery,
} from '../../helpers/sites/sitePower';
import { StartGeneratorButtons } from '../commands/StartGeneratorButtons';
import { PowerFlowDiagram } from './PowerFlowDiagram';

/** state is from useSiteState, and flow from buildPowerFlow. */
export function PowerFlowCard({ site, state, flow }) {
  const { nowMs } = state.plant;
  const durationText = formatPowerDuration(site, state.readings, nowMs);
  const badges = listAlarmBadges(state.alarms.filter((alarm) => alarm.assetId !== null));
  return (
    <Card>
      <Column gap="sm">
        <Row gap="xxs" align="baseline" justify="space-between" isWrapping>
          <AppText role="heading" variant="heading" style={styles.sentence}>
            {formatPowerSentence(site, nowMs)}
          </AppText>
          {durationText ? (
            <AppText variant="caption" color="textMuted">
              {durationText}
            </AppText>
          ) : null}
        </Row>
        <BadgeRow badges={badges} />
      </Column>
      <PowerFlowDiagram flow={flow} isLive={state.isLive} />
      {isOnBattery(site) ? <StartGeneratorButtons site={site} plant={state.plant} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  sentence: { flexShrink: 1 },
});
