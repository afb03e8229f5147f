import { EmailField, PasswordField } from '../../components/fields/AccountFields';
import { signUpSchema } from '../../helpers/accounts/formSchemas';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useAppForm } from '../../hooks/useAppForm';
import { AuthScreen } from './AuthScreen';
import { AuthSubmitButton } from './AuthSubmitButton';

export function SignUpScreen({ navigation, route }) {
  const form = useAppForm({
    schema: signUpSchema,
    defaultValues: { email: route.params.email, password: '' },
    onSubmit: useAccount().signUp,
  });

  return (
    <AuthScreen
      title="Create an account"
      subtitle="If you were invited, use the e-mail address on your invitation."
      onBack={navigation.goBack}
    >
      <EmailField form={form} textContentType="username" nextField="password" />
      <PasswordField form={form} isNew />
      <AuthSubmitButton form={form} label="Create account" />
    </AuthScreen>
  );
}
