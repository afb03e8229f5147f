import { TextButton } from '../../components/controls/TextButton';
import { EmailField, PasswordField } from '../../components/fields/AccountFields';
import { signInSchema } from '../../helpers/accounts/formSchemas';
import { useAccount } from '../../hooks/accounts/useAccount';
import { usePasswordForm } from '../../hooks/accounts/usePasswordForm';
import { AuthScreen } from './AuthScreen';
import { AuthSubmitButton } from './AuthSubmitButton';
import { FooterLink } from './FooterLink';

export function SignInScreen({ navigation }) {
  const form = usePasswordForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: useAccount().signIn,
  });

  function openWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <AuthScreen
      title="Mastwatch"
      subtitle="Power at every site, from wherever you are."
      footer={
        <FooterLink
          question="New here?"
          label="Create an account"
          onPress={() => openWithEmail('SignUp')}
        />
      }
    >
      <EmailField form={form} textContentType="username" nextField="password" />
      <PasswordField form={form} />
      <AuthSubmitButton form={form} label="Sign in" />
      <TextButton label="Forgot password?" onPress={() => openWithEmail('ResetPassword')} />
    </AuthScreen>
  );
}
