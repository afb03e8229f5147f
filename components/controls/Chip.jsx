import { ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { RADIUS, SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { useControlFill } from './controlFill';
import { Touchable } from './Touchable';

/** A pill for a filter or a choice. fill names the colour token that it has while not selected. */
export function Chip({
  label,
  icon,
  leading,
  hasMenu = false,
  isSelected = false,
  fill,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const defaultFill = useControlFill();
  const color = isSelected ? 'onAccent' : 'text';
  const backgroundColor = isSelected ? colors.accent : (colors[fill] ?? defaultFill);
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon ? <Icon name={icon} color={color} size={18} /> : leading}
        {label ? (
          <AppText
            variant="bodyStrong"
            color={color}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.label}
          >
            {label}
          </AppText>
        ) : null}
        {hasMenu ? (
          <Icon name="chevron-down" color={color} size={17} style={styles.chevron} />
        ) : null}
      </View>
    </Touchable>
  );
}

/** One line of chips, which scrolls sideways to the screen's edges. */
export function ChipBar({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, maxWidth: 240, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontSize: 13.5 },
  chevron: { marginHorizontal: -SPACE.xxs },
  bar: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -SPACE.xs },
  barContent: { flexGrow: 1, gap: SPACE.sm, paddingHorizontal: SPACE.lg },
});
