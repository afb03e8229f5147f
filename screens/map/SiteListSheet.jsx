import { Sheet } from '../../components/sheets/Sheet';
import { isLongList, SheetList } from '../../components/sheets/SheetList';
import { MapSiteRow } from './MapSiteRow';

export function SiteListSheet({ sites, ...sheetProps }) {
  const isLong = isLongList(sites);
  return (
    <Sheet {...sheetProps} isScrollable={!isLong}>
      <SheetList
        items={sites}
        getKey={(site) => site.id}
        renderRow={(site) => <MapSiteRow site={site} />}
        isLong={isLong}
      />
    </Sheet>
  );
}
