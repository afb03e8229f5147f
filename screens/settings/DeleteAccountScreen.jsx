import { Notice } from '../../components/display/Notice';
import { PasswordField } from '../../components/fields/AccountFields';
import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/layout/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { QueryState } from '../../components/states/QueryState';
import { EmptyState } from '../../components/states/StateViews';
import {
  confirmPasswordSchema,
  createOrganisationDeletionSchema,
} from '../../helpers/accounts/formSchemas';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useDeletionScope } from '../../hooks/accounts/useDeletionScope';
import { usePasswordForm } from '../../hooks/accounts/usePasswordForm';
import { useOrganisation } from '../../hooks/useSession';

const SUBMIT_LABELS = { account: 'Delete my account', organisation: 'Delete everything' };

function OrganisationConfirmation({ form }) {
  const { name } = useOrganisation();
  return (
    <>
      <Notice
        color="critical"
        title="This also deletes the organisation"
        message={`You’re the only member of ${name}. All its sites, assets, alarms and history are deleted for good, and its gateway keys stop working.`}
      />
      <TextField
        form={form}
        name="organisationName"
        label="Organisation name"
        hint={`Type “${name}” to confirm.`}
        autoCapitalize="words"
        autoCorrect={false}
        nextField="password"
      />
    </>
  );
}

function DeletionFields({ form, scope }) {
  return (
    <>
      {scope === 'organisation' ? (
        <OrganisationConfirmation form={form} />
      ) : (
        <Notice
          color="critical"
          title="This can’t be undone"
          message="Your sign-in and profile are deleted. Any commands, notes and changes that you made stay in the organisation’s records under your name."
        />
      )}
      <PasswordField form={form} returnKeyType="done" onSubmitEditing={undefined} />
    </>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const organisation = useOrganisation();
  const scopeQuery = useDeletionScope();
  const scope = scopeQuery.data;
  const form = usePasswordForm({
    schema:
      scope === 'organisation'
        ? createOrganisationDeletionSchema(organisation.name)
        : confirmPasswordSchema,
    defaultValues: { organisationName: '', password: '' },
    onSubmit: useAccount().deleteAccount,
    successMessage: 'Your account has been deleted',
  });

  // The screens below this one close when the membership ends.
  function closeScreen() {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('CreateOrganisation');
  }

  const submitLabel = SUBMIT_LABELS[scope];
  return (
    <Screen
      kind="close"
      title="Delete account"
      onBack={closeScreen}
      footer={submitLabel ? <SubmitButton form={form} kind="danger" label={submitLabel} /> : null}
    >
      <QueryState query={scopeQuery} skeletonHeights={[130, 58]}>
        {() =>
          scope === 'blocked' ? (
            <EmptyState
              icon="account-switch-outline"
              title="Hand over first"
              message="You’re the only Administrator. Give that role to someone else, then come back to delete your account."
              action={{
                label: 'Open users and roles',
                onPress: () => navigation.navigate('Users'),
              }}
            />
          ) : (
            <DeletionFields form={form} scope={scope} />
          )
        }
      </QueryState>
    </Screen>
  );
}
