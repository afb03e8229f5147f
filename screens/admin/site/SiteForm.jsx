import { SITE_FIELDS, siteSchema } from '@mastwatch/functions/domain/schemas/site';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useRecordForm } from '../../../hooks/admin/useRecordForm';
import { useSite } from '../../../hooks/useFleet';
import { DeleteButton } from '../DeleteButton';
import { DeletionSheet } from '../DeletionSheet';
import { IDENTIFIER_INPUT_PROPS } from '../inputProps';
import { SaveButton } from '../SaveButton';
import { GroupField } from './GroupField';
import { LocationFields } from './LocationFields';

const NEW_SITE = {
  name: '',
  code: '',
  groupId: null,
  lat: null,
  lng: null,
  addressNote: '',
  gatewayId: '',
};

/** Returns a function that opens a new site as soon as the fleet listener has delivered it. */
function useOpenCreatedSite() {
  const navigation = useNavigation();
  const [siteId, setSiteId] = useState(null);
  const hasArrived = useSite(siteId) !== null;
  useEffect(() => {
    if (hasArrived) navigation.replace('SiteDetail', { siteId });
  }, [hasArrived, navigation, siteId]);
  return setSiteId;
}

/** Edits site, or creates one when site is null. */
export function SiteForm({ site, deletion }) {
  const navigation = useNavigation();
  const openCreatedSite = useOpenCreatedSite();
  const form = useRecordForm({
    functionName: 'saveSite',
    ids: { siteId: site?.id },
    record: site,
    schema: siteSchema,
    getFormValues: (record) => pick(record ?? NEW_SITE, SITE_FIELDS),
    successMessage: 'Site saved',
    onSuccess: ({ siteId }) => (site ? navigation.goBack() : openCreatedSite(siteId)),
  });

  function leaveDeletedSite() {
    form.allowLeaving();
    navigation.popToTop();
  }

  return (
    <FormScreen
      form={form}
      title={site ? 'Edit site' : 'New site'}
      footer={<SaveButton form={form} label="Save site" />}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        nextField="code"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow form={form}>
        <TextField
          form={form}
          name="code"
          label="Code"
          nextField="lat"
          {...IDENTIFIER_INPUT_PROPS}
        />
        <GroupField form={form} name="groupId" />
      </FieldRow>

      <LocationFields form={form} nextField="addressNote" />
      <TextField form={form} name="addressNote" label="Address note" multiline />

      <SectionTitle title="Gateway" />
      <TextField
        form={form}
        name="gatewayId"
        label="Gateway ID"
        hint={
          site
            ? 'Sent with every message. Changing it keeps the key.'
            : 'On the gateway’s label. You’ll get its key after saving.'
        }
        returnKeyType="done"
        {...IDENTIFIER_INPUT_PROPS}
      />

      {site ? <DeleteButton label="Delete site" onPress={deletion.open} /> : null}
      {deletion.isOpen ? (
        <DeletionSheet
          name={site.name}
          functionName="deleteSite"
          data={{ siteId: site.id }}
          deletedText="The site, with its assets, readings, trends and notes. Anything more from its gateway is dropped."
          keptText="Its alarms, commands and energy history, under its name. Open alarms are cleared."
          onSuccess={leaveDeletedSite}
          onClose={deletion.close}
        />
      ) : null}
    </FormScreen>
  );
}
