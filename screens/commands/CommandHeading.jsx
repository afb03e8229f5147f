import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { Column } from '../../components/layout/Stack';
import { useColors } from '../../hooks/useColors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { applyOpacity, RADIUS, SPACE } from '../../theme/tokens';

export const HEADING_GRAPHIC_SIZE = 112;
const OUTER_RING_WIDTH = 11;
const OUTER_RING_OPACITY = 0.06;

export function HeadingIcon({ icon, color }) {
  const backgroundColor = applyOpacity(useColors()[color], OUTER_RING_OPACITY);
  return (
    <View style={[styles.outerRing, { backgroundColor }]}>
      <IconTile
        icon={icon}
        color={color}
        size={HEADING_GRAPHIC_SIZE - 2 * OUTER_RING_WIDTH}
        isRound
      />
    </View>
  );
}

/** An optional graphic above a centred title, then message or children. */
export function CommandHeading({ graphic, title, message, children }) {
  const isCompact = useIsCompact();
  return (
    <Column gap="xxs" style={styles.heading}>
      {graphic ? <View style={styles.graphic}>{graphic}</View> : null}
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={isCompact && styles.compactTitle}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.xs },
  compactTitle: { fontSize: 24, lineHeight: 31 },
  message: { paddingHorizontal: SPACE.sm },
  graphic: { alignSelf: 'center', marginBottom: SPACE.sm },
  outerRing: { padding: OUTER_RING_WIDTH, borderRadius: RADIUS.pill },
});
