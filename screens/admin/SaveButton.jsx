import { Button } from '../../components/controls/Button';
import { ErrorText } from '../../components/display/ErrorText';
import { SubmitButton } from '../../components/layout/FormScreen';
import { getErrorMessage } from '../../helpers/errorMessages';

/** The SubmitButton of a form from useRecordForm, which offers a way out of a version conflict. */
export function SaveButton({ form, label }) {
  if (!form.isOutdated) return <SubmitButton form={form} label={label} />;
  return (
    <>
      <ErrorText message={getErrorMessage(form.error)} />
      <Button
        kind="secondary"
        icon="sync"
        label="Load their changes"
        onPress={form.mergeLatestVersion}
      />
    </>
  );
}
