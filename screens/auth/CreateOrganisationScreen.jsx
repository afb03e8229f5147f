import { createOrganisationSchema } from '@mastwatch/functions/domain/schemas/organisation';
import { useState } from 'react';
import { TextButton } from '../../components/controls/TextButton';
import { Notice } from '../../components/display/Notice';
import { DisplayNameField } from '../../components/fields/AccountFields';
import { OrganisationFields } from '../../components/fields/OrganisationFields';
import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Row } from '../../components/layout/Stack';
import { getPhoneTimeZone } from '../../helpers/accounts/timeZones';
import { useCallable } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { useOrganisation, useSession } from '../../hooks/useSession';
import { AuthScreen } from './AuthScreen';
import { AuthSubmitButton } from './AuthSubmitButton';

function RemovalNotice() {
  return (
    <Notice
      icon="account-remove-outline"
      title="Your access has ended"
      message={`You’re no longer a member of ${useOrganisation().name}. Its data has been cleared from this phone.`}
    />
  );
}

export function CreateOrganisationScreen({ navigation }) {
  const { user, wasRemoved, signOut } = useSession();
  const [timeZone] = useState(getPhoneTimeZone);
  const form = useAppForm({
    schema: createOrganisationSchema,
    defaultValues: { displayName: '', name: '', timeZone },
    onSubmit: useCallable('createOrganisation'),
  });

  const footer = (
    <Row justify="space-evenly" isWrapping>
      <TextButton label="Sign out" onPress={signOut} />
      <TextButton
        label="Delete account"
        color="textMuted"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Row>
  );

  return (
    <AuthScreen
      isHeroShort
      title="Your organisation"
      subtitle={user && `Signed in as ${user.email}`}
      footer={footer}
    >
      {wasRemoved ? <RemovalNotice /> : null}
      <ListSection>
        <ListRow
          icon="ticket-confirmation-outline"
          title="Join with a code"
          subtitle="If your team has invited you"
          onPress={() => navigation.navigate('JoinOrganisation')}
        />
      </ListSection>
      <SectionTitle isMuted title="Or start a new one as its Administrator" />
      <DisplayNameField form={form} nextField="name" />
      <OrganisationFields form={form} />
      <AuthSubmitButton form={form} label="Create organisation" />
    </AuthScreen>
  );
}
