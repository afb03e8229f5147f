import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/display/ErrorText';
import { PasswordField } from '../../components/fields/AccountFields';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { confirmPasswordSchema } from '../../helpers/accounts/formSchemas';
import { useAppLock } from '../../hooks/accounts/useAppLock';
import { usePasswordForm } from '../../hooks/accounts/usePasswordForm';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useSession';
import { AuthScreen } from './AuthScreen';
import { AuthSubmitButton } from './AuthSubmitButton';
import { FooterLink } from './FooterLink';

/** Keeps the keyboard and Android's back button from acting on the screen behind the lock. */
function useExclusiveInput() {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Opens the system's prompt when it appears, and again on each press. */
function BiometricButton() {
  const { method, unlockWithBiometrics } = useAppLock();
  const action = useAction(unlockWithBiometrics);
  const openPrompt = useEffectEvent(() => action.run());
  useEffect(() => {
    openPrompt();
  }, []);

  return (
    <>
      <Button {...method} onPress={action.run} />
      <ErrorText message={action.errorMessage} />
      <SectionTitle isMuted title="Or use your password" />
    </>
  );
}

export function UnlockScreen() {
  useExclusiveInput();
  const { user, signOut } = useSession();
  const { isEnabled, unlockWithPassword } = useAppLock();
  const form = usePasswordForm({
    schema: confirmPasswordSchema,
    defaultValues: { password: '' },
    onSubmit: unlockWithPassword,
  });

  return (
    <AuthScreen
      title="Welcome back"
      subtitle={user?.email}
      footer={<FooterLink question="Not you?" label="Sign out" onPress={signOut} />}
    >
      {isEnabled ? <BiometricButton /> : null}
      <PasswordField form={form} />
      <AuthSubmitButton form={form} kind="secondary" label="Unlock with password" />
    </AuthScreen>
  );
}
