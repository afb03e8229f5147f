import { useNavigation } from '@react-navigation/native';
import { pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { useCallable } from '../useAction';
import { useAppForm } from '../useAppForm';
import { useOrganisation } from '../useSession';

/**
 * A form for the organisation's fields in schema. It sends only the edited fields, so that it does
 * not undo what another Administrator saved meanwhile.
 */
export function useOrganisationForm({ schema, successMessage }) {
  const navigation = useNavigation();
  const organisation = useOrganisation();
  const updateOrganisation = useCallable('updateOrganisation');
  const [defaultValues] = useState(() => pick(organisation, Object.keys(schema.shape)));
  return useAppForm({
    schema,
    defaultValues,
    onSubmit: (values) =>
      updateOrganisation(pickBy(values, (value, field) => value !== defaultValues[field])),
    successMessage,
    onSuccess: () => navigation.goBack(),
  });
}
