import { MissingRecordScreen } from '../../../components/states/MissingRecordScreen';
import { useDeletion } from '../../../hooks/admin/useDeletion';
import { useFleetQuery, useSite } from '../../../hooks/useFleet';
import { SiteForm } from './SiteForm';

export function SiteEditScreen({ route }) {
  const siteId = route.params?.siteId;
  const fleetQuery = useFleetQuery();
  const { record: site, ...deletion } = useDeletion(useSite(siteId));

  if (siteId && !site) {
    return <MissingRecordScreen kind="close" title="Edit site" query={fleetQuery} noun="site" />;
  }
  return <SiteForm site={site} deletion={deletion} />;
}
