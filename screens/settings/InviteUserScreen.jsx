import { createInvitationSchema } from '@mastwatch/functions/domain/schemas/user';
import { useState } from 'react';
import { EmailField } from '../../components/fields/AccountFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { buildAccessData } from '../../helpers/accounts/access';
import { useAccessForm } from '../../hooks/accounts/useAccessForm';
import { useGroups } from '../../hooks/useFleet';
import { AccessFields } from './AccessFields';
import { InvitationCodeView } from './InvitationCodeView';

const DEFAULT_VALUES = { email: '', role: 'operator', groupIds: [], hasAllGroups: false };

/** The route's params, when given, are the form's initial values. */
export function InviteUserScreen({ route }) {
  const groups = useGroups();
  const [invitation, setInvitation] = useState(null);
  const form = useAccessForm({
    functionName: 'createInvitation',
    schema: createInvitationSchema,
    defaultValues: { ...DEFAULT_VALUES, ...route.params },
    onSuccess: (result, values) => setInvitation({ ...buildAccessData(values, groups), ...result }),
  });

  if (invitation) return <InvitationCodeView invitation={invitation} />;
  return (
    <FormScreen form={form} title="Invite someone" submitLabel="Create invitation">
      <EmailField
        form={form}
        autoComplete="off"
        hint="You’ll get a code for this address to pass on."
        returnKeyType="done"
      />
      <AccessFields form={form} />
    </FormScreen>
  );
}
