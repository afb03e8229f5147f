import { Row } from '../layout/Stack';
import { Badge } from './Badge';

/** Wraps badges, a list of Badge props, over as many lines as they need. */
export function BadgeRow({ badges }) {
  if (badges.length === 0) return null;
  return (
    <Row gap="xs" isWrapping>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}
