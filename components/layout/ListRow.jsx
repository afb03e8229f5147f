import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';

/** A row of a ListSection: [icon or leading] title and subtitle [value] [trailing or chevron]. */
export function ListRow({
  icon,
  iconColor = 'accentText',
  leading,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible {...containerProps} onPress={onPress} style={styles.row}>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <AppText variant={subtitle ? 'bodyStrong' : 'body'} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value === undefined ? null : (
        <AppText color="textMuted" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron ? <Icon name="chevron-right" color="textMuted" style={styles.chevron} /> : null}
    </Container>
  );
}

/** A row of a ListSection with a muted label and a bright value. */
export function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="textMuted" style={styles.value}>
        {label}
      </AppText>
      <AppText align="right" selectable style={styles.texts}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 50,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  chevron: { marginLeft: -SPACE.sm, marginRight: -SPACE.xs },
});
