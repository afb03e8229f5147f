import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RoundButton } from '../../components/controls/RoundButton';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { Column } from '../../components/layout/Stack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { SEVERITY_SYMBOLS } from '../../theme/symbols';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACE } from '../../theme/tokens';

/** A dismissible card over the top of the screen, announced to screen readers. */
export function AlertBanner({
  severity,
  icon = SEVERITY_SYMBOLS[severity].icon,
  title,
  message,
  onPress,
  onDismiss,
}) {
  const colors = useColors();
  const { top, left, right } = useSafeAreaInsets();
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors[severity],
    boxShadow: `0 8px 24px ${colors.shadow}`,
  };

  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.positioner, { top, left, right }]}>
      <Animated.View
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={[styles.banner, colorStyle]}
      >
        <Touchable onPress={onPress} style={styles.content}>
          <IconTile icon={icon} color={severity} />
          <Column gap="xxs" isFlexible>
            <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {title}
            </AppText>
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {message}
            </AppText>
          </Column>
        </Touchable>
        <RoundButton icon="close" label="Dismiss alert" onPress={onDismiss} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  positioner: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    paddingTop: SPACE.xxs,
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingRight: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
});
