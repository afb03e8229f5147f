import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { RoundButton } from '../controls/RoundButton';
import { AppText } from '../display/AppText';
import { Row } from './Stack';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

const MAX_SHORT_TITLE_LENGTH = 32;

/** A long name is set smaller, because its end often tells two sites apart. */
function getTitleVariant(title) {
  return title.length > MAX_SHORT_TITLE_LENGTH ? 'bodyStrong' : 'subtitle';
}

/** kind is back, close, or tab for a large title without a button. */
export function ScreenHeader({ kind = 'back', title, subtitle, actions, onBack }) {
  const navigation = useNavigation();
  const isTab = kind === 'tab';
  return (
    <Row style={styles.header}>
      {isTab ? null : (
        <RoundButton {...LEADING_BUTTONS[kind]} onPress={onBack ?? (() => navigation.goBack())} />
      )}
      <View style={[styles.titles, isTab && styles.tabTitles]}>
        <AppText
          role="heading"
          variant={isTab ? 'title' : getTitleVariant(title)}
          numberOfLines={3}
          style={styles.title}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant={isTab ? 'body' : 'caption'} color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions ? <Row gap="sm">{actions}</Row> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  titles: { flex: 1 },
  tabTitles: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  title: { flexShrink: 1 },
});
