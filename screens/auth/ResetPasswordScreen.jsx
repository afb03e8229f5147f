import { useState } from 'react';
import { Button } from '../../components/controls/Button';
import { EmailField } from '../../components/fields/AccountFields';
import { resetPasswordSchema } from '../../helpers/accounts/formSchemas';
import { useAccount } from '../../hooks/accounts/useAccount';
import { useAppForm } from '../../hooks/useAppForm';
import { AuthScreen } from './AuthScreen';
import { AuthSubmitButton } from './AuthSubmitButton';
import { FooterLink } from './FooterLink';

export function ResetPasswordScreen({ navigation, route }) {
  const [recipient, setRecipient] = useState(null);
  const form = useAppForm({
    schema: resetPasswordSchema,
    defaultValues: { email: route.params.email },
    onSubmit: useAccount().requestPasswordReset,
    onSuccess: (_result, { email }) => setRecipient(email),
  });

  if (recipient) {
    return (
      <AuthScreen
        title="Check your e-mail"
        subtitle={`If ${recipient} has an account, a link to choose a new password is on its way.`}
        onBack={navigation.goBack}
      >
        <Button label="Back to sign-in" onPress={navigation.goBack} />
        <FooterLink
          question="Nothing arrived?"
          label="Try again"
          onPress={() => setRecipient(null)}
        />
      </AuthScreen>
    );
  }
  return (
    <AuthScreen
      title="Reset password"
      subtitle="We’ll e-mail you a link to choose a new one."
      onBack={navigation.goBack}
    >
      <EmailField form={form} returnKeyType="send" onSubmitEditing={form.submit} />
      <AuthSubmitButton form={form} label="Send reset link" />
    </AuthScreen>
  );
}
