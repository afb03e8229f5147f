import { updateUserSchema } from '@mastwatch/functions/domain/schemas/user';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../components/display/Notice';
import { FormScreen } from '../../components/layout/FormScreen';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { Screen } from '../../components/layout/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import { getAccessValues, isLastAdmin } from '../../helpers/accounts/access';
import { useAccessForm } from '../../hooks/accounts/useAccessForm';
import { useTeam } from '../../hooks/accounts/useTeam';
import { useCallable } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';
import { useGroups } from '../../hooks/useFleet';
import { useMember } from '../../hooks/useSession';
import { AccessFields } from './AccessFields';
import { LinkRow } from './LinkRow';
import { PersonCard } from './PersonCard';

const TITLE = 'Edit user';

function ActivityRow({ user }) {
  return (
    <LinkRow
      icon="history"
      title="See activity"
      routeName="AuditLog"
      params={{ userId: user.id }}
    />
  );
}

function RemoveUserRow({ user, isSelf, onRemoved }) {
  const removeUser = useCallable('removeUser');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="account-remove-outline"
        iconColor="critical"
        title={isSelf ? 'Leave organisation' : 'Remove from organisation'}
        titleColor="critical"
        hasChevron={false}
        isDisabled={useIsOffline()}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <ConfirmSheet
          title={isSelf ? 'Leave this organisation?' : `Remove ${user.displayName}?`}
          message={`Access ends at once, and invitations that ${isSelf ? 'you' : 'they'} made are revoked. Past commands and notes stay. Coming back takes a new invitation.`}
          confirmLabel={isSelf ? 'Leave' : 'Remove user'}
          isDestructive
          onConfirm={() => removeUser({ userId: user.id })}
          successMessage={isSelf ? null : 'User removed'}
          onSuccess={onRemoved}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}

function UserForm({ user }) {
  const navigation = useNavigation();
  const isSelf = useMember().id === user.id;
  const form = useAccessForm({
    functionName: 'updateUser',
    schema: updateUserSchema,
    defaultValues: { userId: user.id, ...getAccessValues(user, useGroups()) },
    successMessage: 'Access saved',
    onSuccess: closeScreen,
  });
  const role = useWatch({ control: form.control, name: 'role' });

  // The navigator has already closed this screen for an Administrator who gave up that role.
  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  function handleRemoved() {
    form.allowLeaving();
    closeScreen();
  }

  return (
    <FormScreen form={form} title={TITLE} submitLabel="Save access">
      <PersonCard member={user} />
      <AccessFields form={form} />
      {isSelf && role !== 'admin' ? (
        <Notice
          title="You’re giving up your own role"
          message="Only another Administrator can give it back."
        />
      ) : null}
      <ListSection>
        <ActivityRow user={user} />
        <RemoveUserRow user={user} isSelf={isSelf} onRemoved={handleRemoved} />
      </ListSection>
    </FormScreen>
  );
}

function LastAdminView({ user }) {
  return (
    <Screen title={TITLE}>
      <PersonCard member={user} />
      <Notice
        icon="shield-account-outline"
        color="accentText"
        title="You’re the only Administrator"
        message="To change your role or leave, first make someone else an Administrator."
      />
      <ListSection>
        <ActivityRow user={user} />
      </ListSection>
    </Screen>
  );
}

export function UserEditScreen({ navigation, route }) {
  const teamQuery = useTeam();
  const users = teamQuery.hasData ? teamQuery.data.users : [];
  const user = users.find(({ id }) => id === route.params.userId);

  if (user)
    return isLastAdmin(user, users) ? <LastAdminView user={user} /> : <UserForm user={user} />;
  return (
    <Screen kind="close" title={TITLE}>
      <QueryState query={teamQuery} skeletonHeights={[84, 240]}>
        {() => (
          <EmptyState
            icon="account-remove-outline"
            color="textMuted"
            title="No longer a member"
            message="This person has left or been removed."
            action={{ kind: 'secondary', label: 'Go back', onPress: navigation.goBack }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
