import { StyleSheet, View } from 'react-native';
import { useColors } from '../../hooks/useColors';
import { applyOpacity, RADIUS, SPACE, TINT_OPACITY } from '../../theme/tokens';
import { TextButton } from '../controls/TextButton';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted card for a warning or an explanation, with an optional action. */
export function Notice({
  icon = 'alert',
  color = 'major',
  title,
  message,
  actionLabel,
  onAction,
  isActionDisabled,
  children,
}) {
  const colors = useColors();
  const tintStyle = {
    backgroundColor: applyOpacity(colors[color], TINT_OPACITY.text),
    borderColor: applyOpacity(colors[color], TINT_OPACITY.icon),
  };
  return (
    <View style={[styles.notice, { backgroundColor: colors.surface }]}>
      <View style={[StyleSheet.absoluteFill, styles.tint, tintStyle]} />
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title ? <AppText variant="button">{title}</AppText> : null}
        {message ? <AppText>{message}</AppText> : null}
        {children}
        {actionLabel ? (
          <TextButton
            label={actionLabel}
            onPress={onAction}
            isDisabled={isActionDisabled}
            style={styles.action}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg, borderRadius: RADIUS.card },
  tint: { borderWidth: 1, borderRadius: RADIUS.card },
  content: { flex: 1, gap: SPACE.xxs },
  action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -SPACE.md },
});
