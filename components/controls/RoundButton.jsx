import { StyleSheet, View } from 'react-native';
import { Badge, IconButton } from 'react-native-paper';
import { useColors } from '../../hooks/useColors';
import {
  applyOpacity,
  DISABLED_OPACITY,
  FONTS,
  RADIUS,
  TOUCH_TARGET_SIZE,
} from '../../theme/tokens';

const MAX_BADGE_COUNT = 99;

const KINDS = {
  plain: { fill: 'surfaceRaised', icon: 'text' },
  primary: { fill: 'accent', icon: 'onAccent' },
  overlay: { fill: 'background', icon: 'text' },
  hero: { fill: 'heroControl', icon: 'onHero' },
};

/** A round icon button. label is its accessible name; kind is a key of KINDS. */
export function RoundButton({
  icon,
  label,
  kind = 'plain',
  badgeCount = 0,
  onPress,
  isDisabled = false,
}) {
  const colors = useColors();
  const backgroundColor = isDisabled
    ? applyOpacity(colors.surfaceRaised, DISABLED_OPACITY)
    : colors[KINDS[kind].fill];
  return (
    <View>
      <IconButton
        icon={icon}
        size={22}
        accessibilityLabel={label}
        disabled={isDisabled}
        onPress={() => onPress()}
        iconColor={colors[KINDS[kind].icon]}
        style={[styles.button, { backgroundColor }]}
      />
      {badgeCount > 0 ? (
        <Badge
          aria-hidden
          size={20}
          maxFontSizeMultiplier={1}
          style={[styles.badge, { color: colors.background }]}
        >
          {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
        </Badge>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: 0,
    borderRadius: RADIUS.pill,
  },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    paddingHorizontal: 5,
    fontFamily: FONTS.bold,
    fontSize: 12,
    pointerEvents: 'none',
  },
});
