import { ACTIONS, listActionNames } from '@mastwatch/functions/domain/commands/actions';
import { useController, useWatch } from 'react-hook-form';
import { SwitchRow } from '../../../components/controls/ChoiceRows';
import { ErrorText } from '../../../components/display/ErrorText';
import { Hint } from '../../../components/fields/Hint';
import { ListSection } from '../../../components/layout/ListSection';
import { SectionTitle } from '../../../components/layout/SectionTitle';

/** A switch for each command of the chosen type. Renders nothing for a type without commands. */
export function CommandsSection({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'commands' });
  const actionNames = listActionNames(useWatch({ control: form.control, name: 'type' }));
  if (actionNames.length === 0) return null;

  function setActionAllowed(changedAction, isAllowed) {
    field.onChange(
      actionNames.filter((action) =>
        action === changedAction ? isAllowed : field.value.includes(action),
      ),
    );
  }

  return (
    <>
      <SectionTitle title="Allowed commands" />
      <ListSection>
        {actionNames.map((action) => (
          <SwitchRow
            key={action}
            title={ACTIONS[action].label}
            isOn={field.value.includes(action)}
            onChange={(isOn) => setActionAllowed(action, isOn)}
          />
        ))}
      </ListSection>
      <ErrorText message={fieldState.error?.message} />
      <Hint>
        Switch off any that the gateway can’t carry out, or that nobody should send remotely.
      </Hint>
    </>
  );
}
