import { useState } from 'react';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { Column } from '../../components/layout/Stack';
import { usePinnedSites } from '../../hooks/sites/usePinnedSites';
import { SiteRow } from '../sites/SiteRow';

/** Each row listens to its site's readings, so the rest are shown on request. */
const COLLAPSED_ROW_COUNT = 10;

export function PinnedSites() {
  const sites = usePinnedSites();
  const [isExpanded, setIsExpanded] = useState(false);
  if (sites.length === 0) return null;
  const expandAction = sites.length > COLLAPSED_ROW_COUNT && {
    label: isExpanded ? 'Show fewer' : `Show all ${sites.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionTitle title="Pinned sites" action={expandAction} />
      <Column gap="sm">
        {(isExpanded ? sites : sites.slice(0, COLLAPSED_ROW_COUNT)).map((site) => (
          <SiteRow key={site.id} site={site} />
        ))}
      </Column>
    </>
  );
}
