import { ROLE_LABELS } from '@mastwatch/functions/domain/permissions';
import { DisplayNameField } from '../../components/fields/AccountFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { DetailRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { describeGroups } from '../../helpers/accounts/access';
import { profileSchema } from '../../helpers/accounts/formSchemas';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useAppForm } from '../../hooks/useAppForm';
import { useGroups } from '../../hooks/useFleet';
import { useMember, useOrganisation } from '../../hooks/useSession';
import { LinkRow } from './LinkRow';

export function ProfileScreen({ navigation }) {
  const member = useMember();
  const organisation = useOrganisation();
  const groups = useGroups();
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: { displayName: member.displayName },
    onSubmit: useAccount().saveProfile,
    successMessage: 'Profile saved',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} kind="back" title="Profile" submitLabel="Save profile">
      <DisplayNameField
        form={form}
        hint="Your team sees this beside your commands and notes."
        returnKeyType="done"
      />
      <ListSection>
        <DetailRow label="E-mail" value={member.email} />
        <DetailRow label="Organisation" value={organisation.name} />
        <DetailRow label="Role" value={ROLE_LABELS[member.role]} />
        {member.role === 'operator' ? (
          <DetailRow label="Groups" value={describeGroups(member.groupIds, groups)} />
        ) : null}
      </ListSection>
      <SectionTitle isMuted title="Account" />
      <ListSection>
        <LinkRow icon="lock-outline" title="Change password" routeName="ChangePassword" />
        <LinkRow
          icon="delete-outline"
          iconColor="critical"
          title="Delete account"
          titleColor="critical"
          routeName="DeleteAccount"
        />
      </ListSection>
    </FormScreen>
  );
}
