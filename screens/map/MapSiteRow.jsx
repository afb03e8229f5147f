import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../components/display/Badge';
import { ListRow } from '../../components/layout/ListRow';
import { joinDetails } from '../../helpers/text';
import { useGroupName } from '../../hooks/useFleet';
import { SITE_STATUS_SYMBOLS } from '../../theme/symbols';

/** A site that the map cannot show as a pin of its own. */
export function MapSiteRow({ site }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={site.name}
      subtitle={joinDetails(site.code, useGroupName(site.groupId))}
      trailing={<Badge {...SITE_STATUS_SYMBOLS[site.status]} />}
      onPress={() => navigation.navigate('SiteDetail', { siteId: site.id })}
    />
  );
}
