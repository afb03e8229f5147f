import { buildAccessData } from '../../helpers/accounts/access';
import { useCallable } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useGroups } from '../useFleet';

/**
 * A useAppForm that sends a role and groups to functionName. A missing choice of groups is shown
 * beside the submit button, because the list of groups can be scrolled out of view.
 */
export function useAccessForm({ functionName, ...options }) {
  const groups = useGroups();
  const callFunction = useCallable(functionName);
  const form = useAppForm({
    ...options,
    onSubmit: (values) => callFunction(buildAccessData(values, groups)),
  });
  return { ...form, errorMessage: form.formState.errors.groupIds?.message ?? form.errorMessage };
}
