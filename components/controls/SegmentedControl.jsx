import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../display/AppText';
import { useControlFill } from './controlFill';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'surfaceRaised', text: 'text' },
};

/** Chooses one of a few options, [{value, label}]. kind is secondary below another such control. */
export function SegmentedControl({ kind = 'primary', options, value, onChange }) {
  const colors = useColors();
  const { fill, text } = KINDS[kind];
  const widthStyle = useIsCompact() ? styles.labelWidth : styles.equalWidth;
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
            style={[styles.target, widthStyle]}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors[fill] }]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? text : 'textMuted'}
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
  target: { minHeight: TOUCH_TARGET_SIZE, padding: SPACE.xs },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1 },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
