import { useMemo } from 'react';
import { useSites } from '../../hooks/useFleet';
import { OptionSheet } from './OptionSheet';

/** Chooses a siteId by search. noSiteLabel adds a first option whose value is null. */
export function SitePickerSheet({ title = 'Choose a site', noSiteLabel, ...sheetProps }) {
  const sites = useSites();
  const options = useMemo(() => {
    const siteOptions = sites.map(({ id, name, code, searchText }) => ({
      value: id,
      label: name,
      description: code,
      searchText,
    }));
    return noSiteLabel ? [{ value: null, label: noSiteLabel }, ...siteOptions] : siteOptions;
  }, [sites, noSiteLabel]);
  return (
    <OptionSheet {...sheetProps} title={title} options={options} searchPlaceholder="Search sites" />
  );
}
