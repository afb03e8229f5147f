import { acceptInvitationSchema } from '@mastwatch/functions/domain/schemas/user';
import { useController } from 'react-hook-form';
import { DisplayNameField } from '../../components/fields/AccountFields';
import { TextField } from '../../components/fields/TextField';
import { extractInvitationCode } from '../../helpers/accounts/invitations';
import { useCallable } from '../../hooks/useAction';
import { useAppForm } from '../../hooks/useAppForm';
import { AuthScreen } from './AuthScreen';
import { AuthSubmitButton } from './AuthSubmitButton';

export function JoinOrganisationScreen({ navigation }) {
  const form = useAppForm({
    schema: acceptInvitationSchema,
    defaultValues: { code: '', displayName: '' },
    onSubmit: useCallable('acceptInvitation'),
  });
  const { onChange: setCode } = useController({ control: form.control, name: 'code' }).field;

  return (
    <AuthScreen
      isHeroShort
      title="Join your team"
      subtitle="Type the code from your Administrator, or paste their whole message."
      onBack={navigation.goBack}
    >
      <TextField
        form={form}
        name="code"
        label="Invitation code"
        placeholder="XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        nextField="displayName"
        onChangeText={(text) => setCode(extractInvitationCode(text))}
      />
      <DisplayNameField form={form} returnKeyType="go" onSubmitEditing={form.submit} />
      <AuthSubmitButton form={form} label="Join organisation" />
    </AuthScreen>
  );
}
