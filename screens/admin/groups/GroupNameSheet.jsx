import { groupSchema } from '@mastwatch/functions/domain/schemas/group';
import { TextField } from '../../../components/fields/TextField';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { useRecordForm } from '../../../hooks/admin/useRecordForm';
import { SaveButton } from '../SaveButton';

/** Creates a group, or renames group. onSaved receives the group's id. */
export function GroupNameSheet({ group = null, onSaved, onClose, children }) {
  const form = useRecordForm({
    functionName: 'saveGroup',
    ids: { groupId: group?.id },
    record: group,
    schema: groupSchema,
    getFormValues: (record) => ({ name: record?.name ?? '' }),
    successMessage: group ? 'Group saved' : 'Group created',
    onSuccess: ({ groupId }) => {
      onClose();
      onSaved?.(groupId);
    },
  });

  return (
    <FormSheet form={form} title={group ? 'Edit group' : 'New group'} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Group name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <SaveButton form={form} label={group ? 'Save group' : 'Create group'} />
      {children}
    </FormSheet>
  );
}
