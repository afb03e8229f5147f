import { ALARM_TYPES } from '@mastwatch/functions/domain/alarms/alarmTypes';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { Card } from '../../components/layout/Card';
import { CardGrid } from '../../components/layout/CardGrid';
import { Row } from '../../components/layout/Stack';
import { formatNumber } from '../../helpers/formatNumbers';
import { useOpenSiteList } from '../../hooks/sites/useOpenSiteList';
import { useIsCompact } from '../../hooks/useIsCompact';

function ProblemCard({ alarmType, count, caption, icon, color }) {
  const openSiteList = useOpenSiteList();
  const isCompact = useIsCompact();
  const { label } = ALARM_TYPES[alarmType];
  return (
    <Card
      gap="sm"
      aria-label={`${label}: ${formatNumber(count)}`}
      onPress={() => openSiteList({ alarmType })}
      style={styles.card}
    >
      <Row gap="xs" justify="space-between" isWrapping>
        <IconTile icon={icon} color={color} />
        <AppText variant="value">{formatNumber(count)}</AppText>
      </Row>
      <View>
        <AppText variant="bodyStrong">{label}</AppText>
        {isCompact ? null : (
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        )}
      </View>
    </Card>
  );
}

export function ProblemCards({ summary }) {
  return (
    <CardGrid>
      <ProblemCard
        alarmType="low_fuel"
        count={summary.lowFuelCount}
        caption="Generators to refuel"
        icon="gas-station-outline"
        color="generator"
      />
      <ProblemCard
        alarmType="low_soh"
        count={summary.lowHealthCount}
        caption="Batteries to check"
        icon="battery-heart-variant"
        color="battery"
      />
    </CardGrid>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
