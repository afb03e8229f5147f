import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '../../../components/display/Notice';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { SitePickerSheet } from '../../../components/sheets/SitePickerSheet';
import {
  createTypeSettings,
  getCopiedSettings,
  getNameForType,
  getTypeSettings,
} from '../../../helpers/admin/assetForm';
import { useShowToast } from '../../../hooks/useToast';
import { AssetPickerSheet } from './AssetPickerSheet';
import { TypeGrid } from './TypeGrid';

/** Chooses the asset's type, directly or by copying another asset. asset is the stored one or null. */
export function TypeSection({ form, asset }) {
  const showToast = useShowToast();
  const selectedType = useWatch({ control: form.control, name: 'type' });
  const [isChoosingSite, setIsChoosingSite] = useState(false);
  const [sourceSiteId, setSourceSiteId] = useState(null);
  // Returning to a type restores what was entered for it.
  const [settingsByType, setSettingsByType] = useState({});

  function applySettings(settings) {
    const values = form.getValues();
    setSettingsByType({ ...settingsByType, [values.type]: getTypeSettings(values) });
    form.setFieldValues({ ...settings, name: getNameForType(values, settings.type) });
  }

  function selectType(type) {
    if (type !== selectedType) applySettings(settingsByType[type] ?? createTypeSettings(type));
  }

  function copySettings(sourceAsset) {
    applySettings(getCopiedSettings(sourceAsset));
    showToast(`Settings copied from ${sourceAsset.name}`);
  }

  return (
    <>
      <SectionTitle
        title="Type"
        action={{
          label: 'Copy from another site',
          icon: 'content-copy',
          onPress: () => setIsChoosingSite(true),
        }}
      />
      <TypeGrid selectedType={selectedType} onSelect={selectType} />
      {asset && asset.type !== selectedType ? (
        <Notice message="Saving a new type discards this asset’s readings and clears its open alarms." />
      ) : null}
      {isChoosingSite ? (
        <SitePickerSheet
          title="Copy from which site?"
          onSelect={setSourceSiteId}
          onClose={() => setIsChoosingSite(false)}
        />
      ) : null}
      {sourceSiteId ? (
        <AssetPickerSheet
          siteId={sourceSiteId}
          title="Copy which asset?"
          subtitle="Copies all but its name, serial and install date."
          onSelect={copySettings}
          onClose={() => setSourceSiteId(null)}
        />
      ) : null}
    </>
  );
}
