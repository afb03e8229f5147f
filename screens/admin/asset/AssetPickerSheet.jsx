import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { QueryState } from '../../../components/states/QueryState';
import { formatCount } from '../../../helpers/formatNumbers';
import { joinDetails } from '../../../helpers/text';
import { useSiteAssets } from '../../../hooks/useSiteData';
import { ASSET_TYPE_SYMBOLS } from '../../../theme/symbols';

const SKELETON_HEIGHTS = [72, 72];

function createOption({ id, type, name, make, model, pointMap }) {
  const pointMapText = pointMap.length > 0 && formatCount(pointMap.length, 'mapped point');
  const description = joinDetails(`${make} ${model}`.trim(), pointMapText);
  return { value: id, label: name, description, ...ASSET_TYPE_SYMBOLS[type] };
}

/** Chooses one of the assets of siteId. onSelect receives the asset. */
export function AssetPickerSheet({ siteId, onSelect, ...sheetProps }) {
  const assetsQuery = useSiteAssets(siteId);
  const assets = assetsQuery.data;

  if (!assetsQuery.hasData) {
    return (
      <Sheet {...sheetProps}>
        <QueryState query={assetsQuery} skeletonHeights={SKELETON_HEIGHTS} />
      </Sheet>
    );
  }
  return (
    <OptionSheet
      {...sheetProps}
      options={assets.map(createOption)}
      onSelect={(assetId) => onSelect(assets.find(({ id }) => id === assetId))}
    />
  );
}
