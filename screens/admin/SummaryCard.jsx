import { AppText } from '../../components/display/AppText';
import { IconTile } from '../../components/display/IconTile';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';

export const SUMMARY_ICON_SIZE = 48;

/** A card that states one thing: an icon or leading, a title and a sentence, above children. */
export function SummaryCard({ icon, color, leading, title, message, children }) {
  return (
    <Card gap="lg">
      <Row>
        {leading ?? <IconTile icon={icon} color={color} size={SUMMARY_ICON_SIZE} isRound />}
        <Column gap="xxs" isFlexible>
          <AppText role="heading" aria-live="polite" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
