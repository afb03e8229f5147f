import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { ErrorText } from '../../components/display/ErrorText';
import { IconTile } from '../../components/display/IconTile';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { describeAccess } from '../../helpers/accounts/access';
import { buildInvitationMessage, formatExpiryTime } from '../../helpers/accounts/invitations';
import { useAction } from '../../hooks/useAction';
import { useGroups } from '../../hooks/useFleet';
import { useServices } from '../../hooks/useServices';
import { useOrganisation } from '../../hooks/useSession';
import { SPACE } from '../../theme/tokens';

/** Shows a new invitation's code, which the server cannot give again. */
export function InvitationCodeView({ invitation }) {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const groups = useGroups();
  const { sharing } = useServices();
  const shareAction = useAction(() =>
    sharing.shareText(buildInvitationMessage(invitation, organisation)),
  );
  const copyAction = useAction(() => sharing.copyText(invitation.code), {
    successMessage: 'Code copied',
  });

  const footer = (
    <>
      <ErrorText message={shareAction.errorMessage ?? copyAction.errorMessage} />
      <Button icon="share-variant-outline" label="Share invitation" onPress={shareAction.run} />
      <Button kind="secondary" label="Done" onPress={navigation.goBack} />
    </>
  );

  return (
    <Screen kind="close" title="Invitation ready" footer={footer}>
      <Card gap="sm" style={styles.card}>
        <IconTile icon="ticket-confirmation-outline" size={64} isRound />
        <AppText variant="value" align="center" selectable>
          {invitation.code}
        </AppText>
        <AppText color="textMuted" align="center">
          Pass this code on now. It won’t be shown again, and it works once.
        </AppText>
        <TextButton icon="content-copy" label="Copy code" onPress={copyAction.run} />
      </Card>
      <ListSection>
        <DetailRow label="Only for" value={invitation.email} />
        <DetailRow label="Role" value={describeAccess(invitation, groups)} />
        <DetailRow
          label="Expires"
          value={formatExpiryTime(invitation.expiresAt, organisation.timeZone)}
        />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACE.xl, paddingBottom: SPACE.sm },
});
