import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../display/AppText';
import { useControlFill } from './controlFill';
import { Touchable } from './Touchable';

/** Chooses one of a few options, [{value, label}]. */
export function SegmentedControl({ options, value, onChange }) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: useControlFill() }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onAccent' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill },
  target: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: SPACE.xs },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
