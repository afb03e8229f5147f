import { PasswordField } from '../../components/fields/AccountFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { changePasswordSchema } from '../../helpers/accounts/formSchemas';
import { useAccount } from '../../hooks/accounts/useAccount';
import { usePasswordForm } from '../../hooks/accounts/usePasswordForm';

export function ChangePasswordScreen({ navigation }) {
  const form = usePasswordForm({
    schema: changePasswordSchema,
    defaultValues: { password: '', newPassword: '' },
    onSubmit: useAccount().changePassword,
    successMessage: 'Password changed',
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title="Change password" submitLabel="Save password">
      <PasswordField form={form} label="Current password" nextField="newPassword" />
      <PasswordField form={form} name="newPassword" label="New password" isNew />
    </FormScreen>
  );
}
