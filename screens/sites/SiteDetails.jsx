import { ListRow } from '../../components/layout/ListRow';
import { ListSection } from '../../components/layout/ListSection';
import { SectionTitle } from '../../components/layout/SectionTitle';
import { formatNumber } from '../../helpers/formatNumbers';
import { GatewayRow } from '../admin/GatewayRow';

const COORDINATE_DECIMAL_COUNT = 5;

function formatPosition({ lat, lng }) {
  if (lat === null) return 'No coordinates';
  return [lat, lng].map((degrees) => formatNumber(degrees, COORDINATE_DECIMAL_COUNT)).join(', ');
}

export function SiteDetails({ site }) {
  return (
    <>
      <SectionTitle title="Details" />
      <ListSection>
        <ListRow
          icon="map-marker-outline"
          title={formatPosition(site)}
          subtitle={site.addressNote}
        />
        <GatewayRow site={site} />
      </ListSection>
    </>
  );
}
