import { useState } from 'react';
import { Icon } from '../../components/display/Icon';
import { ListRow } from '../../components/layout/ListRow';
import { formatCount } from '../../helpers/formatNumbers';
import { SiteListSheet } from './SiteListSheet';

/** Sits below the map, and opens the list of the sites that have no coordinates. */
export function UnlocatedSitesBar({ sites }) {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(sites.length, 'site')} without coordinates`;
  return (
    <>
      <ListRow
        icon="map-marker-off-outline"
        iconColor="textMuted"
        title={title}
        trailing={<Icon name="chevron-up" color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? (
        <SiteListSheet
          title={title}
          subtitle="An Administrator can add coordinates by editing the site."
          sites={sites}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
}
