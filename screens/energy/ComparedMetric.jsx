import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Metric } from '../../components/display/Metric';
import { Row } from '../../components/layout/Stack';
import { describeChange } from '../../helpers/energy/figures';
import { SPACE } from '../../theme/tokens';

const DIRECTIONS = {
  up: { icon: 'arrow-up', label: 'Up' },
  down: { icon: 'arrow-down', label: 'Down' },
  level: { icon: 'equal', label: 'Changed' },
};

/** One field of report's totals, with its change on the previous period. */
export function ComparedMetric({
  report,
  field,
  formatValue,
  previousName,
  isLarge,
  ...metricProps
}) {
  const value = report.totals[field];
  const change = describeChange(value, report.previousTotals[field]);
  return (
    <View style={[styles.metric, isLarge && styles.largeMetric]}>
      <Metric variant={isLarge ? 'value' : 'valueSmall'} {...metricProps} {...formatValue(value)} />
      {change ? (
        <Row
          accessible
          aria-label={`${DIRECTIONS[change.direction].label} ${change.text} on the ${previousName}`}
          gap="xxs"
          align="flex-start"
        >
          <Icon
            name={DIRECTIONS[change.direction].icon}
            size={14}
            color="textMuted"
            style={styles.arrow}
          />
          <AppText variant="caption" color="textMuted" style={styles.change}>
            {isLarge ? `${change.text} on ${previousName}` : change.text}
          </AppText>
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  metric: { flexGrow: 1, alignSelf: 'flex-start' },
  largeMetric: { flexBasis: '45%' },
  arrow: { marginTop: SPACE.xxs, marginLeft: -SPACE.xxs },
  change: { flexShrink: 1 },
});
