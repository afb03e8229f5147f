import { ROLE_LABELS } from '@mastwatch/functions/domain/permissions';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/layout/Card';
import { Column, Row } from '../../components/layout/Stack';
import { Avatar } from './Avatar';

export function PersonCard({ member, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <Row>
        <Avatar name={member.displayName} isProminent />
        <Column gap="xxs" isFlexible>
          <AppText variant="heading">{member.displayName}</AppText>
          <AppText variant="caption" color="textMuted">
            {member.email}
          </AppText>
          <AppText variant="captionStrong" color="accentText">
            {ROLE_LABELS[member.role]}
          </AppText>
        </Column>
        {cardProps.onPress ? <Icon name="chevron-right" color="textMuted" /> : null}
      </Row>
    </Card>
  );
}
