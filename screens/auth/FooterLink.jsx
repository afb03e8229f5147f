import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Row } from '../../components/layout/Stack';

/** A question followed by the button that answers it. */
export function FooterLink({ question, ...buttonProps }) {
  return (
    <Row gap="xs" justify="center" isWrapping>
      <AppText color="textMuted">{question}</AppText>
      <TextButton {...buttonProps} />
    </Row>
  );
}
