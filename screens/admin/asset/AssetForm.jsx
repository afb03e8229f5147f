import { ASSET_FIELDS, assetSchema } from '@mastwatch/functions/domain/schemas/asset';
import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit';
import { DateField } from '../../../components/fields/DateField';
import { FieldRow } from '../../../components/fields/FieldFrame';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { useRecordForm } from '../../../hooks/admin/useRecordForm';
import { DeleteButton } from '../DeleteButton';
import { DeletionSheet } from '../DeletionSheet';
import { IDENTIFIER_INPUT_PROPS } from '../inputProps';
import { SaveButton } from '../SaveButton';
import { CommandsSection } from './CommandsSection';
import { PointMapSection } from './PointMapSection';
import { RatingSection } from './RatingSection';
import { TypeSection } from './TypeSection';

/** Edits asset, or creates one at site, starting from draft, when asset is null. */
export function AssetForm({ title, site, asset, draft, deletion }) {
  const navigation = useNavigation();
  const form = useRecordForm({
    functionName: 'saveAsset',
    ids: { siteId: site.id, assetId: asset?.id },
    record: asset,
    schema: assetSchema,
    getFormValues: (record) => pick(record ?? draft, ASSET_FIELDS),
    successMessage: 'Asset saved',
    onSuccess: () => navigation.goBack(),
  });

  function leaveDeletedAsset() {
    form.allowLeaving();
    navigation.popTo('SiteDetail', { siteId: site.id });
  }

  return (
    <FormScreen
      form={form}
      title={title}
      subtitle={site.name}
      footer={<SaveButton form={form} label="Save asset" />}
    >
      <TypeSection form={form} asset={asset} />

      <SectionTitle title="Details" />
      <TextField form={form} name="name" label="Name" nextField="serial" />
      <TextField
        form={form}
        name="serial"
        label="Serial"
        hint="As the gateway sends it with each reading."
        nextField="make"
        {...IDENTIFIER_INPUT_PROPS}
      />
      <FieldRow form={form}>
        <TextField form={form} name="make" label="Make" nextField="model" autoCorrect={false} />
        <TextField
          form={form}
          name="model"
          label="Model"
          returnKeyType="done"
          autoCorrect={false}
        />
      </FieldRow>
      <DateField form={form} name="installDate" label="Install date" isClearable />

      <RatingSection form={form} />
      <CommandsSection form={form} />
      <PointMapSection form={form} siteId={site.id} />

      {asset ? <DeleteButton label="Delete asset" onPress={deletion.open} /> : null}
      {deletion.isOpen ? (
        <DeletionSheet
          name={asset.name}
          functionName="deleteAsset"
          data={{ assetId: asset.id }}
          deletedText={`The asset, with its point map and readings. Anything more from ${asset.serial} is dropped.`}
          keptText="Its alarms, its commands and the site’s energy history. Open alarms are cleared."
          onSuccess={leaveDeletedAsset}
          onClose={deletion.close}
        />
      ) : null}
    </FormScreen>
  );
}
