import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/display/ErrorText';

/** Unlike SubmitButton it stays enabled offline, because an AuthScreen has no offline banner. */
export function AuthSubmitButton({ form, ...buttonProps }) {
  return (
    <>
      <ErrorText message={form.errorMessage} />
      <Button {...buttonProps} isBusy={form.isSaving} onPress={form.submit} />
    </>
  );
}
