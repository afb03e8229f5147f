import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/tokens';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../display/AppText';
import { Row } from './Stack';

/** A heading between cards. action holds TextButton's props; isMuted is the style of Settings. */
export function SectionTitle({ title, action, isMuted }) {
  return (
    <Row style={styles.row}>
      <AppText
        role="heading"
        variant={isMuted ? 'captionStrong' : 'heading'}
        color={isMuted ? 'textMuted' : 'text'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action ? <TextButton {...action} style={styles.action} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACE.sm, paddingHorizontal: SPACE.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -SPACE.md, flexShrink: 1 },
});
