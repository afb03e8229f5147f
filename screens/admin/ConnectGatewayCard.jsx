import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/controls/Button';
import { useIsAdmin } from '../../hooks/useSession';
import { SummaryCard } from './SummaryCard';

function getMessage({ gatewayId, gatewayKeyIssuedAt }, isAdmin) {
  if (gatewayKeyIssuedAt !== null) {
    return `${gatewayId} has a key. Readings appear here as soon as it reports.`;
  }
  return isAdmin
    ? `Give ${gatewayId} its key, and live readings appear here.`
    : 'Readings appear here once an Administrator has connected the gateway.';
}

/** The next step for a site that has never reported. Renders nothing for any other site. */
export function ConnectGatewayCard({ site }) {
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  if (site.lastSeenAt !== null) return null;

  const hasKey = site.gatewayKeyIssuedAt !== null;
  return (
    <SummaryCard
      icon="router-wireless"
      title={hasKey ? 'Waiting for the first message' : 'No gateway connected yet'}
      message={getMessage(site, isAdmin)}
    >
      {isAdmin ? (
        <Button
          kind={hasKey ? 'secondary' : 'primary'}
          label="Connect gateway"
          onPress={() => navigation.navigate('Gateway', { siteId: site.id })}
        />
      ) : null}
    </SummaryCard>
  );
}
