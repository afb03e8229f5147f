import { StyleSheet, View } from 'react-native';
import { formatQuantity, MISSING_VALUE } from '../../helpers/formatNumbers';
import { SPACE } from '../../theme/tokens';
import { AppText } from './AppText';

/** A bright number with a quiet unit. value is formatted text. */
export function Quantity({ value, unit, variant = 'valueSmall', color = 'text', ...textProps }) {
  const isMissing = value === MISSING_VALUE;
  return (
    <AppText variant={variant} color={isMissing ? 'textMuted' : color} {...textProps}>
      {value}
      {unit && !isMissing ? (
        <AppText variant="caption" color="textMuted" style={styles.unit}>{`\u00A0${unit}`}</AppText>
      ) : null}
    </AppText>
  );
}

/** A labelled quantity, which a screen reader announces as one item. */
export function Metric({ label, value, unit, variant, color, align }) {
  return (
    <View
      accessible
      aria-label={`${label}: ${formatQuantity({ value, unit })}`}
      style={styles.metric}
    >
      <AppText variant="caption" color="textMuted" align={align}>
        {label}
      </AppText>
      <Quantity value={value} unit={unit} variant={variant} color={color} align={align} />
    </View>
  );
}

/** Spreads metrics across the width, and wraps them when they do not fit. */
export function MetricRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
  metric: { flexGrow: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
