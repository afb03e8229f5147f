import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/layout/ListRow';
import { useIsAdmin } from '../../hooks/useSession';

/** Shows the site's gateway ID, and opens the Gateway screen for an Administrator. */
export function GatewayRow({ site }) {
  const navigation = useNavigation();
  const openGateway = () => navigation.navigate('Gateway', { siteId: site.id });
  return (
    <ListRow
      icon="router-wireless"
      title="Gateway"
      value={site.gatewayId}
      onPress={useIsAdmin() ? openGateway : undefined}
    />
  );
}
