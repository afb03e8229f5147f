import { organisationDetailsSchema } from '@mastwatch/functions/domain/schemas/organisation';
import { OrganisationFields } from '../../components/fields/OrganisationFields';
import { FormScreen } from '../../components/layout/FormScreen';
import { useOrganisationForm } from '../../hooks/accounts/useOrganisationForm';

export function OrganisationScreen() {
  const form = useOrganisationForm({
    schema: organisationDetailsSchema,
    successMessage: 'Organisation saved',
  });
  return (
    <FormScreen form={form} title="Name and time zone" submitLabel="Save organisation">
      <OrganisationFields
        form={form}
        timeZoneHint="Everyone sees times in this zone. A change applies from now on: past days keep their energy totals."
      />
    </FormScreen>
  );
}
