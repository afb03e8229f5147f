import { SETPOINT_RANGE_C } from '@mastwatch/functions/domain/commands/actions';
import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { RoundButton } from '../../components/controls/RoundButton';
import { AppText } from '../../components/display/AppText';
import { Metric } from '../../components/display/Metric';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Stack';
import { useColors } from '../../hooks/useColors';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';

export function SetpointCard({ setpointC, onChange, isDisabled }) {
  const colors = useColors();
  const { min, max } = SETPOINT_RANGE_C;
  return (
    <Card gap="xs">
      <Row>
        <RoundButton
          icon="minus"
          label="One degree cooler"
          isDisabled={isDisabled || setpointC <= min}
          onPress={() => onChange(setpointC - 1)}
        />
        <Metric
          label="New setpoint"
          value={String(setpointC)}
          unit="°C"
          variant="value"
          align="center"
        />
        <RoundButton
          icon="plus"
          label="One degree warmer"
          isDisabled={isDisabled || setpointC >= max}
          onPress={() => onChange(setpointC + 1)}
        />
      </Row>
      <Row gap="sm">
        <AppText variant="caption" color="textMuted">{`${min}°`}</AppText>
        <Slider
          accessibilityLabel="Setpoint in degrees Celsius"
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={setpointC}
          onValueChange={onChange}
          disabled={isDisabled}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.surfaceRaised}
          thumbTintColor={colors.accentStrong}
          style={styles.slider}
        />
        <AppText variant="caption" color="textMuted">{`${max}°`}</AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET_SIZE },
});
