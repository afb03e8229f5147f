import { useState } from 'react';
import { useController } from 'react-hook-form';
import { SelectBox } from '../../../components/fields/SelectField';
import { PickerSheet } from '../../../components/sheets/PickerSheet';
import { isLongList } from '../../../components/sheets/SheetList';
import { listGroupOptions } from '../../../helpers/groups';
import { useGroups } from '../../../hooks/useFleet';
import { GroupNameSheet } from '../groups/GroupNameSheet';

const NEW_GROUP_OPTION = { value: 'new', label: 'New group…' };

/** Chooses a group for form's field name, or creates one. */
export function GroupField({ form, name }) {
  const { value, onChange } = useController({ control: form.control, name }).field;
  const options = listGroupOptions(useGroups());
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function handleSelect(groupId) {
    if (groupId === NEW_GROUP_OPTION.value) setOpenSheet('newGroup');
    else onChange(groupId);
  }

  return (
    <>
      <SelectBox
        label="Group"
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setOpenSheet('picker')}
      />
      {openSheet === 'picker' ? (
        <PickerSheet
          title="Group"
          options={[...options, NEW_GROUP_OPTION]}
          value={value}
          searchPlaceholder={isLongList(options) ? 'Search groups' : undefined}
          onSelect={handleSelect}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'newGroup' ? <GroupNameSheet onSaved={onChange} onClose={closeSheet} /> : null}
    </>
  );
}
