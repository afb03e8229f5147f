import { ASSET_TYPES } from '@mastwatch/functions/domain/assetTypes';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { Notice } from '../../../components/display/Notice';
import { SectionTitle } from '../../../components/layout/SectionTitle';
import { Row } from '../../../components/layout/Stack';
import { SitePickerSheet } from '../../../components/sheets/SitePickerSheet';
import {
  createTypeSettings,
  getCopiedSettings,
  getNameForType,
  getTypeSettings,
} from '../../../helpers/admin/assetForm';
import { useShowToast } from '../../../hooks/useToast';
import { ASSET_TYPE_SYMBOLS } from '../../../theme/symbols';
import { AssetPickerSheet } from './AssetPickerSheet';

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
      <Row role="radiogroup" gap="sm" isWrapping style={styles.chips}>
        {Object.entries(ASSET_TYPES).map(([type, { label }]) => (
          <Chip
            key={type}
            role="radio"
            aria-checked={type === selectedType}
            label={label}
            icon={ASSET_TYPE_SYMBOLS[type].icon}
            isSelected={type === selectedType}
            onPress={() => selectType(type)}
          />
        ))}
      </Row>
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
          subtitle="Copies its type, make, model, rating, commands and point map."
          onSelect={copySettings}
          onClose={() => setSourceSiteId(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
