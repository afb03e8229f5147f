import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useColors } from '../../hooks/useColors';
import { MOTION_DURATION_MS, RADIUS } from '../../theme/tokens';
import { Icon } from '../display/Icon';
import { ListRow } from '../layout/ListRow';

const CHECK_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'check-circle', unchecked: 'circle-outline' },
};

function SwitchGraphic({ isOn }) {
  const colors = useColors();
  const thumbStyle = {
    backgroundColor: isOn ? colors.onAccent : colors.textMuted,
    transform: [{ translateX: isOn ? 18 : 0 }],
    transitionProperty: 'transform',
    transitionDuration: MOTION_DURATION_MS,
  };
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.surfaceRaised }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A ListRow that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchGraphic isOn={isOn} />}
    />
  );
}

export function CheckMark({ role = 'checkbox', isChecked }) {
  return (
    <Icon
      name={CHECK_ICONS[role][isChecked ? 'checked' : 'unchecked']}
      color={isChecked ? 'accentText' : 'textMuted'}
      size={24}
    />
  );
}

/** A ListRow that is a checkbox, or with role="radio" one of several exclusive options. */
export function CheckRow({ role = 'checkbox', isChecked, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<CheckMark role={role} isChecked={isChecked} />}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 46, height: 28, padding: 4, borderRadius: RADIUS.pill },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.pill },
});
