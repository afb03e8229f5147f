import { ROLE_LABELS, ROLES } from '@mastwatch/functions/domain/permissions';
import { xor } from 'es-toolkit';
import { useController } from 'react-hook-form';
import { CheckRow, SwitchRow } from '../../components/controls/ChoiceRows';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { ROLE_DESCRIPTIONS } from '../../helpers/accounts/access';
import { useGroups } from '../../hooks/useFleet';

const ROLE_ICONS = {
  admin: 'shield-account-outline',
  operator: 'account-hard-hat-outline',
  viewer: 'eye-outline',
};

function GroupFields({ form }) {
  const groups = useGroups();
  const { control } = form;
  const { field: groupIds } = useController({ control, name: 'groupIds' });
  const { field: hasAllGroups } = useController({
    control,
    name: 'hasAllGroups',
    rules: { deps: 'groupIds' },
  });
  const listedGroups = hasAllGroups.value ? [] : groups;

  return (
    <>
      <SectionTitle title="Groups they control" />
      <ListSection>
        <SwitchRow
          title="All groups"
          subtitle="Includes ungrouped sites and new groups."
          isOn={hasAllGroups.value}
          onChange={hasAllGroups.onChange}
        />
        {listedGroups.map(({ id, name }) => (
          <CheckRow
            key={id}
            title={name}
            isChecked={groupIds.value.includes(id)}
            onChange={() => groupIds.onChange(xor(groupIds.value, [id]))}
          />
        ))}
      </ListSection>
    </>
  );
}

/** The fields of a form from useAccessForm. */
export function AccessFields({ form }) {
  const { field } = useController({
    control: form.control,
    name: 'role',
    rules: { deps: 'groupIds' },
  });
  return (
    <>
      <SectionTitle title="Role" />
      <ListSection>
        {ROLES.map((role) => (
          <CheckRow
            key={role}
            role="radio"
            icon={ROLE_ICONS[role]}
            title={ROLE_LABELS[role]}
            subtitle={ROLE_DESCRIPTIONS[role]}
            isChecked={field.value === role}
            onChange={() => field.onChange(role)}
          />
        ))}
      </ListSection>
      {field.value === 'operator' ? <GroupFields form={form} /> : null}
    </>
  );
}
