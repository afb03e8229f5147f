import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/layout/FormScreen';

/** The note and the button of a form from useAcknowledgementForm. */
export function AcknowledgementFields({ form, isDisabled }) {
  return (
    <>
      <TextField
        form={form}
        name="note"
        label="Note"
        placeholder="What is being done? (optional)"
        multiline
      />
      <SubmitButton form={form} label="Acknowledge" isDisabled={isDisabled} />
    </>
  );
}
